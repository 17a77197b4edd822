import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/icon-button';
import type { Snapshot } from '@/db/schema';
import { useNotices } from '@/hooks/use-notices';
import { timerText } from '@/utils/format';

import { AlbumDeniedDialog } from './album-denied-dialog';
import { useQueuedExports } from './use-queued-exports';

export function SaveSnapshotButton({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const queue = useQueuedExports();
  const notices = useNotices();
  const [saving, setSaving] = useState(false);
  const [denied, setDenied] = useState(false);

  function save(): void {
    setSaving(true);
    queue
      .saveSnapshot(snapshot)
      .then((saved) => (saved ? notices.flash(queue.savedText, 'success') : setDenied(true)))
      .catch(notices.failure('Could not save the snapshot'))
      .finally(() => setSaving(false));
  }

  return (
    <>
      <IconButton
        icon="save"
        label={`Save the snapshot at ${timerText(snapshot.tSec)}`}
        disabled={saving}
        onPress={save}
      />
      {denied && <AlbumDeniedDialog onClose={() => setDenied(false)} />}
    </>
  );
}
