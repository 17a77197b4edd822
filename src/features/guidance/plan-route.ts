import type { RawFix } from '@/device/sensors/location.types';
import { RoutingError } from '@/features/routing/routing-error';
import type { Origin, Place, Route, RoutingService } from '@/features/routing/routing.types';
import { haversineM } from '@/utils/geo';

import { MOVING_MPS } from './matching';

/** The engine starts at its nearest road, however far away that is. */
const FAR_START_M = 2000;

/** A standing car's heading is noise. A moving one's keeps the route from starting backwards. */
export function originOf({ lat, lon, speedMps, headingDeg }: RawFix): Origin {
  const moving = speedMps === null || speedMps >= MOVING_MPS;
  return moving && headingDeg !== null ? { lat, lon, headingDeg } : { lat, lon };
}

export async function planRoute(routing: RoutingService, from: Origin, to: Place): Promise<Route> {
  const route = await routing.route(from, to);
  if (haversineM(from, route.points[0]) > FAR_START_M) {
    throw new RoutingError('noRoad', 'The server’s map has no road where you are.');
  }
  return route;
}

/** From the end of the line to the place that was asked for. */
export function shortfallM({ points, destLat, destLon }: Route): number {
  return haversineM(points[points.length - 1], { lat: destLat, lon: destLon });
}
