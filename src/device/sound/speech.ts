import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from './speech.types';

// On Android the library takes the whole tag for a language, and falls back to the phone's own.
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';
const BEGIN_WITHIN_MS = 10_000;

export function createSpeech(): Speech {
  let latest = 0;
  return {
    async say(text) {
      const mine = ++latest;
      // The library queues, and a queued prompt would come late.
      await stop();
      if (mine !== latest) return;
      return new Promise<void>((resolve, reject) => {
        // A browser reports being cut off as an error, and no platform gives a reason.
        const fail = (): void =>
          mine === latest ? reject(new Error('no voice is working')) : resolve();
        // Android's engine can refuse an utterance without a word.
        const unheard = setTimeout(fail, BEGIN_WITHIN_MS);
        const answered = (then?: () => void) => (): void => {
          clearTimeout(unheard);
          then?.();
        };
        speak(text, {
          language: LANGUAGE,
          // The app's session mixes with music and is the camera's own, so iOS interrupts neither.
          useApplicationAudioSession: true,
          onStart: answered(),
          onDone: answered(resolve),
          onStopped: answered(resolve),
          onError: answered(fail),
        });
      });
    },
    stop() {
      latest++;
      return stop();
    },
  };
}
