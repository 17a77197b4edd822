import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, Overlay, Radius, RAISED_SHADOW, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Button } from './button';
import { IconButton } from './icon-button';
import { ModalLayer } from './modal-layer';
import { useNoticeRoom } from './notice-room';
import { ThemedText } from './themed-text';

type DialogProps = {
  title: string;
  text?: string;
  /** Has room for two columns. */
  wide?: boolean;
  /** For a dialog so long that a button at its end would be out of sight. */
  cancelAtTop?: boolean;
  onClose(): void;
  children: ReactNode;
};

/** Open while it is mounted. The browser has no native alert, so every platform uses this. */
export function Dialog({
  title,
  text,
  wide,
  cancelAtTop,
  onClose,
  children,
}: DialogProps): ReactElement {
  const theme = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = {
    paddingTop: Math.max(Spacing.three, top) + useNoticeRoom(),
    paddingBottom: Math.max(Spacing.three, bottom),
    paddingHorizontal: Math.max(Spacing.three, left, right),
  };
  return (
    <ModalLayer transparent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.backdrop, clear]}>
        <ScrollView
          style={[
            styles.card,
            wide && styles.wide,
            { backgroundColor: theme.backgroundElement, borderColor: theme.border },
          ]}
          contentContainerStyle={styles.content}>
          <ThemedText type="title3" role="heading">
            {title}
          </ThemedText>
          {cancelAtTop && (
            <View style={styles.corner}>
              <IconButton
                icon="close"
                label="Cancel"
                themeColor="textSecondary"
                onPress={onClose}
              />
            </View>
          )}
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
  wide: { maxWidth: CONTENT_WIDTH },
  content: { padding: Spacing.four, gap: Spacing.three },
  corner: { position: 'absolute', top: Spacing.three, right: Spacing.three },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.two },
  answer: { flexGrow: 1 },
});
