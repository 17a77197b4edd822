import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { NoticeSlot } from '@/components/notice-slot';
import { Overlay, Spacing, Target } from '@/constants/theme';
import { NextTurn } from '@/features/guidance/next-turn';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { LimitSign, limitInWords } from '@/features/speed-limits/limit-sign';
import { useSpeedWatch } from '@/features/speed-limits/use-speed-watch';
import { useCore } from '@/features/use-core';
import { useLandscape } from '@/hooks/use-landscape';
import { useObservable } from '@/hooks/use-observable';

import { ProtectControl } from './drive-controls';
import { GEventMark } from './g-readout';
import { OverlayText } from './overlay-text';
import { SpeedReadout } from './speed-readout';
import { STATUS_LOOKS } from './trip-timer';

const SPEED_SIZE = 44;
/** After an alarm, the backlight stays up this long. */
const LIT_SEC = 10;

/** Brightness is tied to the view's life, so it comes back on every way out. */
function useDimming(): void {
  const { clock, holdAwake, notices, setDimmed } = useCore();
  const [alarm, setAlarm] = useState<object | null>(null);

  useEffect(() => holdAwake(), [holdAwake]);
  // The chime of Protect answers the driver's own press, and needs no light.
  useEffect(
    () => notices.alarms.subscribe((sounded) => sounded !== 'protected' && setAlarm({})),
    [notices],
  );
  useEffect(() => {
    if (alarm) return clock.after(LIT_SEC, () => setAlarm(null));
  }, [alarm, clock]);

  // At 0% no warning could be seen by day.
  const lit = useObservable(useSpeedWatch().alert) !== null || alarm !== null;
  useEffect(() => {
    if (lit) return;
    const dim = (on: boolean): void =>
      void setDimmed(on).catch(notices.failure('The brightness could not be changed'));
    dim(true);
    return () => dim(false);
  }, [lit, notices, setDimmed]);
}

export function DimLayer({ onWake }: { onWake(): void }): ReactElement {
  const { system } = useCore();
  const { status } = useRecordingService();
  const { words, ink } = STATUS_LOOKS[useObservable(status).kind];
  const limit = useObservable(useSpeedWatch().limit);
  const landscape = useLandscape();

  useDimming();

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
      <SafeAreaView pointerEvents="box-none" style={styles.content}>
        <View pointerEvents="none" style={[styles.readouts, landscape && styles.beside]}>
          <View style={landscape && styles.turn}>
            <NextTurn />
          </View>
          <View style={styles.gauges}>
            <View style={styles.row}>
              <SpeedReadout size={SPEED_SIZE} themeColor="textSecondary" />
              {limit && (
                <View accessible role="img" aria-label={`Speed limit ${limitInWords(limit)}`}>
                  <LimitSign limit={limit} size={Target.driving} />
                </View>
              )}
            </View>
            <OverlayText type="footnote" themeColor={ink}>
              {words} · tap to wake
            </OverlayText>
            <View style={styles.mark}>
              <GEventMark />
            </View>
          </View>
        </View>
        <View pointerEvents="box-none" style={landscape ? styles.footRow : styles.foot}>
          <View pointerEvents="box-none" style={landscape && styles.notice}>
            <NoticeSlot urgentOnly />
          </View>
          <View style={styles.protect}>
            <ProtectControl />
          </View>
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, backgroundColor: Overlay.black },
  content: { flex: 1, gap: Spacing.two, padding: Spacing.three },
  // At the top: the speeding alert comes below the middle.
  readouts: { flex: 1, gap: Spacing.four, paddingTop: Spacing.two },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  turn: { flex: 1 },
  gauges: { alignItems: 'center', gap: Spacing.two },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.two },
  mark: { minHeight: 40 },
  foot: { gap: Spacing.three },
  footRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    gap: Spacing.three,
  },
  notice: { flex: 1, maxWidth: 480 },
  protect: { alignSelf: 'flex-end' },
});
