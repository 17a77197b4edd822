import Sqlite from 'better-sqlite3';
import type { AddressInfo } from 'node:net';

import { nodeSqlDriver } from '@/dev/virtual/node-database';
import { engineConfig } from '@/features/regions/engine-config';
import { createPlaceSearch } from '@/features/routing/place-search';
import { NO_ROAD_THERE } from '@/features/routing/route-refusal';
import { holds, type LatLon } from '@/utils/geo';

import { type BuildOptions, buildRegion, type Region } from './build-region';
import { countryNames } from './country';
import { createHttpApi } from './http-api';
import { listenFailure } from './terminal';
import { type Engine, loadValhalla } from './valhalla';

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
  const engine = valhalla.open(engineConfig({ tile_dir: region.graphFolder }));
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
    throw listenFailure(error, host, port);
  });
  return { region, port: (app.server.address() as AddressInfo).port, close: () => app.close() };
}
