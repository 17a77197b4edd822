import type { RawFix } from '@/device/sensors/location.types';
import { STANDING_MPS } from '@/features/telemetry/car-limits';
import { MAX_BRIDGE_SEC, MOVED_M } from '@/features/timeline/track';
import { bearingDeg, haversineM, type LatLon } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

const TRAIL_POINTS = 60;

/** The map shows the road that this much driving covers, within these bounds. */
const AHEAD_SEC = 28;
const LEAST_AHEAD_M = 250;
const MOST_AHEAD_M = 1200;
/** It closes in on a turn, which it keeps below the top, but no further than the speed allows. */
const TURN_ROOM = 1.5;
const TURN_AHEAD_SEC = 12;
const LEAST_TURN_AHEAD_M = 140;
/** Each fix takes the zoom this share of its way, so that stop-and-go traffic does not pump it. */
const ZOOM_SHARE = 0.3;

export type Following = {
  fix: RawFix;
  /** A standing car keeps its last heading. */
  headingDeg: number | null;
  /** How much road is shown in front of the car. */
  aheadM: number;
  trail: LatLon[];
};

function wantedAheadM(speedMps: number, turnInM: number): number {
  const closestM = Math.max(LEAST_TURN_AHEAD_M, TURN_AHEAD_SEC * speedMps);
  return Math.min(
    clamp(AHEAD_SEC * speedMps, LEAST_AHEAD_M, MOST_AHEAD_M),
    Math.max(closestM, TURN_ROOM * turnInM),
  );
}

/** What the map on Record shows after one more fix. The trail starts again after a hole. */
export function follow(before: Following | null, fix: RawFix, turnInM = Infinity): Following {
  const { speedMps } = fix;
  const trail = before && fix.atSec - before.fix.atSec <= MAX_BRIDGE_SEC ? before.trail : [];
  const last = trail.length ? trail[trail.length - 1] : null;
  const moving = speedMps === null || speedMps >= STANDING_MPS;
  const moved = last !== null && moving && haversineM(last, fix) >= MOVED_M;

  let headingDeg = before?.headingDeg ?? null;
  if (moving) headingDeg = fix.headingDeg ?? (moved ? bearingDeg(last, fix) : headingDeg);

  const wantedM = wantedAheadM(speedMps ?? 0, turnInM);
  let aheadM = before?.aheadM ?? wantedM;
  if (moving && speedMps !== null) aheadM *= (wantedM / aheadM) ** ZOOM_SHARE;
  return {
    fix,
    headingDeg,
    aheadM,
    trail: moved || !last ? [...trail, fix].slice(-TRAIL_POINTS) : trail,
  };
}
