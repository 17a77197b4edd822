import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { TabBar } from '@/features/dashboard/tab-bar';

export function AppTabs(): ReactElement {
  return (
    <Tabs
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}

/** The browser leaves the other tabs drawn, and Record, which is transparent, would show them. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}
