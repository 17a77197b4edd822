import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overlay, Radius, Spacing } from '@/constants/theme';
import { LimitBadge } from '@/features/speed-limits/limit-badge';
import { useNarrow } from '@/hooks/use-narrow';
import { wallTime } from '@/utils/format';

import { GReadout } from './g-readout';
import { OverlayText } from './overlay-text';
import { SpeedReadout } from './speed-readout';
import { useMoment } from './use-moment';

const SPEED_SIZE = 64;
const NARROW_SPEED_SIZE = 52;
const SMALL_SPEED_SIZE = 40;

/** Each figure has a view of its own, so that it redraws alone at its own rate. */
export function Instruments(): ReactElement {
  const speedSize = useNarrow() ? NARROW_SPEED_SIZE : SPEED_SIZE;
  return (
    <View style={styles.row}>
      <View style={[styles.card, styles.row, styles.roomy]}>
        <SpeedReadout size={speedSize} />
        <View style={styles.facts}>
          <DateAndTime />
          <GReadout />
        </View>
      </View>
      <LimitBadge />
    </View>
  );
}

export function SpeedCard(): ReactElement {
  return (
    <View style={[styles.card, styles.small]}>
      <SpeedReadout size={SMALL_SPEED_SIZE} />
    </View>
  );
}

export function SpeedAndLimit(): ReactElement {
  return (
    <View style={styles.row}>
      <SpeedCard />
      <LimitBadge />
    </View>
  );
}

/** The instruments without the speed, for a layout that has it elsewhere. */
export function FactsCard(): ReactElement {
  return (
    <View style={[styles.card, styles.row, styles.low]}>
      <DateAndTime />
      <View style={styles.facts}>
        <GReadout />
      </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.two },
  card: { borderRadius: Radius.card, backgroundColor: Overlay.label },
  roomy: { flexShrink: 1, padding: Spacing.two, paddingRight: Spacing.three },
  small: { paddingHorizontal: Spacing.half, paddingVertical: Spacing.one },
  low: { alignSelf: 'flex-start', maxWidth: '100%', gap: Spacing.three, padding: Spacing.two },
  facts: { flexShrink: 1, minWidth: 110, gap: Spacing.half },
});
