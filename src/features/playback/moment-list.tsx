import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Opacity, Radius, Spacing, Target } from '@/constants/theme';
import type { Clip, Snapshot } from '@/db/schema';
import { SaveSnapshotButton } from '@/features/export/save-snapshot-button';
import { useTheme } from '@/hooks/use-theme';
import { timerText } from '@/utils/format';

import type { Moment } from './moments';
import { SnapshotViewer } from './snapshot-viewer';
import { StoredPicture } from './stored-picture';

type Props = { clip: Clip; moments: Moment[]; onSeek(tSec: number): void; onPause(): void };

export function MomentList({ clip, moments, onSeek, onPause }: Props): ReactElement {
  const { backgroundElement } = useTheme();
  const [shown, setShown] = useState<Snapshot | null>(null);
  return (
    <View style={styles.list}>
      <ThemedText type="title3" role="heading">
        Events and snapshots
      </ThemedText>
      {!moments.length && (
        <ThemedText type="subheadline" themeColor="textSecondary">
          None in this clip.
        </ThemedText>
      )}
      {moments.map(({ id, tSec, title, detail, icon, color, snapshot }) => {
        const facts = [timerText(tSec), detail].filter(Boolean);
        return (
          <View key={id} style={[styles.card, { backgroundColor: backgroundElement }]}>
            <Pressable
              role="button"
              aria-label={`${title} at ${facts.join(', ')}`}
              accessibilityHint="Goes to that moment"
              onPress={() => onSeek(tSec)}
              style={({ pressed }) => [styles.seek, pressed && styles.pressed]}>
              <Icon name={icon} themeColor={color} />
              <View style={styles.words}>
                <ThemedText type="headline">{title}</ThemedText>
                <ThemedText type="subheadline" themeColor="textSecondary" tabular>
                  {facts.join(' · ')}
                </ThemedText>
              </View>
            </Pressable>
            {snapshot && (
              <>
                <Pressable
                  role="button"
                  aria-label={`Show the snapshot at ${timerText(tSec)}`}
                  onPress={() => {
                    onPause();
                    onSeek(tSec);
                    setShown(snapshot);
                  }}
                  style={({ pressed }) => pressed && styles.pressed}>
                  <StoredPicture path={snapshot.filePath} icon="snapshot" style={styles.small} />
                </Pressable>
                <SaveSnapshotButton snapshot={snapshot} />
              </>
            )}
          </View>
        );
      })}
      {shown && <SnapshotViewer clip={clip} snapshot={shown} onClose={() => setShown(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.two },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.one,
    paddingRight: Spacing.two,
    borderRadius: Radius.card,
  },
  seek: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.three,
    paddingVertical: Spacing.two,
    paddingLeft: Spacing.three,
  },
  pressed: { opacity: Opacity.pressedCard },
  words: { flex: 1 },
  small: { width: 72, height: Target.min, borderRadius: Spacing.two },
});
