import { createObservable } from '@/utils/observable';

import type { Heat, SystemState } from './system.types';

type BatteryNavigator = { getBattery?(): Promise<EventTarget & { charging: boolean }> };

/** A browser tells nothing of calls or heat, and only Chromium tells of the battery. */
export function createSystemState(onError: (error: unknown) => void): SystemState {
  const foreground = createObservable(!document.hidden);
  const unplugged = createObservable(false);

  document.addEventListener('visibilitychange', () => foreground.set(!document.hidden));
  (navigator as BatteryNavigator)
    .getBattery?.()
    .then((battery) => {
      const read = (): void => unplugged.set(!battery.charging);
      battery.addEventListener('chargingchange', read);
      read();
    })
    .catch(onError);

  return {
    foreground,
    inCall: createObservable(false),
    heat: createObservable<Heat>('nominal'),
    unplugged,
    withBackgroundTime: (work) => work(),
  };
}
