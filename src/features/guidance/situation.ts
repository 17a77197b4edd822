import { bearingDeg, haversineM } from '@/utils/geo';

import { BY_PIN } from './arrival';
import type { Course } from './course';
import { crossingAt } from './ferry';
import type { Progress } from './progress';

/** A line that ends further than this from its place has not brought the car there. */
const ROAD_END_M = 150;
/** A place nearer the line than this has no way of its own to leave the line for. */
const ROADSIDE_M = 30;
const COMPASS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

/** What the driver is to be told about. The banner and the voice both go by it. */
export type Situation =
  | { kind: 'turn' | 'unknown' | 'offRoute' | 'ferry' | 'arrived' | 'parked' | 'roadEnd' }
  /** Across ground that the map has no road for, as the crow flies. */
  | { kind: 'toStart' | 'toPin'; distanceM: number; bearingDeg: number; compass: string };

export const endsShort = ({ shortM }: Course): boolean => shortM > ROAD_END_M;

export function situationOf(
  course: Course,
  { status, basis, progressM, fix }: Progress,
): Situation {
  const onRoad = basis === 'fix' || basis === 'estimate';
  if (status === 'onRoute' && (onRoad || basis === 'aboard') && crossingAt(course, progressM, 0)) {
    return { kind: 'ferry' };
  }
  if (status === 'onRoute' && (onRoad || basis === 'astray')) return { kind: 'turn' };
  if (basis === 'unknown' || !fix) return { kind: 'unknown' };

  const byPin = haversineM(fix, course.pin) <= BY_PIN.withinM;
  if (status === 'arrived') {
    if (endsShort(course) && !byPin) return { kind: 'roadEnd' };
    return { kind: onRoad && course.totalM - progressM < BY_PIN.withinM ? 'arrived' : 'parked' };
  }
  const kind = byPin && course.shortM > ROADSIDE_M ? 'toPin' : basis === 'approach' && 'toStart';
  if (!kind) return { kind: 'offRoute' };
  const target = kind === 'toPin' ? course.pin : course.points[0];
  const bearing = bearingDeg(fix, target);
  const compass = COMPASS[Math.round(bearing / 45) % COMPASS.length];
  return { kind, distanceM: haversineM(fix, target), bearingDeg: bearing, compass };
}
