import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Opacity, Target } from '@/constants/theme';
import { useObservable } from '@/hooks/use-observable';

import { limitInWords, LimitSign } from './limit-sign';
import { useSpeedWatch } from './use-speed-watch';

/** The last limit read. A tap clears a wrong one. */
export function LimitBadge(): ReactElement | null {
  const speedWatch = useSpeedWatch();
  const limit = useObservable(speedWatch.limit);
  if (!limit) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Speed limit ${limitInWords(limit)}`}
      accessibilityHint="Clears a wrong limit"
      onPress={speedWatch.clearLimit}
      style={({ pressed }) => [styles.badge, pressed && { opacity: Opacity.pressedControl }]}>
      <LimitSign limit={limit} size={Target.driving} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  badge: { width: Target.driving, height: Target.driving, alignItems: 'center' },
});
