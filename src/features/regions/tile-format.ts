import { type LatLon, RAD_PER_DEG } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 14;
/** A tile's side, in its own units. */
export const EXTENT = 4096;

/** Each class of line, and the first zoom whose tiles hold it. */
export const LINE_ZOOMS = {
  motorway: MIN_ZOOM,
  primary: 8,
  secondary: 10,
  tertiary: 11,
  minor: 13,
  service: 14,
  track: 14,
  rail: 11,
  river: 10,
  stream: 14,
} as const;

export type LineClass = keyof typeof LINE_ZOOMS;

export const TOWN_ZOOMS = { city: MIN_ZOOM, town: 8, village: 11 } as const;
export type TownClass = keyof typeof TOWN_ZOOMS;

/** A `municipality` is not drawn: it says which town a position is in. */
export type AreaClass = 'water' | 'green' | 'municipality';

/** A tile's layers, and the properties of their features. */
export type TileLayers = {
  lines: { class: LineClass; name?: string; tunnel?: boolean };
  /** One ring each. A `hole` takes away from the rings of its class round it. */
  areas: { class: AreaClass; name?: string; hole?: boolean };
  towns: { class: TownClass; name: string };
};

export type Point = { x: number; y: number };
export type Rect = { left: number; top: number; right: number; bottom: number };

const MAX_LAT_DEG = 85.05;

/** Web Mercator, on a world of side 1 that starts in the north-west. */
export function toWorld({ lat, lon }: LatLon): Point {
  const north = Math.asinh(Math.tan(clamp(lat, -MAX_LAT_DEG, MAX_LAT_DEG) * RAD_PER_DEG));
  return { x: lon / 360 + 0.5, y: 0.5 - north / (2 * Math.PI) };
}

export function fromWorld({ x, y }: Point): LatLon {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RAD_PER_DEG, lon: (x - 0.5) * 360 };
}

/** Squares of about 13 km, at the latitude of the Alps. */
const CELLS_A_SIDE = 2 ** 11;

export function cellOf({ x, y }: Point): number {
  return Math.floor(y * CELLS_A_SIDE) * CELLS_A_SIDE + Math.floor(x * CELLS_A_SIDE);
}

/** MBTiles counts rows from the south. */
export function tileRow(zoom: number, y: number): number {
  return 2 ** zoom - 1 - y;
}

export function isRoad(lineClass: LineClass): boolean {
  return lineClass !== 'rail' && lineClass !== 'river' && lineClass !== 'stream';
}

export function rectAround(points: Point[], margin = 0): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function overlap(a: Rect, b: Rect): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

/** 1 inside a ring that runs clockwise, -1 inside one that runs the other way, 0 outside. */
export function winding(ring: Point[], { x, y }: Point): number {
  let turns = 0;
  for (let to = 0, from = ring.length - 1; to < ring.length; from = to++) {
    const a = ring[from];
    const b = ring[to];
    if (a.y <= y === b.y <= y) continue;
    if (a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y) > x) turns += b.y > a.y ? 1 : -1;
  }
  return turns;
}
