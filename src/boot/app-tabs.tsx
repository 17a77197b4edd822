import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/features/dashboard/tab-bar';

export function AppTabs(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
