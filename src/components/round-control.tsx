import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Opacity, Overlay, Radius, Spacing, Target } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { IconName } from './icon-set';
import { ThemedText } from './themed-text';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  /** One short word under the icon. */
  caption?: string;
  active?: boolean;
  disabled?: boolean;
  hint?: string;
  size?: number;
};

/** A control that floats over video, sized for a driver. */
export function RoundControl({
  icon,
  label,
  onPress,
  caption,
  active,
  disabled,
  hint,
  size = Target.driving,
}: Props): ReactElement {
  const { accentFill } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.control,
        { width: size, height: size },
        pressed && { opacity: Opacity.pressedControl },
        disabled && { opacity: Opacity.disabled },
      ]}>
      {isLiquidGlassAvailable() && !active ? (
        <GlassView
          glassEffectStyle="clear"
          colorScheme="dark"
          tintColor={Overlay.label}
          style={styles.disc}
        />
      ) : (
        <View style={[styles.disc, { backgroundColor: active ? accentFill : Overlay.label }]} />
      )}
      <Icon name={icon} size={caption ? size * 0.39 : size * 0.45} themeColor="onFill" />
      {caption && (
        <ThemedText
          type="caption2"
          themeColor="onFill"
          allowFontScaling={false}
          style={styles.caption}>
          {caption}
        </ThemedText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', justifyContent: 'center', gap: Spacing.half },
  disc: {
    position: 'absolute',
    inset: 0,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Overlay.rim,
  },
  caption: { fontSize: 10, lineHeight: 12 },
});
