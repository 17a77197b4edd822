import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { ChoiceBar } from '@/components/choice-bar';
import { IconButton } from '@/components/icon-button';
import type { ClipFilter } from '@/db/history-scope';

import type { Selection } from './use-selection';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'impacts', label: 'Impacts' },
  { value: 'protected', label: 'Protected' },
] as const;

/** What the title, the tools and the choice of view need in one row, at the usual text size. */
const ONE_ROW_PX = 560;

export function useToolsFitBesideTitle(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width > height && width >= ONE_ROW_PX * fontScale;
}

type Props = {
  filter: ClipFilter;
  selection: Selection | null;
  onFilter(filter: ClipFilter): void;
  onGoTo(): void;
  /** Missing where there is no list to select from. */
  onSelect?(): void;
};

/** A row's children: under the title, or beside it where height is scarce and they fit. */
export function HistoryTools({
  filter,
  selection,
  onFilter,
  onGoTo,
  onSelect,
}: Props): ReactElement {
  const besideTitle = useToolsFitBesideTitle();
  if (selection) {
    const label = selection.ids.length ? 'Select none' : 'Select all';
    return (
      <>
        <View style={[styles.row, !besideTitle && styles.fill]}>
          <Button compact look="secondary" label={label} onPress={selection.toggleAll} />
        </View>
        <Button compact look="secondary" label="Done" onPress={selection.end} />
      </>
    );
  }
  return (
    <>
      <View style={besideTitle ? styles.filters : styles.fill}>
        <ChoiceBar<ClipFilter> label="Show" choices={FILTERS} value={filter} onChange={onFilter} />
      </View>
      <View style={styles.row}>
        <IconButton icon="calendar" label="Go to date and time" size={22} onPress={onGoTo} />
        <IconButton
          icon="success"
          label="Select clips"
          size={22}
          disabled={!onSelect}
          onPress={() => onSelect?.()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  filters: { minWidth: 204 },
  row: { flexDirection: 'row' },
});
