import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Overlay, Radius, Spacing } from '@/constants/theme';
import type { RecordingStatus } from '@/features/recording/recording.types';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';
import { timerText } from '@/utils/format';

import { OverlayText } from './overlay-text';
import { useMoment } from './use-moment';

export const STATUS_WORDS: Record<RecordingStatus['kind'], string> = {
  idle: 'Not recording',
  starting: 'Starting…',
  recording: 'Recording',
  stopping: 'Saving…',
  interrupted: 'Interrupted',
};

/**
 * The red dot and the timer show only while the camera has confirmed a clip. A trip that waits for
 * the driver shows its button in their place.
 */
export function TripTimer(): ReactElement {
  const recording = useRecordingService();
  const status = useObservable(recording.status);
  useAnnouncement(status.kind === 'recording' ? STATUS_WORDS.recording : null);
  if (status.kind === 'interrupted' && !status.resuming) {
    return <Button icon="record" label="Resume recording" onPress={recording.start} />;
  }
  return (
    <View style={styles.pill}>
      {status.kind === 'recording' ? (
        <Running {...status} />
      ) : (
        <OverlayText type="headline">{STATUS_WORDS[status.kind]}</OverlayText>
      )}
    </View>
  );
}

function Running({
  recordedSec,
  clipStartSec,
  clipEndSec,
}: Extract<RecordingStatus, { kind: 'recording' }>): ReactElement {
  const { accent } = useTheme();
  const { nowSec } = useMoment();
  const elapsed = timerText(recordedSec + nowSec - clipStartSec);
  return (
    <>
      <View accessible role="timer" aria-label={`Recording, ${elapsed}`} style={styles.elapsed}>
        <View style={[styles.dot, { backgroundColor: accent }]} />
        <OverlayText type="title3" style={styles.digits}>
          {elapsed}
        </OverlayText>
      </View>
      <OverlayText type="subheadline">
        {timerText(Math.ceil(clipEndSec - nowSec))} left in clip
      </OverlayText>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: Spacing.three,
    paddingHorizontal: Spacing.three,
    paddingVertical: Spacing.one,
    borderRadius: Radius.sheet,
    backgroundColor: Overlay.label,
  },
  elapsed: { flexDirection: 'row', alignItems: 'center', gap: Spacing.two },
  dot: { width: 12, height: 12, borderRadius: 6 },
  digits: { letterSpacing: 0.5 },
});
