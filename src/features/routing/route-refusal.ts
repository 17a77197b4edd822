import { z } from 'zod/mini';

import { RoutingError } from './routing-error';

/** Valhalla's error number for a position with no road near it. */
export const NO_ROAD_THERE = 171;

const MOST_QUOTED_CHARACTERS = 200;

const REFUSALS = new Map([
  ['NoRoute', 'No road leads there. Choose a place nearby.'],
  [
    'NoSegment',
    'The map has no road at that place, or none where you are. It may not reach that far.',
  ],
  ['DistanceExceeded', 'That place is too far away. Choose one on the way.'],
]);

const refusalSchema = z.object({ code: z.string(), message: z.optional(z.string()) });

/** A server's own words, which may hold advice. */
export function quoted(said?: string): string | undefined {
  return said ? `The server says: “${said.slice(0, MOST_QUOTED_CHARACTERS)}”` : undefined;
}

/** The code that Valhalla's own HTTP service gives to an error number in the OSRM format. */
export function osrmCode(errorNumber: number): string {
  if (errorNumber === NO_ROAD_THERE) return 'NoSegment';
  if (errorNumber === 154) return 'DistanceExceeded';
  if ([170, 441, 442].includes(errorNumber)) return 'NoRoute';
  return errorNumber < 130 ? 'InvalidOptions' : 'InvalidValue';
}

/** The engine's own reason for giving no route, where the answer holds one. */
export function routeRefusal(answer: unknown): RoutingError | null {
  const { code = '', message } = refusalSchema.safeParse(answer).data ?? {};
  const reason = REFUSALS.get(code);
  return reason ? new RoutingError('noRoad', reason, quoted(message)) : null;
}
