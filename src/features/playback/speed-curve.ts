import type { ThemeColor } from '@/constants/theme';
import { BAND_COLORS, bandOf } from '@/features/map/speed-bands';
import { pathData } from '@/features/map/track-drawing';
import type { Pixel } from '@/features/map/viewport';
import type { Timeline } from '@/features/timeline/timeline';
import { fixesUpTo } from '@/features/timeline/track';
import { ROUNDING_SEC } from '@/features/timeline/trip';
import type { Units } from '@/utils/units';

import type { Scale } from './scrubber-scale';

const COLUMN_PX = 2;
/** The top of the curve stands for at least this, so that a crawl does not look like a race. */
const LOWEST_TOP_MPS = 15;

type CurveBand = { color: ThemeColor; line: string; area: string };

/** Each column's highest speed, so that a short peak in a long trip still shows. */
function columnSpeeds(
  { fixes, motionAt }: Timeline,
  { width, secAt }: Scale,
  count: number,
): (number | null)[] {
  const secOf = (column: number): number => secAt((column / count) * width);
  let index = fixesUpTo(fixes, secOf(0));
  return Array.from({ length: count }, (_, column) => {
    let topMps = motionAt(secOf(column + 0.5))?.speedMps ?? -1;
    for (const end = fixesUpTo(fixes, secOf(column + 1) - ROUNDING_SEC); index < end; index++) {
      const { speedMps } = fixes[index];
      if (speedMps !== null && speedMps > topMps) topMps = speedMps;
    }
    return topMps < 0 ? null : topMps;
  });
}

/** Speed along the scrubber as SVG paths, one pair a band. It is blank where the speed is unknown. */
export function speedCurve(
  timeline: Timeline,
  scale: Scale,
  units: Units,
  height: number,
): CurveBand[] {
  const { width } = scale;
  const count = Math.ceil(width / COLUMN_PX);
  const speeds = columnSpeeds(timeline, scale, count);
  const topMps = Math.max(LOWEST_TOP_MPS, ...speeds.map((speed) => speed ?? 0));

  const runs: { color: ThemeColor; pixels: Pixel[] }[] = [];
  speeds.forEach((speedMps, column) => {
    if (speedMps === null) return;
    const color = BAND_COLORS[bandOf(units, speedMps)];
    const yOf = (neighbour?: number | null): number =>
      height - 1 - ((speedMps + (neighbour ?? speedMps)) / 2 / topMps) * (height - 2);
    // Columns meet halfway between their speeds.
    const left = { x: (column / count) * width, y: yOf(speeds[column - 1]) };
    const middle = { x: ((column + 0.5) / count) * width, y: yOf() };
    const right = { x: ((column + 1) / count) * width, y: yOf(speeds[column + 1]) };
    const open = runs[runs.length - 1];
    if (open?.color === color && speeds[column - 1] !== null) open.pixels.push(middle, right);
    else runs.push({ color, pixels: [left, middle, right] });
  });

  const bands = new Map<ThemeColor, CurveBand>();
  for (const { color, pixels } of runs) {
    const band = bands.get(color) ?? { color, line: '', area: '' };
    const line = pathData(pixels);
    band.line += line;
    band.area += `${line}V${height}H${pixels[0].x.toFixed(1)}Z`;
    bands.set(color, band);
  }
  return Array.from(bands.values());
}
