import type { RawFix } from '@/device/sensors/location.types';
import { haversineM } from '@/utils/geo';

import { HARDEST_MPS2, longestStepM, STANDING_MPS, TOP_SPEED_MPS } from './car-limits';

/** Without a speed, a car is moving once it has come this far in this time, in several steps. */
const DEPARTURE_M = 12;
const DEPARTURE_SEC = 10;
const MAX_STEP_SHARE = 0.7;
/** A step this long, after this long without a fix, was driven. */
const UNSEEN_STEP_M = 30;
const UNSEEN_STEP_SEC = 3;

type OdometerStep = {
  stepM: number;
  /** The position really moves, whatever the reported speed says. */
  moving: boolean;
};

type Pending = { from: RawFix; stepM: number };

/** The haversine step from each trusted fix to the next, less standing drift and impossible leaps. */
export function createOdometer(): (fix: RawFix) => OdometerStep {
  let last: RawFix | null = null;
  let moving = false;
  let paceMps = 0;
  /** Recent steps that may be drift, or the start of a drive that reports no speed. */
  let pending: Pending[] = [];

  function hasDeparted(to: RawFix): boolean {
    const netM = haversineM(pending[0].from, to);
    return netM >= DEPARTURE_M && pending.every(({ stepM }) => stepM <= MAX_STEP_SHARE * netM);
  }

  function measure(from: RawFix, to: RawFix): number {
    const spanSec = to.atSec - from.atSec;
    const lineM = haversineM(from, to);
    const speedMps = Math.max(from.speedMps ?? 0, to.speedMps ?? 0);

    if (speedMps >= STANDING_MPS) {
      moving = (to.speedMps ?? speedMps) >= STANDING_MPS || speedMps > HARDEST_MPS2 * spanSec;
      pending = [];
      if (lineM <= longestStepM(speedMps, spanSec)) return lineM;
      return (((from.speedMps ?? speedMps) + (to.speedMps ?? speedMps)) / 2) * spanSec;
    }

    if (lineM > longestStepM(TOP_SPEED_MPS, spanSec)) {
      pending = [];
      return moving ? paceMps * spanSec : 0;
    }
    // A crawl that the receiver reports outweighs the positions. Only 0 may mean unknown.
    if (to.speedMps || lineM < STANDING_MPS * spanSec) moving = false;
    if (moving || (spanSec > UNSEEN_STEP_SEC && lineM > UNSEEN_STEP_M)) {
      pending = [];
      return lineM;
    }

    pending = pending.filter((step) => to.atSec - step.from.atSec <= DEPARTURE_SEC);
    pending.push({ from, stepM: lineM });
    if (to.speedMps || !hasDeparted(to)) return 0;
    moving = true;
    return pending.splice(0).reduce((sum, step) => sum + step.stepM, 0);
  }

  return (fix) => {
    const stepM = last ? measure(last, fix) : 0;
    if (last) paceMps = Math.min(stepM / (fix.atSec - last.atSec), TOP_SPEED_MPS);
    last = fix;
    return { stepM, moving };
  };
}
