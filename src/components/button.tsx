import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Opacity, Radius, Spacing, Target, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Control, type ControlProps } from './control';
import { Icon } from './icon';
import type { IconName } from './icon-set';
import { ThemedText } from './themed-text';

const LOOKS = {
  primary: { fill: 'accentFill', ink: 'onFill' },
  secondary: { fill: 'backgroundSelected', ink: 'text' },
  destructive: { fill: 'backgroundSelected', ink: 'accentText' },
  plain: { fill: null, ink: 'textSecondary' },
} satisfies Record<string, { fill: ThemeColor | null; ink: ThemeColor }>;

type Props = ControlProps & {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** 44 high in place of 52. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  look = 'primary',
  icon,
  compact,
  style,
  ...control
}: Props): ReactElement {
  const { fill, ink } = LOOKS[look];
  const theme = useTheme();
  return (
    <Control
      {...control}
      pressedOpacity={fill ? Opacity.pressedFill : Opacity.pressedCard}
      style={[
        styles.button,
        { minHeight: compact ? Target.min : Target.main },
        fill ? { backgroundColor: theme[fill] } : styles.plain,
        style,
      ]}>
      {icon && <Icon name={icon} size={18} themeColor={ink} />}
      <ThemedText type={fill ? 'headline' : 'subheadline'} themeColor={ink} style={styles.label}>
        {control.label}
      </ThemedText>
    </Control>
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
  plain: { paddingHorizontal: Spacing.two },
  label: { flexShrink: 1, textAlign: 'center' },
});
