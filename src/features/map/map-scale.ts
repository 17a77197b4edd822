import { KM_PER_MILE, M_PER_FOOT, type Units } from '@/utils/units';

import { metresPerPx, toPixel, type Viewport } from './viewport';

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
  const { width, height, scale } = viewport;
  const stepPx = (360 * scale) / 2 ** Math.round(Math.log2((360 * scale) / 48));
  const origin = toPixel(viewport, { lat: 0, lon: 0 });
  let path = '';
  for (let x = origin.x % stepPx; x < width; x += stepPx) path += `M${x.toFixed(1)} 0V${height}`;
  for (let y = origin.y % stepPx; y < height; y += stepPx) path += `M0 ${y.toFixed(1)}H${width}`;
  return path;
}
