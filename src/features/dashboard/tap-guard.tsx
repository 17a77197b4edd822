import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useCore } from '@/features/use-core';

/** A second press this soon is a double tap or a bump in the road. */
export const DOUBLE_TAP_SEC = 0.7;

/** When `view` changes, other controls come under the finger: this takes the touches for a moment. */
export function TapGuard({ view }: { view: string }): ReactElement | null {
  const { clock } = useCore();
  const [settled, setSettled] = useState<string | null>(view);
  if (settled !== null && settled !== view) setSettled(null);
  useEffect(() => clock.after(DOUBLE_TAP_SEC, () => setSettled(view)), [clock, view]);
  if (settled === view) return null;
  return (
    <Pressable
      testID="tap-guard"
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
    />
  );
}
