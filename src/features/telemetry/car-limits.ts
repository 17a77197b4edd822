import { haversineM, type LatLon } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

/** What the plausibility rule reads of a fix. */
export type Sighting = LatLon & {
  atSec: number;
  speedMps: number | null;
  accuracyM: number | null;
};

/** A sighting, and the pace of the step that led to it: null where no step did. */
export type Paced = { fix: Sighting; paceMps: number | null };

/** Under this, a reported speed or a change of position is that of a standing car. */
export const STANDING_MPS = 0.5;
export const TOP_SPEED_MPS = 120;
/** No car gains or loses speed faster, short of a crash. */
export const HARDEST_MPS2 = 10;
/** A gain of speed up to this needs no support from the positions. */
const EVERYDAY_GAIN_MPS2 = 3;
/** Positions support a speed that is this close to their pace. */
const PACE_MARGIN_MPS = 4;
/** A step may be as long as speed × time × `STEP_FACTOR`, plus the fixes' own error. */
const STEP_FACTOR = 1.25;
const MIN_ERROR_M = 25;
/** Between two fixes the car may have sped up and slowed down again at this rate. */
const UNSEEN_MPS2 = 4;
/** Receivers without a position report latitude and longitude 0, give or take rounding. */
const NO_POSITION_DEG = 0.001;

/** Impossible whatever the other fixes say. */
export function isNonsense({ lat, lon, speedMps }: Sighting): boolean {
  const isNowhere = Math.abs(lat) < NO_POSITION_DEG && Math.abs(lon) < NO_POSITION_DEG;
  return (isNowhere && !speedMps) || (lat === 0 && lon === 0) || (speedMps ?? 0) > TOP_SPEED_MPS;
}

export function longestStepM(speedMps: number, spanSec: number, errorM = 0): number {
  const reachM = speedMps * spanSec * STEP_FACTOR + (UNSEEN_MPS2 * spanSec ** 2) / 4;
  return Math.min(reachM, TOP_SPEED_MPS * spanSec) + Math.max(MIN_ERROR_M, errorM);
}

/** A step that a car could have made. `misfitM` is how far its length is from the likely one. */
export type Step = { paceMps: number; misfitM: number };

/** Null when `to` is out of reach. A speed of 0 may mean unknown, so it limits nothing by itself. */
export function stepBetween({ fix: from, paceMps }: Paced, to: Sighting): Step | null {
  const spanSec = to.atSec - from.atSec;
  const lengthM = haversineM(from, to);
  const toMps = to.speedMps ?? 0;
  const fromMps = Math.max(from.speedMps ?? 0, paceMps ?? (from.speedMps ? 0 : toMps));
  const isUnknown = paceMps === null && fromMps === 0;
  const fastestMps = clamp(toMps, fromMps, fromMps + HARDEST_MPS2 * spanSec);
  const errorM = (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
  if (lengthM > longestStepM(isUnknown ? TOP_SPEED_MPS : fastestMps, spanSec, errorM)) return null;
  const likelyM = (from.speedMps || fromMps) * spanSec;
  return { paceMps: lengthM / spanSec, misfitM: Math.abs(lengthM - likelyM) };
}

/** The speed that a believed fix stands for. */
export function believedMps({ fix, paceMps }: Paced): number {
  return fix.speedMps || (paceMps ?? 0);
}

/**
 * Whether a speed needs no second look: it is near the believed one, or the positions support it.
 * They cannot vouch for a sudden gain, as a receiver may work its speed out from them. `first` is
 * the fix that came straight after `before`.
 */
export function speedFollows(before: Paced, first: Paced, next: Paced): boolean {
  const { speedMps } = next.fix;
  if (!speedMps) return true;
  const gainMps = speedMps - believedMps(before);
  // A reported speed lags the positions, so it may still be climbing to the pace before.
  const recentMps = Math.max(believedMps(before), before.paceMps ?? 0);
  if (speedMps <= recentMps + EVERYDAY_GAIN_MPS2 && gainMps >= -HARDEST_MPS2) return true;
  const suddenMps = (before.fix.speedMps || Infinity) + HARDEST_MPS2;
  const isSudden = Math.min(speedMps, first.fix.speedMps ?? 0) > suddenMps;
  return !isSudden && fitsPace(next);
}

/** Whether the step that led to a fix supports its speed. */
export function fitsPace({ fix: { speedMps }, paceMps }: Paced): boolean {
  return paceMps !== null && Math.abs((speedMps ?? 0) - paceMps) <= PACE_MARGIN_MPS;
}

/**
 * In hindsight: whether a speed stands out from the believed ones on both sides. `next` is the fix
 * that came straight after it. A crash is no spike, since the speed stays down.
 */
export function isSpeedSpike(
  { atSec, speedMps }: Sighting,
  next: Paced,
  beforeMps: number,
  afterMps: number,
): boolean {
  if (!speedMps) return false;
  const spanSec = Math.max(1, next.fix.atSec - atSec);
  if (speedMps < Math.min(beforeMps, afterMps) - HARDEST_MPS2 * spanSec) return true;
  if (speedMps <= Math.max(beforeMps, afterMps) + EVERYDAY_GAIN_MPS2 * spanSec) return false;
  const isSupported = next.paceMps !== null && speedMps <= next.paceMps + PACE_MARGIN_MPS;
  return !isSupported || speedMps > afterMps + HARDEST_MPS2 * spanSec;
}
