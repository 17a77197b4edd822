import { findPlaces, readAtOnce } from './pasted-place';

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
  ...[
    'https://www.google.com/maps/place/x/@47.1405,9.5190,17z/data=!4m13!1m7!3m6!8m2!3d47.1662!4d9.5094!3m4!8m2!3d47.141!4d9.521',
    'https://www.openstreetmap.org/directions?route=47.2%2C9.5%3B47.141%2C9.521#map=13/47.17/9.51',
    'https://www.google.com/maps/dir/47.2,9.5/47.141,9.521/@47.17,9.51,13z',
    'https://www.google.com/maps/dir//47.141,+9.521',
    'https://www.google.com/maps/dir/Schaan/Vaduz/@47.17,9.51,13z/data=!1m5!2m2!1d9.5!2d47.2!1m5!2m2!1d9.521!2d47.141',
    'https://www.google.com/maps/dir/?api=1&origin=47.2,9.5&destination=47.141,9.521',
    'https://maps.google.com/?saddr=47.2,9.5&daddr=47.3,9.6+to:47.141,9.521',
    'https://omaps.app/47.141,9.521',
    'https://osmand.net/go?lat=47.141&lon=9.521&z=19',
    'https://osmand.net/map?pin=47.141,9.521#16/47.2/9.4',
    'https://yandex.com/maps/?ll=9.521%2C47.141&z=16',
    'https://yandex.ru/maps/?ll=9.4%2C47.2&whatshere%5Bpoint%5D=9.521%2C47.141',
    'https://yandex.ru/maps/?ll=9.4%2C47.2&rtext=47.2%2C9.5~47.141%2C9.521',
    'https://www.waze.com/live-map/directions?to=ll.47.141%2C9.521&from=ll.47.2%2C9.5',
    'https://www.bing.com/maps?cp=47.2~9.4&sp=point.47.141_9.521_Inn',
    'Kunstmuseum https://maps.apple.com/?ll=47.141,9.521&q=Kunstmuseum',
  ].map((link) => [link, 47.141, 9.521]),
  ['8FVF4GRC+CC', 47.14106, 9.52106],
  ['8fvf4grc + cc Vaduz', 47.14106, 9.52106],
  ['https://plus.codes/8FVF4GRC+CC', 47.14106, 9.52106],
])('reads %j', (text, lat, lon) => {
  expect(readAtOnce(text).place).toMatchObject({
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
  'C++ Books',
])('leaves %j to the search', (text) => expect(readAtOnce(text)).toBeNull());

test.each([
  'geo:0.0,0.0?q=Vaduz',
  'https://maps.google.com/?q=Vaduz&ll=47.2,9.5',
  'https://maps.google.com/maps?ll=47.2,9.5&cid=123',
  'https://maps.example.org/maps/dir/Vaduz/Schaan/@47.15,9.51,14z',
  'https://www.google.com/maps/dir/47.2,9.5/Schaan/@47.15,9.51,14z',
  'https://maps.apple.com/?saddr=47.2,9.5&daddr=Vaduz&ll=47.2,9.5',
  'https://www.openstreetmap.org/way/123#map=13/47.17/9.51',
  'https://www.openstreetmap.org/search?query=Vaduz#map=13/47.17/9.51',
  'https://www.openstreetmap.org/directions?route=47.2%2C9.5%3B#map=13/47.17/9.51',
  'https://yandex.com/maps/org/inn/123/?ll=9.4%2C47.2',
  'https://uri.amap.com/marker?q=39.9,116.4',
])('refuses %j, whose only position is not the place', (text) => {
  expect(readAtOnce(text).refusal).toMatch(/^This link holds no coordinates/);
});

test.each(['91.0, 9.5', '47.1, 181.0', "47°61'N 9°31'E"])('finds %j out of range', (text) => {
  expect(readAtOnce(text).refusal).toMatch(/^Latitude comes first/);
});

test('a short plus code is completed by its town, or else by the car’s position', async () => {
  const search = async (text) =>
    text === 'Vaduz, Liechtenstein' ? [{ name: 'Vaduz', lat: 47.14, lon: 9.52 }] : [];
  const london = { lat: 51.5, lon: 0 };
  expect(await findPlaces(search, '4GRC+CC Vaduz, Liechtenstein', london)).toMatchObject([
    { name: '8FVF4GRC+CC', address: 'Plus code near Vaduz' },
  ]);
  expect(await findPlaces(search, '4GRC+CC', { lat: 47.2, lon: 9.4 })).toMatchObject([
    { name: '8FVF4GRC+CC', address: 'Plus code near you' },
  ]);
  await expect(findPlaces(search, '4GRC+CC Nowhere', london)).rejects.toThrow('needs a town');
  await expect(findPlaces(search, '4GRC+CC', null)).rejects.toThrow('needs a town');
});
