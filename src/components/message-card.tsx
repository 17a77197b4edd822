import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OVERLAY_FONT_SCALE, Radius, Spacing, Target, type ThemeColor } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { Message, Tone } from '@/utils/notices';

import { DetailsButton, hasDetails } from './error-details';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { ThemedText } from './themed-text';

const TONE_COLORS: Record<Tone, ThemeColor> = {
  info: 'blueText',
  success: 'greenText',
  warning: 'warningText',
  error: 'accentText',
};

type Props = Message & {
  /** Bold and outlined, to be taken in at a glance from the wheel. */
  loud?: boolean;
  onClose?(): void;
  children?: ReactNode;
};

/** A message that is also announced. The children are its buttons. */
export function MessageCard({ text, tone, cause, loud, onClose, children }: Props): ReactElement {
  const theme = useTheme();
  useAnnouncement(text);
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: theme.backgroundElement, borderColor: theme.border },
        loud && [styles.loud, { borderColor: theme[TONE_COLORS[tone]] }],
      ]}>
      <View style={styles.line}>
        <Icon name={tone} size={loud ? 24 : 18} themeColor={TONE_COLORS[tone]} />
        <ThemedText
          role="alert"
          type={loud ? 'headline' : 'subheadline'}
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
      {(children || hasDetails(cause)) && (
        <View style={styles.buttons}>
          <DetailsButton cause={cause} />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: Radius.button, borderWidth: StyleSheet.hairlineWidth },
  loud: { borderWidth: 2 },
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
