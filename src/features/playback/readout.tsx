import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Spacing } from '@/constants/theme';
import type { Clip } from '@/db/schema';
import { useSettings } from '@/features/preferences/use-settings';
import type { Samples } from '@/features/timeline/samples';
import { nearestG, NO_GPS } from '@/features/timeline/timeline';
import { gText, speedDigits, utcOffsetText, wallTime } from '@/utils/format';
import { SPEED_LABELS } from '@/utils/units';

import type { Transport } from './transport';
import { usePlayhead } from './use-playhead';

const AXES = { longG: { label: 'Long', column: 1 }, latG: { label: 'Lat', column: 2 } } as const;

type Props = { clip: Clip; transport: Transport; samples: Samples | null };

/** Each figure is a stored sample, the nearest to the playhead. */
export function Readout({ clip, transport, samples }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Timestamp clip={clip} transport={transport} />
      <Speed transport={transport} samples={samples} />
      <View style={styles.forces}>
        <Force transport={transport} samples={samples} axis="longG" />
        <Force transport={transport} samples={samples} axis="latG" />
      </View>
    </View>
  );
}

const capped = { maxFontSizeMultiplier: OVERLAY_FONT_SCALE };

function Timestamp({ clip, transport }: Omit<Props, 'samples'>): ReactElement {
  const startMs = Date.parse(clip.startedAt);
  const epochSec = usePlayhead(transport, (tSec) => Math.floor(startMs / 1000 + tSec));
  const time = wallTime(epochSec * 1000, clip.utcOffsetMin);
  return (
    <View accessible style={styles.time}>
      <ThemedText testID="readout-time" type="title3" tabular {...capped}>
        {time.format('HH:mm:ss')}
      </ThemedText>
      <ThemedText type="caption2" themeColor="textSecondary" {...capped}>
        {`${time.format('D MMM')} · ${utcOffsetText(clip.utcOffsetMin)}`}
      </ThemedText>
    </View>
  );
}

function Speed({ transport, samples }: Omit<Props, 'clip'>): ReactElement {
  const { units } = useSettings();
  const digits = usePlayhead(transport, (tSec) => {
    if (!samples || tSec > samples.knownUntilSec) return speedDigits(units, null);
    const motion = samples.timeline.at(tSec);
    return motion && speedDigits(units, motion.nearest.speedMps);
  });
  if (digits === null) {
    return (
      <ThemedText testID="readout-speed" type="title3" themeColor="warningText" {...capped}>
        {NO_GPS}
      </ThemedText>
    );
  }
  return (
    <ThemedText testID="readout-speed" type="title1" tabular {...capped}>
      {digits}
      <ThemedText type="footnote" themeColor="textSecondary" {...capped}>
        {` ${SPEED_LABELS[units]}`}
      </ThemedText>
    </ThemedText>
  );
}

function Force({
  transport,
  samples,
  axis,
}: Omit<Props, 'clip'> & { axis: keyof typeof AXES }): ReactElement {
  const text = usePlayhead(transport, (tSec) => {
    const sample = samples && nearestG(samples.g, tSec);
    return gText(sample && sample[AXES[axis].column]);
  });
  return (
    <View accessible style={styles.force}>
      <ThemedText type="caption2" themeColor="textSecondary" {...capped}>
        {AXES[axis].label}
      </ThemedText>
      <ThemedText testID={`readout-${axis}`} type="footnote" tabular {...capped}>
        {`${text} g`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.three,
    minHeight: 52,
    paddingHorizontal: Spacing.three,
  },
  time: { flex: 1 },
  forces: { minWidth: 80 },
  force: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: Spacing.one,
  },
});
