import type { Core } from '@/features/core';
import { haversineM, type LatLon } from '@/utils/geo';
import { paced } from '@/utils/pacing';

import { readRouteAnswer, type RoutePlan } from './route-answer';
import { hasFault } from './routing-error';
import type { Origin, Place, RoutingService } from './routing.types';

/**
 * Hands Valhalla a request's JSON and gives back its answer's JSON, over HTTP or on the phone.
 * It rejects with a `RoutingError`.
 */
export type AskValhalla = (request: string) => Promise<string>;

/** Left alone, the engine ends on the nearest road, though it runs under the house or past its fence. */
const OWN_LANE = { exclude_tunnel: true, max_road_class: 'trunk' };
const ANY_OPEN_ROAD = { exclude_tunnel: true };
/** A lane that ends further than this from the place may not be its own. */
const LANE_GAP_M = 30;
/** A service area lies on a slip road, which the engine counts as motorway, within this of its start. */
const SLIP_ROAD_M = 1500;

function requestFor(from: Origin, to: LatLon, filter?: object): string {
  const heading = from.headingDeg === undefined ? undefined : Math.round(from.headingDeg) % 360;
  return JSON.stringify({
    locations: [
      { lat: from.lat, lon: from.lon, heading },
      { lat: to.lat, lon: to.lon, search_filter: filter },
    ],
    costing: 'auto',
    format: 'osrm',
    shape_format: 'polyline6',
    language: 'en-US',
  });
}

const gapM = ({ points }: RoutePlan, to: LatLon): number =>
  haversineM(points[points.length - 1], to);

function endsOnSlipRoad({ instructions, totalM }: RoutePlan): boolean {
  const last = instructions[instructions.length - 2];
  return last.maneuver === 'fork' && totalM - last.offsetM <= SLIP_ROAD_M;
}

export function createValhallaRouter(
  { newId }: Pick<Core, 'newId'>,
  ask: AskValhalla,
): RoutingService['route'] {
  async function plan(from: Origin, to: Place): Promise<RoutePlan> {
    const planWith = async (filter?: object): Promise<RoutePlan> =>
      paced(readRouteAnswer(await ask(requestFor(from, to, filter))));
    const ifAny = (filter: object): Promise<RoutePlan | null> =>
      planWith(filter).catch((error) => {
        if (hasFault(error, 'noRoad')) return null;
        throw error;
      });

    const byLane = await ifAny(OWN_LANE);
    if (!byLane) return planWith();
    if (gapM(byLane, to) <= LANE_GAP_M) return byLane;
    const byAny = await ifAny(ANY_OPEN_ROAD);
    if (!byAny || gapM(byAny, to) >= gapM(byLane, to)) return byLane;
    return to.kind === 'services' || endsOnSlipRoad(byAny) ? byAny : byLane;
  }

  return async (from, to) => ({
    ...(await plan(from, to)),
    id: newId(),
    destName: to.name,
    destLat: to.lat,
    destLon: to.lon,
  });
}
