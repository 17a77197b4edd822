import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Control } from '@/components/control';
import { Opacity, Overlay, Radius, Spacing, Target } from '@/constants/theme';
import { isOnTrip } from '@/features/recording/trip-phase';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

import { OverlayText } from './overlay-text';
import { DOUBLE_TAP_SEC } from './tap-guard';

/** Its square is red only while the camera is rolling. */
export function Shutter(): ReactElement {
  const { clock } = useCore();
  const recording = useRecordingService();
  const { accent, warning } = useTheme();
  const status = useObservable(recording.status);
  const { kind } = status;
  const onTrip = isOnTrip(status);
  const lastPressSec = useRef(-Infinity);

  function press(): void {
    if (clock.nowSec() - lastPressSec.current < DOUBLE_TAP_SEC) return;
    lastPressSec.current = clock.nowSec();
    void (onTrip ? recording.stop() : recording.start());
  }

  return (
    <Control
      label={onTrip ? 'Stop recording' : 'Start recording'}
      onPress={press}
      pressedOpacity={Opacity.pressedControl}
      style={[styles.ring, kind === 'interrupted' && { borderColor: warning }]}>
      {!onTrip && <View style={[styles.disc, { backgroundColor: accent }]} />}
      {kind === 'recording' && <View style={[styles.square, { backgroundColor: accent }]} />}
      {onTrip && kind !== 'recording' && <View style={styles.hollow} />}
      {kind === 'interrupted' && (
        <OverlayText type="caption2" allowFontScaling={false}>
          End trip
        </OverlayText>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: Target.record,
    height: Target.record,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.half,
    borderRadius: Radius.pill,
    borderWidth: 4,
    borderColor: Overlay.text,
    backgroundColor: Overlay.label,
  },
  disc: { width: 60, height: 60, borderRadius: Radius.pill },
  square: { width: 30, height: 30, borderRadius: 8 },
  hollow: { width: 22, height: 22, borderRadius: 6, borderWidth: 2, borderColor: Overlay.text },
});
