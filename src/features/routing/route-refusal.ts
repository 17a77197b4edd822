import { z } from 'zod/mini';

import { RoutingError } from './routing-error';

/** Valhalla's error number for a position with no road near it. */
export const NO_ROAD_THERE = 171;

const REFUSALS = new Map([
  ['NoRoute', 'No road leads there.'],
  ['NoSegment', 'The map has no road at that place, or none where you are.'],
  ['DistanceExceeded', 'That place is too far away. Choose one on the way.'],
]);

const refusalSchema = z.object({ code: z.string() });

/** The code that Valhalla's own HTTP service gives to an error number in the OSRM format. */
export function osrmCode(errorNumber: number): string {
  if (errorNumber === NO_ROAD_THERE) return 'NoSegment';
  if (errorNumber === 154) return 'DistanceExceeded';
  if ([170, 441, 442].includes(errorNumber)) return 'NoRoute';
  return errorNumber < 130 ? 'InvalidOptions' : 'InvalidValue';
}

/** The engine's own reason for giving no route, where the answer holds one. */
export function routeRefusal(answer: unknown): RoutingError | null {
  const message = REFUSALS.get(refusalSchema.safeParse(answer).data?.code ?? '');
  return message ? new RoutingError('noRoad', message) : null;
}
