import type { RawFix } from '@/device/sensors/location.types';
import { haversineM, type LatLon } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

import type { Course } from './course';

/** Plus a second's travel, or the last fix before the end could miss it. */
export const ARRIVAL_M = 22;
const END_SEEN_M = 56;
/** This near the end, a last turn is too short to be seen taken. */
const SHORTEST_LEG_M = 12;

/** A car that stays within this of one spot is standing. */
const REST_M = 15;
/** Off the road, how near the destination a car must stand, and for how long. */
const AT_PIN = { withinM: 35, sec: 4 };
export const BY_PIN = { withinM: 100, sec: 10 };
/** Longer than it takes to give way. */
const PARKED_SEC = 30;

export type Rest = { at: LatLon; sinceSec: number };

export function restAfter(rest: Rest | null, fix: RawFix): Rest {
  return rest && haversineM(rest.at, fix) <= REST_M ? rest : { at: fix, sinceSec: fix.atSec };
}

const restSec = (rest: Rest | null, fix: RawFix): number => (rest ? fix.atSec - rest.sinceSec : 0);

/** For a car on the line. Its last turn comes first, however near the end that is. */
export function reachesEnd(
  course: Course,
  { progressM, speedMps, rest }: { progressM: number; speedMps: number; rest: Rest | null },
  fix: RawFix,
): boolean {
  const { totalM, points, instructionOffsetsM } = course;
  const stepM = clamp(speedMps, 0, ARRIVAL_M);
  if (totalM - progressM > ARRIVAL_M + stepM) return false;
  const lastTurnM = Math.min(instructionOffsetsM.at(-2) ?? 0, totalM - SHORTEST_LEG_M);
  const hasTurned = progressM >= lastTurnM || restSec(rest, fix) >= PARKED_SEC;
  return hasTurned && haversineM(fix, points[points.length - 1]) <= END_SEEN_M;
}

/** For a car `gapM` from the line, or off it: it has come to the place by a way that the map lacks. */
export function parksAtPin(
  course: Course,
  { rest, departed }: { rest: Rest | null; departed: boolean },
  fix: RawFix,
  gapM: number | null,
): boolean {
  const sec = restSec(rest, fix);
  if (sec < AT_PIN.sec) return false;
  const pinM = haversineM(fix, course.pin);
  if (gapM !== null) return departed && sec >= BY_PIN.sec && pinM + REST_M < gapM;
  const endM = haversineM(fix, course.points[course.points.length - 1]);
  return (
    pinM <= AT_PIN.withinM ||
    (departed && sec >= BY_PIN.sec && Math.min(pinM, endM) <= BY_PIN.withinM)
  );
}
