import { AppState, Platform } from 'react-native';

import { isHeardInBackground, voiceOutlivesActivity } from '#test/native-build';
import { beforeEachTest } from '#test/reset';

export const fakeSpeech = {
  /** Every utterance that was heard, with its options. */
  spoken: [],
  /** Like the library, this queues until an utterance ends or `stop` is called. */
  queue: [],
  /** An engine that has shut down takes an utterance, and never answers. */
  dead: false,
  destroyActivity() {
    if (Platform.OS === 'android' && !voiceOutlivesActivity()) fakeSpeech.dead = true;
  },
  finish: () => fakeSpeech.queue.shift().onDone?.(),
  /** The library's errors carry no message. */
  fail: () => fakeSpeech.queue.shift().onError?.(new Error()),
};

beforeEachTest(() => Object.assign(fakeSpeech, { spoken: [], queue: [], dead: false }));

export function speak(text, options = {}) {
  const utterance = { text, ...options };
  if (fakeSpeech.dead) return;
  if (AppState.currentState !== 'background' || isHeardInBackground())
    fakeSpeech.spoken.push(utterance);
  fakeSpeech.queue.push(utterance);
  utterance.onStart?.();
}

export async function stop() {
  for (const utterance of fakeSpeech.queue.splice(0)) utterance.onStopped?.();
}
