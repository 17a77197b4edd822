import { readCoordinates } from './coordinates';

test.each([
  ['47.141, 9.521', 47.141, 9.521],
  ['  47.141   9.521\n', 47.141, 9.521],
  ['47.141,9.521', 47.141, 9.521],
  ['47,141; 9,521', 47.141, 9.521],
  ['47,141, 9,521', 47.141, 9.521],
  ['(−33.857, +151.215)', -33.857, 151.215],
  ['40.689° N, 74.045° W', 40.689, -74.045],
  ['9.521e 47.141n', 47.141, 9.521],
  ['S33.857 E151.215', -33.857, 151.215],
  ['47°08\'27.6"N 9°31\'15.6"E', 47.141, 9.521],
  ['47° 8′ 27,6″ N, 9° 31′ 15,6″ E', 47.141, 9.521],
  ["N 47° 08.460' E 009° 31.260'", 47.141, 9.521],
  ['geo:47.141,9.521;u=10?z=17', 47.141, 9.521],
])('reads %j', (text, lat, lon) => {
  expect(readCoordinates(text)).toMatchObject({
    lat: expect.closeTo(lat, 4),
    lon: expect.closeTo(lon, 4),
  });
});

test.each([
  'Landstrasse 30',
  '30, 9490',
  '12 34',
  '47.141',
  'N7 E41',
  '47.1N 9.5S',
  '1.5 Main St',
  '',
])('leaves %j to the search', (text) => expect(readCoordinates(text)).toBeNull());

test.each(['91.0, 9.5', '47.1, 181.0', "47°61'N 9°31'E"])('finds %j out of range', (text) => {
  expect(readCoordinates(text)).toBe('outOfRange');
});
