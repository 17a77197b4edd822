import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { nodeSqlDriver } from '@/dev/virtual/node-database';

import { countryNames, parseCountry } from './country';
import { indexPlaces } from './index-places';
import { createPlaceSearch } from '../src/features/routing/place-search';

let nextId = 1;
const node = (lat, lon, tags) => ({ type: 'node', id: nextId++, lat, lon, tags });
const way = (nodes, tags) => ({ type: 'way', id: nextId++, refs: nodes.map(({ id }) => id), tags });
const house = (number) => ({ 'addr:street': 'Mühlstraße', 'addr:housenumber': number });

const line = [node(47, 9), node(47, 9.004), node(47, 9.008)];
const outline = [node(47.01, 9), node(47.01, 9.002), node(47.012, 9.002), node(47.012, 9)];
const wall = way([...outline, outline[0]]);
const MAP = [
  ...line,
  ...outline,
  node(47, 9.001, { place: 'town', name: 'Westheim' }),
  node(47, 9.1, { place: 'village', name: 'Østby' }),
  node(47, 9.002, house('3')),
  node(47, 9.003, house('30')),
  node(47, 9.0035, house('7a')),
  node(47, 9.005, { shop: 'bakery', name: "Lou's Bread" }),
  node(47, 9.0051, { building: 'yes', name: "Lou's Bread" }),
  node(47, 9.099, { shop: 'bakery', name: "Lou's Bread" }),
  node(47, 9.006, { tourism: 'information', name: 'Old Fort' }),
  way(line.slice(0, 2), { highway: 'residential', name: 'Mühlstraße' }),
  way(line.slice(1), { highway: 'residential', name: 'Mühlstraße' }),
  wall,
  {
    type: 'relation',
    id: 1,
    members: [{ type: 'way', ref: wall.id, role: 'outer' }],
    tags: { historic: 'fort', name: 'Old Fort' },
  },
];

const folder = mkdtempSync(join(tmpdir(), 'places-'));
let search;
let file;
beforeAll(async () => {
  await indexPlaces([MAP], join(folder, 'places.sqlite'));
  file = new Sqlite(join(folder, 'places.sqlite'));
  search = createPlaceSearch(nodeSqlDriver(file), countryNames(parseCountry('AT')));
});
afterAll(() => {
  file.close();
  rmSync(folder, { recursive: true });
});

const find = async (text, near) =>
  (await search(text, { limit: 10, near })).features.map((feature) => feature.properties);

test.each(['Mühlstraße 30', '  MUHLSTRASSE,30 ', 'muehlstr. 30 westheim', '30 Mühlstraße'])(
  'finds the house however it is typed: %s',
  async (text) => {
    expect(await find(text)).toMatchObject([{ housenumber: '30', city: 'Westheim' }]);
  },
);

test.each([
  'Mühlstraße 30, Westheim, Austria',
  'Mühlstraße 30 Westheim Österreich',
  'Mühlstraße 30, 6800 Westheim',
  'Mühlstraße 30, A-6800 Westheim, AT',
])('finds the house in a whole postal address: %s', async (text) => {
  expect(await find(text)).toMatchObject([{ housenumber: '30', city: 'Westheim' }]);
});

test('another town or country is not passed over', async () => {
  expect([
    await find('Mühlstraße 30, Paris'),
    await find('Mühlstraße 30, Westheim, France'),
  ]).toEqual([[], []]);
});

test('a house number is matched whole, with or without a space before its letter', async () => {
  expect(await find('muhl 3')).toMatchObject([{ housenumber: '3' }]);
  expect(await find('muhl 7 A')).toMatchObject([{ housenumber: '7a' }]);
});

test('an unknown house number leads to the street, listed once', async () => {
  expect(await find('Mühlstraße 99')).toMatchObject([{ type: 'street', name: 'Mühlstraße' }]);
});

test('a shop is listed once, and its nearest branch first', async () => {
  const towns = async (near) => (await find('lous bre', near)).map((place) => place.city);
  expect(await towns({ lat: 47, lon: 9 })).toEqual(['Westheim', 'Østby']);
  expect(await towns({ lat: 47, lon: 9.1 })).toEqual(['Østby', 'Westheim']);
});

test('a town comes before the places in it', async () => {
  expect((await find('ostby')).map((place) => place.name)).toEqual(['Østby', "Lou's Bread"]);
});

test('an area lies at its middle, and a signpost is not the place', async () => {
  expect((await search('old fort', { limit: 10 })).features).toMatchObject([
    { geometry: { coordinates: [expect.closeTo(9.001, 6), expect.closeTo(47.011, 6)] } },
  ]);
});

test('quotes and search operators are only text', async () => {
  expect(await find('"old" -fort*')).toEqual(await find('old fort'));
  expect(await find('fort OR bread')).toEqual([]);
  expect(await find('names: NEAR(fort)')).toEqual([]);
  expect(await find('"')).toEqual([]);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) =>
      Array.isArray(await find(text)),
    ),
    { seed: 5, numRuns: 500 },
  );
});
