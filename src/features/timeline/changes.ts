import { countUpTo } from '@/utils/numbers';
import { createPacer } from '@/utils/pacing';

import type { Timeline } from './timeline';
import { CONTACT_SEC, fixesUpTo, type Motion } from './track';
import type { Span } from './trip';

/** Nothing on a track is over sooner than an impact. */
const STEP_MS = CONTACT_SEC * 1000;
const OFFSETS_MS = Array.from({ length: STEP_MS }, (_, offset) => offset);

export type Change<T> = { tripSec: number; value: T };

/**
 * What `read` makes of the car's motion at the start of a span, and each time that changes, to the
 * millisecond. A stamp that follows these shows on every frame what playback shows for it.
 */
export async function changesOf<T>(
  { fixes, motionAt }: Timeline,
  span: Span,
  read: (motion: Motion | null) => T,
): Promise<Change<T>[]> {
  const pacer = createPacer();
  const valueAt = (ms: number): T => read(motionAt(ms / 1000));
  const endMs = Math.round(span.toSec * 1000);
  let ms = Math.round(span.fromSec * 1000);
  let value = valueAt(ms);
  const changes = [{ tripSec: ms / 1000, value }];
  while (ms < endMs) {
    // A speed turns round only at a fix, so each fix is looked at.
    const fixSec = fixes[fixesUpTo(fixes, (ms + 0.5) / 1000)]?.tripSec ?? Infinity;
    let nextMs = Math.min(ms + STEP_MS, Math.round(fixSec * 1000), endMs);
    if (valueAt(nextMs) !== value) {
      const hasChanged = (offset: number): number =>
        Number(ms + offset >= nextMs || valueAt(ms + offset) !== value);
      nextMs = ms + countUpTo(OFFSETS_MS, 0, hasChanged);
      value = valueAt(nextMs);
      changes.push({ tripSec: nextMs / 1000, value });
    }
    ms = nextMs;
    if (pacer.due()) await pacer.rest();
  }
  return changes;
}
