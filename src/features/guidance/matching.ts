import type { RawFix } from '@/device/sensors/location.types';
import { RAD_PER_DEG } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

import { type Edge, edgesNear, type RouteLine } from './route-line';

/** A fix further than this from the line is not on it. */
export const CORRIDOR_M = 50;
/** Below this a receiver's heading is noise. */
export const MOVING_MPS = 2;
/** After a longer hole in the fixes, the car's place is in real doubt. */
export const LOST_AFTER_SEC = 15;

const FIX_SIGMA_M = 6;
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
/** A speed that scatters by less than this is steady. */
const STEADY_MPS = 1.7;
/** The error of the mean speed: after one fix, and at best. */
const FIRST_MEAN_MPS = 3;
const BEST_MEAN_MPS = 0.3;

// Costs are negative log likelihoods.
const MISS_COST = 8;
const OPPOSITE_HEADING_COST = 6;
const TURN_ROUND_COST = 9;
const BACKWARDS_COST = 0.4;
/** More than two misses, so a place elsewhere on the route needs several fixes to win. */
const JUMP_COST = 20;
/** A car that slows to this, or whose fix fits this badly, may be turning round. */
const TURNING_MPS = 4;
const POOR_FIT_COST = 3;
const RIVAL_COST = 1;
const DROP_COST = 28;

