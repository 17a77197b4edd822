import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLandscape } from '@/hooks/use-landscape';

type Props = { icon: IconName; title: string; text: string; children?: ReactNode };

/** Sits at the top of the list, where the keyboard does not cover it. */
export function Hint({ icon, title, text, children }: Props): ReactElement {
  const landscape = useLandscape();
  useAnnouncement(title);
  return (
    <View style={[styles.hint, !landscape && styles.roomy]}>
      {!landscape && <Icon name={icon} size={40} themeColor="textSecondary" />}
      <ThemedText type="title3" style={styles.centred}>
        {title}
      </ThemedText>
      <ThemedText type="subheadline" themeColor="textSecondary" style={styles.centred}>
        {text}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: Spacing.two, padding: Spacing.two },
  roomy: { padding: Spacing.four },
  centred: { textAlign: 'center' },
});
