import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline/promises';
import { parseArgs } from 'node:util';

import { type Country, parseCountry } from '../routing-server/country';
import { startRoutingServer } from '../routing-server/server';
import { createProgressLines, exitOnSignals, parsePort } from '../routing-server/terminal';
import { parseAllowedName } from '../routing-server/web-guard';
import { runCommand } from './lib/command';
import { cachePath, userPath } from './lib/paths';

const USAGE =
  'Usage: npm run routing -- MAP.osm.pbf [--port N] [--host H] [--country C] [--allow NAME] [--cache FOLDER]';
const NO_BORDER = 'The map has no country border round its roads, so the driving side is unknown.';

async function askCountry(): Promise<Country> {
  if (!process.stdin.isTTY) {
    throw new Error(`${NO_BORDER} Name the country with --country, such as --country FR.`);
  }
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question(`${NO_BORDER}\nWhich country is it in? `);
  terminal.close();
  return parseCountry(answer);
}

/** The addresses to type into the app. */
function urlsOf(host: string, port: number): string[] {
  const hosts = ['0.0.0.0', '::'].includes(host)
    ? Object.values(networkInterfaces())
        .flatMap((addresses = []) => addresses.filter(({ family }) => family === 'IPv4'))
        .map(({ address }) => address)
    : [host];
  return hosts.map((name) => `http://${isIPv6(name) ? `[${name}]` : name}:${port}`);
}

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
  const host = values.host.trim();
  if (!host) throw new Error('--host takes an address of this computer, or 0.0.0.0 for all.');

  exitOnSignals();
  const progress = createProgressLines();
  const { region, port } = await startRoutingServer({
    map: userPath(positionals[0]),
    cache: userPath(values.cache),
    host,
    port: parsePort(values.port),
    allowedNames: [...values.allow, ...(isIPv6(host) ? [] : [host])].map(parseAllowedName),
    country: values.country === undefined ? undefined : parseCountry(values.country),
    progress: progress.show,
    askCountry() {
      progress.end();
      return askCountry();
    },
  }).finally(progress.end);

  const countries = region.countries
    .map(({ name, drivesOnRight }) => `${name} (drives on the ${drivesOnRight ? 'right' : 'left'})`)
    .join(', ');
  console.log(
    `${region.reused ? 'Reusing the build of' : 'Built'} ${countries}: ` +
      `${region.places.toLocaleString('en')} places, in ${region.folder}`,
  );
  for (const url of urlsOf(host, port)) console.log(`Routing and search are at ${url}`);
});
