import simplify from 'simplify-js';

import type { ThemeColor } from '@/constants/theme';
import { between, type Fix } from '@/features/timeline/track';
import type { LatLon } from '@/utils/geo';
import type { Units } from '@/utils/units';

import { BAND_COLORS, bandOf } from './speed-bands';
import { type Pixel, projectionOf, type Viewport } from './viewport';

/** An unbroken line in one colour. One of a single point is a dot. */
export type MapLine = { color: ThemeColor; points: LatLon[] };

/** SVG path data, to be stroked with round caps and joins. */
export type Stroke = { color: ThemeColor; d: string };

export const LINE_PX = 4;
/** The outline under a line is this much wider. */
export const CASING_SHARE = 1.6;

const TOLERANCE_PX = 0.4;
/** Wider than any stroke, so that no line is seen to end at the edge of the view. */
const OVERDRAW_PX = 32;

/** One line for each run of a speed band. The colour changes halfway between two fixes. */
export function speedLines(stretches: Fix[][], units: Units): MapLine[] {
  const lines: MapLine[] = [];
  for (const stretch of stretches) {
    stretch.forEach((fix, index) => {
      const color = BAND_COLORS[bandOf(units, fix.speedMps)];
      const open = lines[lines.length - 1];
      if (index === 0) lines.push({ color, points: [fix] });
      else if (open.color === color) open.points.push(fix);
      else {
        const halfway = between(stretch[index - 1], fix, 0.5);
        open.points.push(halfway);
        lines.push({ color, points: [halfway, fix] });
      }
    });
  }
  return lines;
}

/** The parts of a line that may cross the view. */
function visibleParts(pixels: Pixel[], { width, height }: Viewport): Pixel[][] {
  const parts: Pixel[][] = [];
  let open: Pixel[] | null = null;
  for (let index = Math.min(1, pixels.length - 1); index < pixels.length; index++) {
    const to = pixels[index];
    const from = index > 0 ? pixels[index - 1] : to;
    const outside =
      (from.x < -OVERDRAW_PX && to.x < -OVERDRAW_PX) ||
      (from.y < -OVERDRAW_PX && to.y < -OVERDRAW_PX) ||
      (from.x > width + OVERDRAW_PX && to.x > width + OVERDRAW_PX) ||
      (from.y > height + OVERDRAW_PX && to.y > height + OVERDRAW_PX);
    if (outside) open = null;
    else if (open) open.push(to);
    else parts.push((open = [from, to]));
  }
  return parts;
}

export function pathData(pixels: Pixel[]): string {
  return `M${pixels.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** The lines as the view shows them, simplified and gathered into one stroke a colour. */
export function strokesOf(lines: MapLine[], viewport: Viewport): Stroke[] {
  const project = projectionOf(viewport);
  const paths = new Map<ThemeColor, string>();
  for (const { color, points } of lines) {
    const pixels = points.map(project);
    for (const part of visibleParts(pixels, viewport)) {
      paths.set(color, (paths.get(color) ?? '') + pathData(simplify(part, TOLERANCE_PX)));
    }
  }
  return Array.from(paths, ([color, d]) => ({ color, d }));
}
