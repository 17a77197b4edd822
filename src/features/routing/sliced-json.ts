import type { Pausable } from '@/utils/pacing';

const CHARACTERS_A_SLICE = 30_000;
/** Everything up to the next brace that is not within a string. */
const TO_BRACE = String.raw`[^"{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}]*)*[{}]`;
const PIECE = '\0piece';

/** `JSON.parse`, but the objects that lie `depth` objects deep are parsed one at a time. */
export function* parseInSlices(text: string, depth: number): Pausable<unknown> {
  const toBrace = new RegExp(TO_BRACE, 'y');
  const pieces: unknown[] = [];
  let [frame, open, from, pausedAt] = ['', 0, 0, 0];
  while (toBrace.test(text)) {
    const after = toBrace.lastIndex;
    if (text[after - 1] === '{') {
      if (++open !== depth) continue;
      frame += text.slice(from, after - 1);
      from = after - 1;
    } else if (open-- === depth) {
      frame += JSON.stringify({ [PIECE]: pieces.push(JSON.parse(text.slice(from, after))) - 1 });
      from = after;
      if (from - pausedAt < CHARACTERS_A_SLICE) continue;
      pausedAt = from;
      yield;
    }
  }
  return JSON.parse(frame + text.slice(from), (_, value) => pieces[value?.[PIECE]] ?? value);
}
