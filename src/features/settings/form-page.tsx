import type { ComponentProps, ReactElement, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';

import { Page } from '@/components/page';
import { Spacing } from '@/constants/theme';
import { useNarrow } from '@/hooks/use-narrow';

type Props = ComponentProps<typeof Page> & { scroller?: Ref<ScrollView> };

/** A scrolling page of groups, whose fields stay clear of the keyboard. */
export function FormPage({ children, scroller, ...page }: Props): ReactElement {
  const narrow = useNarrow();
  return (
    // iOS moves a field clear of the keyboard by its insets; an edge-to-edge Android window needs this.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.fill}>
      <Page {...page}>
        <ScrollView
          ref={scroller}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, narrow && styles.narrow]}>
          {children}
        </ScrollView>
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  narrow: { paddingHorizontal: Spacing.two },
  content: {
    gap: Spacing.four,
    padding: Spacing.three,
    paddingTop: Spacing.two,
    paddingBottom: Spacing.five,
  },
});
