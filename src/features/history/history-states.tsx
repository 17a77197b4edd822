import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { messageOf } from '@/utils/errors';

export function NoClips(): ReactElement {
  return <EmptyState icon="film" title="No clips yet — tap Record to start." />;
}

/** While a read runs, or after it has failed. */
export function NotLoaded({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry(): void;
}): ReactElement {
  if (!error) return <ActivityIndicator aria-label="Loading" style={styles.fill} />;
  return (
    <EmptyState icon="error" title="History was not loaded" hint={messageOf(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
