import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import type { Clip } from '@/db/schema';
import type { Trip } from '@/features/timeline/trip';
import { useObservable } from '@/hooks/use-observable';
import type { Observable } from '@/utils/observable';

import { ExportDialog, type ExportOrigin } from './export-dialog';
import { percentOf } from './export-progress';
import { type ExportStatus, isEnd } from './export-queue.types';
import { useExportQueue } from './use-export-queue';

function labelOf(status: ExportStatus | undefined): string {
  if (!status || isEnd(status)) return 'Export';
  if (status.kind === 'encoding') return `${percentOf(status.progress)}%`;
  return status.kind === 'saving' ? 'Saving' : 'Waiting';
}

type Props = {
  trip: Trip;
  clip: Clip;
  /** On the trip's timeline. */
  playheadSec: Observable<number>;
};

/** The Export button, which also shows a job that runs, and the dialog behind it. */
export function ExportControl({ trip, clip, playheadSec }: Props): ReactElement {
  const queue = useExportQueue();
  const status = useObservable(queue.statuses)[clip.id];
  const [opened, setOpened] = useState<ExportOrigin | null>(null);

  function open(): void {
    setOpened({ trip, clip, playheadSec: playheadSec.get() });
  }

  function close(): void {
    setOpened(null);
    queue.dismiss(clip.id);
  }

  return (
    <>
      <Button
        label={labelOf(status)}
        icon={status?.kind === 'failed' ? 'error' : 'export'}
        hint={status && 'Shows the state of the export'}
        onPress={open}
        style={styles.button}
      />
      {opened && <ExportDialog {...opened} status={status} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
