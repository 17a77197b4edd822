import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const BAR_HEIGHT = 10;

export function percentOf(progress: number): number {
  return Math.floor(progress * 100);
}

export function ExportProgress({ progress }: { progress: number }): ReactElement {
  const theme = useTheme();
  const percent = percentOf(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Export progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      <ThemedText type="title1" tabular>
        {percent}%
      </ThemedText>
      <View style={[styles.bar, { backgroundColor: theme.backgroundSelected }]}>
        <View style={[styles.bar, { backgroundColor: theme.accent, width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: Spacing.two, paddingBottom: Spacing.three },
  bar: { height: BAR_HEIGHT, borderRadius: Radius.pill, overflow: 'hidden' },
});
