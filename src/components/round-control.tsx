import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Opacity, Overlay, Radius, Spacing, Target } from '@/constants/theme';

import { Control, type ControlProps } from './control';
import { Icon } from './icon';
import type { IconName } from './icon-set';
import { ThemedText } from './themed-text';

type Props = ControlProps & {
  icon: IconName;
  /** One short word under the icon. */
  caption?: string;
  size?: number;
};

/** A control that floats over video, sized for a driver. */
export function RoundControl({
  icon,
  caption,
  size = Target.driving,
  ...control
}: Props): ReactElement {
  return (
    <Control
      {...control}
      pressedOpacity={Opacity.pressedControl}
      style={[
        styles.control,
        caption !== undefined && styles.captioned,
        { width: size, height: size },
      ]}>
      {isLiquidGlassAvailable() ? (
        <GlassView
          glassEffectStyle="clear"
          colorScheme="dark"
          tintColor={Overlay.label}
          style={styles.disc}
        />
      ) : (
        <View style={[styles.disc, { backgroundColor: Overlay.label }]} />
      )}
      <Icon name={icon} size={caption ? size * 0.37 : size * 0.45} themeColor="onFill" />
      {caption && (
        <ThemedText type="caption2" themeColor="onFill" allowFontScaling={false}>
          {caption}
        </ThemedText>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', justifyContent: 'center' },
  // Lifts the word to where the disc is wider.
  captioned: { gap: 1, paddingBottom: Spacing.one + Spacing.half },
  disc: {
    position: 'absolute',
    inset: 0,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Overlay.rim,
  },
});
