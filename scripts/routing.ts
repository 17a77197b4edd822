import { isIPv6 } from 'node:net';
import { parseArgs } from 'node:util';

import { startRoutingServer } from '../routing-server/server';
import { urlsOf } from '../routing-server/terminal';
import { parseAllowedName } from '../routing-server/web-guard';
import { runCommand } from './lib/command';
import { addressOf, buildMap, mapOptions } from './lib/map-command';

const USAGE =
  'Usage: npm run routing -- MAP.osm.pbf [--port N] [--host H] [--country C] [--allow NAME] [--cache FOLDER]';

runCommand('routing', async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ...mapOptions({ host: '127.0.0.1', port: 8002 }),
      allow: { type: 'string', multiple: true, default: [] },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const address = addressOf(values);
  const { host } = address;
  const allowedNames = [...values.allow, ...(isIPv6(host) ? [] : [host])].map(parseAllowedName);

  const { region, port } = await buildMap(positionals[0], values, (build) =>
    startRoutingServer({ ...build, ...address, allowedNames }),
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
