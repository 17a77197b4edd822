import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Overlay, Spacing } from '@/constants/theme';
import { NextTurn } from '@/features/guidance/next-turn';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useSpeedWatch } from '@/features/speed-limits/use-speed-watch';
import { useCore } from '@/features/use-core';
import { useLandscape } from '@/hooks/use-landscape';
import { useObservable } from '@/hooks/use-observable';

import { ProtectControl } from './drive-controls';
import { OverlayText } from './overlay-text';
import { SpeedReadout } from './speed-readout';
import { STATUS_WORDS } from './trip-timer';

const SPEED_SIZE = 44;

/** Brightness is tied to this view's life, so it comes back on every way out. */
export function DimLayer({ onWake }: { onWake(): void }): ReactElement {
  const { holdAwake, notices, setDimmed, system } = useCore();
  const { status } = useRecordingService();
  const { kind } = useObservable(status);
  const landscape = useLandscape();

  useEffect(() => holdAwake(), [holdAwake]);

  // At 0% the speeding alert could not be seen by day.
  const alerting = useObservable(useSpeedWatch().alert) !== null;
  useEffect(() => {
    if (alerting) return;
    const dim = (on: boolean): void =>
      void setDimmed(on).catch(notices.failure('The brightness could not be changed'));
    dim(true);
    return () => dim(false);
  }, [alerting, notices, setDimmed]);

  useEffect(() => {
    const wasOnTrip = status.get().kind !== 'idle';
    const cancels = [
      // A stop that will not mend itself must be seen.
      status.subscribe((now) => {
        if (now.kind === 'interrupted' ? !now.resuming : now.kind === 'idle' && wasOnTrip) onWake();
      }),
      system.foreground.subscribe(onWake),
    ];
    return () => cancels.forEach((cancel) => cancel());
  }, [onWake, status, system]);

  return (
    <View style={styles.layer}>
      <Pressable
        role="button"
        aria-label="Wake the screen"
        onPress={onWake}
        style={StyleSheet.absoluteFill}
      />
      <SafeAreaView pointerEvents="box-none" style={[styles.content, landscape && styles.beside]}>
        <View pointerEvents="none" style={[styles.readouts, landscape && styles.third]}>
          <NextTurn />
          <SpeedReadout size={SPEED_SIZE} themeColor="textSecondary" />
          <OverlayText
            type="footnote"
            themeColor={kind === 'recording' ? 'accentText' : 'textSecondary'}>
            {STATUS_WORDS[kind]} · tap to wake
          </OverlayText>
        </View>
        <ProtectControl />
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, backgroundColor: Overlay.black },
  content: { flex: 1, alignItems: 'flex-end', padding: Spacing.five },
  beside: { flexDirection: 'row', justifyContent: 'space-between' },
  third: { maxWidth: '33%', justifyContent: 'center' },
  // At the top or the side: the speeding alert takes the middle.
  readouts: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: Spacing.three,
  },
});
