import { beforeEachTest } from '#test/reset';

export const fakeSpeech = {
  /** Every utterance, with its options. */
  spoken: [],
  /** Like the library, this queues until an utterance ends or `stop` is called. */
  queue: [],
  finish: () => fakeSpeech.queue.shift().onDone?.(),
  /** The library's errors carry no message. */
  fail: () => fakeSpeech.queue.shift().onError?.(new Error()),
};

beforeEachTest(() => Object.assign(fakeSpeech, { spoken: [], queue: [] }));

export function speak(text, options = {}) {
  const utterance = { text, ...options };
  fakeSpeech.spoken.push(utterance);
  fakeSpeech.queue.push(utterance);
}

export async function stop() {
  for (const utterance of fakeSpeech.queue.splice(0)) utterance.onStopped?.();
}
