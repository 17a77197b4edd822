import type { LatLon } from '@/utils/geo';

import { apartM, type Point, toPoint, turnRad } from '../town/plane';
import { type Leg, LEGS, legsAfter, legsThrough } from '../town/streets';
import { type Junction, TOUR } from '../town/town';

/** The legs to drive. With `stopM` it ends that far along the last; without, it starts over. */
export type Itinerary = { legs: Leg[]; stopM?: number };

const ON_STREET_M = 2;

export function roundThrough(junctions: Junction[] = TOUR): Itinerary {
  return { legs: legsThrough(junctions) };
}

function locate(point: Point, headingRad: number): { leg: Leg; atM: number } | null {
  let best = null;
  let bestM = ON_STREET_M;
  for (const leg of LEGS) {
    for (const [atM, pose] of leg.line.entries()) {
      const offM = apartM(pose, point);
      if (offM < bestM && Math.abs(turnRad(pose.headingRad, headingRad)) < 0.5) {
        [best, bestM] = [{ leg, atM }, offM];
      }
    }
  }
  return best;
}

/** The streets under a route's line, or null when it lies outside the town. */
export function itineraryOf(line: LatLon[]): Itinerary | null {
  const points = line.map(toPoint);
  const legs: Leg[] = [];
  let stopM = 0;
  for (const [index, to] of points.slice(1).entries()) {
    const from = points[index];
    const lengthM = apartM(from, to);
    if (lengthM < 1) continue;
    // The middle of a piece, since its ends may lie on a junction.
    const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    const found = locate(middle, Math.atan2(to.x - from.x, to.y - from.y));
    if (!found) return null;
    if (found.leg !== legs.at(-1)) legs.push(found.leg);
    stopM = Math.round(found.atM + lengthM / 2);
  }
  return legs.length > 0 ? { legs, stopM } : null;
}

/** The first leg of the shortest way from the end of `from` onto `goal`. */
export function legTowards(from: Leg, goal: Leg): Leg {
  const ways = legsAfter(from).map((leg) => ({ first: leg, leg, lengthM: 0 }));
  const seen = new Set<Leg>();
  for (let way = ways.pop(); way; way = ways.sort((a, b) => b.lengthM - a.lengthM).pop()) {
    if (way.leg === goal) return way.first;
    if (seen.has(way.leg)) continue;
    seen.add(way.leg);
    const { first, leg, lengthM } = way;
    ways.push(
      ...legsAfter(leg).map((next) => ({ first, leg: next, lengthM: lengthM + leg.line.length })),
    );
  }
  throw new Error(`${goal.name} cannot be reached from ${from.name}.`);
}
