import type { Acceleration } from '@/device/sensors/motion.types';
import { MPS2_PER_G } from '@/utils/units';

import type { Vector } from './vector';

export const TICK_HZ = 10;

/** The mean acceleration over the tenth of a second around `atSec`, in g, gravity included. */
export type Tick = Vector & { atSec: number };

/**
 * Turns an unbroken run of samples at any rate into ticks, by integrating the straight lines
 * between them. Fast samples are averaged, and slow ones interpolated.
 */
export function createTicker(
  first: Acceleration,
  onTick: (tick: Tick) => void,
): (sample: Acceleration) => void {
  let index = Math.ceil(first.atSec * TICK_HZ);
  let last = first;
  let [x, y, z, coveredSec] = [0, 0, 0, 0];

  return (next) => {
    const spanSec = next.atSec - last.atSec;
    let fromSec = last.atSec;
    while (fromSec < next.atSec) {
      const endSec = (index + 0.5) / TICK_HZ;
      const toSec = endSec < next.atSec ? endSec : next.atSec;
      const partSec = toSec - fromSec;
      const share = (fromSec + partSec / 2 - last.atSec) / spanSec;
      x += (last.x + (next.x - last.x) * share) * partSec;
      y += (last.y + (next.y - last.y) * share) * partSec;
      z += (last.z + (next.z - last.z) * share) * partSec;
      coveredSec += partSec;
      fromSec = toSec;
      if (toSec < endSec) break;

      const scale = 1 / (coveredSec * MPS2_PER_G);
      const tick = { atSec: index / TICK_HZ, x: x * scale, y: y * scale, z: z * scale };
      x = y = z = coveredSec = 0;
      index += 1;
      onTick(tick);
    }
    last = next;
  };
}
