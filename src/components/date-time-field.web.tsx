import { type ChangeEvent, type ReactElement, useState } from 'react';

import { Radius, Spacing, Target, TextStyles } from '@/constants/theme';
import { useScheme, useTheme } from '@/hooks/use-theme';
import { wallTime } from '@/utils/format';

import type { DateTimeFieldProps } from './date-time-field.types';
import { ThemedText } from './themed-text';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The browser's own picker. */
export function DateTimeField({ label, part, value, onChange }: DateTimeFieldProps): ReactElement {
  const theme = useTheme();
  const colorScheme = useScheme();
  // A half-typed field is empty. It goes back to its last whole value when it is left.
  const [isHalfTyped, setHalfTyped] = useState(false);

  function change({ target }: ChangeEvent<HTMLInputElement>): void {
    const parts = { date: value.format(FORMATS.date), time: value.format(FORMATS.time) };
    parts[part] = target.value;
    const epochMs = Date.parse(`${parts.date}T${parts.time}Z`);
    setHalfTyped(Number.isNaN(epochMs));
    if (!Number.isNaN(epochMs)) onChange(wallTime(epochMs, 0));
  }

  return (
    <label style={{ display: 'flex', flexDirection: 'column', flexGrow: 1, gap: Spacing.one }}>
      <ThemedText type="footnote" themeColor="textSecondary">
        {label}
      </ThemedText>
      <input
        type={part}
        max={part === 'date' ? '9999-12-31' : undefined}
        value={isHalfTyped ? '' : value.format(FORMATS[part])}
        onChange={change}
        onBlur={() => setHalfTyped(false)}
        style={{
          boxSizing: 'border-box',
          minHeight: Target.min,
          paddingInline: Spacing.two,
          border: 'none',
          borderRadius: Radius.control,
          font: `${TextStyles.callout.fontSize}px system-ui`,
          color: theme.text,
          background: theme.backgroundSelected,
          colorScheme,
        }}
      />
    </label>
  );
}
