import type { RawFix } from '@/device/sensors/location.types';
import { RAD_PER_DEG } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

import type { Edge } from './route-line';

/** Below this a receiver's heading is noise. */
export const MOVING_MPS = 2;
export const FIX_SIGMA_M = 6;
const SPEED_SIGMA_MPS = 1;
const UNKNOWN_SPEED_MPS = 8;
const TOP_SPEED_MPS = 70;
/** How fast speed and position become uncertain, as variance a second. */
const SPEED_WANDER = 1.5;
const OFFSET_WANDER = 3;
/** The share of a fix's sideways error that is taken for drift, and how long drift lasts. */
const DRIFT_GAIN = 0.3;
const DRIFT_SEC = 20;
const DRIFT_SIGMA_M = 25;
/** Over a hole in the fixes, speed returns to its recent mean in about this time. */
const CRUISE_SEC = 30;
const CRUISE_FIXES = 90;
/** The error of the mean speed: after one fix, and at best. */
const FIRST_MEAN_MPS = 3;
const BEST_MEAN_MPS = 0.3;
// Costs are negative log likelihoods.
const OPPOSITE_HEADING_COST = 6;
const BACKWARDS_COST = 0.4;
/** A car that slows to this may be turning round. */
export const TURNING_MPS = 4;

/** One account of where on the line the car is: a Kalman filter over offset and speed. */
export type MatchHypothesis = {
  offsetM: number;
  speedMps: number;
  /** The mean and variance of speed over the last `cruiseFixes`. */
  cruiseMps: number;
  cruiseVariance: number;
  cruiseFixes: number;
  /** -1 while driving the line backwards. */
  sense: 1 | -1;
  offsetVariance: number;
  covariance: number;
  speedVariance: number;
  /** The receiver's slowly changing error. */
  driftEastM: number;
  driftNorthM: number;
  /** From the latest fix to the line here, or null when this hypothesis takes that fix for a stray. */
  gapM: number | null;
  /** Over that of the best hypothesis. */
  cost: number;
};

export function hypothesisAt(offsetM: number, sigmaM: number, cost = 0): MatchHypothesis {
  return {
    offsetM,
    speedMps: UNKNOWN_SPEED_MPS,
    cruiseMps: UNKNOWN_SPEED_MPS,
    cruiseVariance: 0,
    cruiseFixes: 0,
    sense: 1,
    offsetVariance: sigmaM ** 2,
    covariance: 0,
    speedVariance: UNKNOWN_SPEED_MPS ** 2,
    driftEastM: 0,
    driftNorthM: 0,
    gapM: null,
    cost,
  };
}

/** Where the hypothesis expects the car after `sec`, given the speed that the fix reports. */
export function predict(hypothesis: MatchHypothesis, sec: number, fix: RawFix): MatchHypothesis {
  const kept = Math.exp(-sec / CRUISE_SEC);
  const { cruiseMps, cruiseVariance, cruiseFixes } = hypothesis;
  const excessMps = hypothesis.speedMps - cruiseMps;
  let travelM = cruiseMps * sec + excessMps * CRUISE_SEC * (1 - kept);
  let speedMps = cruiseMps + excessMps * kept;
  let offsetVariance =
    hypothesis.offsetVariance +
    sec * (2 * hypothesis.covariance + sec * hypothesis.speedVariance + OFFSET_WANDER) +
    (SPEED_WANDER * sec ** 3) / 3;
  let covariance =
    hypothesis.covariance + sec * hypothesis.speedVariance + (SPEED_WANDER * sec ** 2) / 2;
  let speedVariance = hypothesis.speedVariance + SPEED_WANDER * sec;
  // Android reports an unknown speed as 0, so only the positions can show that the car stands.
  if (fix.speedMps) {
    const spread = speedVariance + SPEED_SIGMA_MPS ** 2;
    const surprise = (fix.speedMps - speedMps) / spread;
    travelM += covariance * surprise;
    speedMps += speedVariance * surprise;
    offsetVariance -= covariance ** 2 / spread;
    covariance *= 1 - speedVariance / spread;
    speedVariance *= 1 - speedVariance / spread;
  }
  const fade = Math.exp(-sec / DRIFT_SEC);
  return {
    offsetM: hypothesis.offsetM + hypothesis.sense * Math.max(-TURNING_MPS, travelM),
    speedMps,
    cruiseMps,
    cruiseVariance,
    cruiseFixes,
    sense: hypothesis.sense,
    offsetVariance,
    covariance,
    speedVariance,
    driftEastM: hypothesis.driftEastM * fade,
    driftNorthM: hypothesis.driftNorthM * fade,
    gapM: null,
    cost: hypothesis.cost + (hypothesis.sense < 0 ? BACKWARDS_COST : 0),
  };
}

