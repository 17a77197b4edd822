import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { inTown } from '#test/regions';

import { launchRouting } from './launch';
import { writeTownMap } from '../scripts/demo/town-map';

const folder = mkdtempSync(join(tmpdir(), 'routing-'));
const cache = join(folder, 'cache');
afterAll(() => rmSync(folder, { recursive: true }));

const launch = (map, ...args) => launchRouting(map, '--cache', cache, ...args);

test('a missing file, another kind of file and a bad port each get one clear line', async () => {
  await expect(launch(join(folder, 'none.osm.pbf'))).rejects.toThrow(
    /^Exit code 1. routing: There is no file at .*none.osm.pbf.\n$/,
  );
  const xml = join(folder, 'bad.osm.pbf');
  writeFileSync(xml, '<?xml version="1.0"?><osm></osm>');
  await expect(launch(xml)).rejects.toThrow('is not an OpenStreetMap PBF map');
  await expect(launch(xml, '--port', 'eighty')).rejects.toThrow('--port takes a number');
});

test.each(['trinidad and tobago', 'UK'])('drives on the left in %s', async (country) => {
  const server = await launch(await writeTownMap(), '--country', country);
  const request = {
    locations: [inTown(500, 226), inTown(10, -30)],
    costing: 'auto',
    format: 'osrm',
  };
  const answer = await fetch(`${server.url}/route`, {
    method: 'POST',
    body: JSON.stringify(request),
  })
    .then((response) => response.json())
    .finally(server.stop);
  const sides = answer.routes[0].legs[0].steps.map((step) => step.driving_side);
  expect(new Set(sides)).toEqual(new Set(['left']));
});
