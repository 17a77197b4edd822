import type { Grid, StartGroup } from '@/db/history-places';
import { toPlace, type Viewport } from '@/features/map/viewport';
import { wallTime } from '@/utils/format';
import { haversineM, RAD_PER_DEG, turnDeg } from '@/utils/geo';

/** No two pins are closer, so that their dates can be read. */
const APART_PX = 76;
const CELL_PX = APART_PX / 2;
/** The grid reaches to whole blocks of cells beyond the view, so a short pan reads nothing. */
const BLOCK_CELLS = 4;
/** Clips within this of each other share a place, which no zoom would part. */
const PLACE_M = 100;

/** The same for views that differ little, so that pins hold still while the map moves. */
export function gridFor(viewport: Viewport): Grid {
  const { center, width, height, scale } = viewport;
  const cellLonDeg = CELL_PX / 2 ** (Math.round(2 * Math.log2(scale)) / 2);
  const cellLatDeg =
    cellLonDeg * Math.cos(Math.min(80, Math.abs(Math.round(center.lat))) * RAD_PER_DEG);
  const snap = (
    round: (blocks: number) => number,
    deg: number,
    originDeg: number,
    cellDeg: number,
  ): number =>
    originDeg + round((deg - originDeg) / (cellDeg * BLOCK_CELLS)) * cellDeg * BLOCK_CELLS;

  const [top, bottom] = [-CELL_PX, height + CELL_PX].map((y) => toPlace(viewport, { x: 0, y }).lat);
  const reachDeg = (width / 2 + CELL_PX) / scale;
  const west = snap(Math.floor, center.lon - reachDeg, -180, cellLonDeg);
  const east = snap(Math.ceil, center.lon + reachDeg, -180, cellLonDeg);
  const across =
    east - west >= 360
      ? { west: -180, east: 180 }
      : { west: turnDeg(0, west), east: turnDeg(0, east) };
  const south = snap(Math.floor, bottom, -90, cellLatDeg);
  const north = snap(Math.ceil, top, -90, cellLatDeg);
  return { area: { south, north, ...across }, cellLatDeg, cellLonDeg };
}

/** The larger keeps its place, so that it stays clear of the other pins. */
function absorb(larger: StartGroup, smaller: StartGroup): void {
  larger.count += smaller.count;
  larger.south = Math.min(larger.south, smaller.south);
  larger.north = Math.max(larger.north, smaller.north);
  larger.west = Math.min(larger.west, smaller.west);
  larger.east = Math.max(larger.east, smaller.east);
  larger.firstSec = Math.min(larger.firstSec, smaller.firstSec);
  larger.lastSec = Math.max(larger.lastSec, smaller.lastSec);
  larger.hasImpact ||= smaller.hasImpact;
}

/** Joins the grid's groups until no two pins would overlap. */
export function clusterGroups(
  groups: StartGroup[],
  { cellLatDeg, cellLonDeg }: Grid,
): StartGroup[] {
  const clusters: StartGroup[] = [];
  const apartLatDeg = (cellLatDeg * APART_PX) / CELL_PX;
  const apartLonDeg = (cellLonDeg * APART_PX) / CELL_PX;
  // Rows of clusters, each as high as two pins are apart, so that only three need a look.
  const rows: Record<number, StartGroup[] | undefined> = {};
  for (const group of [...groups].sort((one, other) => other.count - one.count)) {
    const row = Math.floor((group.lat + 90) / apartLatDeg);
    const overlaps = ({ lat, lon }: StartGroup): boolean =>
      Math.abs(lon - group.lon) < apartLonDeg && Math.abs(lat - group.lat) < apartLatDeg;
    const near =
      rows[row]?.find(overlaps) ?? rows[row - 1]?.find(overlaps) ?? rows[row + 1]?.find(overlaps);
    if (near) absorb(near, group);
    else {
      const cluster = { ...group };
      (rows[row] ??= []).push(cluster);
      clusters.push(cluster);
    }
  }
  return clusters;
}

export function isOnePlace({ south, north, west, east }: StartGroup): boolean {
  return haversineM({ lat: south, lon: west }, { lat: north, lon: east }) < PLACE_M;
}

/** "14 Mar", "2–14 Mar", "Feb–Mar" or "2025–26": as exact as fits on a pin. */
export function datesText({ firstSec, lastSec }: StartGroup): string {
  const [first, last] = [firstSec, lastSec].map((sec) => wallTime(sec * 1000, 0));
  if (last.startOf('month').diff(first.startOf('month'), 'month') >= 12)
    return `${first.format('YYYY')}–${last.format('YY')}`;
  if (first.month() !== last.month()) return `${first.format('MMM')}–${last.format('MMM')}`;
  return `${first.date() === last.date() ? '' : `${first.date()}–`}${last.format('D MMM')}`;
}
