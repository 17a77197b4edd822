import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import type { ThemeColor } from '@/constants/theme';

import type { Directions } from './directions';
import { ManeuverArrow } from './maneuver-arrow';
import type { Situation } from './situation';

type Props = { directions: Directions; size: number };

const ICONS: Record<Exclude<Situation['kind'], 'turn'>, [IconName, ThemeColor]> = {
  unknown: ['locationOff', 'warning'],
  offRoute: ['navigate', 'warning'],
  ferry: ['ferry', 'onFill'],
  toStart: ['street', 'onFill'],
  toPin: ['place', 'onFill'],
  arrived: ['flag', 'onFill'],
  parked: ['flag', 'onFill'],
  roadEnd: ['warning', 'onFill'],
};

function markOf(
  kind: keyof typeof ICONS,
  { situation, rerouting, headingDeg }: Directions,
): [IconName, ThemeColor, turnDeg?: number] {
  // Once the car moves, the mark points across the open ground.
  if ('bearingDeg' in situation && headingDeg !== null) {
    return ['navigate', 'onFill', situation.bearingDeg - headingDeg];
  }
  return kind === 'offRoute' && rerouting === 'offline' ? ['offline', 'warning'] : ICONS[kind];
}

/** The next maneuver's arrow, or the reason that there is none. */
export function DirectionMark({ directions, size }: Props): ReactElement {
  const { situation, next } = directions;
  if (situation.kind === 'turn') return <ManeuverArrow instruction={next} size={size} />;

  const [icon, themeColor, turnDeg = 0] = markOf(situation.kind, directions);
  return (
    <View
      style={[
        styles.box,
        { width: size, height: size, transform: [{ rotate: `${Math.round(turnDeg)}deg` }] },
      ]}>
      <Icon name={icon} size={size * 0.7} themeColor={themeColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
