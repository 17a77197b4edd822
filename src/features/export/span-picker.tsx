import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Radius, Spacing, Target } from '@/constants/theme';
import { useSize } from '@/features/map/use-size';
import { lengthText } from '@/features/timeline/clip-time';
import type { Span, Trip } from '@/features/timeline/trip';
import { useTheme } from '@/hooks/use-theme';
import { clamp } from '@/utils/numbers';

import { lengthOf, overlapOf, seamsIn, spanAround, timeText } from './export-span';

/** How far from the moment an end can be dragged. */
const REACH_SEC = 300;
const LEAST_SIDE_SEC = 1;
const STEP_SEC = 10;
const HANDLE_PX = 16;
const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};
const CAPTION = {
  type: 'footnote',
  tabular: true,
  maxFontSizeMultiplier: OVERLAY_FONT_SCALE,
} as const;

type End = keyof Span;
type Props = { trip: Trip; momentSec: number; span: Span; onChange(span: Span): void };

/** A stretch of the trip round a moment, with a handle at each end. A drag moves the one on its side. */
export function SpanPicker({ trip, momentSec, span, onChange }: Props): ReactElement {
  const theme = useTheme();
  const [size, onLayout] = useSize();
  const [dragged, setDragged] = useState<End | null>(null);
  const reach = overlapOf(trip, spanAround(momentSec, REACH_SEC));
  const shown = overlapOf(span, reach);
  const railPx = Math.max(1, (size?.width ?? 0) - 2 * HANDLE_PX);
  const xOf = (sec: number): number =>
    HANDLE_PX + clamp((sec - reach.fromSec) / lengthOf(reach), 0, 1) * railPx;
  const across = ({ fromSec, toSec }: Span) => ({
    left: xOf(fromSec),
    width: xOf(toSec) - xOf(fromSec),
  });

  function move(end: End, sec: number): void {
    const sideSec = Math.max(
      LEAST_SIDE_SEC,
      Math.round(end === 'toSec' ? sec - momentSec : momentSec - sec),
    );
    const moved = overlapOf(reach, spanAround(momentSec, sideSec));
    onChange({ ...span, [end]: moved[end] });
  }

  // By where the finger came down. An end never crosses the moment, so it keeps its side.
  const endAt = (x: number): End => (x < xOf(momentSec) ? 'fromSec' : 'toSec');
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId('span')
    .activeOffsetX([-4, 4])
    .onBegin(({ x }) => setDragged(endAt(x)))
    .onUpdate(({ x, translationX }) => {
      const end = dragged ?? endAt(x - translationX);
      // The finger is on the middle of the handle, which lies outside the span.
      const edgePx = x + (end === 'toSec' ? -HANDLE_PX : HANDLE_PX) / 2;
      move(end, reach.fromSec + ((edgePx - HANDLE_PX) / railPx) * lengthOf(reach));
    })
    .onFinalize(() => setDragged(null));

  function handle(end: End): ReactElement {
    const step = (by = 0): void => move(end, shown[end] + by * STEP_SEC);
    const keys = Platform.OS === 'web' && {
      tabIndex: 0 as const,
      onKeyDown: ({ key }: KeyboardEvent) => KEY_STEPS[key] && step(KEY_STEPS[key]),
    };
    const left = xOf(shown[end]) - (end === 'fromSec' ? HANDLE_PX : 0);
    return (
      <View
        accessible
        role="slider"
        aria-label={end === 'fromSec' ? 'Start' : 'End'}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(lengthOf(reach))}
        aria-valuenow={Math.round(shown[end] - reach.fromSec)}
        aria-valuetext={timeText(trip, shown[end])}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        {...keys}
        style={[
          styles.handle,
          styles[end],
          { left, backgroundColor: dragged === end ? theme.text : theme.accentFill },
        ]}>
        <View
          style={[
            styles.grip,
            { backgroundColor: dragged === end ? theme.background : theme.onFill },
          ]}
        />
      </View>
    );
  }

  // A modal lies outside the app's own gesture root on Android.
  return (
    <GestureHandlerRootView style={styles.picker}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          testID="span-picker"
          collapsable={false}
          onLayout={onLayout}
          style={[styles.rail, { backgroundColor: theme.backgroundSelected }]}>
          <View
            style={[
              styles.part,
              styles.chosen,
              across(shown),
              { backgroundColor: theme.background, borderColor: theme.accentFill },
            ]}
          />
          {seamsIn(trip, reach)
            .filter(({ kind }) => kind !== 'split')
            .map((seam) => (
              <View
                key={seam.fromSec}
                style={[styles.gap, across(seam), { backgroundColor: theme.warning }]}
              />
            ))}
          <View style={[styles.moment, { left: xOf(momentSec), backgroundColor: theme.text }]} />
          {handle('fromSec')}
          {handle('toSec')}
        </View>
      </GestureDetector>
      <View style={styles.times}>
        <ThemedText {...CAPTION} themeColor="textSecondary">
          {timeText(trip, shown.fromSec)}
        </ThemedText>
        <ThemedText {...CAPTION}>{`${lengthText(lengthOf(shown))} long`}</ThemedText>
        <ThemedText {...CAPTION} themeColor="textSecondary">
          {timeText(trip, shown.toSec)}
        </ThemedText>
      </View>
    </GestureHandlerRootView>
  );
}

const CORNER = Spacing.two;

const styles = StyleSheet.create({
  picker: { gap: Spacing.one },
  rail: { height: Target.min, borderRadius: CORNER },
  part: { position: 'absolute', top: 0, bottom: 0 },
  chosen: { borderTopWidth: Spacing.half, borderBottomWidth: Spacing.half },
  gap: { position: 'absolute', top: '42%', bottom: '42%', minWidth: Spacing.half },
  moment: {
    position: 'absolute',
    top: Spacing.two,
    bottom: Spacing.two,
    width: 3,
    marginLeft: -1.5,
    borderRadius: Radius.pill,
  },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_PX,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromSec: { borderTopLeftRadius: CORNER, borderBottomLeftRadius: CORNER },
  toSec: { borderTopRightRadius: CORNER, borderBottomRightRadius: CORNER },
  grip: { width: Spacing.half, height: Spacing.three, borderRadius: Radius.pill },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: Spacing.two,
  },
});
