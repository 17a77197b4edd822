import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Overlay, Radius, RAISED_SHADOW, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Button } from './button';
import { ModalLayer } from './modal-layer';
import { ThemedText } from './themed-text';

type DialogProps = { title: string; text?: string; onClose(): void; children: ReactNode };

/** Open while it is mounted. The browser has no native alert, so every platform uses this. */
export function Dialog({ title, text, onClose, children }: DialogProps): ReactElement {
  const theme = useTheme();
  return (
    <ModalLayer
      transparent

      aria-label={title}

      onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <ScrollView
          style={[
            styles.card,
            { backgroundColor: theme.backgroundElement, borderColor: theme.border },
          ]}
          contentContainerStyle={styles.content}>
          <ThemedText type="title3" role="heading">
            {title}
          </ThemedText>
          {text && (
            <ThemedText type="subheadline" themeColor="textSecondary">
              {text}
            </ThemedText>
          )}
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

type ConfirmProps = Omit<DialogProps, 'children'> & { confirmLabel: string; onConfirm(): void };

/** Either answer closes it. */
export function ConfirmDialog({ confirmLabel, onConfirm, ...dialog }: ConfirmProps): ReactElement {
  return (
    <Dialog {...dialog}>
      <View style={styles.answers}>
        <Button
          compact
          look="secondary"
          label="Cancel"
          onPress={dialog.onClose}
          style={styles.answer}
        />
        <Button
          compact
          label={confirmLabel}
          onPress={() => {
            dialog.onClose();
            onConfirm();
          }}
          style={styles.answer}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: Spacing.four,
    backgroundColor: Overlay.backdrop,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    borderRadius: Radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: RAISED_SHADOW,
  },
  content: { padding: Spacing.four, gap: Spacing.three },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.two },
  answer: { flexGrow: 1 },
});
