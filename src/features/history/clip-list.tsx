import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { PAGE_CLIPS, type PageCursor, readClipPage } from '@/db/history';
import { useClipActions } from '@/features/playback/use-clip-actions';
import { useCore } from '@/features/use-core';
import { STORED_QUERY } from '@/features/use-stored';

import { ClipRow } from './clip-row';
import { daySections } from './day-sections';
import { NotLoaded } from './history-states';

type Props = {
  /** Only these clips. */
  among?: string[];
  empty: ReactElement;
  onOpen(clipId: string): void;
};

export function ClipList({ among, empty, onOpen }: Props): ReactElement {
  const { database } = useCore();
  const [actions, question] = useClipActions();
  const isShown = useIsFocused();
  const { data, error, refetch, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...STORED_QUERY,
    // Out of sight, each split of a recording would read every loaded page again.
    enabled: isShown,
    queryKey: ['clips', 'pages', among],
    queryFn: ({ pageParam }) => readClipPage(database, pageParam, among),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page): PageCursor | undefined => page[PAGE_CLIPS - 1],
  });
  const [pagesWanted, setPagesWanted] = useState(1);
  // Waits for a read that is under way: a next page would cancel it and leave stale rows.
  const readsOn =
    isShown && hasNextPage && !isFetching && !error && (data?.pages.length ?? 0) < pagesWanted;
  useEffect(() => {
    if (readsOn) void fetchNextPage();
  }, [readsOn, fetchNextPage]);

  if (!data || error) return <NotLoaded error={error} onRetry={() => void refetch()} />;
  if (!data.pages[0].length) return empty;

  return (
    <>
      <SectionList
        testID="clip-list"
        sections={daySections(data.pages.flat())}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ClipRow clip={item} actions={actions} onOpen={onOpen} />}
        renderSectionHeader={({ section }) => (
          <ThemedText type="headline" role="heading" style={styles.day}>
            {section.title}
          </ThemedText>
        )}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        onEndReached={() => setPagesWanted(data.pages.length + 1)}
        contentContainerStyle={styles.content}
      />
      {question}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: Spacing.three, paddingBottom: Spacing.three },
  day: { paddingVertical: Spacing.two },
});
