import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Radius, Spacing } from '@/constants/theme';
import type { GExcursion } from '@/features/telemetry/telemetry.types';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';
import { G_LABELS, gText } from '@/utils/format';

import { OverlayText } from './overlay-text';

const MARK_SEC = 3;

const MARKS = {
  hardBrake: { icon: 'brake', text: 'Hard brake' },
  hardAccel: { icon: 'accelerate', text: 'Hard start' },
} as const;

export function GReadout(): ReactElement {
  const reading = useObservable(useCore().telemetry.gForce);
  return (
    <View>
      <Axis name={G_LABELS.longG} g={reading?.longG ?? null} />
      <Axis name={G_LABELS.latG} g={reading?.latG ?? null} />
      <View style={styles.over}>
        <GEventMark />
      </View>
    </View>
  );
}

function Axis({ name, g }: { name: string; g: number | null }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} ${g === null ? 'unknown' : `${gText(g)} g`}`}
      style={styles.axis}>
      <OverlayText type="footnote" numberOfLines={1} style={styles.name}>
        {name}
      </OverlayText>
      <OverlayText type="subheadline" style={styles.value}>
        {`${gText(g)}\u00a0g`}
      </OverlayText>
    </View>
  );
}

/** A brief, silent mark of hard braking or acceleration. An impact has a notice. */
export function GEventMark(): ReactElement | null {
  const { clock, telemetry } = useCore();
  const { warning } = useTheme();
  const [event, setEvent] = useState<GExcursion | null>(null);
  useEffect(() => telemetry.gEvents.subscribe(setEvent), [telemetry]);
  useEffect(() => {
    if (event) return clock.after(MARK_SEC, () => setEvent(null));
  }, [clock, event]);

  if (!event || event.kind === 'impact') return null;
  const { icon, text } = MARKS[event.kind];
  return (
    <View style={[styles.mark, { backgroundColor: warning }]}>
      <Icon name={icon} size={18} themeColor="background" />
      <OverlayText type="footnote" themeColor="background" style={styles.value}>
        {`${text}\n${Math.abs(event.peakG).toFixed(1)} g`}
      </OverlayText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: Spacing.one,
  },
  name: { flexShrink: 1 },
  value: { fontWeight: '600' },
  over: { position: 'absolute', inset: 0, marginHorizontal: -Spacing.half, pointerEvents: 'none' },
  mark: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.one,
    paddingHorizontal: Spacing.two,
    borderRadius: Radius.control,
  },
});
