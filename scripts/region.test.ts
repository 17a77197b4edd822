import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { inTown, TOWN_REGION } from '#test/regions';
import { describeWithSharedData, sharedData } from '#test/shared-data';
import { seededRandom } from '@/dev/seeded-random';
import { drawStreets } from '@/features/map/street-drawing';
import { viewAround } from '@/features/map/viewport';
import { ENGINE_VERSION } from '@/features/regions/engine-config';
import { nameOf } from '@/features/regions/place-names';
import { bearingDeg } from '@/utils/geo';

import { readMap } from '../routing-server/read-map';
import { loadValhalla } from '../routing-server/valhalla';
import { writeTownMap } from './demo/town-map';
import { launchCommand } from './lib/launch-command';
import { nodeRouteEngine, openRegionFile } from './lib/node-regions';
import { ROOT } from './lib/paths';

const folder = mkdtempSync(join(tmpdir(), 'region é-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(command, ...args) {
  const script = ['--import', 'tsx', `scripts/${command}.ts`];
  const { status, stdout, stderr } = spawnSync(process.execPath, [...script, ...args], {
    cwd: ROOT,
    encoding: 'utf8',
  });
  return status === 0 ? JSON.parse(stdout) : { stdout, stderr };
}

const spot = (x, y) => Object.values(inTown(x, y)).join();
const oneLine = (text) => ({
  stdout: '',
  stderr: expect.stringMatching(`^[^\n]*${text}[^\n]*\n$`),
});

test('the app’s engine settings are for the engine that builds the graphs', () => {
  expect(loadValhalla().version).toMatch(new RegExp(`^${ENGINE_VERSION}`));
});

test('a region is built, served with a code to scan, and navigated', async () => {
  const out = join(folder, 'town.zip');
  const serve = ['--serve', '--host', '127.0.0.1', '--port', '0'];
  const args = [await writeTownMap(), out, '--country', 'DE', ...serve];
  const server = await launchCommand('scripts/region.ts', args);
  try {
    const served = Buffer.from(await (await fetch(server.url)).arrayBuffer());
    expect(served.equals(readFileSync(out))).toBe(true);
    expect((await fetch(new URL('/package.json', server.url))).status).toBe(404);
    expect(server.output()).toMatch(/Drawing tiles…[^]*█▀▀▀▀▀█/);
    expect(server.output()).toContain(
      `dashcam://regions?address=${encodeURIComponent(server.url)}`,
    );
  } finally {
    await server.stop();
  }
  expect(readdirSync(folder)).toEqual(['town.zip']);

  const { place, route, street } = run(
    'navigate',
    out,
    '--from',
    `${spot(500, 226)},90`,
    '--to',
    'cape hotel',
  );
  expect([place.name, route.destName, street]).toEqual([
    'Cape Hotel',
    'Cape Hotel',
    'Market Street',
  ]);
  expect(route.instructions.at(-1).maneuver).toBe('arrive');
});

test('navigate takes coordinates as a driver would paste them', () => {
  const { route, street } = run(
    'navigate',
    TOWN_REGION,
    '--from',
    spot(500, 300),
    '--to',
    spot(10, -30),
  );
  expect(route.points.at(-1).lat).toBeCloseTo(inTown(10, -30).lat, 4);
  expect(street).toBeNull();
});

test('bad input gets one clear line, and writes nothing', () => {
  const [text, out] = [join(folder, 'notes.txt'), join(folder, 'none.zip')];
  writeFileSync(text, 'not a map');
  expect(run('region', text, out)).toEqual(oneLine('not an OpenStreetMap PBF map'));
  expect(run('region', out, text)).toEqual(oneLine('must end in .zip'));
  expect(existsSync(out)).toBe(false);

  const navigate = (file, from, to) => run('navigate', file, '--from', from, '--to', to);
  expect(navigate(text, '54.8,3.1', 'library')).toEqual(oneLine('is not a region'));
  expect(navigate(TOWN_REGION, '54.8', 'library')).toEqual(oneLine('--from takes LAT,LON'));
  expect(navigate(TOWN_REGION, '-33.9,151.2', 'library')).toEqual(oneLine('outside the region'));
  expect(navigate(TOWN_REGION, spot(500, 226), 'zzqq')).toEqual(oneLine('no place that matches'));
});

describeWithSharedData('regions of real maps', () => {
  const regions = {};
  const data = (path) => JSON.parse(readFileSync(sharedData('routing', path), 'utf8'));
  beforeAll(async () => {
    for (const [name, ...args] of [['liechtenstein'], ['monaco', '--country', 'MC']]) {
      const map = sharedData('routing/osm', `${name}.osm.pbf`);
      const { file } = run('region', map, join(folder, `${name}.zip`), ...args);
      regions[name] = await openRegionFile(file, nodeRouteEngine());
    }
  });

  test('give the recorded answer to all 16 recorded requests, under the phone’s settings', async () => {
    const requests = data('routes/index.json');
    expect(requests).toHaveLength(16);
    for (const { file, extract, request } of requests) {
      const { engine, installed } = regions[extract];
      const answer = await engine.ask(installed.get()[0], JSON.stringify(request));
      expect(answer).toBe(JSON.stringify(data(`routes/${file}`)));
    }
  });

  test('have their name, date and bounds, without the map’s strays in Alabama', () => {
    const [liechtenstein, monaco] = Object.values(regions).map(
      (one) => one.installed.get()[0].manifest,
    );
    expect(monaco).toMatchObject({ name: 'Monaco', mapDate: '2016-03-05' });
    expect(liechtenstein).toMatchObject({ name: 'Liechtenstein', mapDate: null });
    expect(liechtenstein.bounds.west).toBeGreaterThan(9);
    expect(regions.liechtenstein.streets.get().covers({ lat: 47.38, lon: 8.54 })).toBe(false);
  });

  test.each(['liechtenstein', 'monaco'])(
    'name a street of %s rightly, or not at all',
    async (map) => {
      const [nodes, random] = [new Map(), seededRandom(7)];
      const tally = { right: 0, none: 0, wrong: 0 };
      const streets = regions[map].streets.get();
      const objects = [];
      for await (const block of readMap(sharedData('routing/osm', `${map}.osm.pbf`), () => {}))
        objects.push(block);
      for (const { type, id, refs, tags, ...place } of objects.flat()) {
        if (type === 'node') nodes.set(id, place);
        if (
          !refs ||
          !tags?.name ||
          tags.area ||
          !/^(primary|secondary|tertiary|residential)$/.test(tags.highway)
        )
          continue;
        const [from, to] = refs.slice((refs.length >> 1) - 1).map((ref) => nodes.get(ref));
        if (!from || !to || !streets.covers(from)) continue;
        // Up to 5 m off each way, and 10° off in heading.
        const off = () => ((random() - 0.5) * 10) / 111_000;
        const { street } = await nameOf(streets, {
          lat: (from.lat + to.lat) / 2 + off(),
          lon: (from.lon + to.lon) / 2 + off() / Math.cos((from.lat * Math.PI) / 180),
          headingDeg: bearingDeg(from, to) + (random() - 0.5) * 20,
          accuracyM: 5,
        });
        tally[!street ? 'none' : street === tags.name ? 'right' : 'wrong']++;
      }
      console.log(map, tally);
      expect(tally.wrong).toBeLessThan(tally.right / 100);
      expect(tally.right).toBeGreaterThan(tally.none);
    },
  );

  test('know a town by its border, though another’s centre is nearer', async () => {
    const map = regions.liechtenstein.streets.get();
    expect((await nameOf(map, { lat: 47.1555, lon: 9.5105 })).town).toBe('Vaduz');
    expect((await nameOf(map, { lat: 47.1655, lon: 9.5095 })).town).toBe('Schaan');
  });

  test('show Monaco’s sea and its names', async () => {
    const view = viewAround({ lat: 43.7365, lon: 7.4225 }, { width: 360, height: 480 }, 500);
    const { paths, labels } = await drawStreets(regions.monaco.streets.get(), view);
    expect(paths.map(({ color }) => color)).toContain('mapWater');
    expect(labels.map(({ text }) => text)).toContain('Rue Grimaldi');
  });
});
