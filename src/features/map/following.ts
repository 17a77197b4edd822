import type { RawFix } from '@/device/sensors/location.types';
import { STANDING_MPS } from '@/features/telemetry/car-limits';
import { MAX_BRIDGE_SEC, MOVED_M } from '@/features/timeline/track';
import { bearingDeg, haversineM, type LatLon } from '@/utils/geo';

const TRAIL_POINTS = 60;
const TOWN_SPAN_M = 500;
const ROAD_SPAN_M = 1400;
/** Apart, so that a speed near one of them does not zoom the map in and out. */
const WIDEN_MPS = 22;
const NARROW_MPS = 15;

export type Following = {
  fix: RawFix;
  /** A standing car keeps its last heading. */
  headingDeg: number | null;
  spanM: number;
  trail: LatLon[];
};

/** What the map on Record shows after one more fix. The trail starts again after a hole. */
export function follow(before: Following | null, fix: RawFix): Following {
  const { speedMps } = fix;
  let { spanM, headingDeg } = before ?? { spanM: TOWN_SPAN_M, headingDeg: null };
  if (speedMps !== null && speedMps > WIDEN_MPS) spanM = ROAD_SPAN_M;
  if (speedMps !== null && speedMps < NARROW_MPS) spanM = TOWN_SPAN_M;

  const trail = before && fix.atSec - before.fix.atSec <= MAX_BRIDGE_SEC ? before.trail : [];
  const last = trail.length ? trail[trail.length - 1] : null;
  const moving = speedMps === null || speedMps >= STANDING_MPS;
  const moved = last !== null && moving && haversineM(last, fix) >= MOVED_M;
  if (moving) headingDeg = fix.headingDeg ?? (moved ? bearingDeg(last, fix) : headingDeg);
  return {
    fix,
    headingDeg,
    spanM,
    trail: moved || !last ? [...trail, fix].slice(-TRAIL_POINTS) : trail,
  };
}
