import type { Pixel, Size } from '@/features/map/viewport';
import { clamp } from '@/utils/numbers';

const MAX_SCALE = 8;

/** Scaled about the picture's middle, then moved by `x` and `y`. */
export type Zoom = Pixel & { scale: number };

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };

/** A frame, and the width over the height of the picture that is fitted into it, if known. */
export type Framing = Size & { aspect?: number };

/** Never so far that an edge of the picture comes into its frame. A narrower one stays centred. */
export function dragZoom({ scale, x, y }: Zoom, framing: Framing, dx: number, dy: number): Zoom {
  const { width, height, aspect = width / height } = framing;
  const limited = (offset: number, picturePx: number, framePx: number): number => {
    const limit = Math.max(0, picturePx * scale - framePx) / 2;
    return clamp(offset, -limit, limit);
  };
  return {
    scale,
    x: limited(x + dx, Math.min(width, height * aspect), width),
    y: limited(y + dy, Math.min(height, width / aspect), height),
  };
}

/** What lies under `focus` stays there. */
export function pinchZoom(zoom: Zoom, size: Framing, factor: number, focus: Pixel): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const dx = (zoom.x - (focus.x - size.width / 2)) * growth;
  const dy = (zoom.y - (focus.y - size.height / 2)) * growth;
  return dragZoom({ ...zoom, scale }, size, dx, dy);
}
