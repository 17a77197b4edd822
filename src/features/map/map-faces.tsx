import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { Radius, type ThemeColor } from '@/constants/theme';
import { ManeuverArrow } from '@/features/guidance/maneuver-arrow';
import type { RouteInstruction } from '@/features/routing/routing.types';
import { useTheme } from '@/hooks/use-theme';

export const CAR_PX = 32;

/** Points up. Without a heading it is a dot. */
export function CarFace({ pointed, size }: { pointed: boolean; size: number }): ReactElement {
  const { blue, blueFill, onFill } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-16 -16 32 32">
      <Circle r={16} fill={blue} fillOpacity={0.22} />
      <Circle r={pointed ? 11 : 7} fill={blueFill} stroke={onFill} strokeWidth={2} />
      {pointed && <Path d="M0 -7L5 5.5L0 2.8L-5 5.5Z" fill={onFill} />}
    </Svg>
  );
}

export function StartFace(): ReactElement {
  const { background, text } = useTheme();
  return <View style={[styles.start, { backgroundColor: background, borderColor: text }]} />;
}

type IconFaceProps = { icon: IconName; themeColor?: ThemeColor; size?: number };

export function IconFace({ icon, themeColor = 'text', size = 22 }: IconFaceProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size },
        { backgroundColor: theme.background, borderColor: theme[themeColor] },
      ]}>
      <Icon name={icon} size={size * 0.55} themeColor={themeColor} />
    </View>
  );
}

type TurnFaceProps = { instruction: RouteInstruction; size: number };

/** The banner's arrow, at the place of its turn. */
export function TurnFace({ instruction, size }: TurnFaceProps): ReactElement {
  const { onFill, blueFill } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: onFill, borderColor: blueFill },
      ]}>
      <ManeuverArrow instruction={instruction} size={size * 0.7} themeColor="blueFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  start: { width: 14, height: 14, borderRadius: Radius.pill, borderWidth: 3 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    borderWidth: 1.5,
  },
});
