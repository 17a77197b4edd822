import type { ThemeColor } from '@/constants/theme';
import { BAND_COLORS, bandOf } from '@/features/map/speed-bands';
import { pathData } from '@/features/map/track-drawing';
import type { Pixel, Size } from '@/features/map/viewport';
import type { Timeline } from '@/features/timeline/timeline';
import type { Units } from '@/utils/units';

const COLUMN_PX = 2;
/** The top of the curve stands for at least this, so that a crawl does not look like a race. */
const LOWEST_TOP_MPS = 15;

type CurveBand = { color: ThemeColor; line: string; area: string };

/** Each column's highest speed, so that a short peak in a long clip still shows. */
function columnSpeeds(timeline: Timeline, durationSec: number, count: number): (number | null)[] {
  const columnSec = durationSec / count;
  const speeds = Array.from(
    { length: count },
    (_, column) => timeline.at((column + 0.5) * columnSec)?.speedMps ?? null,
  );
  for (const { tSec, speedMps } of timeline.stretches.flat()) {
    const column = Math.floor(tSec / columnSec);
    if (speedMps === null || !(column >= 0 && column < count)) continue;
    speeds[column] = Math.max(speeds[column] ?? 0, speedMps);
  }
  return speeds;
}

/** Speed over the clip as SVG paths, one pair a band. It is blank where the speed is unknown. */
export function speedCurve(
  timeline: Timeline,
  durationSec: number,
  units: Units,
  { width, height }: Size,
): CurveBand[] {
  const count = Math.ceil(width / COLUMN_PX);
  const speeds = columnSpeeds(timeline, durationSec, count);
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
