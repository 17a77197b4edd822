import { toPixel, type Viewport } from '@/features/map/viewport';
import type { Fix } from '@/features/timeline/track';
import type { LatLon } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

const REACH_PX = 28;

/** When the car passed the tapped place, or null when the tap missed the path. */
export function timeAtTap(stretches: Fix[][], viewport: Viewport, place: LatLon): number | null {
  const tap = toPixel(viewport, place);
  let best: { tripSec: number | null; offPx: number } = { tripSec: null, offPx: REACH_PX };
  for (const stretch of stretches) {
    const pixels = stretch.map((fix) => toPixel(viewport, fix));
    for (let index = 0; index < stretch.length; index++) {
      const next = Math.min(index + 1, stretch.length - 1);
      const [x, y] = [tap.x - pixels[index].x, tap.y - pixels[index].y];
      const [dx, dy] = [pixels[next].x - pixels[index].x, pixels[next].y - pixels[index].y];
      const share = dx || dy ? clamp((x * dx + y * dy) / (dx * dx + dy * dy), 0, 1) : 0;
      const offPx = Math.hypot(x - dx * share, y - dy * share);
      if (offPx >= best.offPx) continue;
      const fromSec = stretch[index].tripSec;
      best = { tripSec: fromSec + (stretch[next].tripSec - fromSec) * share, offPx };
    }
  }
  return best.tripSec;
}
