import { EARTH_RADIUS_M, type LatLon, RAD_PER_DEG } from '@/utils/geo';

import { TOWN_ORIGIN } from './town';

/** Metres east and north of the town's origin. */
export type Point = { x: number; y: number };
/** The heading is clockwise from north. */
export type Pose = Point & { headingRad: number };

const M_PER_DEG_LAT = EARTH_RADIUS_M * RAD_PER_DEG;
const M_PER_DEG_LON = M_PER_DEG_LAT * Math.cos(TOWN_ORIGIN.lat * RAD_PER_DEG);
const CURVE_STEPS = 400;

export function toLatLon({ x, y }: Point): LatLon {
  return { lat: TOWN_ORIGIN.lat + y / M_PER_DEG_LAT, lon: TOWN_ORIGIN.lon + x / M_PER_DEG_LON };
}

export function toPoint({ lat, lon }: LatLon): Point {
  return { x: (lon - TOWN_ORIGIN.lon) * M_PER_DEG_LON, y: (lat - TOWN_ORIGIN.lat) * M_PER_DEG_LAT };
}

export function apartM(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The short way round; a right turn is positive. */
export function turnRad(fromRad: number, toRad: number): number {
  return Math.atan2(Math.sin(toRad - fromRad), Math.cos(toRad - fromRad));
}

export function moved({ x, y, headingRad }: Pose, aheadM: number, rightM: number): Pose {
  const [sin, cos] = [Math.sin(headingRad), Math.cos(headingRad)];
  return { x: x + aheadM * sin + rightM * cos, y: y + aheadM * cos - rightM * sin, headingRad };
}

export function turned(pose: Pose, byRad: number): Pose {
  return { ...pose, headingRad: pose.headingRad + byRad };
}

export function between(a: Pose, b: Pose, share: number): Pose {
  return {
    x: a.x + (b.x - a.x) * share,
    y: a.y + (b.y - a.y) * share,
    headingRad: a.headingRad + turnRad(a.headingRad, b.headingRad) * share,
  };
}

/** A cubic Bézier curve as poses a metre apart, or as near as divides its length, ends included. */
export function curve(a: Point, b: Point, c: Point, d: Point): Pose[] {
  const fine = Array.from({ length: CURVE_STEPS + 1 }, (_, step) => {
    const t = step / CURVE_STEPS;
    const u = 1 - t;
    const at = (k: keyof Point): number =>
      u ** 3 * a[k] + 3 * u * t * (u * b[k] + t * c[k]) + t ** 3 * d[k];
    const slope = (k: keyof Point): number =>
      u * u * (b[k] - a[k]) + 2 * u * t * (c[k] - b[k]) + t * t * (d[k] - c[k]);
    return { x: at('x'), y: at('y'), headingRad: Math.atan2(slope('x'), slope('y')) };
  });
  let lengthM = 0;
  const alongM = fine.map((pose, step) => (lengthM += apartM(pose, fine[step - 1] ?? pose)));
  const metres = Math.round(lengthM);
  let step = 0;
  return Array.from({ length: metres + 1 }, (_, metre) => {
    const wantedM = (metre / metres) * lengthM;
    while (step < CURVE_STEPS - 1 && alongM[step + 1] < wantedM) step++;
    const share = (wantedM - alongM[step]) / (alongM[step + 1] - alongM[step]);
    return between(fine[step], fine[step + 1], share);
  });
}
