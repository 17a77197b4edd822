import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Spacing } from '@/constants/theme';
import type { Clip } from '@/db/schema';
import { OWN_LAYER } from '@/features/map/own-layer';
import { useSettings } from '@/features/preferences/use-settings';
import { epochMsAt } from '@/features/timeline/clip-time';
import type { Moment } from '@/features/timeline/timeline';
import { NO_GPS } from '@/features/timeline/track';
import { positionAt, type Trip } from '@/features/timeline/trip';
import { G_LABELS, gText, speedDigits, utcOffsetText, wallTime } from '@/utils/format';
import type { Observable } from '@/utils/observable';
import { SPEED_LABELS } from '@/utils/units';

import { peakText } from './event-looks';
import type { Transport } from './transport';
import { useDerived } from './use-derived';

type MomentProps = { moment: Observable<Moment | null> };
type ClockProps = { trip: Trip; clip: Clip; transport: Transport };
type Props = MomentProps &
  ClockProps & {
    /** Under the picture; in a side panel, with G on a line of its own; or beside a large picture. */
    shape: 'row' | 'block' | 'column';
  };

/** The clock, speed and G of the frame on screen. */
export function Readout({ moment, shape, ...clock }: Props): ReactElement {
  return (
    <View style={shape === 'column' ? styles.column : styles.row}>
      <Timestamp {...clock} />
      <Speed moment={moment} alignRight={shape !== 'column'} />
      <View
        style={[
          shape === 'block' ? styles.forcesAcross : styles.forces,
          shape === 'row' && styles.apart,
        ]}>
        <Forces moment={moment} />
      </View>
    </View>
  );
}

/** A figure never breaks, and grows only so far with the system's text. */
const FIGURE = { numberOfLines: 1, maxFontSizeMultiplier: OVERLAY_FONT_SCALE };

function Timestamp({ trip, clip, transport }: ClockProps): ReactElement {
  const offsetMin = useDerived(
    transport.frameSec,
    (sec) => positionAt(trip, sec).clip.utcOffsetMin,
  );
  const epochSec = useDerived(transport.frameSec, (sec) => {
    const position = positionAt(trip, sec);
    return Math.floor(epochMsAt(position.clip, position.tSec) / 1000);
  });
  const isEstimated = useDerived(
    transport.frameSec,
    (sec) => sec - clip.tripSec >= (clip.estimatedFromSec ?? Infinity),
  );
  const doubt = clip.clockErrorSec ? 'Clock differs from GPS' : isEstimated && 'Estimated time';
  const time = wallTime(epochSec * 1000, offsetMin);
  return (
    <View accessible>
      <View style={styles.clock}>
        <ThemedText testID="readout-time" type="title3" tabular {...FIGURE}>
          {time.format('HH:mm:ss')}
        </ThemedText>
        {doubt && <Icon name="warning" size={14} themeColor="warningText" />}
      </View>
      <ThemedText type="caption2" themeColor={doubt ? 'warningText' : 'textSecondary'} {...FIGURE}>
        {doubt || `${time.format('D MMM')} · ${utcOffsetText(offsetMin)}`}
      </ThemedText>
    </View>
  );
}

function Speed({ moment, alignRight }: MomentProps & { alignRight: boolean }): ReactElement {
  const { units } = useSettings();
  const digits = useDerived(moment, (now) =>
    now && !now.motion ? null : speedDigits(units, now?.motion?.speedMps ?? null),
  );
  return (
    <View style={[styles.speed, alignRight && styles.right]}>
      {digits === null ? (
        <ThemedText testID="readout-speed" type="title3" themeColor="warningText" {...FIGURE}>
          {NO_GPS}
        </ThemedText>
      ) : (
        <ThemedText testID="readout-speed" type="title1" tabular {...FIGURE}>
          {digits}
          <ThemedText type="footnote" themeColor="textSecondary" {...FIGURE}>
            {` ${SPEED_LABELS[units]}`}
          </ThemedText>
        </ThemedText>
      )}
    </View>
  );
}

/** The smoothed readings leave an impact out, so its own peak takes their place. */
function Forces({ moment }: MomentProps): ReactElement {
  const peakG = useDerived(moment, (now) => now?.impact?.peakG);
  if (peakG === undefined) {
    return (
      <>
        <Force moment={moment} axis="longG" />
        <Force moment={moment} axis="latG" />
      </>
    );
  }
  return (
    <View accessible style={styles.force}>
      <ThemedText type="caption2" themeColor="accentText" {...FIGURE}>
        Impact
      </ThemedText>
      <ThemedText
        testID="readout-impact"
        type="footnote"
        themeColor="accentText"
        tabular
        style={styles.peak}
        {...FIGURE}>
        {peakText(peakG)}
      </ThemedText>
    </View>
  );
}

function Force({ moment, axis }: MomentProps & { axis: keyof typeof G_LABELS }): ReactElement {
  const text = useDerived(moment, (now) => gText(now?.g?.[axis] ?? null));
  return (
    <View accessible style={styles.force}>
      <ThemedText type="caption2" themeColor="textSecondary" {...FIGURE}>
        {G_LABELS[axis]}
      </ThemedText>
      <ThemedText testID={`readout-${axis}`} type="footnote" tabular {...FIGURE}>
        {`${text} g`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: Spacing.three,
    paddingVertical: Spacing.one,
    ...OWN_LAYER,
  },
  column: {
    width: 128,
    justifyContent: 'center',
    gap: Spacing.two,
    paddingHorizontal: Spacing.two,
  },
  clock: { flexDirection: 'row', alignItems: 'center', gap: Spacing.one },
  speed: { minWidth: 84 },
  right: { alignItems: 'flex-end' },
  forces: { minWidth: 104, minHeight: 36, justifyContent: 'center' },
  apart: { paddingLeft: Spacing.two },
  forcesAcross: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  force: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: Spacing.one,
  },
  peak: { fontWeight: '700', fontSize: 15 },
});
