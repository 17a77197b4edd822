import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Opacity, type ThemeColor } from '@/constants/theme';
import type { RouteInstruction } from '@/features/routing/routing.types';
import { useTheme } from '@/hooks/use-theme';

import { ARROW_VIEW_BOX, arrowShape, isRoundabout } from './arrow-shape';

/** In a smaller arrow the exit's number cannot be read. */
const NUMBERED_SIZE = 40;

type Props = { instruction: RouteInstruction; size: number; themeColor?: ThemeColor };

/** Decoration: the words beside it say the same. */
export function ManeuverArrow({ instruction, size, themeColor = 'onFill' }: Props): ReactElement {
  const color = useTheme()[themeColor];
  const box = [styles.box, { width: size, height: size }];
  if (instruction.maneuver === 'arrive') {
    return (
      <View style={box}>
        <Icon name="flag" size={size * 0.8} themeColor={themeColor} />
      </View>
    );
  }
  const { way, head, others } = arrowShape(instruction);
  const round = isRoundabout(instruction);
  return (
    <View aria-hidden style={box}>
      <Svg viewBox={ARROW_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={color} strokeWidth={round ? 4.5 : 6} strokeLinejoin="round">
          {others && <Path d={others} opacity={Opacity.disabled} strokeLinecap="round" />}
          <Path d={way} strokeLinecap="round" />
          <Path d={head} fill={color} strokeWidth={2} />
        </G>
      </Svg>
      {round && size >= NUMBERED_SIZE && (
        <ThemedText
          themeColor={themeColor}
          allowFontScaling={false}
          style={[styles.exit, { fontSize: size * 0.26, lineHeight: size * 0.32 }]}>
          {instruction.exit}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  exit: { fontWeight: '700' },
});
