import { RAD_PER_DEG } from '@/utils/geo';

import { dot, sizeOf, type Vector } from './vector';

// Braking, cornering and turning the phone all swing the reading away from `up`. The car's pull
// also lengthens it, by about the swing (1 - cos of the angle); turning leaves its length alone.

const swingOf = (deg: number) => 1 - Math.cos(deg * RAD_PER_DEG);

const SLIGHT_SWING = swingOf(10);
/** Just short of the angle that reads as a hard brake. */
const WIDE_SWING = swingOf(24);
const LENGTH_TOLERANCE = 0.015;
/** Widens the tolerance at angles that no car reaches: to 0.09 at 60°, and 0.6 at 90°. */
const TOLERANCE_PER_CUBED_SWING = 0.6;

function compare(reading: Vector, up: Vector, gravityG: number) {
  const sizeG = sizeOf(reading);
  return { swing: 1 - dot(reading, up) / sizeG, excess: sizeG / gravityG - 1 };
}

/** More like a turned phone than a moving car. For means over a second or so. */
export function isLikelyReseated(reading: Vector, up: Vector, gravityG: number): boolean {
  const { swing, excess } = compare(reading, up, gravityG);
  return swing > SLIGHT_SWING && excess < swing / 2;
}

/** Strict enough for single ticks, as mistaking a brake for a turn would lose the brake. */
export function isClearlyReseated(reading: Vector, up: Vector, gravityG: number): boolean {
  const { swing, excess } = compare(reading, up, gravityG);
  const tolerance = LENGTH_TOLERANCE + TOLERANCE_PER_CUBED_SWING * swing ** 3;
  return swing > WIDE_SWING && Math.abs(excess) < tolerance;
}
