import { readFileSync, statSync } from 'node:fs';
import { z } from 'zod/mini';

import { MAX_ANSWER_MB, readRouteAnswer } from '@/features/routing/route-answer';
import type { Route } from '@/features/routing/routing.types';
import { messageOf } from '@/utils/errors';
import { bearingDeg, RAD_PER_DEG } from '@/utils/geo';
import { atOnce } from '@/utils/pacing';
import { BYTES_PER_MB } from '@/utils/units';

import { moved } from '../bench/guidance/made-up-route';

const waypointsSchema = z.object({
  waypoints: z.array(z.object({ distance: z.optional(z.number()) })),
});

/**
 * An answer does not hold the place that was asked for, only how far it is from the line's end. It
 * is put on the side that the arrival names, or else straight on.
 */
function routeIn(text: string): Route {
  const plan = atOnce(readRouteAnswer(text));
  const { points, instructions } = plan;
  const beyondM = waypointsSchema.safeParse(JSON.parse(text)).data?.waypoints.at(-1)?.distance ?? 0;
  const end = points[points.length - 1];
  const way =
    (bearingDeg(points.at(-2) ?? end, end) + (instructions.at(-1)?.bendDeg ?? 0)) * RAD_PER_DEG;
  const pin = moved(end, beyondM * Math.sin(way), beyondM * Math.cos(way));
  return {
    ...plan,
    id: 'replayed',
    destName: 'your destination',
    destLat: pin.lat,
    destLon: pin.lon,
  };
}

export function readRouteFile(file: string): Route {
  try {
    if (statSync(file).size > MAX_ANSWER_MB * BYTES_PER_MB) {
      throw new Error(`It is over ${MAX_ANSWER_MB} MB.`);
    }
    return routeIn(readFileSync(file, 'utf8').replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new Error(`cannot use the route ${file}: ${messageOf(error)}`);
  }
}
