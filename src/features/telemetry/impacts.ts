import type { Acceleration } from '@/device/sensors/motion.types';
import { MPS2_PER_G } from '@/utils/units';

import { createExcursionWatch, type ExcursionRule } from './excursions';
import type { GExcursion } from './telemetry.types';
import { sizeOf, unit, type Vector } from './vector';

const IMPACT_G = 2.5;
/** A crash rings: samples within this time of each other are one impact. */
const RINGING_SEC = 0.5;
/** A rattle hides no later blow: it is cut into events this long, and a harder blow starts its own. */
const LONGEST_SEC = 5;
const HARDER_FACTOR = 1.5;
/** Keeps rounding from deciding a sample that is exactly at the threshold. */
const DIGITS = 1e3;
/** A first sample this close to 1 g is taken for gravity. */
const REST_TOLERANCE_G = 0.4;
const IMPACT_SQUARE_G = (IMPACT_G - 0.5 / DIGITS) ** 2;

const RULE: ExcursionRule = {
  kind: 'impact',
  startG: IMPACT_G,
  endG: IMPACT_G,
  quietSec: RINGING_SEC,
  isOver: (ageSec, growth) =>
    ageSec > LONGEST_SEC || (ageSec > RINGING_SEC && growth >= HARDER_FACTOR),
};

/**
 * Tests every unsmoothed sample, and says whether it belongs to an impact. `up` is missing for
 * the first tenth of a second.
 */
export function createImpactWatch(
  newId: () => string,
  report: (excursion: GExcursion) => void,
): (sample: Acceleration, up: Vector | undefined) => boolean {
  const watch = createExcursionWatch(RULE, newId, report);
  let firstUp: Vector | undefined;
  let undecided: Acceleration | null = null;

  function test(atSec: number, squareG: number): boolean {
    if (squareG < IMPACT_SQUARE_G) return false;
    watch(atSec, Math.round(Math.sqrt(squareG) * DIGITS) / DIGITS);
    return true;
  }

  function testAgainst(up: Vector, sample: Acceleration): boolean {
    const x = sample.x / MPS2_PER_G - up.x;
    const y = sample.y / MPS2_PER_G - up.y;
    const z = sample.z / MPS2_PER_G - up.z;
    return test(sample.atSec, x * x + y * y + z * z);
  }

  return (sample, up = firstUp) => {
    if (up) return testAgainst(up, sample);
    const sizeG = sizeOf(sample) / MPS2_PER_G;
    if (Math.abs(sizeG - 1) < REST_TOLERANCE_G) {
      firstUp = unit(sample);
      if (undecided) testAgainst(firstUp, undecided);
      return false;
    }
    // Up is unknown. A blow is taken to be level; a weaker one may be downwards, and waits.
    if (!test(sample.atSec, sizeG ** 2 - 1) && sizeG > 1) undecided = sample;
    return true;
  };
}
