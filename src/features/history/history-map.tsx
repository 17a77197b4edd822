import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { readClipStarts } from '@/db/history';
import { useCore } from '@/features/use-core';
import { STORED_QUERY } from '@/features/use-stored';
import { useTheme } from '@/hooks/use-theme';
import { countText } from '@/utils/format';

import { ClipList } from './clip-list';
import { ClusterMap } from './cluster-map';
import { NoClips, NotLoaded } from './history-states';

export function HistoryMap({ onOpen }: { onOpen(clipId: string): void }): ReactElement {
  const { database } = useCore();
  const { background } = useTheme();
  const { data, error, refetch } = useQuery({
    ...STORED_QUERY,
    // Out of sight, each split of a recording would read and cluster every clip again.
    enabled: useIsFocused(),
    queryKey: ['clips', 'starts'],
    queryFn: () => readClipStarts(database),
  });
  const [listed, setListed] = useState<string[] | null>(null);
  if (!data || error) return <NotLoaded error={error} onRetry={() => void refetch()} />;

  const { starts, withoutPosition } = data;
  const unplaced = `${countText(withoutPosition, 'clip')} without a position`;
  if (!starts.length) {
    if (!withoutPosition) return <NoClips />;
    return <EmptyState icon="locationOff" title={unplaced} hint="Choose List to see every clip." />;
  }
  return (
    <View style={styles.fill}>
      {/* The map stays mounted under the list, so that it is found as it was left. */}
      <View style={[styles.fill, listed && styles.hidden]}>
        <ClusterMap starts={starts} onOpen={onOpen} onList={setListed} />
        {withoutPosition > 0 && (
          <ThemedText type="footnote" themeColor="textSecondary" style={styles.note}>
            {`${unplaced}: see List.`}
          </ThemedText>
        )}
      </View>
      {listed && (
        <View style={[styles.fill, { backgroundColor: background }]}>
          <View style={styles.header}>
            <IconButton icon="back" label="Back to the map" onPress={() => setListed(null)} />
            <ThemedText type="headline" role="heading" style={styles.fill}>
              Clips from this place
            </ThemedText>
          </View>
          <ClipList
            among={listed}
            onOpen={onOpen}
            empty={<EmptyState icon="place" title="No clips are left from this place." />}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  note: { textAlign: 'center', paddingHorizontal: Spacing.three, paddingBottom: Spacing.two },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: Spacing.one },
});
