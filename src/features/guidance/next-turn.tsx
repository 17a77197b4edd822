import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Spacing } from '@/constants/theme';
import { useSettings } from '@/features/preferences/use-settings';
import { useObservable } from '@/hooks/use-observable';

import { DirectionMark } from './direction-mark';
import { headlineOf } from './headline';
import { LaneArrows } from './lane-arrows';
import { useGuidance } from './use-guidance';

/** For the dimmed screen. It is white because the backlight is at its lowest. */
export function NextTurn(): ReactElement | null {
  const directions = useObservable(useGuidance().directions);
  const { units } = useSettings();
  if (!directions) return null;
  const { lead, detail } = headlineOf(directions, units);
  return (
    <View style={styles.turn}>
      <View style={styles.row}>
        <DirectionMark directions={directions} size={72} />
        <ThemedText tabular type="largeTitle" maxFontSizeMultiplier={1} style={styles.lead}>
          {lead}
        </ThemedText>
      </View>
      <ThemedText type="title2" maxFontSizeMultiplier={OVERLAY_FONT_SCALE} style={styles.detail}>
        {detail}
      </ThemedText>
      {directions.lanes && <LaneArrows lanes={directions.lanes} size={44} />}
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { alignItems: 'center', gap: Spacing.one },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.two },
  lead: { fontSize: 44, lineHeight: 52 },
  detail: { textAlign: 'center' },
});
