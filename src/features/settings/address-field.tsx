import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing, Target, TextStyles } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

type Props = TextInputProps & { label: string; problem: string | null };

export function AddressField({ label, problem, ...input }: Props): ReactElement {
  const theme = useTheme();
  useAnnouncement(problem);
  return (
    <View style={styles.group}>
      <ThemedText type="subheadline">{label}</ThemedText>
      <TextInput
        disableFullscreenUI
        aria-label={label}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        placeholderTextColor={theme.textSecondary}
        {...input}
        style={[
          styles.field,
          {
            color: theme.text,
            backgroundColor: theme.background,
            borderColor: problem ? theme.accent : theme.border,
          },
        ]}
      />
      {problem && (
        <ThemedText role="alert" type="footnote" themeColor="accentText">
          {problem}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: Spacing.one },
  field: {
    minHeight: Target.min,
    paddingHorizontal: Spacing.three,
    borderRadius: Radius.control,
    borderWidth: 1,
    fontSize: TextStyles.body.fontSize,
  },
});
