import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/button';
import { Failure } from '@/components/failure';
import { useTheme } from '@/hooks/use-theme';

import { AppStack } from './app-stack';
import { Providers } from './providers';
import { getServices, type Services } from './services';

type Launch =
  { kind: 'waiting' } | { kind: 'ready'; services: Services } | { kind: 'failed'; error: unknown };

export function AppRoot(): ReactElement {
  const { background } = useTheme();
  const [launch, setLaunch] = useState<Launch>({ kind: 'waiting' });

  useEffect(() => {
    if (launch.kind !== 'waiting') return;
    getServices().then(
      (services) => setLaunch({ kind: 'ready', services }),
      (error) => setLaunch({ kind: 'failed', error }),
    );
  }, [launch]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: background }]}>
      <StatusBar style="auto" />
      {launch.kind === 'ready' && (
        <Providers services={launch.services}>
          <AppStack />
        </Providers>
      )}
      {launch.kind === 'failed' && (
        <Failure fill what="Dash Cam cannot start" error={launch.error}>
          <Button label="Try again" onPress={() => setLaunch({ kind: 'waiting' })} />
        </Failure>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