/** A sharper expectation after a hole: a car that had kept its speed went on keeping it. */
export function cruising(hypothesis: MatchHypothesis, sec: number, fix: RawFix): MatchHypothesis {
  const meanVariance = FIRST_MEAN_MPS ** 2 / (hypothesis.cruiseFixes + 1) + BEST_MEAN_MPS ** 2;
  const offsetVariance =
    hypothesis.offsetVariance + (hypothesis.cruiseVariance + meanVariance) * sec ** 2;
  return { ...predict(hypothesis, sec, fix), offsetVariance, covariance: 0 };
}

/** A fix, with what every correction needs of it worked out once. */
export type Sighting = { fix: RawFix; variance: number; headingEast: number; headingNorth: number };

export function sightingOf(fix: RawFix): Sighting {
  const heading = (fix.headingDeg ?? 0) * RAD_PER_DEG;
  const variance = Math.max(FIX_SIGMA_M, (fix.accuracyM ?? 0) / 2) ** 2;
  return { fix, variance, headingEast: Math.sin(heading), headingNorth: Math.cos(heading) };
}

/** The hypothesis, corrected on the assumption that the fix was made on this edge. */
export function correct(hypothesis: MatchHypothesis, edge: Edge, seen: Sighting): MatchHypothesis {
  const { fix, variance: fixVariance } = seen;
  const gain = hypothesis.offsetVariance / (hypothesis.offsetVariance + fixVariance);
  const eastM = -hypothesis.driftEastM - edge.eastM;
  const northM = -hypothesis.driftNorthM - edge.northM;
  const seenM = eastM * edge.east + northM * edge.north;
  const sideM = eastM * edge.north - northM * edge.east;
  const expectedM = hypothesis.offsetM - edge.offsetM;
  const alongM = clamp(expectedM + gain * (seenM - expectedM), 0, edge.lengthM);
  const shiftM = alongM - expectedM;

  // Heavy tails: a receiver's large errors are far more common than a bell curve allows.
  const misfit =
    shiftM ** 2 / hypothesis.offsetVariance + ((seenM - alongM) ** 2 + sideM ** 2) / fixVariance;
  let cost = 4 * Math.log1p(misfit / 8) - Math.log(1 - gain) / 2;
  cost += (hypothesis.driftEastM ** 2 + hypothesis.driftNorthM ** 2) / (2 * DRIFT_SIGMA_M ** 2);
  if (fix.headingDeg !== null && (fix.speedMps ?? hypothesis.speedMps) >= MOVING_MPS) {
    const agreement =
      hypothesis.sense * (seen.headingEast * edge.east + seen.headingNorth * edge.north);
    cost += (OPPOSITE_HEADING_COST * (1 - agreement)) / 2;
  }

  const speedPerM = hypothesis.covariance / hypothesis.offsetVariance;
  const speedMps = clamp(
    hypothesis.speedMps + speedPerM * hypothesis.sense * shiftM,
    -TOP_SPEED_MPS,
    TOP_SPEED_MPS,
  );
  // A hypothesis that is dragged against its own direction gives way to one that has turned round.
  cost += Math.max(0, -speedMps - SPEED_SIGMA_MPS);
  const cruiseFixes = Math.min(CRUISE_FIXES, hypothesis.cruiseFixes + 1);
  const cruiseMps = hypothesis.cruiseMps + (speedMps - hypothesis.cruiseMps) / cruiseFixes;
  return {
    offsetM: edge.offsetM + alongM,
    speedMps,
    cruiseMps,
    cruiseVariance:
      hypothesis.cruiseVariance +
      ((speedMps - cruiseMps) ** 2 - hypothesis.cruiseVariance) / cruiseFixes,
    cruiseFixes,
    sense: hypothesis.sense,
    offsetVariance: hypothesis.offsetVariance * (1 - gain),
    covariance: hypothesis.covariance * (1 - gain),
    speedVariance: hypothesis.speedVariance - speedPerM * hypothesis.covariance * gain,
    driftEastM: hypothesis.driftEastM + DRIFT_GAIN * sideM * edge.north,
    driftNorthM: hypothesis.driftNorthM - DRIFT_GAIN * sideM * edge.east,
    gapM: edge.gapM,
    cost: hypothesis.cost + cost,
  };
}
