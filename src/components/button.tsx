import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Opacity, Radius, Spacing, Target, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { IconName } from './icon-set';
import { ThemedText } from './themed-text';

const LOOKS = {
  primary: { fill: 'accentFill', ink: 'onFill' },
  secondary: { fill: 'backgroundSelected', ink: 'text' },
  destructive: { fill: 'backgroundSelected', ink: 'accentText' },
} satisfies Record<string, { fill: ThemeColor; ink: ThemeColor }>;

type Props = {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** 44 high in place of 52. */
  compact?: boolean;
  disabled?: boolean;
  /** Read by screen readers, such as why the button is disabled. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  compact,
  disabled,
  hint,
  style,
}: Props): ReactElement {
  const { fill, ink } = LOOKS[look];
  const backgroundColor = useTheme()[fill];
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor, minHeight: compact ? Target.min : Target.main },
        pressed && { opacity: Opacity.pressedFill },
        disabled && { opacity: Opacity.disabled },
        style,
      ]}>
      {icon && <Icon name={icon} size={18} themeColor={ink} />}
      <ThemedText type="headline" themeColor={ink} style={styles.label}>
        {label}
      </ThemedText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.two,
    paddingHorizontal: Spacing.three,
    paddingVertical: Spacing.one,
    borderRadius: Radius.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
