import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { ThemedText } from '@/components/themed-text';
import { Spacing, type ThemeColor } from '@/constants/theme';
import type { ListedClip } from '@/db/history';
import { clipSummary } from '@/features/playback/clip-summary';
import { StoredPicture } from '@/features/playback/stored-picture';
import { type ClipActions, isBeingRecorded } from '@/features/playback/use-clip-actions';
import { useSettings } from '@/features/preferences/use-settings';
import { clockAt } from '@/features/timeline/clip-time';
import { bytesText } from '@/utils/format';
import type { Units } from '@/utils/units';

import { CheckMark } from './check-mark';
import { GestureCard } from './gesture-card';
import type { Selection } from './use-selection';

type Badge = [text: string, icon: IconName, color: ThemeColor];

function badgesOf(clip: ListedClip): Badge[] {
  const { state, impactG } = clip;
  const badges: (Badge | false)[] = [
    state === 'recording' && ['Recording', 'record', 'accentText'],
    state === 'finalizing' && ['Saving', 'save', 'textSecondary'],
    state === 'corrupt' && ['Corrupt', 'warning', 'accentText'],
    impactG !== null && [`Impact ${impactG.toFixed(1)} g`, 'impact', 'accentText'],
    clip.protected && ['Protected', 'protected', 'blueText'],
    clip.speedingCount > 0 && ['Speeding', 'speeding', 'warningText'],
    clip.recovered && ['Cut off', 'warning', 'warningText'],
    clip.recovered && ['Recovered', 'recovered', 'greenText'],
  ];
  return badges.filter((badge) => badge !== false);
}

function factsOf(clip: ListedClip, units: Units): string[] {
  if (clip.state === 'saved') return clipSummary(clip, units);
  if (isBeingRecorded(clip)) return ['Plays once it is saved'];
  return [clip.recoveredAs ? 'Its footage was deleted' : 'The video does not play'];
}

type Props = {
  clip: ListedClip;
  actions: ClipActions;
  selection: Selection | null;
  onOpen(clipId: string): void;
};

export function ClipRow({ clip, actions, selection, onOpen }: Props): ReactElement {
  const facts = factsOf(clip, useSettings().units);
  const badges = badgesOf(clip);
  const time = clockAt(clip).format('HH:mm');
  const size = clip.sizeBytes ? [bytesText(clip.sizeBytes)] : [];
  const checked = selection?.hasClip(clip);
  return (
    <GestureCard
      id={clip.id}
      label={[`Clip at ${time}`, ...facts, ...size, ...badges.map(([text]) => text)].join(', ')}
      holdLabel={clip.protected ? 'Unprotect' : 'Protect'}
      checked={checked}
      onPress={() => (selection ? selection.toggleClip(clip) : onOpen(clip.id))}
      onHold={() => actions.toggleProtection(clip)}
      onDelete={() => actions.remove(clip)}>
      <StoredPicture
        // The list reuses rows, which must not show the last clip's picture meanwhile.
        key={clip.id}
        path={clip.thumbPath}
        icon={clip.state === 'corrupt' ? 'warning' : 'film'}
        style={[styles.thumbnail, selection && styles.narrowThumbnail]}
      />
      <View style={styles.words}>
        <View style={[styles.wrap, styles.title]}>
          <ThemedText type="headline" tabular>
            {time}
          </ThemedText>
          <ThemedText type="footnote" themeColor="textSecondary">
            {size}
          </ThemedText>
        </View>
        <ThemedText type="footnote" themeColor="textSecondary">
          {facts.join(' · ')}
        </ThemedText>
        <View style={styles.wrap}>
          {badges.map(([text, icon, color]) => (
            <View key={text} style={styles.badge}>
              <Icon name={icon} size={13} themeColor={color} />
              <ThemedText type="caption1" themeColor={color}>
                {text}
              </ThemedText>
            </View>
          ))}
        </View>
      </View>
      {checked !== undefined && <CheckMark checked={checked} />}
    </GestureCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 56, borderRadius: Spacing.two },
  /** Gives the check mark its room, so that the words wrap as before and no row moves. */
  narrowThumbnail: { width: 44 },
  words: { flex: 1, gap: Spacing.half },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Spacing.two },
  title: { justifyContent: 'space-between', paddingRight: Spacing.one },
  badge: { flexDirection: 'row', alignItems: 'center', gap: Spacing.half },
});
