import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const BAR_HEIGHT = 10;

/** The children stand above the bar, and are read out with it. */
type Props = { label: string; percent: number; children: ReactNode };

export function ProgressBar({ label, percent, children }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      {children}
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
