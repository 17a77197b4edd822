import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describeWithSharedData, sharedData } from '#test/shared-data';
import { seededRandom } from '@/dev/seeded-random';
import { drawStreets } from '@/features/map/street-drawing';
import { viewAround } from '@/features/map/viewport';
import { nameOf } from '@/features/regions/place-names';
import { bearingDeg } from '@/utils/geo';

import { launchRouting } from './launch';
import { readMap } from './read-map';
import { nodeRouteEngine, openRegionFile } from '../scripts/lib/node-regions';
import { ROOT } from '../scripts/lib/paths';

const folder = mkdtempSync(join(tmpdir(), 'real maps é-'));
const cache = join(folder, 'cache');
afterAll(() => rmSync(folder, { recursive: true }));

const OPTIONS = { liechtenstein: [], monaco: ['--country', 'Monaco'] };

const launch = (map, ...args) => launchRouting(map, '--cache', cache, ...args);
const data = (path) => JSON.parse(readFileSync(sharedData('routing', path), 'utf8'));
const route = (server, request) =>
  fetch(`${server.url}/route`, { method: 'POST', body: JSON.stringify(request) });

// The region command takes the graphs that the routing command has built.
describeWithSharedData('real maps', () => {
  const maps = {
    liechtenstein: sharedData('routing/osm/liechtenstein.osm.pbf'),
    monaco: sharedData('routing/osm/monaco.osm.pbf'),
  };
  const servers = {};
  beforeAll(async () => {
    for (const [name, map] of Object.entries(maps))
      servers[name] = await launch(map, ...OPTIONS[name]);
  });
  afterAll(() => Promise.all(Object.values(servers).map((server) => server.stop())));

  describe('the routing command', () => {
    test('gives the recorded answer to every recorded request', async () => {
      for (const { file, extract, request } of data('routes/index.json')) {
        const answer = await route(servers[extract], request);
        expect(await answer.text()).toBe(JSON.stringify(data(`routes/${file}`)));
      }
    });

    test('refuses with the codes of Valhalla’s own service', async () => {
      for (const { extract, request, httpBodyPerValhallaSource } of data('errors/valhalla.json')) {
        const answer = await route(servers[extract], request);
        expect(answer.status).toBe(400);
        expect((await answer.json()).code).toBe(httpBodyPerValhallaSource.code);
      }
    });

    test.each([
      ['Kunstmus', { name: 'Kunstmuseum Liechtenstein' }],
      ['stadtle 32 vaduz', { street: 'Städtle', housenumber: '32', city: 'Vaduz' }],
      ['Landstraße 30, Schaan', { street: 'Landstrasse', housenumber: '30', city: 'Schaan' }],
      ['"Schloss" (Vaduz)*', { name: 'Schloss Vaduz' }],
    ])('finds %s first', async (q, place) => {
      const answer = await fetch(`${servers.liechtenstein.url}/api?${new URLSearchParams({ q })}`);
      expect((await answer.json()).features[0].properties).toMatchObject(place);
    });

    test('shows progress, listens on loopback and prints nothing about requests', async () => {
      await route(servers.liechtenstein, data('routes/index.json')[0].request);
      expect(servers.liechtenstein.output()).toMatch(
        /^Indexing places…\n[^]*road graph…\nBuilt Liechtenstein.*\n.* at http:\/\/127.0.0.1:\d+\n$/,
      );
    });

    test('reuses a build', async () => {
      const again = await launch(maps.liechtenstein);
      await again.stop();
      expect(again.output()).toMatch(/^Reusing the build of Liechtenstein \(drives on the right\)/);
    });

    test('says when its port is taken', async () => {
      const { port } = new URL(servers.monaco.url);
      await expect(launch(maps.liechtenstein, '--port', port)).rejects.toThrow(`${port} is taken`);
    });

    test('finds the country of a map without a border', async () => {
      const server = await launch(maps.monaco);
      const answer = await route(server, data('routes/index.json')[2].request)
        .then((response) => response.json())
        .finally(server.stop);
      expect(server.output()).toMatch(/Built (France|Monaco) \(drives on the right\)/);
      expect(answer.routes).toMatchObject([
        { distance: data('routes/03-roundabout-turnaround.json').routes[0].distance },
      ]);
    });

    test('will not route on the map’s stray roads in Alabama, where it knows no side', async () => {
      const locations = [32.46, 32.47].map((lat) => ({ lat, lon: -86.46 }));
      const answer = await route(servers.liechtenstein, { locations, costing: 'auto' });
      expect((await answer.json()).error).toContain('driving side is unknown');
    });

    test('refuses a map that was cut short, and leaves no build of it', async () => {
      const before = readdirSync(cache);
      const cut = join(folder, 'cut.osm.pbf');
      writeFileSync(cut, readFileSync(maps.monaco).subarray(0, 200_000));
      await expect(launch(cut)).rejects.toThrow(
        /^Exit code 1. routing: .* is damaged \(it ends in the middle of a block\).*\n$/,
      );
      expect(readdirSync(cache)).toEqual(before);
    });
  });

  describe('their regions', () => {
    const regions = {};
    beforeAll(async () => {
      for (const [name, map] of Object.entries(maps)) {
        const file = join(folder, `${name}.zip`);
        const args = [
          '--import',
          'tsx',
          'scripts/region.ts',
          map,
          file,
          '--cache',
          cache,
          ...OPTIONS[name],
        ];
        execFileSync(process.execPath, args, { cwd: ROOT, stdio: 'pipe' });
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
        for await (const block of readMap(maps[map], () => {})) objects.push(block);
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
});
