import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { onSpaceKey } from '@/components/space-key';
import { ThemedText } from '@/components/themed-text';
import { Opacity, Spacing, Target } from '@/constants/theme';
import type { TripSummary } from '@/db/history';
import { durationText } from '@/features/playback/clip-summary';
import { useSettings } from '@/features/preferences/use-settings';
import { journeyText } from '@/features/regions/place-names';
import { usePlaceName } from '@/features/regions/use-regions';
import { clockAt } from '@/features/timeline/clip-time';
import { bytesText, countText, distanceText } from '@/utils/format';
import type { Units } from '@/utils/units';

import { CheckMark } from './check-mark';
import type { Selection } from './use-selection';

const UNBROKEN_DASH = '\u00a0–\u2060\u00a0';

function hoursOf({ first, last }: TripSummary): string {
  const ends = [clockAt(first), clockAt(last, last.durationSec)];
  const format = ends[0].isSame(ends[1], 'day') ? 'HH:mm' : 'ddd HH:mm';
  return [...new Set(ends.map((end) => end.format(format)))].join(UNBROKEN_DASH);
}

function factsOf(trip: TripSummary, units: Units): string[] {
  return [
    durationText(trip.lengthSec),
    trip.from ? distanceText(units, trip.distanceM) : [],
    countText(trip.clipCount, 'clip'),
    trip.sizeBytes ? bytesText(trip.sizeBytes) : [],
  ].flat();
}

type Props = { trip: TripSummary; selection: Selection | null };

/** Heads a trip's clips, and selects them all. */
export function TripLine({ trip, selection }: Props): ReactElement {
  const name = journeyText(usePlaceName(trip.from), usePlaceName(trip.to)) ?? 'Trip';
  const title = `${name}, ${hoursOf(trip)}`;
  const facts = factsOf(trip, useSettings().units);
  const label = [title, ...facts].join(', ');
  const words = (
    <View style={styles.words}>
      <ThemedText type="subheadline" style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText type="footnote" themeColor="textSecondary">
        {facts.join(' · ')}
      </ThemedText>
    </View>
  );
  if (!selection) {
    return (
      <View accessible style={styles.line}>
        {words}
      </View>
    );
  }
  const checked = selection.hasTrip(trip);
  const toggle = (): void => selection.toggleTrip(trip);
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggle}
      {...onSpaceKey(toggle)}
      style={({ pressed }) => [styles.line, pressed && { opacity: Opacity.pressedCard }]}>
      {words}
      <CheckMark checked={checked} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.two,
    minHeight: Target.min,
    paddingTop: Spacing.one,
    paddingBottom: Spacing.two,
    paddingRight: Spacing.two,
  },
  words: { flex: 1 },
  title: { fontWeight: '600' },
});
