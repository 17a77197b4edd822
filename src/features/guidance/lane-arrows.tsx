import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Opacity } from '@/constants/theme';
import type { Lane } from '@/features/routing/routing.types';
import { useTheme } from '@/hooks/use-theme';

import { LANE_VIEW_BOX, laneShape } from './arrow-shape';

/** "Use lanes 2 and 3 of 4, from the left". */
function wordsFor(lanes: Lane[]): string {
  const taken = lanes.flatMap(({ takeDeg }, at) => (takeDeg === undefined ? [] : at + 1));
  return `Use lane${taken.length > 1 ? 's' : ''} ${taken.join(' and ')} of ${lanes.length}, from the left`;
}

/** The lanes before the next junction, as painted. The arrows to follow are bright. */
export function LaneArrows({ lanes, size }: { lanes: Lane[]; size: number }): ReactElement {
  const { text, border } = useTheme();
  return (
    <View accessible role="img" aria-label={wordsFor(lanes)} style={styles.lanes}>
      {lanes.map(({ bendsDeg, takeDeg }, at) => (
        <View
          key={at}
          style={[
            styles.lane,
            { width: size, height: size },
            at > 0 && [styles.marked, { borderColor: border }],
          ]}>
          <Svg viewBox={LANE_VIEW_BOX} width="100%" height="100%">
            <G opacity={Opacity.disabled}>
              {bendsDeg
                .filter((bendDeg) => bendDeg !== takeDeg)
                .map((bendDeg) => (
                  <LaneArrow key={bendDeg} bendDeg={bendDeg} color={text} />
                ))}
            </G>
            {takeDeg !== undefined && <LaneArrow bendDeg={takeDeg} color={text} />}
          </Svg>
        </View>
      ))}
    </View>
  );
}

function LaneArrow({ bendDeg, color }: { bendDeg: number; color: string }): ReactElement {
  const { way, head } = laneShape(bendDeg);
  return (
    <G stroke={color} strokeLinejoin="round">
      <Path d={way} fill="none" strokeWidth={5} strokeLinecap="round" />
      <Path d={head} fill={color} strokeWidth={1.5} />
    </G>
  );
}

const styles = StyleSheet.create({
  lanes: { flexDirection: 'row', flexShrink: 1 },
  lane: { flexShrink: 1 },
  marked: { borderLeftWidth: 1 },
});
