import { finderFor, placeInFrame, rgbFromRgba } from './sign-frame';

test('a landscape picture gets bars above and below, a portrait one at its sides', () => {
  expect(placeInFrame(1920, 1080)).toEqual({ left: 0, top: 120, width: 1280, height: 720 });
  expect(placeInFrame(720, 1280)).toEqual({ left: 370, top: 0, width: 540, height: 960 });
});

test('alpha is dropped', () => {
  expect([...rgbFromRgba(Uint8Array.of(1, 2, 3, 255, 4, 5, 6, 255))]).toEqual([1, 2, 3, 4, 5, 6]);
});

test.each([
  [1280, 720, 'landscape-finder'],
  [720, 1280, 'portrait-finder'],
  [1080, 2400, 'portrait-finder'],
  [960, 1280, 'landscape-finder'],
])('a picture of %i × %i is searched by the %s', (width, height, finder) => {
  expect(finderFor(width, height)).toBe(finder);
});
