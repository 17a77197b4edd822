import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { ThemedText } from '@/components/themed-text';
import { Spacing, type ThemeColor } from '@/constants/theme';
import type { Clip } from '@/db/schema';
import { clipSummary } from '@/features/playback/clip-summary';
import { StoredPicture } from '@/features/playback/stored-picture';
import { type ClipActions, isBeingRecorded } from '@/features/playback/use-clip-actions';
import { useSettings } from '@/features/preferences/use-settings';
import { clockAt } from '@/features/timeline/clip-time';
import type { Units } from '@/utils/units';

import { GestureCard } from './gesture-card';

type Badge = { text: string; icon: IconName; color: ThemeColor; applies(clip: Clip): boolean };

const BADGES: Badge[] = [
  {
    text: 'Recording',
    icon: 'record',
    color: 'accentText',
    applies: (clip) => clip.state === 'recording',
  },
  {
    text: 'Saving',
    icon: 'save',
    color: 'textSecondary',
    applies: (clip) => clip.state === 'finalizing',
  },
  {
    text: 'Corrupt',
    icon: 'warning',
    color: 'accentText',
    applies: (clip) => clip.state === 'corrupt',
  },
  { text: 'Protected', icon: 'protected', color: 'blueText', applies: (clip) => clip.protected },
  {
    text: 'Speeding',
    icon: 'speeding',
    color: 'warningText',
    applies: (clip) => clip.speedingCount > 0,
  },
  { text: 'Recovered', icon: 'recovered', color: 'greenText', applies: (clip) => clip.recovered },
];

function factsOf(clip: Clip, units: Units): string[] {
  if (clip.state === 'saved') return clipSummary(clip, units);
  if (isBeingRecorded(clip)) return ['Plays once it is saved'];
  return [clip.recoveredAs ? 'Footage moved to a recovered clip' : 'The video does not play'];
}

type Props = { clip: Clip; actions: ClipActions; onOpen(clipId: string): void };

export function ClipRow({ clip, actions, onOpen }: Props): ReactElement {
  const facts = factsOf(clip, useSettings().units);
  const badges = BADGES.filter(({ applies }) => applies(clip));
  const time = clockAt(clip).format('HH:mm');
  return (
    <GestureCard
      id={clip.id}
      label={[`Clip at ${time}`, ...facts, ...badges.map(({ text }) => text)].join(', ')}
      holdLabel={clip.protected ? 'Unprotect' : 'Protect'}
      onPress={() => onOpen(clip.id)}
      onHold={() => actions.toggleProtection(clip)}
      onDelete={() => actions.remove(clip)}>
      <StoredPicture
        path={clip.thumbPath}
        icon={clip.state === 'corrupt' ? 'warning' : 'film'}
        style={styles.thumbnail}
      />
      <View style={styles.words}>
        <View style={styles.title}>
          <ThemedText type="headline" tabular>
            {time}
          </ThemedText>
          {badges.map(({ text, icon, color }) => (
            <View key={text} style={styles.badge}>
              <Icon name={icon} size={13} themeColor={color} />
              <ThemedText type="caption1" themeColor={color}>
                {text}
              </ThemedText>
            </View>
          ))}
        </View>
        <ThemedText type="footnote" themeColor="textSecondary">
          {facts.join(' · ')}
        </ThemedText>
      </View>
    </GestureCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 88, height: 56, borderRadius: Spacing.two },
  words: { flex: 1, gap: Spacing.half },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Spacing.two },
  badge: { flexDirection: 'row', alignItems: 'center', gap: Spacing.half },
});
