import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { ThemeColor } from '@/constants/theme';

import type { Directions } from './directions';
import { ManeuverArrow } from './maneuver-arrow';

type Props = { directions: Directions; size: number; themeColor?: ThemeColor };

/** The next maneuver's arrow, or off the route the reason that there is none. */
export function DirectionMark({ directions, size, themeColor }: Props): ReactElement {
  if (directions.status !== 'offRoute') {
    return <ManeuverArrow instruction={directions.next} size={size} themeColor={themeColor} />;
  }
  return (
    <View style={[styles.box, { width: size, height: size }]}>
      <Icon
        name={directions.rerouting === 'offline' ? 'offline' : 'navigate'}
        size={size * 0.65}
        themeColor="warning"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
