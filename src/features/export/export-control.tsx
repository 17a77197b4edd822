import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import type { Clip } from '@/db/schema';
import type { TripEvent } from '@/features/timeline/timeline';
import type { Trip } from '@/features/timeline/trip';
import { useObservable } from '@/hooks/use-observable';
import type { Observable } from '@/utils/observable';

import { ExportDialog } from './export-dialog';
import type { ExportOrigin } from './export-form';
import { percentOf } from './export-progress';
import { type ExportStatus, isEnd } from './export-queue.types';
import { focusOf } from './export-span';
import { useQueuedExports } from './use-queued-exports';

function labelOf(status: ExportStatus | undefined): string {
  if (status?.kind === 'packed') return 'Share';
  if (!status || isEnd(status)) return 'Export';
  if (status.kind === 'encoding') return `${percentOf(status.progress)}%`;
  return status.kind === 'saving' ? 'Saving' : 'Waiting';
}

type Props = {
  trip: Trip;
  clip: Clip;
  /** The trip's, once they are loaded. */
  events: TripEvent[] | undefined;
  /** On the trip's timeline. */
  playheadSec: Observable<number>;
};

/**
 * The Export button, which also shows a job that runs, and the dialog behind it. A link to the clip
 * with `share=1` opens the dialog at once.
 */
export function ExportControl({ trip, clip, events, playheadSec }: Props): ReactElement {
  const queue = useQueuedExports();
  const router = useRouter();
  const { share, t } = useLocalSearchParams<{ share?: string; t?: string }>();
  const statuses = useObservable(queue.statuses);
  const status = statuses[clip.id];
  const [opened, setOpened] = useState<Omit<ExportOrigin, 'trip'> | null>(null);

  function open(atSec: number): void {
    setOpened({ clip, playheadSec: atSec, focus: focusOf(events ?? [], clip, atSec) });
  }

  const isLinked = Boolean(share && events);
  const [followed, setFollowed] = useState(false);
  if (isLinked !== followed) {
    setFollowed(isLinked);
    if (isLinked) open(clip.tripSec + (Number(t) || 0));
  }

  function close(): void {
    if (share) router.setParams({ share: undefined });
    setOpened(null);
    if (opened) queue.dismiss(opened.clip.id);
  }

  return (
    <>
      <Button
        label={labelOf(status)}
        icon={status?.kind === 'failed' ? 'error' : 'export'}
        hint={status && 'Shows the state of the export'}
        onPress={() => open(playheadSec.get())}
        style={styles.button}
      />
      {opened && (
        <ExportDialog {...opened} trip={trip} status={statuses[opened.clip.id]} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
