import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import type { Clip } from '@/db/schema';
import { useObservable } from '@/hooks/use-observable';

import { ExportDialog } from './export-dialog';
import { percentOf } from './export-progress';
import { type ExportStatus, isEnd } from './export-queue.types';
import { useExportQueue } from './use-export-queue';

function labelOf(status: ExportStatus | undefined): string {
  if (!status || isEnd(status)) return 'Export';
  if (status.kind === 'encoding') return `${percentOf(status.progress)}%`;
  return status.kind === 'saving' ? 'Saving' : 'Waiting';
}

/** The Export button, which also shows a job that runs, and the dialog behind it. */
export function ExportControl({ clip }: { clip: Clip }): ReactElement {
  const queue = useExportQueue();
  const status = useObservable(queue.statuses)[clip.id];
  const [open, setOpen] = useState(false);

  function close(): void {
    setOpen(false);
    queue.dismiss(clip.id);
  }

  return (
    <>
      <Button
        label={labelOf(status)}
        icon={status?.kind === 'failed' ? 'error' : 'export'}
        hint={status && 'Shows the state of the export'}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {open && <ExportDialog clip={clip} status={status} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
