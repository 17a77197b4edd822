import { EARTH_RADIUS_M, haversineM, type LatLon, RAD_PER_DEG, turnDeg } from '@/utils/geo';
import { clamp, countUpTo } from '@/utils/numbers';
import type { Pausable } from '@/utils/pacing';

const M_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;
const POINTS_A_SLICE = 500;

/** A route's points with the distance along it to each. */
export type RouteLine = { points: LatLon[]; offsetsM: number[]; totalM: number };

/** One straight piece of the line, in metres east and north of a position. */
export type Edge = {
  offsetM: number;
  lengthM: number;
  /** Where it starts. */
  eastM: number;
  northM: number;
  /** Its direction, as a unit vector. */
  east: number;
  north: number;
  /** From the position to the nearest point on it, and that point's offset. */
  gapM: number;
  nearestM: number;
};

export function* measureLine(points: LatLon[]): Pausable<RouteLine> {
  const offsetsM: number[] = [];
  let totalM = 0;
  for (let i = 0; i < points.length; i++) {
    if (i > 0) totalM += haversineM(points[i - 1], points[i]);
    if (offsetsM.push(totalM) % POINTS_A_SLICE === 0) yield;
  }
  return { points, offsetsM, totalM };
}

/** The last index whose offset is at most `offsetM`, or 0. */
export function indexAt(offsetsM: number[], offsetM: number): number {
  return Math.max(0, countUpTo(offsetsM, offsetM) - 1);
}

/** `turnDeg`, which is slow for this loop, is needed only across the antimeridian. */
const eastDeg = (fromLon: number, toLon: number): number =>
  Math.abs(toLon - fromLon) < 180 ? toLon - fromLon : turnDeg(fromLon, toLon);

/** The edges between two offsets that pass within `radiusM` of a position, in order. */
export function edgesNear(
  { points, offsetsM }: RouteLine,
  at: LatLon,
  radiusM: number,
  fromM = 0,
  toM = Infinity,
): Edge[] {
  const mPerLon = M_PER_DEG * Math.cos(at.lat * RAD_PER_DEG);
  const edges: Edge[] = [];
  const last = points.length - 1;
  for (let i = Math.min(indexAt(offsetsM, fromM), last - 1); i >= 0 && i < last; i++) {
    const offsetM = offsetsM[i];
    if (offsetM > toM) break;
    const lengthM = offsetsM[i + 1] - offsetM;
    if (lengthM === 0) continue;
    const start = points[i];
    const end = points[i + 1];
    const eastM = eastDeg(at.lon, start.lon) * mPerLon;
    const northM = (start.lat - at.lat) * M_PER_DEG;
    const east = (eastDeg(start.lon, end.lon) * mPerLon) / lengthM;
    const north = ((end.lat - start.lat) * M_PER_DEG) / lengthM;
    const alongM = clamp(-(eastM * east + northM * north), 0, lengthM);
    const gapM = Math.sqrt((eastM + east * alongM) ** 2 + (northM + north * alongM) ** 2);
    if (gapM <= radiusM) {
      edges.push({
        offsetM,
        lengthM,
        eastM,
        northM,
        east,
        north,
        gapM,
        nearestM: offsetM + alongM,
      });
    } else if (gapM > 3 * radiusM) {
      // The line cannot come nearer faster than it runs, so a far stretch is skipped unseen. Half
      // the bound allows for the flat projection's error a long way off.
      i = Math.max(i, indexAt(offsetsM, offsetM + (gapM - radiusM) / 2) - 1);
    }
  }
  return edges;
}
