import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing } from '@/constants/theme';
import type { Clip } from '@/db/schema';
import { useSettings } from '@/features/preferences/use-settings';
import type { TripPlace } from '@/features/timeline/trip';
import { useTheme } from '@/hooks/use-theme';
import { bytesText } from '@/utils/format';

import { clipSummary } from './clip-summary';

const RESOLUTION_NAMES = { low: 'Low', medium: 'Medium', high: 'High' };

export function ClipFacts({ clip, place }: { clip: Clip; place: TripPlace }): ReactElement {
  const { backgroundElement, border } = useTheme();
  const { units } = useSettings();
  const video = [
    `${RESOLUTION_NAMES[clip.resolution]} resolution`,
    clip.hasAudio ? 'with audio' : 'no audio',
    bytesText(clip.sizeBytes),
  ];
  const facts = [
    ['Drive', clipSummary(clip, units).join(' · ')],
    ['Before this clip', place.previous?.text ?? place.beginning],
    ['After this clip', place.next?.text ?? place.ending],
    ['Video', video.join(' · ')],
  ];
  if (clip.recovered) facts.unshift(['Recovered', 'Rescued from a recording that was cut short']);
  return (
    <View style={styles.section}>
      <ThemedText type="title3" role="heading">
        Details
      </ThemedText>
      <View style={[styles.card, { backgroundColor: backgroundElement }]}>
        {facts.map(([name, value], index) => (
          <View
            key={name}
            accessible
            style={[styles.fact, index > 0 && styles.ruled, { borderColor: border }]}>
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
  section: { gap: Spacing.two },
  card: { paddingHorizontal: Spacing.three, borderRadius: Radius.card },
  fact: { paddingVertical: Spacing.two },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
});
