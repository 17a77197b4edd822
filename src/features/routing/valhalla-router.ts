import type { Core } from '@/features/core';

import { readRouteAnswer } from './route-answer';
import type { Origin, Place, RoutingService } from './routing.types';

/**
 * Hands Valhalla a request's JSON and gives back its answer's JSON, over HTTP or on the phone.
 * It rejects with a `RoutingError`.
 */
export type AskValhalla = (request: string) => Promise<string>;

function requestFor(from: Origin, to: Place): string {
  const heading = from.headingDeg === undefined ? undefined : Math.round(from.headingDeg) % 360;
  return JSON.stringify({
    locations: [
      { lat: from.lat, lon: from.lon, heading },
      { lat: to.lat, lon: to.lon },
    ],
    costing: 'auto',
    format: 'osrm',
    shape_format: 'polyline6',
    language: 'en-US',
  });
}

export function createValhallaRouter(
  { newId }: Pick<Core, 'newId'>,
  ask: AskValhalla,
): RoutingService['route'] {
  return async (from, to) => {
    const plan = readRouteAnswer(JSON.parse(await ask(requestFor(from, to))));
    return { ...plan, id: newId(), destName: to.name, destLat: to.lat, destLon: to.lon };
  };
}
