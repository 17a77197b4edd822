import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing } from '@/constants/theme';
import type { Clip } from '@/db/schema';
import { useSettings } from '@/features/preferences/use-settings';
import { wrongClockText, estimateText } from '@/features/timeline/clip-time';
import { seamText } from '@/features/timeline/seams';
import type { Trip } from '@/features/timeline/trip';
import { useTheme } from '@/hooks/use-theme';
import { bytesText } from '@/utils/format';

import { clipSummary } from './clip-summary';

const RESOLUTION_NAMES = { low: 'Low', medium: 'Medium', high: 'High' };

type Props = { clip: Clip; trip: Trip; index: number };

/** What a reader of this clip's times must know. */
export function ClipNotes({ clip, trip, index }: Props): ReactElement[] {
  const { backgroundElement } = useTheme();
  const step = trip.seams[index - 1]?.clockNote;
  const notes = [wrongClockText(clip), step && `${step} before this clip.`, estimateText(clip)];
  return notes.filter(Boolean).map((note) => (
    <View key={note} style={[styles.card, styles.note, { backgroundColor: backgroundElement }]}>
      <Icon name="warning" size={18} themeColor="warningText" />
      <ThemedText type="subheadline" style={styles.words}>
        {note}
      </ThemedText>
    </View>
  ));
}

export function ClipFacts({ clip, trip, index }: Props): ReactElement {
  const { backgroundElement, border } = useTheme();
  const { units } = useSettings();
  const video = [
    `${RESOLUTION_NAMES[clip.resolution]} resolution`,
    clip.hasAudio ? 'with audio' : 'no audio',
    bytesText(clip.sizeBytes),
  ];
  const [before, after] = [trip.seams[index - 1], trip.seams[index]];
  const facts = [
    ['Drive', clipSummary(clip, units).join(' · ')],
    ['Before this clip', before ? seamText(before) : trip.beginning],
    ['After this clip', after ? seamText(after) : trip.ending],
    ['Video', video.join(' · ')],
  ];
  if (clip.recovered) {
    const caveat = clip.awaitsRepair ? '. Its end may be missing until it is repaired.' : '';
    facts.unshift(['Recovered', `Rescued from a recording that was cut short${caveat}`]);
  }
  return (
    <View style={styles.section}>
      <ThemedText type="title3" role="heading">
        Details
      </ThemedText>
      <View style={[styles.card, { backgroundColor: backgroundElement }]}>
        {facts.map(([name, value], row) => (
          <View
            key={name}
            accessible
            style={[styles.fact, row > 0 && styles.ruled, { borderColor: border }]}>
            <ThemedText type="footnote" themeColor="textSecondary">
              {name}
            </ThemedText>
            <ThemedText type="callout">{value}</ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.two, marginTop: Spacing.two },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.three,
    paddingVertical: Spacing.two,
  },
  words: { flex: 1 },
  card: { paddingHorizontal: Spacing.three, borderRadius: Radius.card },
  fact: { paddingVertical: Spacing.two },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
});
