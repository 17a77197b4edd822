import { Asset } from 'expo-asset';

import type { Sound } from './sound.types';
import { TONES } from './tones';

const VIBRATION_MS = 200;

export function createSound(): Sound {
  return {
    // A page's sounds mix with other audio as they are.
    async prepare() {},
    async play(alarm) {
      await new Audio(Asset.fromModule(TONES[alarm]).uri).play();
      // Safari and Firefox cannot vibrate, and Chromium only once the page has been touched.
      if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(VIBRATION_MS);
    },
  };
}
