import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Failure } from '@/components/failure';
import type { ClipFilter } from '@/db/history-scope';

const EMPTY: Record<ClipFilter, Parameters<typeof EmptyState>[0]> = {
  all: { icon: 'film', title: 'No clips yet — tap Record to start.' },
  impacts: { icon: 'impact', title: 'No impacts', hint: 'Choose All to see every clip.' },
  protected: {
    icon: 'protected',
    title: 'No protected clips',
    hint: 'Choose All, then touch and hold a clip to protect it.',
  },
};

export function NoClips({ filter }: { filter: ClipFilter }): ReactElement {
  return <EmptyState {...EMPTY[filter]} />;
}

type NotLoadedProps = { error: Error | null; onRetry(): void };

/** While a read runs, or after it has failed. */
export function NotLoaded({ error, onRetry }: NotLoadedProps): ReactElement {
  if (!error) return <ActivityIndicator aria-label="Loading" style={styles.fill} />;
  return (
    <Failure fill what="History was not loaded" error={error}>
      <Button label="Try again" onPress={onRetry} />
    </Failure>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
