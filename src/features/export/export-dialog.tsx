import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { DetailsButton } from '@/components/error-details';
import { Icon } from '@/components/icon';
import { Spacing } from '@/constants/theme';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLandscape } from '@/hooks/use-landscape';
import { useTheme } from '@/hooks/use-theme';
import { reasonOf } from '@/utils/errors';
import { bytesText } from '@/utils/format';

import { ALBUM_DENIED, AlbumDeniedButtons } from './album-denied-dialog';
import { ExportForm, type ExportOrigin, useExportChoices } from './export-form';
import { ExportProgress } from './export-progress';
import type { ExportStatus } from './export-queue.types';
import { useQueuedExports } from './use-queued-exports';

const RESULT_ICON_SIZE = 52;

const WAITING = {
  queued: { title: 'Waiting to export', text: 'Exports run one at a time.' },
  waiting: {
    title: 'Waiting for the recording',
    text: 'Making this video would disturb the camera. The export runs when you stop recording.',
  },
};

const MAKING = {
  plain: 'Preparing the video',
  overlay: 'Adding the overlay',
  package: 'Packing the incident',
};

type Props = ExportOrigin & { status: ExportStatus | undefined; onClose(): void };

type Page = {
  title: string;
  text?: string;
  wide?: boolean;
  cancelAtTop?: boolean;
  body: ReactNode;
};

function usePage({ status: jobStatus, onClose, ...origin }: Props): Page {
  const { clip, playheadSec } = origin;
  const queue = useQueuedExports();
  const recording = useRecordingService();
  const theme = useTheme();
  const landscape = useLandscape();
  const [choices, onChange] = useExportChoices(origin);
  // Saving a frame is no job, but ends in the same ways.
  const [frameStatus, setFrameStatus] = useState<ExportStatus>();
  const status = jobStatus ?? frameStatus;
  const leave = (label: string): ReactElement => (
    <Button compact look="secondary" label={label} onPress={onClose} />
  );
  const success = (
    <View style={styles.sign}>
      <Icon name="success" size={RESULT_ICON_SIZE} themeColor="green" />
    </View>
  );

  function saveFrame(): void {
    setFrameStatus({ kind: 'saving' });
    queue.saveFrame(clip, playheadSec - clip.tripSec).then(
      (saved) => setFrameStatus({ kind: saved ? 'done' : 'denied' }),
      (cause) => setFrameStatus({ kind: 'failed', cause }),
    );
  }

  function tryAgain(): void {
    setFrameStatus(undefined);
    queue.dismiss(clip.id);
  }

  switch (status?.kind) {
    case undefined:
      return {
        title: 'Export',
        wide: landscape,
        cancelAtTop: true,
        body: (
          <ExportForm {...origin} choices={choices} onChange={onChange} onSaveFrame={saveFrame} />
        ),
      };
    case 'queued':
    case 'waiting':
    case 'encoding':
      return {
        ...(status.kind === 'encoding'
          ? { title: MAKING[status.making], text: 'Keep the app open until this is done.' }
          : WAITING[status.kind]),
        body: (
          <>
            {status.kind === 'waiting' ? (
              <Button
                compact
                label="Stop recording and export"
                onPress={() => void recording.stop()}
              />
            ) : (
              <ExportProgress progress={status.kind === 'encoding' ? status.progress : 0} />
            )}
            {leave('Hide')}
            <Button
              compact
              look="destructive"
              label="Cancel export"
              onPress={() => {
                queue.cancel(clip.id);
                onClose();
              }}
            />
          </>
        ),
      };
    case 'saving':
      return {
        title: 'Saving',
        body: (
          <>
            <ActivityIndicator
              aria-label="Saving"
              size="large"
              color={theme.accent}
              style={styles.sign}
            />
            {leave('Hide')}
          </>
        ),
      };
    case 'done':
      return {
        title: queue.savedText,
        body: (
          <>
            {success}
            <Button compact label="Done" onPress={onClose} />
          </>
        ),
      };
    case 'packed':
      return {
        title: 'The incident is ready',
        text: `${status.file.name}, ${bytesText(status.bytes)}. If that is too large to send, save it to your files or a drive.`,
        body: (
          <>
            {success}
            <Button
              compact
              icon="export"
              label="Share"
              onPress={() => void queue.share(clip.id, status.file)}
            />
            {leave('Done')}
          </>
        ),
      };
    case 'failed':
      return {
        title: 'Export failed',
        text: reasonOf(status.cause) ?? undefined,
        body: (
          <>
            <Button compact label="Try again" onPress={tryAgain} />
            {leave('Close')}
            <DetailsButton cause={status.cause} />
          </>
        ),
      };
    case 'denied':
      return { ...ALBUM_DENIED, body: <AlbumDeniedButtons onClose={onClose} /> };
  }
}

/** One dialog from the choice to the result: iOS may drop a second that opens as the first closes. */
export function ExportDialog(props: Props): ReactElement {
  const { clip, onClose } = props;
  const queue = useQueuedExports();
  const { body, ...page } = usePage(props);
  useEffect(() => queue.show(clip.id), [queue, clip.id]);
  useAnnouncement(page.title);
  return (
    <Dialog {...page} onClose={onClose}>
      <View style={styles.body}>{body}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { gap: Spacing.two },
  sign: { alignSelf: 'center', paddingBottom: Spacing.three },
});
