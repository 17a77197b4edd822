import type { Fix, GForces } from '@/db/timeline';
import { countUpTo } from '@/utils/numbers';
import { MPS2_PER_G } from '@/utils/units';

/** The fixes and G samples from this long before an impact are looked at. */
export const RUN_UP_SEC = 10;

/** A receiver's speed can be this much older than its fix. */
const LONGEST_LAG_SEC = 2;
const LAG_STEP_SEC = 0.1;
/** A lag is believed when the sensors disagree by this much without it, and it explains half. */
const LEAST_MISFIT_MPS = 1;
/** Readings are smoothed over half a second, so the last ones are mixed with what came after. */
const BLURRED_SEC = 0.25;
/** A kill loses the last readings before a crash, so a reading may stand for this long. */
const HELD_SEC = 1;

/** The speed that the accelerometer saw gained from its first sample up to a moment. */
function gainUntil(forces: GForces[]): (tripSec: number) => number {
  const gainOver = ({ longG }: GForces, sec: number): number =>
    longG * MPS2_PER_G * Math.min(sec, HELD_SEC);
  const gains = [0];
  for (let index = 1; index < forces.length; index++) {
    const from = forces[index - 1];
    gains.push(gains[index - 1] + gainOver(from, forces[index].tripSec - from.tripSec));
  }
  return (tripSec) => {
    const index = countUpTo(forces, tripSec, (sample) => sample.tripSec) - 1;
    return index < 0 ? 0 : gains[index] + gainOver(forces[index], tripSec - forces[index].tripSec);
  };
}

type Speed = { tripSec: number; speedMps: number };

/** The delay at which the changes of GPS speed best match those that the accelerometer saw. */
function lagSecOf(speeds: Speed[], gain: (tripSec: number) => number): number {
  function misfit(lagSec: number): number {
    const offsets = speeds.map(({ tripSec, speedMps }) => speedMps - gain(tripSec - lagSec));
    return offsets.slice(1).reduce((sum, offset, index) => sum + (offset - offsets[index]) ** 2, 0);
  }
  const unlagged = misfit(0);
  if (unlagged < LEAST_MISFIT_MPS ** 2) return 0;
  let best = { lagSec: 0, misfit: unlagged / 2 };
  for (let lagSec = LAG_STEP_SEC; lagSec <= LONGEST_LAG_SEC; lagSec += LAG_STEP_SEC) {
    const tried = { lagSec, misfit: misfit(lagSec) };
    if (tried.misfit < best.misfit) best = tried;
  }
  return best.lagSec;
}

/**
 * The speed at an impact: that of the last fix before it, and what the accelerometer saw since.
 * `fixes` and `forces` are those of the run-up. Null when the last fix has no speed.
 */
export function contactSpeedMps(fixes: Fix[], forces: GForces[], impactSec: number): number | null {
  const { tripSec, speedMps } = fixes[fixes.length - 1];
  if (speedMps === null) return null;
  const gain = gainUntil(forces.filter((sample) => sample.tripSec <= impactSec - BLURRED_SEC));
  const fromSec = impactSec - RUN_UP_SEC + LONGEST_LAG_SEC;
  const speeds = fixes.filter(
    (fix): fix is Fix & Speed => fix.speedMps !== null && fix.tripSec >= fromSec,
  );
  return Math.max(0, speedMps + gain(impactSec) - gain(tripSec - lagSecOf(speeds, gain)));
}
