import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/utils/serial-queue';

import type { Display } from './display.types';

const AWAKE_TAG = 'driving';

/** iOS changes the real brightness and restores nothing; Android overrides only this window. */
async function rememberBrightness(): Promise<() => Promise<void>> {
  if (Platform.OS === 'android') return restoreSystemBrightnessAsync;
  const before = await getBrightnessAsync();
  return () => setBrightnessAsync(before);
}

export function createDisplay(): Display {
  const queue = createSerialQueue();
  let restore: (() => Promise<void>) | null = null;
  return {
    setAwake: (awake) =>
      queue(async () => {
        // Android flags its window only on the first tag, and the window may be a new one.
        await deactivateKeepAwake(AWAKE_TAG);
        if (awake) await activateKeepAwakeAsync(AWAKE_TAG);
      }),
    setDimmed: (dimmed) =>
      queue(async () => {
        if (dimmed) {
          restore ??= await rememberBrightness();
          await setBrightnessAsync(0);
        } else {
          await restore?.();
          restore = null;
        }
      }),
  };
}
