import { TOWN_COUNTRY } from '@/dev/town/town';

import { writeTownMap } from './town-map';
import { parseCountry } from '../../routing-server/country';
import { startRoutingServer } from '../../routing-server/server';
import { createProgressLines } from '../../routing-server/terminal';
import { cachePath } from '../lib/paths';

/** Starts the real routing server on the demo's town, on a free loopback port, and gives its address. */
export async function serveTown(): Promise<string> {
  const country = parseCountry(TOWN_COUNTRY);
  const progress = createProgressLines();
  const { port } = await startRoutingServer({
    map: await writeTownMap(),
    cache: cachePath('routing'),
    country,
    progress: () => progress.show('Building the town’s road map'),
    host: '127.0.0.1',
    port: 0,
    allowedNames: [],
  }).finally(progress.end);
  return `http://127.0.0.1:${port}`;
}
