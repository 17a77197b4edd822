import { KM_PER_MILE, M_PER_FOOT, type Units } from '@/utils/units';

import { pathData } from './track-drawing';
import { metresPerPx, type Pixel, rotated, toPixel, type Viewport } from './viewport';

const LONGEST_BAR_PX = 88;
const LONGEST_BAR_SHARE = 0.45;

const LENGTHS: Record<Units, { label: string; metres: number }[]> = {
  kmh: [
    { label: 'm', metres: 1 },
    { label: 'km', metres: 1000 },
  ],
  mph: [
    { label: 'ft', metres: M_PER_FOOT },
    { label: 'mi', metres: KM_PER_MILE * 1000 },
  ],
};

/** The longest round distance that fits the bar. */
export function scaleBar(viewport: Viewport, units: Units): { px: number; text: string } {
  const roomM =
    Math.min(LONGEST_BAR_PX, viewport.width * LONGEST_BAR_SHARE) * metresPerPx(viewport);
  const [short, long] = LENGTHS[units];
  const { label, metres } = roomM >= long.metres ? long : short;
  const decade = 10 ** Math.floor(Math.log10(roomM / metres));
  const count = decade * ([5, 2].find((step) => step * decade * metres <= roomM) ?? 1);
  return { px: (count * metres) / metresPerPx(viewport), text: `${count} ${label}` };
}

/** Squares that are fixed to the ground, so that they show the map's movement. */
export function gridPath(viewport: Viewport): string {
  const { width, height, scale, bearingDeg = 0 } = viewport;
  const stepPx = (360 * scale) / 2 ** Math.round(Math.log2((360 * scale) / 48));
  const origin = toPixel({ ...viewport, width: 0, height: 0, bearingDeg: 0 }, { lat: 0, lon: 0 });
  const reachPx = Math.hypot(width, height) / 2;
  const onScreen = (x: number, y: number): Pixel => {
    const offset = rotated({ x, y }, -bearingDeg);
    return { x: width / 2 + offset.x, y: height / 2 + offset.y };
  };
  let path = '';
  const steps = Math.ceil(reachPx / stepPx);
  for (let step = -steps; step <= steps; step++) {
    const [x, y] = [origin.x, origin.y].map((px) => (px % stepPx) + step * stepPx);
    path += pathData([onScreen(x, -reachPx), onScreen(x, reachPx)]);
    path += pathData([onScreen(-reachPx, y), onScreen(reachPx, y)]);
  }
  return path;
}
