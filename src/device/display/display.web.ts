import { Colors } from '@/constants/theme';
import { createSerialQueue } from '@/utils/serial-queue';

import type { Display } from './display.types';

/** A page cannot set the brightness, so the black overlay is all the dimming there is. */
export function createDisplay(): Display {
  // A computer's scroll bars would be white on the screens that are always dark.
  document.documentElement.style.setProperty(
    'scrollbar-color',
    `${Colors.light.border} transparent`,
  );
  const queue = createSerialQueue();
  let wanted = false;
  let lock: WakeLockSentinel | null = null;

  const settle = (): Promise<void> =>
    queue(async () => {
      if (!wanted) await lock?.release();
      else if (!document.hidden && lock?.released !== false) {
        lock = await navigator.wakeLock.request('screen');
      }
    });

  // The browser takes the lock away from a hidden tab.
  document.addEventListener('visibilitychange', () => settle().catch(reportError));

  return {
    setAwake(awake) {
      wanted = awake;
      return settle();
    },
    async setDimmed() {},
  };
}
