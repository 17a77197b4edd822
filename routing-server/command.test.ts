import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describeWithSharedData, sharedData } from '#test/shared-data';

import { launchRouting } from './launch';

const folder = mkdtempSync(join(tmpdir(), 'routing-'));
const cache = join(folder, 'cache');
afterAll(() => rmSync(folder, { recursive: true }));

const launch = (map, ...args) => launchRouting(map, '--cache', cache, ...args);
const data = (path) => JSON.parse(readFileSync(sharedData('routing', path), 'utf8'));
const route = (server, request) =>
  fetch(`${server.url}/route`, { method: 'POST', body: JSON.stringify(request) });

function fileWith(bytes) {
  const path = join(folder, 'bad.osm.pbf');
  writeFileSync(path, bytes);
  return path;
}

test('a missing file, another kind of file and a bad port each get one clear line', async () => {
  await expect(launch(join(folder, 'none.osm.pbf'))).rejects.toThrow(
    /^Exit code 1. routing: There is no file at .*none.osm.pbf.\n$/,
  );
  const xml = fileWith('<?xml version="1.0"?><osm></osm>');
  await expect(launch(xml)).rejects.toThrow('is not an OpenStreetMap PBF map');
  await expect(launch(xml, '--port', 'eighty')).rejects.toThrow('--port takes a number');
});

describeWithSharedData('the routing command on real maps', () => {
  const maps = {
    liechtenstein: sharedData('routing/osm/liechtenstein.osm.pbf'),
    monaco: sharedData('routing/osm/monaco.osm.pbf'),
  };
  const servers = {};
  beforeAll(async () => {
    servers.liechtenstein = await launch(maps.liechtenstein);
    servers.monaco = await launch(maps.monaco, '--country', 'Monaco');
  });
  afterAll(() => Promise.all(Object.values(servers).map((server) => server.stop())));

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

  test.each(['trinidad and tobago', 'UK'])('drives on the left in %s', async (country) => {
    const server = await launch(maps.monaco, '--country', country);
    const answer = await route(server, data('routes/index.json')[2].request)
      .then((response) => response.json())
      .finally(server.stop);
    const sides = answer.routes[0].legs[0].steps.map((step) => step.driving_side);
    expect(new Set(sides)).toEqual(new Set(['left']));
  });

  test('will not route on the map’s stray roads in Alabama, where it knows no side', async () => {
    const locations = [32.46, 32.47].map((lat) => ({ lat, lon: -86.46 }));
    const answer = await route(servers.liechtenstein, { locations, costing: 'auto' });
    expect((await answer.json()).error).toContain('driving side is unknown');
  });

  test('refuses a map that was cut short, and leaves no build of it', async () => {
    const before = readdirSync(cache);
    const cut = fileWith(readFileSync(maps.monaco).subarray(0, 200_000));
    await expect(launch(cut)).rejects.toThrow(
      /^Exit code 1. routing: .* is damaged \(it ends in the middle of a block\).*\n$/,
    );
    expect(readdirSync(cache)).toEqual(before);
  });
});
