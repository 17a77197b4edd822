import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityActionEvent, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Radius, Spacing, Target } from '@/constants/theme';
import { IconFace } from '@/features/map/map-faces';
import { OWN_LAYER } from '@/features/map/own-layer';
import { useSize } from '@/features/map/use-size';
import { useSettings } from '@/features/preferences/use-settings';
import { frameTimeText, lengthText } from '@/features/timeline/clip-time';
import type { Timeline } from '@/features/timeline/timeline';
import { useTheme } from '@/hooks/use-theme';
import { timerText } from '@/utils/format';

import type { Moment } from './moments';
import { speedCurve } from './speed-curve';
import { SKIP_SEC, type Transport } from './transport';
import { usePlayhead } from './use-playhead';

const CURVE_PX = 32;
const MARK_PX = 18;
const NEEDLE_PX = 3;
const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

type Props = { transport: Transport; timeline: Timeline | null; moments: Moment[] };

/** The clip from left to right: its speed curve, its moments and the playhead. */
export function Scrubber({ transport, timeline, moments }: Props): ReactElement {
  const theme = useTheme();
  const { units } = useSettings();
  const [size, onLayout] = useSize();
  const { durationSec } = transport;
  const width = size?.width ?? 0;
  const xOf = (tSec: number): number => (tSec > 0 ? Math.min(1, tSec / durationSec) * width : 0);
  const bands =
    timeline && size ? speedCurve(timeline, durationSec, units, { width, height: CURVE_PX }) : [];

  const scrubTo = ({ x }: { x: number }): void => {
    if (width) transport.scrub((x / width) * durationSec);
  };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId('scrub')
    .minDistance(0)
    .onBegin(scrubTo)
    .onUpdate(scrubTo)
    .onFinalize(() => transport.endScrub());

  return (
    <View style={styles.scrubber}>
      <Slider transport={transport}>
        <GestureDetector gesture={drag}>
          <View testID="scrubber" collapsable={false} onLayout={onLayout} style={styles.track}>
            <View style={[styles.curve, { backgroundColor: theme.backgroundElement }]}>
              <Svg width={width} height={CURVE_PX}>
                {bands.map(({ color, line, area }) => (
                  <G key={color}>
                    <Path d={area} fill={theme[color]} fillOpacity={0.3} />
                    <Path d={line} fill="none" stroke={theme[color]} strokeWidth={2} />
                  </G>
                ))}
              </Svg>
            </View>
            {moments.map(({ id, tSec, icon, color }) => (
              <View key={id} testID="scrubber-mark" style={[styles.mark, { left: xOf(tSec) }]}>
                <IconFace icon={icon} themeColor={color} size={MARK_PX} />
              </View>
            ))}
            <Needle transport={transport} xOf={xOf} />
          </View>
        </GestureDetector>
      </Slider>
      <View style={styles.times}>
        <Elapsed transport={transport} />
        <ThemedText
          type="caption1"
          themeColor="textSecondary"
          tabular
          maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {lengthText(durationSec)}
        </ThemedText>
      </View>
    </View>
  );
}

/** The same control for screen readers and keyboards. */
function Slider({
  transport,
  children,
}: {
  transport: Transport;
  children: ReactNode;
}): ReactElement {
  const wholeSec = usePlayhead(transport, Math.floor);
  const keys = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onKeyDown: ({ key }: KeyboardEvent) => {
      const sec = KEY_STEPS[key];
      if (sec) transport.skip(sec);
    },
  };
  return (
    <View
      accessible
      role="slider"
      aria-label="Position in the clip"
      aria-valuemin={0}
      aria-valuemax={Math.ceil(transport.durationSec)}
      aria-valuenow={wholeSec}
      aria-valuetext={`${timerText(wholeSec)} of ${lengthText(transport.durationSec)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
        transport.skip(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
      }
      {...keys}>
      {children}
    </View>
  );
}

function Needle({
  transport,
  xOf,
}: {
  transport: Transport;
  xOf(tSec: number): number;
}): ReactElement {
  const { text } = useTheme();
  // In thirds of a point: a pixel on the sharpest screens.
  const translateX = usePlayhead(transport, (tSec) => Math.round(xOf(tSec) * 3) / 3);
  return <View style={[styles.needle, { backgroundColor: text, transform: [{ translateX }] }]} />;
}

function Elapsed({ transport }: { transport: Transport }): ReactElement {
  const text = usePlayhead(transport, frameTimeText);
  return (
    <ThemedText testID="elapsed" type="caption1" tabular maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  scrubber: { paddingHorizontal: Spacing.three },
  track: { height: Target.min, justifyContent: 'flex-end', paddingBottom: Spacing.half },
  curve: { height: CURVE_PX, borderRadius: Spacing.one, overflow: 'hidden', pointerEvents: 'none' },
  mark: { position: 'absolute', top: 0, marginLeft: -MARK_PX / 2, pointerEvents: 'none' },
  needle: {
    position: 'absolute',
    top: Spacing.one,
    bottom: 0,
    left: -NEEDLE_PX / 2,
    width: NEEDLE_PX,
    borderRadius: Radius.pill,
    pointerEvents: 'none',
    ...OWN_LAYER,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
