import { Asset } from 'expo-asset';

import { PlainError } from '@/utils/errors';

import type { Sound } from './sound.types';
import { TONES } from './tones';

const VIBRATION_MS = 200;

export function createSound(): Sound {
  return {
    // A page's sounds mix with other audio as they are.
    async prepare() {},
    async play(alarm) {
      await new Audio(Asset.fromModule(TONES[alarm]).uri).play().catch((error: Error) => {
        // Sound is allowed while the camera runs, and otherwise once the page has been touched.
        if (error.name !== 'NotAllowedError') throw error;
        throw new PlainError('Tap the page once, and the browser will allow sound.');
      });
      // Safari and Firefox cannot vibrate, and Chromium only once the page has been touched.
      if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(VIBRATION_MS);
    },
  };
}
