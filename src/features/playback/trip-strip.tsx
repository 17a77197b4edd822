import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Spacing } from '@/constants/theme';
import { useSettings } from '@/features/preferences/use-settings';
import type { Timeline } from '@/features/timeline/timeline';
import { type Span, spanOf, type TripClip } from '@/features/timeline/trip';
import { useTheme } from '@/hooks/use-theme';

import type { Scale } from './scrubber-scale';
import { speedCurve } from './speed-curve';

const STRIP_PX = 32;
/** A one-minute clip of a long trip still shows. */
const LEAST_PX = 6;

type Props = { scale: Scale; timeline: Timeline | null };

/** The scrubber's ground: the speed, a gap at each break, and a frame around `clip`. */
export function TripStrip({
  scale,
  timeline,
  clip,
}: Props & { clip: TripClip | null }): ReactElement {
  const theme = useTheme();
  function boxOf({ fromSec, toSec }: Span): { left: number; width: number } {
    const [left, right] = [scale.xOf(fromSec), scale.xOf(toSec)];
    const width = Math.max(LEAST_PX, right - left);
    return { left: (left + right - width) / 2, width };
  }
  return (
    <View style={[styles.strip, { backgroundColor: theme.backgroundElement }]}>
      <Curve scale={scale} timeline={timeline} />
      {scale.breaks.map((gap) => (
        <View
          key={gap.fromSec}
          testID="scrubber-break"
          style={[styles.over, styles.gap, boxOf(gap), { backgroundColor: theme.background }]}>
          <View style={[styles.dots, { borderColor: theme.textSecondary }]} />
        </View>
      ))}
      {clip && (
        <View
          testID="scrubber-clip"
          style={[
            styles.over,
            styles.frame,
            boxOf(spanOf(clip)),
            { borderColor: theme.textSecondary },
          ]}
        />
      )}
    </View>
  );
}

function Curve({ scale, timeline }: Props): ReactElement {
  const theme = useTheme();
  const { units } = useSettings();
  const bands = timeline ? speedCurve(timeline, scale, units, STRIP_PX) : [];
  return (
    <Svg testID="speed-curve" width={scale.width} height={STRIP_PX}>
      {bands.map(({ color, line, area }) => (
        <G key={color}>
          <Path d={area} fill={theme[color]} fillOpacity={0.3} />
          <Path d={line} fill="none" stroke={theme[color]} strokeWidth={2} />
        </G>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_PX, borderRadius: Spacing.one, overflow: 'hidden', pointerEvents: 'none' },
  over: { position: 'absolute', top: 0, bottom: 0 },
  gap: { justifyContent: 'center', paddingHorizontal: Spacing.half },
  // iOS draws a dotted border only when it is the same on all sides.
  dots: { height: 2, borderWidth: 1, borderStyle: 'dotted', borderRadius: 1 },
  frame: { borderWidth: 1.5, borderRadius: Spacing.one },
});
