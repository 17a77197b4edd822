import fc from 'fast-check';

import { scoreSearch } from '#test/search-score';
import { describeWithSharedData, sharedData } from '#test/shared-data';
import { seededRandom } from '@/dev/seeded-random';

import { readMap } from './read-map';
import { indexedMap } from '../scripts/bench/search/indexed-map';
import { madeUpMap } from '../scripts/bench/search/made-up-map';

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

const finderOf = (search) => async (text, near) =>
  (await search(text, { limit: 10, near })).features.map((feature) => feature.properties);

let search, find;
beforeAll(async () => {
  ({ search } = await indexedMap([MAP], 'AT'));
  find = finderOf(search);
});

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

describe('as people type', () => {
  const street = (name, lon) => {
    const ends = [node(40, lon), node(40.001, lon)];
    return [...ends, way(ends, { highway: 'residential', name })];
  };
  const door = (name, number, lon) =>
    node(40, lon, { 'addr:street': name, 'addr:housenumber': `${number}` });
  const named = (name, lon, tags = { amenity: 'theatre' }) => node(40, lon, { ...tags, name });
  const TOWNS = [
    named('Springfield', -89, { place: 'town' }),
    named('Vaduz', -89.1, { place: 'town' }),
    named('Schaan', -89.2, { place: 'village' }),
    named('Lebanon', -88.95, { place: 'village' }),
    named('Illinois', -88, { place: 'state' }),
    ...[
      'Quarry Road',
      "Saint Anne's Lane",
      'St. Paul Street',
      'Boulevard des Moulins',
      'Feldkircher Strasse',
      'Station Road',
      'School Lane',
      '5th Avenue',
    ].flatMap((name, at) => street(name, -89 + at / 1000)),
    door('Quarry Road', 12, -89),
    door('Feldkircher Strasse', 100, -89),
    door('Hidden Court', 4, -89.002),
    door('Oldquarry Road', 14, -89.003),
    door('Quarro Road', 16, -89.004),
    named('Eschen', -88.9, { place: 'village' }),
    ...street('Quarry Road', -88.9),
    ...[1, 2, 3].flatMap((number) =>
      ['Station Road', 'School Lane'].map((name) => door(name, number, -89)),
    ),
    named('Railway Station', -89.01, { railway: 'station' }),
    named('Primary School', -89.01, { amenity: 'school' }),
    named('Kunstmuseum', -89.1, { tourism: 'museum' }),
    named('Landesspital', -89.1, { amenity: 'hospital' }),
    named('Schanerloch', -89.2, { natural: 'water' }),
    named('Adler', -89.1, { tourism: 'hotel' }),
    named('Hotel Springfield', -89.001, { tourism: 'hotel' }),
    named('Shell', -89.05, { amenity: 'fuel' }),
    named('Petrol Records', -89, { shop: 'music' }),
    node(40, -89.02, { amenity: 'fuel' }),
    node(40, -89, { amenity: 'parking', access: 'private' }),
    ...['北京协和医院', '東京スカイツリー', 'โรงพยาบาลศิริราช', 'Третьяковская галерея'].map((name) =>
      named(name, -89.3),
    ),
  ];
  const HERE = { lat: 40, lon: -89 };
  let findIn;
  beforeAll(async () => {
    findIn = finderOf((await indexedMap([TOWNS], 'US')).search);
  });
  const titles = async (text) =>
    (await findIn(text, HERE)).map((place) => place.name ?? `${place.housenumber} ${place.street}`);

  test.each([
    ['musuem', 'Kunstmuseum'],
    ['kunstmsu', 'Kunstmuseum'],
    ['Vadutz', 'Vaduz'],
    ['Schan', 'Schaan'],
    ['третяковская', 'Третьяковская галерея'],
    ['Kunst Museum', 'Kunstmuseum'],
    ['Feldkircherstrasse 100', '100 Feldkircher Strasse'],
    ['spital', 'Landesspital'],
    ['协和', '北京协和医院'],
    ['北京 医院', '北京协和医院'],
    ['スカイツリー', '東京スカイツリー'],
    ['ศิริราช', 'โรงพยาบาลศิริราช'],
    ['12 Quarry Rd', '12 Quarry Road'],
    ['St Anne Lane', "Saint Anne's Lane"],
    ['Saint Paul St', 'St. Paul Street'],
    ['bd des moulins', 'Boulevard des Moulins'],
    ['fifth ave', '5th Avenue'],
    ['12 Quarry Rd, Springfield, IL 62999', '12 Quarry Road'],
    ['12 Quarry Rd Springfield IL 62999 USA', '12 Quarry Road'],
    ['12 Quarry Rd Apt 4, Springfield, Illinois 62999-1234, U.S.A.', '12 Quarry Road'],
    ['12 Quarry Road, Vaduz', '12 Quarry Road'],
    ['12 Quarry Road, Lebanon', '12 Quarry Road'],
    ['Hidden Court', 'Hidden Court'],
    ['hotel in Vaduz', 'Adler'],
    ['hotel adler', 'Adler'],
    ['hotel near me', 'Hotel Springfield'],
    ['hospital', 'Landesspital'],
    ['hosptial', 'Landesspital'],
    ['train station', 'Railway Station'],
    ['station', 'Railway Station'],
    ['school', 'Primary School'],
    ['station road', 'Station Road'],
    ['petrol station', 'Fuel station'],
  ])('%j puts %s first', async (text, title) => {
    expect((await titles(text))[0]).toBe(title);
    expect((await findIn(text, HERE))[0].match).not.toBe('partial');
  });

  test('a kind is listed nearest first, named or not, before what is only called so', async () => {
    expect(await titles('petrol')).toEqual(['Fuel station', 'Shell', 'Petrol Records']);
    expect(await titles('parking')).toEqual([]);
  });

  test('a street is not followed by its houses', async () => {
    expect(await titles('school')).toEqual(['Primary School', 'School Lane']);
  });

  test.each([
    ['14 Quarry Road', 'Springfield'],
    ['16 Quarry Road', 'Springfield'],
    ['14 Quarry Road, Springfield', 'Springfield'],
    ['12 Quarry Road, Eschen', 'Eschen'],
  ])('%j, which the map lacks, gives its street and not a house elsewhere', async (text, city) => {
    const [first] = await findIn(text, HERE);
    expect(first).toMatchObject({ name: 'Quarry Road', city, match: 'partial' });
  });

  test.each(['Kunstmuseum tickets', '13 School Lane'])(
    '%j is marked as a partial match',
    async (text) => {
      expect(await findIn(text, HERE)).toMatchObject([{ match: 'partial' }]);
    },
  );
});

async function weakKinds(map, country) {
  const scores = Object.entries(await scoreSearch(map, country, 60, 1));
  expect(scores.filter(([, { of }]) => of < 30)).toEqual([]);
  return scores.filter(([, { share }]) => share < 0.9);
}

test('nine in ten searches of each kind put the right place first, on a made-up map', async () => {
  const map = await indexedMap([madeUpMap(3000, seededRandom(3))], 'AT');
  expect(await weakKinds(map, 'Austria')).toEqual([]);
});

describeWithSharedData('real maps', () => {
  test.each(['Liechtenstein', 'Monaco'])('so they do in %s', async (country) => {
    const file = sharedData(`routing/osm/${country.toLowerCase()}.osm.pbf`);
    expect(
      await weakKinds(
        await indexedMap(
          readMap(file, () => {}),
          country,
        ),
        country,
      ),
    ).toEqual([]);
  });
});
