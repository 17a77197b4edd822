import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Radius, Spacing, Target } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const SHORTCUTS: [text: string, icon: IconName][] = [
  ['Fuel', 'fuel'],
  ['Charging', 'charger'],
  ['Parking', 'parking'],
  ['Food', 'food'],
];

/** What a driver looks for on the way, without typing. */
export function KindShortcuts({ onPick }: { onPick(text: string): void }): ReactElement {
  const { backgroundElement, backgroundSelected } = useTheme();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(([text, icon]) => (
        <Pressable
          key={text}
          role="button"
          aria-label={`${text} nearby`}
          onPress={() => onPick(text)}
          style={({ pressed }) => [
            styles.shortcut,
            { backgroundColor: pressed ? backgroundSelected : backgroundElement },
          ]}>
          <Icon name={icon} size={22} themeColor="accent" />
          <ThemedText type="caption1" numberOfLines={1} maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
            {text}
          </ThemedText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: Spacing.two },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.one,
    minHeight: Target.driving + Spacing.two,
    borderRadius: Radius.button,
  },
});
