import type { Pacer } from '@/utils/pacing';

const STEPS_PER_LOOK = 512;

/** Runs `step` for 0 to `count` - 1, and leaves the thread free between slices. */
export async function pacedLoop(
  pacer: Pacer,
  count: number,
  step: (index: number) => void,
): Promise<void> {
  for (let index = 0; index < count;) {
    for (const stop = Math.min(count, index + STEPS_PER_LOOK); index < stop; index++) step(index);
    if (pacer.due()) await pacer.rest();
  }
}
