import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { ChoiceBar } from '@/components/choice-bar';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { onSpaceKey } from '@/components/space-key';
import { ThemedText } from '@/components/themed-text';
import { Spacing, Target } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { SwitchMark } from './switch-mark';

export type RowText = { label: string; detail?: string };

function Caption({ label, detail }: RowText): ReactElement {
  return (
    <View style={styles.caption}>
      <ThemedText>{label}</ThemedText>
      {detail && (
        <ThemedText type="footnote" themeColor="textSecondary">
          {detail}
        </ThemedText>
      )}
    </View>
  );
}

/** A label with a control beside it, or under it when large text leaves no room. */
export function Row({ children, ...text }: RowText & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.row, styles.wrapping]}>
      <Caption {...text} />
      {children}
    </View>
  );
}

type PressableRowProps = RowText & Omit<PressableProps, 'children'> & { children: ReactNode };

export function PressableRow({
  label,
  detail,
  children,
  ...pressable
}: PressableRowProps): ReactElement {
  const { backgroundSelected } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      {...pressable}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: backgroundSelected }]}>
      <Caption label={label} detail={detail} />
      {children}
    </Pressable>
  );
}

type SwitchRowProps = RowText & { value: boolean; onChange(on: boolean): void };

/** The whole row is the switch's target. */
export function SwitchRow({ value, onChange, ...text }: SwitchRowProps): ReactElement {
  const flip = (): void => onChange(!value);
  return (
    <PressableRow {...text} {...onSpaceKey(flip)} role="switch" aria-checked={value} onPress={flip}>
      <View aria-hidden>
        <SwitchMark value={value} onChange={onChange} />
      </View>
    </PressableRow>
  );
}

export function ChoiceRow<T extends string | number>({
  detail,
  ...bar
}: RowText & ComponentProps<typeof ChoiceBar<T>>): ReactElement {
  return (
    <View style={styles.stack}>
      <View style={styles.heading}>
        <ThemedText>{bar.label}</ThemedText>
        <ThemedText type="footnote" themeColor="textSecondary" style={styles.shrinking}>
          {detail}
        </ThemedText>
      </View>
      <ChoiceBar {...bar} />
    </View>
  );
}

export function NoteRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} themeColor="textSecondary" />
      <ThemedText type="subheadline" style={styles.shrinking}>
        {text}
      </ThemedText>
    </View>
  );
}

/** The children are its buttons. */
export function WarningRow({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactElement {
  useAnnouncement(text);
  return (
    <View style={styles.stack}>
      <View style={styles.warning}>
        <Icon name="warning" size={18} themeColor="warningText" />
        <ThemedText role="alert" type="subheadline" style={styles.shrinking}>
          {text}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const ROW_PADDING = 12;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: ROW_PADDING,
    minHeight: Target.main,
    paddingHorizontal: Spacing.three,
    paddingVertical: Spacing.two + Spacing.half,
  },
  wrapping: { flexWrap: 'wrap', rowGap: Spacing.two },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  stack: { gap: Spacing.two, paddingHorizontal: Spacing.three, paddingVertical: ROW_PADDING },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: Spacing.two,
  },
  warning: { flexDirection: 'row', alignItems: 'center', gap: ROW_PADDING },
  shrinking: { flexShrink: 1 },
});
