import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { MessageCard } from '@/components/message-card';
import { NoticeSlot } from '@/components/notice-slot';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import { useNotices } from '@/hooks/use-notices';
import { useObservable } from '@/hooks/use-observable';

export function NoticeStack(): ReactElement {
  const waiting = useObservable(useNotices().standing).length > 0;
  return (
    <>
      <NoticeSlot />
      {!waiting && <RecycleQuestion />}
    </>
  );
}

function RecycleQuestion(): ReactElement | null {
  const { recycleAnswered, capGB } = useSettings();
  const change = useChangeSettings();
  if (recycleAnswered) return null;
  return (
    <MessageCard
      tone="info"
      text={`Recycle the oldest clips past ${capGB} GB? Protected clips always stay.`}>
      <Button
        compact
        look="secondary"
        label="Keep all"
        onPress={() => change({ recycleAnswered: true })}
      />
      <Button
        compact
        label="Recycle"
        onPress={() => change({ recycleAnswered: true, recycle: true })}
      />
    </MessageCard>
  );
}
