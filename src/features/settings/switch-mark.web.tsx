import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Only a picture: the browser's own switch would be a second control inside the row. */
export function SwitchMark({ value }: { value: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: value ? theme.accent : theme.border }]}>
      <View style={[styles.thumb, value && styles.on, { backgroundColor: theme.onFill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: Spacing.half, borderRadius: Radius.pill },
  thumb: { width: 27, height: 27, borderRadius: Radius.pill },
  on: { alignSelf: 'flex-end' },
});
