import { existsSync, statSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { parseArgs } from 'node:util';

import { installedBytes, MAX_NAME_CHARS } from '@/features/regions/region-format';
import { regionLink, SERVED_PATH } from '@/features/regions/region-link';

import { packRegion } from '../routing-server/pack-region';
import { urlsOf } from '../routing-server/terminal';
import { runCommand } from './lib/command';
import { addressOf, buildMap, mapOptions } from './lib/map-command';
import { userPath } from './lib/paths';
import { qrCodeText } from './region/qr-code';
import { serveFile } from './region/serve-file';

const USAGE =
  'Usage: npm run region -- MAP.osm.pbf OUT.zip [--name NAME] [--country C] [--serve [--host H] [--port N]] [--cache FOLDER]';

/** "north-carolina-latest.osm.pbf" is North Carolina. */
function nameOfMap(path: string): string {
  return basename(path)
    .replace(/([-_](latest|\d{6,8}))?(\.osm)?\.pbf$/i, '')
    .replace(/[-_\s]+/g, ' ')
    .replace(/(?<=^| )\p{Ll}/gu, (letter) => letter.toUpperCase())
    .slice(0, MAX_NAME_CHARS);
}

function checkOutput(out: string): void {
  if (!/\.zip$/i.test(out)) throw new Error(`The output's name must end in .zip, unlike ${out}.`);
  if (!existsSync(dirname(out))) throw new Error(`There is no folder at ${dirname(out)}.`);
  if (existsSync(out) && !statSync(out).isFile()) throw new Error(`${out} is a folder.`);
}

runCommand('region', async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ...mapOptions({ host: '0.0.0.0', port: 8003 }),
      name: { type: 'string' },
      serve: { type: 'boolean', default: false },
    },
  });
  if (positionals.length !== 2) throw new Error(USAGE);
  const [map, out] = positionals.map(userPath);
  const { host, port } = addressOf(values);
  const name = (values.name ?? nameOfMap(map)).trim();
  if (!name || name.length > MAX_NAME_CHARS) {
    throw new Error(`--name takes a name of 1 to ${MAX_NAME_CHARS} characters.`);
  }
  checkOutput(out);

  const manifest = await buildMap(map, values, (build) => packRegion({ ...build, out, name }));

  const result = {
    file: out,
    name,
    countries: manifest.countries.map(({ code }) => code),
    mapDate: manifest.mapDate,
    bytes: statSync(out).size,
    installedBytes: installedBytes(manifest),
  };
  if (!values.serve) return result;

  const addresses = urlsOf(host, await serveFile(out, host, port)).map((url) => url + SERVED_PATH);
  const link = regionLink(addresses[0]);
  console.error(
    `${qrCodeText(link)}\nScan this with a phone on the same network, or type in the app:\n` +
      `${addresses.join('\n')}\nCtrl+C stops serving.`,
  );
  return { ...result, addresses, link };
});
