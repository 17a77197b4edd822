import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = { title?: string; footer?: string; children: ReactNode };

/** A card of rows with hairlines between them. */
export function SettingsGroup({ title, footer, children }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.group}>
      {title && (
        <ThemedText
          role="heading"
          aria-level={2}
          type="subheadline"
          themeColor="textSecondary"
          style={[styles.margin, styles.title]}>
          {title}
        </ThemedText>
      )}
      <View style={[styles.card, { backgroundColor: theme.backgroundElement }]}>
        {Children.toArray(children).flatMap((row, index) => [
          index > 0 && (
            <View key={index} style={[styles.hairline, { backgroundColor: theme.border }]} />
          ),
          row,
        ])}
      </View>
      {footer && (
        <ThemedText type="footnote" themeColor="textSecondary" style={styles.margin}>
          {footer}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: Spacing.two },
  margin: { paddingHorizontal: Spacing.three },
  title: { fontWeight: '600' },
  card: { borderRadius: Radius.card, overflow: 'hidden' },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: Spacing.three },
});
