import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { ThemedText } from '@/components/themed-text';
import { Opacity, Radius, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = { icon: IconName; title: string; text: string; disabled?: boolean; onPress(): void };

/** One way to export. */
export function ExportChoice({ icon, title, text, disabled, onPress }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={text}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        !disabled && { backgroundColor: theme.background },
        { borderColor: theme.border },
        pressed && { opacity: Opacity.pressedCard },
      ]}>
      <Icon name={icon} size={24} themeColor={disabled ? 'textSecondary' : 'accent'} />
      <View style={styles.words}>
        <ThemedText type="headline" themeColor={disabled ? 'textSecondary' : 'text'}>
          {title}
        </ThemedText>
        <ThemedText type="footnote" themeColor="textSecondary">
          {text}
        </ThemedText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.three,
    paddingHorizontal: Spacing.three,
    paddingVertical: Spacing.two + Spacing.half,
    borderRadius: Radius.button,
    borderWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1, gap: Spacing.half },
});
