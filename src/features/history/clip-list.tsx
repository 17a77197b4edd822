import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import type { Cursor } from '@/db/history';
import type { Scope } from '@/db/history-scope';
import type { ClipActions } from '@/features/playback/use-clip-actions';
import { useTheme } from '@/hooks/use-theme';
import { createObservable, type Writable } from '@/utils/observable';

import { ClipRow } from './clip-row';
import { NotLoaded } from './history-states';
import { type ListItem, topIndexFor } from './list-items';
import { TripLine } from './trip-line';
import { useClipPages } from './use-clip-pages';
import type { Selection } from './use-selection';

/** In heights of the list. */
const READ_AHEAD = 1.5;

export type ListStart = Cursor & { id: string };

type Props = {
  /** Mount it anew for another scope or start. */
  scope: Scope;
  /** The clip to open at, in place of the newest. */
  start?: ListStart;
  isShown: boolean;
  actions: ClipActions;
  selection: Selection | null;
  empty: ReactElement;
  onOpen(clipId: string): void;
};

/** The item at the top of the list, and how far it is scrolled out. */
type Place = { key: string; outPx: number };

export function ClipList({ scope, start, isShown, empty, ...row }: Props): ReactElement | null {
  const { items, error, retry, readOn } = useClipPages(scope, start, isShown);
  const [place] = useState(() => createObservable<Place | null>(null));
  const isFocused = useIsFocused();
  // A new width changes every row's height, so the list is built anew at its place.
  const { width } = useWindowDimensions();
  if (!items || error) return <NotLoaded error={error} onRetry={retry} />;
  if (!items.length) return empty;
  // A browser lays a covered screen out at zero, which would lose the place too.
  if (Platform.OS === 'web' && !isFocused) return null;
  return <Items key={width} items={items} start={start} place={place} readOn={readOn} row={row} />;
}

type ItemsProps = Pick<Props, 'start'> & {
  items: ListItem[];
  place: Writable<Place | null>;
  readOn(side: 'older' | 'newer'): void;
  row: Pick<Props, 'actions' | 'selection' | 'onOpen'>;
};

function openingOf(items: ListItem[], left: Place | null, start?: ListStart) {
  const index = items.findIndex(({ key }) => key === left?.key);
  if (left && index >= 0) return { index, outPx: left.outPx };
  return start && { index: topIndexFor(items, start.id), outPx: 0 };
}

function Items({ items, start, place, readOn, row }: ItemsProps): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null);
  const [left] = useState(() => place.get());
  // Found anew each time, as a page may arrive while the list is still scrolling there.
  const opening = openingOf(items, left, start);

  function notePlace(scrolledPx: number): void {
    const topIndex = list.current?.getFirstVisibleIndex() ?? 0;
    // A clip's key outlasts new pages, which a line's does not.
    const index = items.findIndex(({ kind }, at) => at >= topIndex && kind === 'clip');
    const layout = scrolledPx > 0 && index >= 0 && list.current?.getLayout(index);
    place.set(layout ? { key: items[index].key, outPx: scrolledPx - layout.y } : null);
  }

  function renderItem({ item, target }: { item: ListItem; target: string }): ReactElement {
    if (item.kind === 'day')
      return <DayLine title={item.title} stuck={target === 'StickyHeader'} />;
    return (
      <View style={styles.gutter}>
        {item.kind === 'trip' ? (
          <TripLine trip={item.trip} selection={row.selection} />
        ) : (
          <ClipRow clip={item.clip} {...row} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      testID="clip-list"
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      stickyHeaderIndices={items.flatMap(({ kind }, index) => (kind === 'day' ? index : []))}
      initialScrollIndex={opening?.index}
      initialScrollIndexParams={{ viewOffset: opening?.outPx }}
      onScroll={({ nativeEvent }) => notePlace(nativeEvent.contentOffset.y)}
      onStartReached={() => readOn('newer')}
      onStartReachedThreshold={READ_AHEAD}
      onEndReached={() => readOn('older')}
      onEndReachedThreshold={READ_AHEAD}
      contentContainerStyle={styles.content}
    />
  );
}

/** The one that is stuck is a copy, which a screen reader has no use for. */
function DayLine({ title, stuck }: { title: string; stuck: boolean }): ReactElement {
  const { background } = useTheme();
  return (
    <View
      testID={stuck ? 'stuck-date' : undefined}
      aria-hidden={stuck}
      style={[styles.gutter, styles.day, { backgroundColor: background }]}>
      <ThemedText type="title3" role="heading">
        {title}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  /** Clear of the button that leads back to the newest clips. */
  content: { paddingBottom: Spacing.six },
  gutter: { paddingHorizontal: Spacing.three },
  day: { paddingVertical: Spacing.one },
});
