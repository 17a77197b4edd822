import { resample } from './sign-resample';

const image = { pixels: Uint8Array.of(0, 10, 255, 100, 30, 255), width: 2, height: 1 };

test('the whole image at its own size is unchanged', () => {
  expect(resample(image, { x: 1, y: 0.5, width: 2, height: 1 }, 2, 1)).toEqual(image.pixels);
});

test('halving takes the mean of each channel, across and down', () => {
  const across = resample(image, { x: 1, y: 0.5, width: 2, height: 1 }, 1, 1);
  const upright = { ...image, width: 1, height: 2 };
  const down = resample(upright, { x: 0.5, y: 1, width: 1, height: 2 }, 1, 1);
  expect([...across, ...down]).toEqual([50, 20, 255, 50, 20, 255]);
});

test('beyond the image its edge repeats', () => {
  const wide = resample(image, { x: 1, y: -7, width: 40, height: 1 }, 2, 1);
  expect(wide).toEqual(image.pixels);
});
