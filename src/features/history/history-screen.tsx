import type { Dayjs } from 'dayjs';
import { useIsFocused, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ChoiceBar } from '@/components/choice-bar';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page';
import { ThemedText } from '@/components/themed-text';
import { Radius, RAISED_SHADOW, Spacing, Target } from '@/constants/theme';
import type { Area, ClipFilter } from '@/db/history-scope';
import { useClipActions } from '@/features/playback/use-clip-actions';
import { useCore } from '@/features/use-core';
import { wallTime } from '@/utils/format';

import { ClipList, type ListStart } from './clip-list';
import type { Found } from './go-to';
import { GoToDialog } from './go-to-dialog';
import { HistoryMap } from './history-map';
import { NoClips } from './history-states';
import { HistoryTools, useToolsFitBesideTitle } from './history-tools';
import { Pane } from './pane';
import { SelectionBar } from './selection-bar';
import { useBackButton } from './use-back-button';
import { useSelection } from './use-selection';

const VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
] as const;

/** Each is a list of its own, even with the same clips as the last. */
type Listing = { number: number; filter: ClipFilter; start?: ListStart };

export function HistoryScreen(): ReactElement {
  const router = useRouter();
  const { clock } = useCore();
  const isFocused = useIsFocused();
  const isOneRow = useToolsFitBesideTitle();
  const [view, setView] = useState<'list' | 'map'>('list');
  const [{ number, filter, start }, setListing] = useState<Listing>({ number: 0, filter: 'all' });
  /** The place on the map whose clips are listed. */
  const [area, setArea] = useState<Area>();
  const [goTo, setGoTo] = useState<{ wall: Dayjs; isOpen: boolean }>();
  const pane = view === 'map' && area ? 'place' : view;
  const scope = { filter, area: pane === 'place' ? area : undefined };
  const [selection, beginSelection] = useSelection(scope);
  const [actions, question] = useClipActions(selection?.end, selection?.end);

  const stepBack = selection?.end ?? (pane === 'place' ? () => setArea(undefined) : undefined);
  useBackButton(isFocused ? stepBack : undefined);

  const list = (next: Omit<Listing, 'number'>): void => setListing({ ...next, number: number + 1 });

  function open(id: string, tSec?: number): void {
    router.navigate({
      pathname: '/clip/[id]',
      params: tSec === undefined ? { id } : { id, t: tSec },
    });
  }

  function askForTime(): void {
    setGoTo({ wall: goTo?.wall ?? wallTime(clock.epochMs(), clock.utcOffsetMin()), isOpen: true });
  }

  const closeGoTo = (): void => setGoTo(goTo && { ...goTo, isOpen: false });

  function show({ clip: { id, seq, rowid }, tSec }: Found, within: 'minute' | 'day'): void {
    closeGoTo();
    setView('list');
    list({ filter: 'all', start: { id, seq, rowid } });
    if (within === 'minute') open(id, tSec);
  }

  const tools = (
    <HistoryTools
      filter={filter}
      selection={selection}
      onFilter={(next) => list({ filter: next })}
      onGoTo={askForTime}
      onSelect={pane === 'map' ? undefined : beginSelection}
    />
  );

  const rows = { actions, selection, onOpen: open };
  return (
    <Page
      title={selection ? `${selection.ids.length.toLocaleString('en-US')} selected` : 'History'}
      accessory={
        <>
          {isOneRow && tools}
          {!selection && (
            <View style={isOneRow ? styles.narrowViews : styles.views}>
              <ChoiceBar<typeof view>
                label="View"
                choices={VIEWS}
                value={view}
                onChange={setView}
              />
            </View>
          )}
          {selection && <View style={styles.strut} />}
        </>
      }>
      {!isOneRow && <View style={styles.tools}>{tools}</View>}
      <View style={styles.fill}>
        <Pane shown={pane === 'list'}>
          <ClipList
            key={number}
            {...rows}
            scope={{ filter }}
            start={start}
            isShown={isFocused && pane === 'list'}
            empty={<NoClips filter={filter} />}
          />
          {start && !selection && (
            <Button
              compact
              look="secondary"
              label="Newest"
              hint="Goes back to the newest clips"
              onPress={() => list({ filter })}
              style={styles.newest}
            />
          )}
        </Pane>
        <Pane shown={pane === 'map'}>
          <HistoryMap
            filter={filter}
            isShown={isFocused && pane === 'map'}
            onOpen={open}
            onList={setArea}
          />
        </Pane>
        {area && (
          <Pane shown={pane === 'place'}>
            <View style={styles.place}>
              <IconButton
                icon="back"
                label="Back to the map"
                disabled={Boolean(selection)}
                onPress={() => setArea(undefined)}
              />
              <ThemedText type="headline" role="heading" style={styles.fill}>
                Clips from this place
              </ThemedText>
            </View>
            <ClipList
              key={filter}
              {...rows}
              scope={{ filter, area }}
              isShown={isFocused && pane === 'place'}
              empty={<EmptyState icon="place" title="No such clips are left from this place." />}
            />
          </Pane>
        )}
      </View>
      {selection && <SelectionBar ids={selection.ids} actions={actions} />}
      {question}
      {goTo?.isOpen && (
        <GoToDialog
          wall={goTo.wall}
          onChange={(wall) => setGoTo({ wall, isOpen: true })}
          onFound={show}
          onClose={closeGoTo}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  views: { width: 148 },
  narrowViews: { minWidth: 104 },
  /** Keeps the header's height while the choice of view is away. */
  strut: { height: Target.min },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.two,
    paddingHorizontal: Spacing.three,
    paddingBottom: Spacing.two,
  },
  newest: {
    position: 'absolute',
    right: Spacing.four,
    bottom: Spacing.two,
    borderRadius: Radius.pill,
    boxShadow: RAISED_SHADOW,
  },
  place: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: Spacing.one },
});
