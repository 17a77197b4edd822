import type { RawFix } from '@/device/sensors/location.types';

import {
  correct,
  cruising,
  hypothesisAt,
  type MatchHypothesis,
  predict,
  type Sighting,
  sightingOf,
  FIX_SIGMA_M,
  TURNING_MPS,
} from './match-hypothesis';
import { edgesNear, type RouteLine } from './route-line';

/** A fix further than this from the line is not on it. */
export const CORRIDOR_M = 50;
/** After a longer hole in the fixes, the car's place is in real doubt. */
export const LOST_AFTER_SEC = 15;

/** A speed that scatters by less than this is steady. */
const STEADY_MPS = 1.7;

// Costs are negative log likelihoods.
const MISS_COST = 8;
const TURN_ROUND_COST = 9;
/** More than two misses, so a place elsewhere on the route needs several fixes to win. */
const JUMP_COST = 20;
/** A car whose fix fits this badly may be turning round. */
const POOR_FIT_COST = 3;
const RIVAL_COST = 1;
const DROP_COST = 28;

const MAX_HYPOTHESES = 8;
/** Hypotheses that miss every fix never fall behind each other, and would crowd out new ones. */
const MAX_MISSING = 3;
const SAME_HYPOTHESIS_M = 15;

/** Every way in which a hypothesis can explain the fix, a stray included. */
function branch(
  line: RouteLine,
  hypothesis: MatchHypothesis,
  expected: MatchHypothesis,
  seen: Sighting,
  into: MatchHypothesis[],
): void {
  const reachM = 4 * Math.sqrt(expected.offsetVariance) + SAME_HYPOTHESIS_M;
  // However long the hole, the car has not gone back over it.
  const backM = Math.min(reachM, Math.abs(expected.offsetM - hypothesis.offsetM) + CORRIDOR_M);
  const fromM = expected.offsetM - (hypothesis.sense > 0 ? backM : reachM);
  const toM = expected.offsetM + (hypothesis.sense > 0 ? reachM : backM);
  for (const edge of edgesNear(line, seen.fix, CORRIDOR_M, fromM, toM)) {
    into.push(correct(expected, edge, seen));
  }
  expected.cost += MISS_COST;
  into.push(expected);
}

/** Wherever else the line passes the fix. Of equal places, the next one ahead is the likeliest. */
function elsewhere(
  line: RouteLine,
  seen: Sighting,
  progressM: number,
  best: MatchHypothesis,
): MatchHypothesis[] {
  const { fix } = seen;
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
    return [correct(onward, edge, seen), correct({ ...hypothesis, sense: -1 }, edge, seen)];
  });
}

/** The likeliest distinct hypotheses, best first. It spoils the list that it is given. */
function prune(hypotheses: MatchHypothesis[]): MatchHypothesis[] {
  const kept: MatchHypothesis[] = [];
  let missing = 0;
  let best = hypotheses.reduce((one, other) => (other.cost < one.cost ? other : one));
  const worstCost = best.cost + DROP_COST;
  // Each pass moves the rivals that remain to the front, and finds the best of them.
  for (let count = hypotheses.length; count > 0 && kept.push(best) < MAX_HYPOTHESES;) {
    const { sense, offsetM } = best;
    if (best.gapM === null) missing++;
    let rivals = 0;
    for (let i = 0; i < count; i++) {
      const other = hypotheses[i];
      if (other.cost > worstCost || (other.gapM === null && missing >= MAX_MISSING)) continue;
      if (other.sense === sense && Math.abs(other.offsetM - offsetM) < SAME_HYPOTHESIS_M) continue;
      if (rivals === 0 || other.cost < best.cost) best = other;
      hypotheses[rivals++] = other;
    }
    count = rivals;
  }
  return kept;
}

/**
 * The best hypothesis's offset. Just after a hole near a U-turn, one fix without a heading fits both
 * sides of it; the middle is then near the truth whichever is right.
 */
export function likelyOffsetM(hypotheses: MatchHypothesis[]): number {
  const best = hypotheses[0];
  const rival = hypotheses.find(
    (hypothesis) =>
      hypothesis !== best && hypothesis.sense === best.sense && hypothesis.cost < RIVAL_COST,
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
  const seen = sightingOf(fix);
  const branches: MatchHypothesis[] = [];
  for (const hypothesis of hypotheses)
    branch(line, hypothesis, predict(hypothesis, sec, fix), seen, branches);
  const [leader] = hypotheses;
  if (sec > LOST_AFTER_SEC && leader.cruiseVariance < STEADY_MPS ** 2) {
    branch(line, leader, cruising(leader, sec, fix), seen, branches);
  }
  let kept = prune(branches);

  if (kept[0].cost > POOR_FIT_COST || leader.speedMps < TURNING_MPS) {
    const turned: MatchHypothesis = {
      ...leader,
      sense: leader.sense > 0 ? -1 : 1,
      cost: TURN_ROUND_COST,
    };
    branch(line, turned, predict(turned, sec, fix), seen, kept);
    kept = prune(kept);
  }
  if (kept[0].gapM === null || kept[0].sense < 0) {
    kept = prune([...kept, ...elsewhere(line, seen, progressM, kept[0])]);
  }
  const bestCost = kept[0].cost;
  for (const hypothesis of kept) hypothesis.cost -= bestCost;
  return kept;
}
