import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Opacity, Target, type ThemeColor } from '@/constants/theme';

import { Icon } from './icon';
import type { IconName } from './icon-set';

type TargetProps = { label: string; onPress(): void; disabled?: boolean };

/** A 44-point target with no background of its own. */
export function BareButton({
  label,
  onPress,
  disabled,
  children,
}: TargetProps & { children: ReactNode }): ReactElement {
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
      {children}
    </Pressable>
  );
}

type Props = TargetProps & { icon: IconName; size?: number; themeColor?: ThemeColor };

export function IconButton({ icon, size, themeColor, ...target }: Props): ReactElement {
  return (
    <BareButton {...target}>
      <Icon name={icon} size={size} themeColor={themeColor} />
    </BareButton>
  );
}

const styles = StyleSheet.create({
  target: { width: Target.min, height: Target.min, alignItems: 'center', justifyContent: 'center' },
});
