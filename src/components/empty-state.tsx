import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Spacing } from '@/constants/theme';

import { Icon } from './icon';
import type { IconName } from './icon-set';
import { ThemedText } from './themed-text';

type Props = { icon: IconName; title: string; hint?: string; children?: ReactNode };

/** Fills its parent when there is nothing else to show. The children say what to do next. */
export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={48} themeColor="textSecondary" />
      <ThemedText type="title3" role="heading" style={styles.text}>
        {title}
      </ThemedText>
      {hint && (
        <ThemedText type="subheadline" themeColor="textSecondary" style={styles.text}>
          {hint}
        </ThemedText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.three,
    padding: Spacing.five,
  },
  text: { textAlign: 'center', maxWidth: 420 },
});
