import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { useNotices } from '@/hooks/use-notices';
import { PlainError } from '@/utils/errors';

export function CopyButton({ text }: { text: string }): ReactElement {
  const notices = useNotices();
  async function copy(): Promise<void> {
    if (!(await setStringAsync(text))) throw new PlainError('The clipboard refused it.');
    notices.flash('The result is copied.', 'success');
  }
  return (
    <Button
      compact
      look="secondary"
      label="Copy result"
      onPress={() => copy().catch(notices.failure('The result was not copied'))}
    />
  );
}
