import { CHANNELS } from './sign-tensors';

/** Interleaved RGB, a byte a channel. */
export type RgbImage = { pixels: Uint8Array; width: number; height: number };

/** A centre and a size, in pixels. */
export type Region = { x: number; y: number; width: number; height: number };

/** For each output pixel along one axis: the two source pixels, and the second's share of 256. */
function taps(centre: number, span: number, count: number, limit: number, stride: number) {
  'worklet';
  const near = new Int32Array(count);
  const far = new Int32Array(count);
  const share = new Int32Array(count);
  for (let index = 0; index < count; index++) {
    const wanted = centre + ((index + 0.5) / count - 0.5) * span - 0.5;
    const position = Math.min(limit - 1, Math.max(0, wanted));
    const whole = Math.floor(position);
    near[index] = whole * stride;
    far[index] = Math.min(limit - 1, whole + 1) * stride;
    share[index] = Math.round((position - whole) * 256);
  }
  return { near, far, share };
}

/** Samples a region bilinearly to a new size. Beyond the image, its edge repeats. */
export function resample(
  image: RgbImage,
  region: Region,
  width: number,
  height: number,
): Uint8Array<ArrayBuffer> {
  'worklet';
  const { pixels } = image;
  const { near, far, share } = taps(region.x, region.width, width, image.width, CHANNELS);
  const rows = taps(region.y, region.height, height, image.height, image.width * CHANNELS);
  const result = new Uint8Array(width * height * CHANNELS);
  // An import is looked up anew at each use, which would be half of this loop.
  const channels = CHANNELS;
  let written = 0;
  for (let row = 0; row < height; row++) {
    const upper = rows.near[row];
    const lower = rows.far[row];
    const down = rows.share[row];
    for (let column = 0; column < width; column++) {
      const across = share[column];
      const end = written + channels;
      for (let left = near[column], right = far[column]; written < end; left++, right++) {
        const top = pixels[upper + left] * (256 - across) + pixels[upper + right] * across;
        const bottom = pixels[lower + left] * (256 - across) + pixels[lower + right] * across;
        result[written++] = (top * (256 - down) + bottom * down + 32768) >> 16;
      }
    }
  }
  return result;
}
