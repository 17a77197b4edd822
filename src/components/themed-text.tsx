import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TextStyles, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = TextProps & {
  type?: keyof typeof TextStyles;
  themeColor?: ThemeColor;
  /** Digits of equal width, for figures that change. */
  tabular?: boolean;
};

export function ThemedText({
  type = 'body',
  themeColor = 'text',
  tabular,
  style,
  ...text
}: Props): ReactElement {
  const color = useTheme()[themeColor];
  return <Text {...text} style={[TextStyles[type], { color }, tabular && styles.tabular, style]} />;
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
