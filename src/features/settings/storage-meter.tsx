import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing, type ThemeColor } from '@/constants/theme';
import type { StorageSummary } from '@/features/storage/library.types';
import { useTheme } from '@/hooks/use-theme';
import { bytesText, countText } from '@/utils/format';

type Share = { name: string; color: ThemeColor; bytes: number | null };

/** What the clips take, beside what is left. */
export function StorageMeter(summary: StorageSummary): ReactElement {
  const theme = useTheme();
  const { clipCount, clipBytes, protectedCount, protectedBytes, freeBytes } = summary;
  const shares: Share[] = [
    { name: `${protectedCount} protected`, color: 'blue', bytes: protectedBytes },
    {
      name: `${clipCount - protectedCount} unprotected`,
      color: 'accent',
      bytes: clipBytes - protectedBytes,
    },
    { name: 'Free', color: 'border', bytes: freeBytes },
  ];
  const totalBytes = clipBytes + (freeBytes ?? 0);
  return (
    <View style={styles.meter}>
      <ThemedText
        tabular
        type="headline">{`${countText(clipCount, 'clip')} · ${bytesText(clipBytes)}`}</ThemedText>
      <View style={[styles.bar, { backgroundColor: theme.backgroundSelected }]}>
        {shares.map(({ color, bytes }) =>
          bytes ? (
            <View
              key={color}
              style={[
                styles.share,
                { flexGrow: (100 * bytes) / totalBytes, backgroundColor: theme[color] },
              ]}
            />
          ) : null,
        )}
      </View>
      <View style={styles.legend}>
        {shares.map(({ name, color, bytes }) => (
          <View key={color} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: theme[color] }]} />
            <ThemedText tabular type="footnote" themeColor="textSecondary" style={styles.name}>
              {`${name}: ${bytes === null ? 'unknown' : bytesText(bytes)}`}
            </ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: Spacing.two, padding: Spacing.three },
  bar: { flexDirection: 'row', gap: 1, height: 16, borderRadius: Spacing.one, overflow: 'hidden' },
  share: { minWidth: Spacing.one },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: Spacing.three,
    rowGap: Spacing.half,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: Spacing.one, flexShrink: 1 },
  dot: { width: Spacing.two, height: Spacing.two, borderRadius: Radius.pill },
  name: { flexShrink: 1 },
});
