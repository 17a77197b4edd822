import type { RawFix } from '@/device/sensors/location.types';
import { RoutingError } from '@/features/routing/routing-error';
import type { Origin, Place, Route, RoutingService } from '@/features/routing/routing.types';
import { haversineM } from '@/utils/geo';

import { MOVING_MPS } from './match-hypothesis';
import { FAR_START_M } from './progress';

/** A standing car's heading is noise. A moving one's keeps the route from starting backwards. */
export function originOf({ lat, lon, speedMps, headingDeg }: RawFix): Origin {
  const moving = speedMps === null || speedMps >= MOVING_MPS;
  return moving && headingDeg !== null ? { lat, lon, headingDeg } : { lat, lon };
}

/** The arrival keeps the place's door, so that a saved route can name it. */
export async function planRoute(routing: RoutingService, from: Origin, to: Place): Promise<Route> {
  const route = await routing.route(from, to);
  if (haversineM(from, route.points[0]) > FAR_START_M) {
    throw new RoutingError(
      'noRoad',
      'The map has no road where you are. It may not reach this far.',
    );
  }
  const instructions = route.instructions.map((instruction) =>
    instruction.maneuver === 'arrive' && to.door ? { ...instruction, door: to.door } : instruction,
  );
  return { ...route, instructions };
}

/** The place that a route leads to, to ask for another way there. */
export function placeOf({ destName, destLat, destLon, instructions }: Route): Place {
  return {
    name: destName,
    address: '',
    door: instructions.at(-1)?.door,
    lat: destLat,
    lon: destLon,
  };
}
