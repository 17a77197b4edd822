import { countryOfRoads, parseCountry, sharedTerritory } from './country';

test.each([
  ['de', 'DE', true],
  [' United  kingdom ', 'GB', false],
  ['UK', 'GB', false],
  ['trinidad and tobago', 'TT', false],
  ["cote d'ivoire", 'CI', true],
  ['Germany', 'DE', true],
])('%s is %s', (text, code, drivesOnRight) => {
  expect(parseCountry(text)).toMatchObject({ code, drivesOnRight });
});

test.each(['', 'Atlantis', 'EU', 'XX'])('"%s" is refused', (text) => {
  expect(() => parseCountry(text)).toThrow('is not a country');
});

const roadsAt = (count, lat, lon) => Array(count).fill({ lat, lon });

test.each([
  [
    'Lyon, with a few roads in Geneva',
    [...roadsAt(8, 45.76, 4.83), ...roadsAt(2, 46.2, 6.14)],
    'FR',
    true,
  ],
  ['Leeds', roadsAt(5, 53.8, -1.55), 'GB', false],
  ['Gibraltar, unlike Britain', roadsAt(5, 36.135, -5.35), 'GI', true],
  ['Hong Kong, unlike China', roadsAt(5, 22.3, 114.17), 'HK', false],
])('the roads of %s give the country', (_, roads, code, drivesOnRight) => {
  expect(countryOfRoads(roads)).toMatchObject({ code, drivesOnRight });
});

test.each([
  ['at sea', roadsAt(5, 30, -40)],
  ['in both Thailand and Laos', [...roadsAt(5, 17.4, 102.8), ...roadsAt(4, 18.2, 102.6)]],
])('roads %s need --country', (_, roads) => {
  expect(() => countryOfRoads(roads)).toThrow('Name the country with --country');
});

test('countries on one side share a border that takes in the roads between them', () => {
  const at = (code, west, south, east, north) => ({
    ...parseCountry(code),
    box: { west, south, east, north },
  });
  const [belgium, france] = [at('BE', 2, 49, 7, 52), at('FR', -5, 42, 8, 51)];
  expect(sharedTerritory([belgium, france])).toEqual(at('FR', -5, 42, 8, 52));
  expect(sharedTerritory([france, at('GB', -8, 49, 2, 59)])).toBeNull();
});
