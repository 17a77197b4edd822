import Sqlite from 'better-sqlite3';
import type { AddressInfo } from 'node:net';

import { nodeSqlDriver } from '@/dev/virtual/node-database';
import { NO_ROAD_THERE } from '@/features/routing/route-refusal';
import type { LatLon } from '@/utils/geo';

import { type BuildOptions, buildRegion, type Region } from './build-region';
import { countryNames, holds } from './country';
import { createHttpApi } from './http-api';
import { configFor, type Engine, loadValhalla } from './valhalla';
import { createPlaceSearch } from '../src/features/routing/place-search';

export type ServerOptions = BuildOptions & {
  host: string;
  /** 0 takes any free port. */
  port: number;
  allowedNames: string[];
};

export type RoutingServer = { region: Region; port: number; close(): Promise<void> };

export async function startRoutingServer(options: ServerOptions): Promise<RoutingServer> {
  const { host, port, allowedNames } = options;
  const valhalla = loadValhalla();
  const region = await buildRegion(valhalla, options);
  const engine = valhalla.open(configFor(region.defaults, region.folder, false));
  const engineWithinBorders: Engine = {
    async route(request) {
      const answer = await engine.route(request);
      const [start] = (request as { locations: LatLon[] }).locations;
      if (region.countries.some(({ box }) => holds(box, start))) return answer;
      const message = "The driving side is unknown outside the map's borders. Use --country.";
      throw Object.assign(new Error(message), { code: NO_ROAD_THERE });
    },
  };
  const places = new Sqlite(region.placesFile, { readonly: true });
  const search = createPlaceSearch(nodeSqlDriver(places), region.countries.flatMap(countryNames));
  const app = createHttpApi(engineWithinBorders, search, allowedNames);
  app.addHook('onClose', async () => void places.close());

  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port}: ${error.message}`,
    );
  });
  return { region, port: (app.server.address() as AddressInfo).port, close: () => app.close() };
}
