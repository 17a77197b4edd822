import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Opacity } from '@/constants/theme';

export type ControlProps = {
  label: string;
  onPress(): void;
  disabled?: boolean;
  /** Read by screen readers, such as why the control is disabled. */
  hint?: string;
};

type Props = ControlProps & {
  pressedOpacity: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** What every button shares: its role and label, and how it looks pressed and disabled. */
export function Control({ label, hint, pressedOpacity, style, ...pressable }: Props): ReactElement {
  return (
    <Pressable
      {...pressable}
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && { opacity: pressedOpacity },
        pressable.disabled && { opacity: Opacity.disabled },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would select the label at a double tap.
  control: { userSelect: 'none' },
});
