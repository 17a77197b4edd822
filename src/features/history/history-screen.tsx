import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceBar } from '@/components/choice-bar';
import { Page } from '@/components/page';

import { ClipList } from './clip-list';
import { HistoryMap } from './history-map';
import { NoClips } from './history-states';

const VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
] as const;

export function HistoryScreen(): ReactElement {
  const router = useRouter();
  const [view, setView] = useState<'list' | 'map'>('list');
  const open = (id: string): void => router.navigate({ pathname: '/clip/[id]', params: { id } });
  return (
    <Page
      title="History"
      accessory={
        <View style={styles.views}>
          <ChoiceBar<typeof view> label="View" choices={VIEWS} value={view} onChange={setView} />
        </View>
      }>
      {view === 'list' ? (
        <ClipList empty={<NoClips />} onOpen={open} />
      ) : (
        <HistoryMap onOpen={open} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ views: { width: 148 } });
