import { router } from 'expo-router';

import { offerQuickAction } from '@/device/system/quick-action';
import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';

type Needs = Pick<Core, 'settings' | 'permissions' | 'system' | 'notices'>;

/**
 * Auto-start and the quick action. Each waits until the camera may be used, and then acts once.
 * Call the result each time the app is opened: Android may keep the process from the time before.
 */
export function createLaunchOptions(core: Needs, recording: Pick<Recording, 'start'>): () => void {
  const { settings, permissions, system, notices } = core;
  let waiting = false;

  function startIfAllowed(): void {
    if (!waiting || !system.foreground.get() || permissions.status.get().camera !== 'granted')
      return;
    waiting = false;
    void recording.start();
  }

  function ask(): void {
    waiting = true;
    // Record is also where a missing permission is asked for.
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    startIfAllowed();
  }

  permissions.status.subscribe(startIfAllowed);
  system.foreground.subscribe(startIfAllowed);
  offerQuickAction(system.foreground, ask, notices.failure('The quick action is unavailable'));
  return () => {
    if (settings.get().autoStartOnLaunch) ask();
  };
}
