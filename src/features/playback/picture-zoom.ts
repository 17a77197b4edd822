import type { Pixel, Size } from '@/features/map/viewport';
import { clamp } from '@/utils/numbers';

const MAX_SCALE = 8;

/** Scaled about the picture's middle, then moved by `x` and `y`. */
export type Zoom = Pixel & { scale: number };

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };

/** Never so far that the picture leaves an edge of its frame. */
export function dragZoom({ scale, x, y }: Zoom, size: Size, dx: number, dy: number): Zoom {
  const limited = (offset: number, sidePx: number): number => {
    const limit = (sidePx * (scale - 1)) / 2;
    return clamp(offset, -limit, limit);
  };
  return { scale, x: limited(x + dx, size.width), y: limited(y + dy, size.height) };
}

/** What lies under `focus` stays there. */
export function pinchZoom(zoom: Zoom, size: Size, factor: number, focus: Pixel): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const dx = (zoom.x - (focus.x - size.width / 2)) * growth;
  const dy = (zoom.y - (focus.y - size.height / 2)) * growth;
  return dragZoom({ ...zoom, scale }, size, dx, dy);
}
