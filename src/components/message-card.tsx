import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OVERLAY_FONT_SCALE, Radius, Spacing, Target, type ThemeColor } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { Message, Tone } from '@/utils/notices';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { ThemedText } from './themed-text';

const TONE_COLORS: Record<Tone, ThemeColor> = {
  info: 'blueText',
  success: 'greenText',
  warning: 'warningText',
  error: 'accentText',
};

type Props = Message & { onClose?(): void; children?: ReactNode };

/** A message that is also announced. The children are its buttons. */
export function MessageCard({ text, tone, onClose, children }: Props): ReactElement {
  const theme = useTheme();
  useAnnouncement(text);
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: theme.backgroundElement, borderColor: theme.border },
      ]}>
      <View style={styles.line}>
        <Icon name={tone} size={18} themeColor={TONE_COLORS[tone]} />
        <ThemedText
          role="alert"
          type="subheadline"
          maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
          style={[styles.text, !onClose && styles.last]}>
          {text}
        </ThemedText>
        {onClose && (
          <IconButton
            icon="close"
            label="Dismiss"
            size={18}
            themeColor="textSecondary"
            onPress={onClose}
          />
        )}
      </View>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: Radius.button, borderWidth: StyleSheet.hairlineWidth },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.two,
    minHeight: Target.min,
    paddingLeft: Spacing.three,
  },
  text: { flex: 1, paddingVertical: Spacing.two },
  last: { paddingRight: Spacing.three },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: Spacing.two,
    padding: Spacing.two,
    paddingTop: 0,
  },
});
