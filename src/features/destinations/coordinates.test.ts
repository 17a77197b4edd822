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
  ['geo:0.0,0.0?q=47.141,9.521(Museum)', 47.141, 9.521],
  ['47 08 27.6 N 9 31 15.6 E', 47.141, 9.521],
  ['n47 08.460, w009 31.260', 47.141, -9.521],
  ["47°08'27.6N 9°31'15.6E", 47.141, 9.521],
  ['47° 8 ‘ 27.6 “ N 9° 31 ‘ 15.6 “ E', 47.141, 9.521],
  ['\u200e47.141, 9.521\u202c', 47.141, 9.521],
  [
    'https://maps.example.org/maps/place/Inn/@47.2,9.4,17z/data=!8m2!3d47.141!4d9.521',
    47.141,
    9.521,
  ],
  ['https://maps.example.org/maps/search/?api=1&query=-33.857%2C151.215', -33.857, 151.215],
  ['https://maps.example.org/?sll=47.2,9.4&ll=47.141,9.521&q=Inn', 47.141, 9.521],
  ['https://maps.example.org/?mlat=47.141&mlon=9.521#map=17/47.2/9.4', 47.141, 9.521],
  ['www.example.org/#map=17/47.141/9.521', 47.141, 9.521],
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
  '12 34 Main St',
  'geo:0.0,0.0?q=Vaduz',
  'https://maps.example.org/maps/dir/Vaduz/Schaan/@47.15,9.51,14z',
  '',
])('leaves %j to the search', (text) => expect(readCoordinates(text)).toBeNull());

test.each(['91.0, 9.5', '47.1, 181.0', "47°61'N 9°31'E"])('finds %j out of range', (text) => {
  expect(readCoordinates(text)).toBe('outOfRange');
});