const MAX_HYPOTHESES = 8;
/** Hypotheses that miss every fix never fall behind each other, and would crowd out new ones. */
const MAX_MISSING = 3;
const SAME_HYPOTHESIS_M = 15;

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
function predict(hypothesis: MatchHypothesis, sec: number, fix: RawFix): MatchHypothesis {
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
function cruising(hypothesis: MatchHypothesis, sec: number, fix: RawFix): MatchHypothesis {
  const meanVariance = FIRST_MEAN_MPS ** 2 / (hypothesis.cruiseFixes + 1) + BEST_MEAN_MPS ** 2;
  const offsetVariance =
    hypothesis.offsetVariance + (hypothesis.cruiseVariance + meanVariance) * sec ** 2;
  return { ...predict(hypothesis, sec, fix), offsetVariance, covariance: 0 };
}

/** The hypothesis, corrected on the assumption that the fix was made on this edge. */
function correct(hypothesis: MatchHypothesis, edge: Edge, fix: RawFix): MatchHypothesis {
  const fixVariance = Math.max(FIX_SIGMA_M, (fix.accuracyM ?? 0) / 2) ** 2;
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
    const heading = fix.headingDeg * RAD_PER_DEG;
    const agreement =
      hypothesis.sense * (Math.sin(heading) * edge.east + Math.cos(heading) * edge.north);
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

/** Every way in which a hypothesis can explain the fix, a stray included. */
function branch(
  line: RouteLine,
  hypothesis: MatchHypothesis,
  expected: MatchHypothesis,
  fix: RawFix,
  into: MatchHypothesis[],
): void {
  const reachM = 4 * Math.sqrt(expected.offsetVariance) + SAME_HYPOTHESIS_M;
  // However long the hole, the car has not gone back over it.
  const backM = Math.min(reachM, Math.abs(expected.offsetM - hypothesis.offsetM) + CORRIDOR_M);
  const fromM = expected.offsetM - (hypothesis.sense > 0 ? backM : reachM);
  const toM = expected.offsetM + (hypothesis.sense > 0 ? reachM : backM);
  for (const edge of edgesNear(line, fix, CORRIDOR_M, fromM, toM)) {
    into.push(correct(expected, edge, fix));
  }
  expected.cost += MISS_COST;
  into.push(expected);
}

/** Wherever else the line passes the fix. Of equal places, the next one ahead is the likeliest. */
function elsewhere(
  line: RouteLine,
  fix: RawFix,
  progressM: number,
  best: MatchHypothesis,
): MatchHypothesis[] {
  return edgesNear(line, fix, CORRIDOR_M).flatMap((edge) => {
    const jumpM = edge.nearestM - progressM;
    const cost = best.cost + Math.log1p(Math.abs(jumpM) / 1000) / 2 + (jumpM < 0 ? 2 : 0);
    // Driving back along a road that the route later returns by is no wrong way, but a short cut.
    const isWayBack =
      jumpM > CORRIDOR_M && best.gapM !== null && edge.gapM < best.gapM + FIX_SIGMA_M;
    const hypothesis = predict(hypothesisAt(edge.nearestM, FIX_SIGMA_M, cost + JUMP_COST), 0, fix);
    const onward = isWayBack
      ? { ...best, offsetM: edge.nearestM, sense: 1 as const, cost }
      : hypothesis;
    return [correct(onward, edge, fix), correct({ ...hypothesis, sense: -1 }, edge, fix)];
  });
}

/** The likeliest distinct hypotheses, best first. */
function prune(hypotheses: MatchHypothesis[]): MatchHypothesis[] {
  const kept: MatchHypothesis[] = [];
  let missing = 0;
  for (let rest = hypotheses; rest.length > 0 && kept.length < MAX_HYPOTHESES;) {
    const best = rest.reduce((one, other) => (other.cost < one.cost ? other : one));
    kept.push(best);
    if (best.gapM === null) missing++;
    rest = rest.filter(
      ({ cost, sense, offsetM, gapM }) =>
        (gapM !== null || missing < MAX_MISSING) &&
        cost <= kept[0].cost + DROP_COST &&
        (sense !== best.sense || Math.abs(offsetM - best.offsetM) >= SAME_HYPOTHESIS_M),
    );
  }
  return kept;
}

/**
 * The best hypothesis's offset. Just after a hole near a U-turn, one fix without a heading fits both
 * sides of it; the middle is then near the truth whichever is right.
 */
export function likelyOffsetM([best, ...others]: MatchHypothesis[]): number {
  const rival = others.find(
    (hypothesis) => hypothesis.sense === best.sense && hypothesis.cost < RIVAL_COST,
  );
  const isNear =
    rival && Math.abs(rival.offsetM - best.offsetM) < 2 * CORRIDOR_M + SAME_HYPOTHESIS_M;
  return isNear ? (best.offsetM + rival.offsetM) / 2 : best.offsetM;
}

/**
 * Takes in a fix made `sec` after the last. Each hypothesis looks only at the stretch that the car can
 * have reached, so the work does not grow with the route. The whole line is searched only while
 * the best hypothesis fails to explain the fixes.
 */
export function match(
  line: RouteLine,
  hypotheses: MatchHypothesis[],
  sec: number,
  fix: RawFix,
  progressM: number,
): MatchHypothesis[] {
  const branches: MatchHypothesis[] = [];
  for (const hypothesis of hypotheses)
    branch(line, hypothesis, predict(hypothesis, sec, fix), fix, branches);
  const [leader] = hypotheses;
  if (sec > LOST_AFTER_SEC && leader.cruiseVariance < STEADY_MPS ** 2) {
    branch(line, leader, cruising(leader, sec, fix), fix, branches);
  }
  let kept = prune(branches);

  if (kept[0].cost > POOR_FIT_COST || leader.speedMps < TURNING_MPS) {
    const turned: MatchHypothesis = {
      ...leader,
      sense: leader.sense > 0 ? -1 : 1,
      cost: TURN_ROUND_COST,
    };
    branch(line, turned, predict(turned, sec, fix), fix, kept);
    kept = prune(kept);
  }
  if (kept[0].gapM === null || kept[0].sense < 0) {
    kept = prune([...kept, ...elsewhere(line, fix, progressM, kept[0])]);
  }
  const bestCost = kept[0].cost;
  for (const hypothesis of kept) hypothesis.cost -= bestCost;
  return kept;
}
