import type { Core } from '@/features/core';
import { hasFault, noServer } from '@/features/routing/routing-error';
import type { Origin, Place, Route, RoutingService } from '@/features/routing/routing.types';
import { createValhallaRouter } from '@/features/routing/valhalla-router';
import { within } from '@/utils/clock';
import { PlainError } from '@/utils/errors';
import { haversineM, type LatLon } from '@/utils/geo';
import type { Observable } from '@/utils/observable';

import { MAX_RESULTS, type Region } from './region';
import type { Regions } from './regions';

/** The engine goes from and to its nearest roads. Further off than this, a place is not on its map. */
const ON_MAP_M = 500;
const ENGINE_LIMIT_SEC = 30;
/** Inside a region a server is a second opinion, and often out of reach. */
const SECOND_OPINION_SEC = 3;
const OUTSIDE = 'That is outside your regions. Add a region or a server in Settings.';
const NO_ENGINE = 'This version of the app needs a routing server. Add yours in Settings.';

type Needs = Pick<Core, 'clock' | 'newId'> & {
  regions: Pick<Regions, 'installed' | 'loaded' | 'engine'>;
  server: RoutingService;
  /** No position goes to a server unless the driver is looking. */
  foreground: Pick<Observable<boolean>, 'get'>;
};

const offMapM = ({ points }: Route, from: LatLon, to: LatLon): number =>
  Math.max(haversineM(from, points[0]), haversineM(to, points[points.length - 1]));

const isWhole = (place: Place): boolean => place.match !== 'partial';

/** The regions answer for what is inside them, and `server` for the rest. */
export function createRegionRouting(needs: Needs): Required<RoutingService> {
  const { clock, regions, server, foreground } = needs;
  const { engine } = regions;
  const usable = (): Region[] =>
    engine ? regions.installed.get().filter(({ routesOff }) => !routesOff) : [];
  const holding = (...places: LatLon[]): Region[] =>
    usable().filter(({ covers }) => places.every(covers));

  /** With a region installed, "no server is set" alone would not say why one is needed. */
  function explainNoServer(error: unknown): never {
    if (!hasFault(error, 'noServer') || regions.installed.get().length === 0) throw error;
    throw noServer(engine ? OUTSIDE : NO_ENGINE);
  }

  function routeIn(region: Region, from: Origin, to: Place): Promise<Route> {
    const late = 'Planning the route took too long.';
    const ask = (request: string): Promise<string> =>
      within(clock, ENGINE_LIMIT_SEC, late, engine!.ask(region, request)).catch((cause) => {
        if (hasFault(cause, 'noRoad')) throw cause;
        throw new PlainError(`${region.manifest.name} could not plan a route.`, { cause });
      });
    return createValhallaRouter(needs, ask)(from, to);
  }

  return {
    answersOffline: (from, to) => holding(from, to).length > 0,

    async search(text, options = {}) {
      await regions.loaded;
      const { near } = options;
      const here = near ? holding(near) : usable();
      const found: Place[] = [];
      for (const region of new Set([...here, ...usable()])) {
        found.push(...(await region.search(text, near)));
      }
      const whole = found.filter(isWhole);
      const inside = here.length > 0;
      if (inside && whole.length > 0) return whole.slice(0, MAX_RESULTS);

      const asked = server.search(text, options);
      if (!inside && whole.length === 0) return asked.catch(explainNoServer);
      // The regions have answered, so a server that does not is no failure.
      const elsewhere = await within(clock, SECOND_OPINION_SEC, 'No answer', asked).catch(() => []);
      const isNew = (place: Place): boolean =>
        !whole.some((own) => own.name === place.name && haversineM(own, place) < ON_MAP_M);
      const places = [...whole.slice(0, MAX_RESULTS / 2), ...elsewhere.filter(isNew)];
      return (elsewhere.length > 0 ? places : whole.length > 0 ? whole : found).slice(
        0,
        MAX_RESULTS,
      );
    },

    async route(from, to) {
      await regions.loaded;
      const candidates = holding(from, to);
      if (candidates.length === 0) return server.route(from, to).catch(explainNoServer);

      // A region's edge runs through its outer cells.
      let best: Route | undefined;
      let refusal: unknown;
      for (const region of candidates) {
        try {
          const route = await routeIn(region, from, to);
          if (offMapM(route, from, to) <= ON_MAP_M) return route;
          if (!best || offMapM(route, from, to) < offMapM(best, from, to)) best = route;
        } catch (error) {
          refusal ??= error;
        }
      }
      const second = foreground.get()
        ? await within(clock, SECOND_OPINION_SEC, 'No answer', server.route(from, to)).catch(
            () => null,
          )
        : null;
      const route = second ?? best;
      if (!route) throw refusal;
      return route;
    },
  };
}
