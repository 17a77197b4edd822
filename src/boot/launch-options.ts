import { router } from 'expo-router';

import { offerQuickAction } from '@/device/system/quick-action';
import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';
import { SAME_DRIVE_SEC } from '@/features/recording/trip';
import { isOnTrip } from '@/features/recording/trip-phase';

type Needs = Pick<Core, 'clock' | 'settings' | 'permissions' | 'system' | 'notices'>;

/**
 * Takes up a trip that a kill cut off; then auto-start and the quick action, each of which waits
 * until the camera may be used, and acts once.
 * Call the result each time the app is opened: Android may keep the process from the time before.
 */
export function createLaunchOptions(
  core: Needs,
  recording: Pick<Recording, 'start' | 'status' | 'takeUpTrip'>,
): () => void {
  const { clock, settings, permissions, system, notices } = core;
  const takenUp = recording.takeUpTrip();
  let waiting = false;
  let leftUptimeSec = Infinity;

  function startIfAllowed(): void {
    if (!waiting || !system.foreground.get() || permissions.status.get().camera !== 'granted')
      return;
    waiting = false;
    void takenUp.then(recording.start);
  }

  function ask(): void {
    waiting = true;
    // Record is also where a missing permission is asked for.
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    startIfAllowed();
  }

  function onOpened(): void {
    if (settings.get().autoStartOnLaunch) ask();
  }

  permissions.status.subscribe(startIfAllowed);
  system.foreground.subscribe((inFront) => {
    const awaySec = clock.uptimeSec() - leftUptimeSec;
    leftUptimeSec = inFront ? Infinity : clock.uptimeSec();
    // A phone keeps an app suspended for days, so the next morning is seldom a real launch.
    if (inFront && awaySec >= SAME_DRIVE_SEC && !isOnTrip(recording.status.get())) onOpened();
    startIfAllowed();
  });
  offerQuickAction(system.foreground, ask, notices.failure('The quick action is unavailable'));
  return onOpened;
}
