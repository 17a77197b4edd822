import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { ThemeColor } from '@/constants/theme';

import { ManeuverArrow } from './maneuver-arrow';
import type { Outlook } from './outlook';

type Props = { outlook: Outlook; size: number; themeColor?: ThemeColor };

/** The next maneuver's arrow, or off the route the reason that there is none. */
export function OutlookMark({ outlook, size, themeColor }: Props): ReactElement {
  if (outlook.status !== 'offRoute') {
    return <ManeuverArrow instruction={outlook.next} size={size} themeColor={themeColor} />;
  }
  return (
    <View style={[styles.box, { width: size, height: size }]}>
      <Icon
        name={outlook.rerouting === 'offline' ? 'offline' : 'navigate'}
        size={size * 0.65}
        themeColor="warning"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
