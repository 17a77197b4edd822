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
  let endSec = (index + 0.5) / TICK_HZ;
  let last = first;
  let [x, y, z, coveredSec] = [0, 0, 0, 0];

  return (next) => {
    const { atSec: lastSec, x: lastX, y: lastY, z: lastZ } = last;
    const nextSec = next.atSec;
    let fromSec = lastSec;
    while (fromSec < nextSec) {
      const toSec = endSec < nextSec ? endSec : nextSec;
      const partSec = toSec - fromSec;
      const share = (fromSec + partSec / 2 - lastSec) / (nextSec - lastSec);
      x += (lastX + (next.x - lastX) * share) * partSec;
      y += (lastY + (next.y - lastY) * share) * partSec;
      z += (lastZ + (next.z - lastZ) * share) * partSec;
      coveredSec += partSec;
      fromSec = toSec;
      if (toSec < endSec) break;

      const scale = 1 / (coveredSec * MPS2_PER_G);
      const tick = { atSec: index / TICK_HZ, x: x * scale, y: y * scale, z: z * scale };
      x = y = z = coveredSec = 0;
      index += 1;
      endSec = (index + 0.5) / TICK_HZ;
      onTick(tick);
    }
    last = next;
  };
}
