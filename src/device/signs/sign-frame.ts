import {
  type Area,
  FINDER_AREAS,
  type FinderName,
  FRAME_HEIGHT_PX,
  FRAME_WIDTH_PX,
} from './sign-tensors';

/** A frame's pixels, and the finder that suits the picture in it. */
export type SignFrame = { pixels: ArrayBuffer; finder: FinderName };

/** Where a picture lands in the black frame, as the phone's resizer places it. */
export function placeInFrame(sourceWidth: number, sourceHeight: number): Area {
  'worklet';
  const scale = Math.min(FRAME_WIDTH_PX / sourceWidth, FRAME_HEIGHT_PX / sourceHeight);
  const width = Math.max(1, Math.round(sourceWidth * scale));
  const height = Math.max(1, Math.round(sourceHeight * scale));
  return {
    left: (FRAME_WIDTH_PX - width) >> 1,
    top: (FRAME_HEIGHT_PX - height) >> 1,
    width,
    height,
  };
}

/** A portrait picture that is too wide for its own finder is searched like a landscape one. */
export function finderFor(sourceWidth: number, sourceHeight: number): FinderName {
  'worklet';
  const fits =
    placeInFrame(sourceWidth, sourceHeight).width <= FINDER_AREAS['portrait-finder'].width;
  return fits ? 'portrait-finder' : 'landscape-finder';
}

/** Drops the alpha of canvas pixels. */
export function rgbFromRgba(rgba: Uint8Array | Uint8ClampedArray): Uint8Array<ArrayBuffer> {
  const rgb = new Uint8Array((rgba.length / 4) * 3);
  for (let from = 0, to = 0; to < rgb.length; from += 4, to += 3) {
    rgb[to] = rgba[from];
    rgb[to + 1] = rgba[from + 1];
    rgb[to + 2] = rgba[from + 2];
  }
  return rgb;
}
