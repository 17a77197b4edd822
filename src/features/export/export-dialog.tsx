import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Icon } from '@/components/icon';
import { Spacing } from '@/constants/theme';
import type { Clip } from '@/db/schema';
import { clipName } from '@/features/timeline/clip-time';
import type { Trip } from '@/features/timeline/trip';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { ALBUM_DENIED, AlbumDeniedButtons } from './album-denied-dialog';
import { ExportChoice } from './export-choice';
import { ExportProgress } from './export-progress';
import type { ExportStatus } from './export-queue.types';
import { NEEDS_PHONE } from './export-steps';
import { useExportQueue } from './use-export-queue';

const RESULT_ICON_SIZE = 52;

const UNDER_WAY = {
  queued: { title: 'Waiting to export', text: 'Clips are exported one at a time.' },
  waiting: {
    title: 'Waiting for the recording',
    text: 'Adding an overlay would disturb the camera. This export runs when you stop recording.',
  },
  encoding: { title: 'Adding the overlay', text: 'Keep the app open until this is done.' },
};

/** What was on screen when Export was pressed. The playhead is on the trip's timeline. */
export type ExportOrigin = { trip: Trip; clip: Clip; playheadSec: number };

type Props = ExportOrigin & { status: ExportStatus | undefined; onClose(): void };

type Page = { title: string; text?: string; body: ReactNode };

function usePage({ clip, status, onClose }: Props): Page {
  const queue = useExportQueue();
  const theme = useTheme();
  const leave = (label: string): ReactElement => (
    <Button compact look="secondary" label={label} onPress={onClose} />
  );

  switch (status?.kind) {
    case undefined:
      return {
        title: 'Export clip',
        text: clipName(clip),
        body: (
          <>
            <ExportChoice
              icon="film"
              title="Plain"
              text="The original file, exactly as recorded"
              onPress={() => queue.start(clip, 'plain')}
            />
            <ExportChoice
              icon="speeding"
              title="With overlay"
              text={queue.canOverlay ? 'Adds the date, time, speed and path' : NEEDS_PHONE}
              disabled={!queue.canOverlay}
              onPress={() => queue.start(clip, 'overlay')}
            />
            {leave('Cancel')}
          </>
        ),
      };
    case 'queued':
    case 'waiting':
    case 'encoding':
      return {
        ...UNDER_WAY[status.kind],
        body: (
          <>
            <ExportProgress progress={status.kind === 'encoding' ? status.progress : 0} />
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
            <View style={styles.sign}>
              <Icon name="success" size={RESULT_ICON_SIZE} themeColor="green" />
            </View>
            <Button compact label="Done" onPress={onClose} />
          </>
        ),
      };
    case 'failed':
      return {
        title: 'Export failed',
        text: status.error,
        body: (
          <>
            <Button compact label="Try again" onPress={() => queue.dismiss(clip.id)} />
            {leave('Close')}
          </>
        ),
      };
    case 'denied':
      return { ...ALBUM_DENIED, body: <AlbumDeniedButtons onClose={onClose} /> };
  }
}

/** One dialog from the choice to the result: iOS may drop a second that opens as the first closes. */
export function ExportDialog(props: Props): ReactElement {
  const { clip, status, onClose } = props;
  const queue = useExportQueue();
  const { title, text, body } = usePage(props);
  useEffect(() => queue.show(clip.id), [queue, clip.id]);
  useAnnouncement(status ? title : null);
  return (
    <Dialog title={title} text={text} onClose={onClose}>
      <View style={styles.body}>{body}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { gap: Spacing.two },
  sign: { alignSelf: 'center', paddingBottom: Spacing.three },
});
