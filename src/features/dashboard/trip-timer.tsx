import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Overlay, Radius, Spacing, type ThemeColor } from '@/constants/theme';
import type { RecordingStatus } from '@/features/recording/recording.types';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';
import { timerText } from '@/utils/format';

import { OverlayText } from './overlay-text';
import { useMoment } from './use-moment';

/** Red means that the camera is rolling, and nothing else; orange, that a trip waits. */
export const STATUS_LOOKS: Record<RecordingStatus['kind'], { words: string; ink: ThemeColor }> = {
  idle: { words: 'Not recording', ink: 'textSecondary' },
  starting: { words: 'Starting…', ink: 'textSecondary' },
  recording: { words: 'Recording', ink: 'accentText' },
  stopping: { words: 'Saving…', ink: 'textSecondary' },
  interrupted: { words: 'Interrupted', ink: 'warningText' },
};

/**
 * The red dot and the timer show only while the camera has confirmed a clip. A trip that waits for
 * the driver shows its button in their place. `narrow` stacks the words.
 */
export function TripTimer({ narrow = false }: { narrow?: boolean }): ReactElement {
  const recording = useRecordingService();
  const status = useObservable(recording.status);
  const { warning } = useTheme();
  const { words } = STATUS_LOOKS[status.kind];
  useAnnouncement(status.kind === 'recording' ? words : null);

  if (status.kind === 'interrupted' && !status.resuming) {
    return (
      <Button
        icon={narrow ? undefined : 'record'}
        label="Resume recording"
        onPress={recording.start}
      />
    );
  }
  const pill = [styles.pill, narrow && styles.narrow];
  if (status.kind === 'interrupted') {
    return (
      <View style={[pill, { backgroundColor: warning }]}>
        <View style={styles.line}>
          <Icon name="pause" size={16} themeColor="background" />
          <OverlayText type="headline" themeColor="background">
            {words}
          </OverlayText>
        </View>
        <OverlayText type="subheadline" themeColor="background">
          at {timerText(status.recordedSec)}
        </OverlayText>
      </View>
    );
  }
  return (
    <View style={pill}>
      {status.kind === 'recording' ? (
        <Running {...status} narrow={narrow} />
      ) : (
        <OverlayText type="headline">{words}</OverlayText>
      )}
    </View>
  );
}

/** The timer counts footage, so it leaves a trip's breaks out. */
function Running({
  recordedSec,
  clipStartSec,
  clipEndSec,
  narrow,
}: Extract<RecordingStatus, { kind: 'recording' }> & { narrow: boolean }): ReactElement {
  const { accent } = useTheme();
  const { nowSec } = useMoment();
  const elapsed = timerText(recordedSec + nowSec - clipStartSec);
  return (
    <>
      <View accessible role="timer" aria-label={`Recording, ${elapsed}`} style={styles.line}>
        <View style={[styles.dot, { backgroundColor: accent }]} />
        <OverlayText type="title3" style={styles.digits}>
          {elapsed}
        </OverlayText>
      </View>
      <OverlayText type={narrow ? 'footnote' : 'subheadline'}>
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
  narrow: { minWidth: 140, paddingHorizontal: Spacing.one, borderRadius: Radius.card },
  line: { flexDirection: 'row', alignItems: 'center', gap: Spacing.two },
  dot: { width: 12, height: 12, borderRadius: 6 },
  digits: { letterSpacing: 0.5 },
});
