import { TOWN_COUNTRY, TOWN_NAME } from '@/dev/town/town';

import { writeTownMap } from './town-map';
import type { BuildOptions } from '../../routing-server/build-region';
import { parseCountry } from '../../routing-server/country';
import { packRegion } from '../../routing-server/pack-region';
import { startRoutingServer } from '../../routing-server/server';
import { withProgress } from '../../routing-server/terminal';
import { cachePath } from '../lib/paths';

async function withTown<T>(step: string, work: (options: BuildOptions) => Promise<T>): Promise<T> {
  const map = await writeTownMap();
  return withProgress((show) =>
    work({
      map,
      cache: cachePath('routing'),
      country: parseCountry(TOWN_COUNTRY),
      progress: () => show(step),
    }),
  );
}

/** Starts the real routing server on the demo's town, on a free loopback port, and gives its address. */
export async function serveTown(): Promise<string> {
  const { port } = await withTown('Building the town’s road map', (options) =>
    startRoutingServer({ ...options, host: '127.0.0.1', port: 0, allowedNames: [] }),
  );
  return `http://127.0.0.1:${port}`;
}

/** Writes the town's region file, as the `region` command would. */
export async function packTown(out: string): Promise<void> {
  await withTown('Drawing the town’s streets', (options) =>
    packRegion({ ...options, name: TOWN_NAME, out }),
  );
}
