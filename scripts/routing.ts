import { isIPv6 } from 'node:net';
import { parseArgs } from 'node:util';

import { parseCountry } from '../routing-server/country';
import { startRoutingServer } from '../routing-server/server';
import {
  exitOnSignals,
  parseHost,
  parsePort,
  urlsOf,
  withProgress,
} from '../routing-server/terminal';
import { parseAllowedName } from '../routing-server/web-guard';
import { runCommand } from './lib/command';
import { cachePath, userPath } from './lib/paths';

const USAGE =
  'Usage: npm run routing -- MAP.osm.pbf [--port N] [--host H] [--country C] [--allow NAME] [--cache FOLDER]';

runCommand('routing', async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      port: { type: 'string', default: '8002' },
      host: { type: 'string', default: '127.0.0.1' },
      country: { type: 'string' },
      allow: { type: 'string', multiple: true, default: [] },
      cache: { type: 'string', default: cachePath('routing') },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const host = parseHost(values.host);

  exitOnSignals();
  const { region, port } = await withProgress((progress) =>
    startRoutingServer({
      map: userPath(positionals[0]),
      cache: userPath(values.cache),
      host,
      port: parsePort(values.port),
      allowedNames: [...values.allow, ...(isIPv6(host) ? [] : [host])].map(parseAllowedName),
      country: values.country === undefined ? undefined : parseCountry(values.country),
      progress,
    }),
  );

  const countries = region.countries
    .map(({ name, drivesOnRight }) => `${name} (drives on the ${drivesOnRight ? 'right' : 'left'})`)
    .join(', ');
  console.log(
    `${region.reused ? 'Reusing the build of' : 'Built'} ${countries}: ` +
      `${region.places.toLocaleString('en')} places, in ${region.folder}`,
  );
  for (const url of urlsOf(host, port)) console.log(`Routing and search are at ${url}`);
});
