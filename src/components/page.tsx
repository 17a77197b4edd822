import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, Spacing } from '@/constants/theme';
import { useLandscape } from '@/hooks/use-landscape';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { useNoticeRoom } from './notice-room';
import { ThemedText } from './themed-text';

type Props = {
  title: string;
  /** Makes it a pushed page: a back button, a smaller title, and no tab bar below. */
  onBack?(): void;
  /** Beside the title. */
  accessory?: ReactNode;
  /** Uses the whole width, as a map or a video should. */
  wide?: boolean;
  children: ReactNode;
};

/** A screen with its title, clear of the status bar and the notch. */
export function Page({ title, onBack, accessory, wide, children }: Props): ReactElement {
  const { background } = useTheme();
  const paddingTop = useNoticeRoom();
  return (
    <SafeAreaView
      edges={onBack ? undefined : ['top', 'left', 'right']}
      style={[styles.page, { backgroundColor: background }]}>
      <View testID="page" style={[styles.column, !wide && styles.narrow, { paddingTop }]}>
        <PageHeader title={title} onBack={onBack} accessory={accessory} />
        {children}
      </View>
    </SafeAreaView>
  );
}

export function PageHeader({
  title,
  onBack,
  accessory,
}: Omit<Props, 'wide' | 'children'>): ReactElement {
  const landscape = useLandscape();
  return (
    <View style={[styles.header, onBack ? styles.pushed : !landscape && styles.roomy]}>
      {onBack && <IconButton icon="back" label="Back" size={24} onPress={onBack} />}
      <ThemedText
        role="heading"
        type={onBack ? 'headline' : landscape ? 'title2' : 'largeTitle'}
        maxFontSizeMultiplier={1.4}
        style={styles.title}>
        {title}
      </ThemedText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  narrow: { maxWidth: CONTENT_WIDTH },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.two,
    paddingHorizontal: Spacing.three,
    paddingVertical: Spacing.two,
  },
  roomy: { paddingTop: Spacing.three },
  pushed: { gap: 0, paddingHorizontal: Spacing.one, paddingVertical: 0 },
  title: { flex: 1 },
});
