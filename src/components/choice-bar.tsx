import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Opacity, Radius, Spacing, Target } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { onSpaceKey } from './space-key';
import { ThemedText } from './themed-text';

type Props<T> = {
  label: string;
  choices: readonly { value: T; label: string; spokenLabel?: string }[];
  value: T;
  onChange(value: T): void;
};

/** One of a few, side by side. */
export function ChoiceBar<T extends string | number>({
  label,
  choices,
  value,
  onChange,
}: Props<T>): ReactElement {
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.bar, { backgroundColor: theme.backgroundSelected }]}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-label={choice.spokenLabel ?? choice.label}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            {...onSpaceKey(() => onChange(choice.value))}
            style={({ pressed }) => [
              styles.choice,
              chosen && { backgroundColor: theme.background, borderColor: theme.accent },
              pressed && { opacity: Opacity.pressedCard },
            ]}>
            <ThemedText
              type="subheadline"
              maxFontSizeMultiplier={1.4}
              style={chosen && styles.chosen}>
              {choice.label}
            </ThemedText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: Radius.control },
  choice: {
    flexGrow: 1,
    minWidth: Target.min,
    minHeight: Target.min,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.one,
    borderRadius: Radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { fontWeight: '600' },
});
