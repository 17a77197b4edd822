import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overlay, Radius, Spacing } from '@/constants/theme';
import { LimitBadge } from '@/features/speed-limits/limit-badge';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { G_LABELS, gText, wallTime } from '@/utils/format';

import { OverlayText } from './overlay-text';
import { SpeedReadout } from './speed-readout';
import { useMoment } from './use-moment';

const SPEED_SIZE = 64;

/** Each figure has a view of its own, so that it redraws alone at its own rate. */
export function Instruments(): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.card}>
        <SpeedReadout size={SPEED_SIZE} />
        <View style={styles.facts}>
          <DateAndTime />
          <GForce />
        </View>
      </View>
      <LimitBadge />
    </View>
  );
}

function DateAndTime(): ReactElement {
  const { epochMs, utcOffsetMin } = useMoment();
  const time = wallTime(epochMs, utcOffsetMin);
  return (
    <View accessible>
      <OverlayText type="title3">{time.format('HH:mm:ss')}</OverlayText>
      <OverlayText type="footnote">{time.format('D MMM YYYY')}</OverlayText>
    </View>
  );
}

function GForce(): ReactElement {
  const reading = useObservable(useCore().telemetry.gForce);
  return (
    <View>
      <Axis name={G_LABELS.longG} spokenName="Longitudinal" g={reading?.longG ?? null} />
      <Axis name={G_LABELS.latG} spokenName="Lateral" g={reading?.latG ?? null} />
    </View>
  );
}

function Axis({
  name,
  spokenName,
  g,
}: {
  name: string;
  spokenName: string;
  g: number | null;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${spokenName} ${g === null ? 'unknown' : `${gText(g)} g`}`}
      style={styles.axis}>
      <OverlayText type="footnote">{name}</OverlayText>
      <OverlayText type="subheadline" style={styles.value}>
        {gText(g)} g
      </OverlayText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',

    gap: Spacing.two,
  },
  card: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.two,
    padding: Spacing.two,
    paddingRight: Spacing.three,
    borderRadius: Radius.card,
    backgroundColor: Overlay.label,
  },
  facts: { flexShrink: 1, minWidth: 108, gap: Spacing.half },
  axis: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: Spacing.one,
  },
  value: { fontWeight: '600' },
});
