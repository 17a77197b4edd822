import sharp from 'sharp';

import { finderFor, placeInFrame, type SignFrame } from '@/device/signs/sign-frame';
import { resample, type RgbImage } from '@/device/signs/sign-resample';
import { CHANNELS, FRAME_HEIGHT_PX, FRAME_WIDTH_PX } from '@/device/signs/sign-tensors';
import { messageOf } from '@/utils/errors';

/** Does in Node what the resizer does on the phone's GPU: bilinear, centred between black bars. */
export function toFrame(image: RgbImage): SignFrame {
  const { left, top, width, height } = placeInFrame(image.width, image.height);
  const whole = {
    x: image.width / 2,
    y: image.height / 2,
    width: image.width,
    height: image.height,
  };
  const scaled = resample(image, whole, width, height);
  const frame = new Uint8Array(FRAME_WIDTH_PX * FRAME_HEIGHT_PX * CHANNELS);
  const rowBytes = width * CHANNELS;
  for (let row = 0; row < height; row++) {
    const line = scaled.subarray(row * rowBytes, (row + 1) * rowBytes);
    frame.set(line, ((top + row) * FRAME_WIDTH_PX + left) * CHANNELS);
  }
  return { pixels: frame.buffer, finder: finderFor(image.width, image.height) };
}

/** Upright, also where a phone has stored the turn as a tag. */
export async function readJpeg(path: string): Promise<RgbImage> {
  try {
    const picture = sharp(path, { autoOrient: true, failOn: 'error' }).removeAlpha();
    const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch (cause) {
    throw new Error(`cannot read ${path} as a JPEG: ${messageOf(cause)}`, { cause });
  }
}
