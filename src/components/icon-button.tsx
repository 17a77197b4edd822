import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Opacity, Target, type ThemeColor } from '@/constants/theme';

import { Icon } from './icon';
import type { IconName } from './icon-set';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
  themeColor?: ThemeColor;
  disabled?: boolean;
};

/** A bare icon on a 44-point target. */
export function IconButton({
  icon,
  label,
  onPress,
  size,
  themeColor,
  disabled,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        pressed && { opacity: Opacity.pressedCard },
        disabled && { opacity: Opacity.disabled },
      ]}>
      <Icon name={icon} size={size} themeColor={themeColor} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: Target.min, height: Target.min, alignItems: 'center', justifyContent: 'center' },
});
