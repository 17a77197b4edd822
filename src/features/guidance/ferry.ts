import type { LatLon } from '@/utils/geo';

import type { Course, Crossing } from './course';
import { edgesNear } from './route-line';

/** The queue and the ramp are seldom where the map draws them. */
const QUAY_M = 150;
/** A ship may be this far from its line in port, and as far again as it is from the nearer port. */
const HARBOUR_M = 500;

/** The crossing that the car is on, or within `beforeM` of. */
export function crossingAt(
  course: Course,
  progressM: number,
  beforeM = QUAY_M,
): Crossing | undefined {
  return course.crossings.find(({ fromM, toM }) => progressM >= fromM - beforeM && progressM < toM);
}

/** Only the line ashore ends a crossing, so that its first turn is not passed unseen. */
const afloat = ({ toM }: Crossing, offsetM: number): number => Math.min(offsetM, toM - 1);

/** How far along the route a ship at this position is. Null where no ship on that crossing would be. */
export function aboardAtM(course: Course, crossing: Crossing, at: LatLon): number | null {
  const { fromM, toM } = crossing;
  const edges = edgesNear(course, at, HARBOUR_M + (toM - fromM) / 2, fromM, toM - 1);
  if (edges.length === 0) return null;
  const { gapM, nearestM } = edges.reduce((one, other) => (other.gapM < one.gapM ? other : one));
  const inPort = Math.min(nearestM - fromM, toM - nearestM);
  return gapM > HARBOUR_M + inPort ? null : afloat(crossing, nearestM);
}

/** Where the timetable puts a ship `sec` after it was at `offsetM`. */
export function sailedToM(crossing: Crossing, offsetM: number, sec: number): number {
  const { fromM, toM } = crossing;
  return afloat(crossing, Math.max(fromM, offsetM) + ((toM - fromM) * sec) / (crossing.sec || 1));
}
