import { type ReactElement, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Opacity, Overlay, Radius, Target } from '@/constants/theme';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

/** A second press this soon is a double tap or a bump in the road. */
const DOUBLE_TAP_SEC = 0.7;

export function Shutter(): ReactElement {
  const { clock } = useCore();
  const recording = useRecordingService();
  const { accent } = useTheme();
  const { kind } = useObservable(recording.status);
  const onTrip = kind !== 'idle' && kind !== 'stopping';
  const lastPressSec = useRef(-Infinity);

  // It appears under the finger that has just undimmed the screen, so that tap counts as a press.
  useEffect(() => {
    if (recording.busy.get()) lastPressSec.current = clock.nowSec();
  }, [clock, recording]);

  function press(): void {
    if (clock.nowSec() - lastPressSec.current < DOUBLE_TAP_SEC) return;
    lastPressSec.current = clock.nowSec();
    void (onTrip ? recording.stop() : recording.start());
  }

  return (
    <Pressable
      role="button"
      aria-label={onTrip ? 'Stop recording' : 'Start recording'}
      onPress={press}
      style={({ pressed }) => [styles.ring, pressed && { opacity: Opacity.pressedControl }]}>
      <View style={[onTrip ? styles.square : styles.disc, { backgroundColor: accent }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: Target.record,
    height: Target.record,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    borderWidth: 4,
    borderColor: Overlay.text,
    backgroundColor: Overlay.control,
  },
  disc: { width: 60, height: 60, borderRadius: Radius.pill },
  square: { width: 30, height: 30, borderRadius: 8 },
});
