import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OVERLAY_FONT_SCALE, Radius, Spacing, Target, type ThemeColor } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { Message, Tone } from '@/utils/notices';

import { DetailsButton, hasDetails } from './error-details';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { ThemedText } from './themed-text';

const ICON_SIZE = 20;

const TONE_COLORS: Record<Tone, ThemeColor> = {
  info: 'blueText',
  success: 'greenText',
  warning: 'warningText',
  error: 'accentText',
};

type Props = Message & {
  /** Bold and outlined, to be taken in at a glance from the wheel. */
  loud?: boolean;
  /** Puts the buttons beside the text, where there is more width than height. */
  low?: boolean;
  onClose?(): void;
  children?: ReactNode;
};

/**
 * A message that is also announced. The children are its buttons. Where it is short of room, its
 * text scrolls and its buttons stay.
 */
export function MessageCard(props: Props): ReactElement {
  const { text, tone, cause, loud, low, onClose, children } = props;
  const theme = useTheme();
  const hasButtons = Boolean(children) || hasDetails(cause);
  const close = onClose && (
    <IconButton
      icon="close"
      label="Dismiss"
      size={18}
      themeColor="textSecondary"
      onPress={onClose}
    />
  );
  useAnnouncement(text);
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: theme.backgroundElement, borderColor: theme.border },
        low && styles.low,
        loud && [styles.loud, { borderColor: theme[TONE_COLORS[tone]] }],
      ]}>
      <View style={[styles.line, !hasButtons && styles.alone, low && styles.fill]}>
        <View style={styles.icon}>
          <Icon name={tone} size={ICON_SIZE} themeColor={TONE_COLORS[tone]} />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
          <ThemedText
            role="alert"
            type="subheadline"
            maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
            style={loud && styles.strong}>
            {text}
          </ThemedText>
        </ScrollView>
        {close && !hasButtons && <View style={styles.close}>{close}</View>}
      </View>
      {hasButtons && (
        <View style={[styles.buttons, low && styles.beside]}>
          <View style={styles.aside}>{close}</View>
          <DetailsButton cause={cause} />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: Radius.button, borderWidth: StyleSheet.hairlineWidth },
  low: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  beside: { minWidth: 220, maxWidth: '60%', paddingTop: Spacing.one },
  loud: { borderWidth: 2 },
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    gap: Spacing.two,
    paddingHorizontal: Spacing.two + Spacing.one,
  },
  alone: { minHeight: Target.min },
  icon: { justifyContent: 'center' },
  words: { flexGrow: 1, justifyContent: 'center', paddingVertical: Spacing.two },
  strong: { fontWeight: '600' },
  close: { justifyContent: 'center', marginHorizontal: -Spacing.two },
  // Far from the button that acts.
  aside: { flexGrow: 3, marginLeft: -Spacing.one },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: Spacing.one,
    padding: Spacing.one,
    paddingTop: 0,
  },
});
