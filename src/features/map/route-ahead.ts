import type { Course } from '@/features/guidance/course';
import { edgesNear, indexAt, type RouteLine } from '@/features/guidance/route-line';
import { between } from '@/features/timeline/track';
import { bearingDeg, type LatLon, turnDeg } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

import type { Pose } from './map-surface.types';

/** The car is put on the route only this near it and this much along it: a wrong turn must show. */
const SNAP_M = 15;
const SNAP_DEG = 50;
/** Guidance may be a fix ahead of the map, or behind it. */
const SEARCH_M = 60;
/** The heading is taken over this much road each way, which rounds a corner. */
const CORNER_M = 8;
/** The line's ends move in steps, as Apple's map draws a changed line anew. */
const STEP_M = 500;
const DRAWN_M = 8000;
const TAIL_M = 30;

/** Where on its route guidance has the car. */
export type RoutePosition = { course: Course; progressM: number };

export function pointAt({ points, offsetsM }: RouteLine, offsetM: number): LatLon {
  const index = indexAt(offsetsM, offsetM);
  if (index === points.length - 1) return points[index];
  const share = (offsetM - offsetsM[index]) / (offsetsM[index + 1] - offsetsM[index] || 1);
  return between(points[index], points[index + 1], clamp(share, 0, 1));
}

export function poseAt(line: RouteLine, offsetM: number): Pose {
  const atM = Math.min(offsetM, line.totalM);
  const headingDeg = bearingDeg(pointAt(line, atM - CORNER_M), pointAt(line, atM + CORNER_M));
  return { ...pointAt(line, atM), headingDeg };
}

/** How far along the route the car is, or null where it is not plainly on it. */
export function snapToRoute({ course, progressM }: RoutePosition, car: Pose): number | null {
  const { headingDeg } = car;
  const [nearest] = edgesNear(course, car, SNAP_M, progressM - SEARCH_M, progressM + SEARCH_M)
    .filter(
      ({ nearestM }) =>
        headingDeg === null ||
        Math.abs(turnDeg(headingDeg, poseAt(course, nearestM).headingDeg ?? 0)) <= SNAP_DEG,
    )
    .sort((a, b) => a.gapM - b.gapM);
  return nearest?.nearestM ?? null;
}

/** The route from just before the last turn on, so that a way already driven cannot mislead. */
export function routeAhead({ course, progressM }: RoutePosition): LatLon[] {
  const { points, offsetsM, instructionOffsetsM } = course;
  const stepM = Math.floor(progressM / STEP_M) * STEP_M;
  const lastTurnM = instructionOffsetsM[indexAt(instructionOffsetsM, progressM)];
  const fromM = Math.max(lastTurnM - TAIL_M, stepM - STEP_M);
  const rest = points.slice(indexAt(offsetsM, fromM) + 1, indexAt(offsetsM, stepM + DRAWN_M) + 2);
  return [pointAt(course, fromM), ...rest];
}
