import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Opacity, Radius, Target } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { clamp } from '@/utils/numbers';

import { Row, type RowText } from './settings-row';

const REPEAT_MS = 100;

type StepProps = { icon: 'minus' | 'plus'; label: string; disabled: boolean; onStep(): void };

/** Repeats while it is held. */
function StepButton({ icon, label, disabled, onStep }: StepProps): ReactElement {
  const [held, setHeld] = useState(false);
  if (held && disabled) setHeld(false);

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(onStep, REPEAT_MS);
    return () => clearInterval(timer);
  }, [held, onStep]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onStep}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={({ pressed }) => [
        styles.button,
        pressed && { opacity: Opacity.pressedCard },
        disabled && { opacity: Opacity.disabled },
      ]}>
      <Icon name={icon} size={18} />
    </Pressable>
  );
}

type Props = RowText & {
  value: number;
  unit: string;
  range: { min: number; max: number };
  onChange(value: number): void;
};

/** A whole number within a range. */
export function StepperRow({ value, unit, range, onChange, ...text }: Props): ReactElement {
  const { backgroundSelected } = useTheme();
  const name = text.label.toLowerCase();

  function step(by: number): void {
    const next = clamp(Math.round(value) + by, range.min, range.max);
    onChange(next);
    AccessibilityInfo.announceForAccessibility(`${next} ${unit}`);
  }

  return (
    <Row {...text}>
      <View
        role="group"
        aria-label={text.label}
        style={[styles.stepper, { backgroundColor: backgroundSelected }]}>
        <StepButton
          icon="minus"
          label={`Decrease ${name}`}
          disabled={value <= range.min}
          onStep={() => step(-1)}
        />
        <ThemedText
          tabular
          type="subheadline"
          aria-live="polite"
          maxFontSizeMultiplier={2}
          style={styles.value}>
          {`${value} ${unit}`}
        </ThemedText>
        <StepButton
          icon="plus"
          label={`Increase ${name}`}
          disabled={value >= range.max}
          onStep={() => step(1)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: Radius.control },
  button: { width: Target.min, height: Target.min, alignItems: 'center', justifyContent: 'center' },
  value: { minWidth: 60, textAlign: 'center', fontWeight: '600' },
});
