import type { Instruction, recentDestinations, routes } from '@/db/schema';
import type { LatLon } from '@/utils/geo';

import type { PlaceMatch } from './photon.types';
import type { PlaceKind } from './place-kinds';

export type Place = Omit<typeof recentDestinations.$inferSelect, 'chosenAtMs' | 'door'> & {
  /** The street and house number. */
  door?: string | null;
  kind?: PlaceKind | 'town' | 'street';
  match?: PlaceMatch;
};

/** Its painted arrows, and the one to follow if the lane suits the maneuver. */
export type Lane = { bendsDeg: number[]; takeDeg?: number };

export type RouteInstruction = Instruction & {
  /** How far the arrow bends, clockwise. On a roundabout: from the way in to the way out. */
  bendDeg?: number;
  leftHandTraffic?: boolean;
  /** The name of the stretch that follows, and whether a ferry carries the car over it. */
  road?: string;
  ferry?: boolean;
  /** From left to right. */
  lanes?: Lane[];
  /** On the arrival: the destination's street and house number. */
  door?: string;
};

/** `destLat` and `destLon` are the place asked for, which may lie beyond the line's end. */
export type Route = Omit<typeof routes.$inferSelect, 'instructions'> & {
  instructions: RouteInstruction[];
};

export type Origin = LatLon & { headingDeg?: number };

/** Both calls reject with a `RoutingError`. */
export type RoutingService = {
  search(text: string, options?: { near?: LatLon; signal?: AbortSignal }): Promise<Place[]>;
  route(from: Origin, to: Place): Promise<Route>;
  /** The phone itself routes between these: no connection is needed, and no position leaves it. */
  answersOffline?(from: LatLon, to: LatLon): boolean;
};
