import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { readStartExtent } from '@/db/history-places';
import type { Area, ClipFilter } from '@/db/history-scope';
import { useCore } from '@/features/use-core';
import { STORED_QUERY } from '@/features/use-stored';
import { countText } from '@/utils/format';

import { ClusterMap } from './cluster-map';
import { NoClips, NotLoaded } from './history-states';

type Props = {
  filter: ClipFilter;
  isShown: boolean;
  onOpen(clipId: string): void;
  /** The clips of one place were chosen. */
  onList(area: Area): void;
};

export function HistoryMap(props: Props): ReactElement {
  const { filter, isShown } = props;
  const { database } = useCore();
  const { data, error, refetch } = useQuery({
    ...STORED_QUERY,
    // Out of sight, each split of a recording would count every clip again.
    enabled: isShown,
    placeholderData: keepPreviousData,
    queryKey: ['clips', 'extent', filter],
    queryFn: () => readStartExtent(database, filter),
  });
  if (!data || error) return <NotLoaded error={error} onRetry={() => void refetch()} />;

  const { outline, withoutPosition } = data;
  const unplaced = `${countText(withoutPosition, 'clip')} without a position`;
  if (!outline.length) {
    if (!withoutPosition) return <NoClips filter={filter} />;
    return <EmptyState icon="locationOff" title={unplaced} hint="Choose List to see every clip." />;
  }
  return (
    <>
      <ClusterMap {...props} outline={outline} />
      {withoutPosition > 0 && (
        <ThemedText type="footnote" themeColor="textSecondary" style={styles.note}>
          {`${unplaced}: see List.`}
        </ThemedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center', paddingHorizontal: Spacing.three, paddingBottom: Spacing.two },
});
