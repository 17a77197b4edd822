import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Spacing } from '@/constants/theme';
import { useSettings } from '@/features/preferences/use-settings';
import { useObservable } from '@/hooks/use-observable';

import { headlineOf } from './headline';
import { OutlookMark } from './outlook-mark';
import { useGuidance } from './use-guidance';

/** For the dimmed screen. It is white because the backlight is at its lowest. */
export function NextTurn(): ReactElement | null {
  const outlook = useObservable(useGuidance().outlook);
  const { units } = useSettings();
  if (!outlook) return null;
  const { lead, detail } = headlineOf(outlook, units);
  return (
    <View style={styles.turn}>
      <View style={styles.row}>
        <OutlookMark outlook={outlook} size={56} />
        <ThemedText tabular type="largeTitle" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {lead}
        </ThemedText>
      </View>
      <ThemedText
        type="headline"
        numberOfLines={2}
        maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
        style={styles.detail}>
        {detail}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { alignItems: 'center', gap: Spacing.one, maxWidth: 420 },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.two },
  detail: { textAlign: 'center' },
});
