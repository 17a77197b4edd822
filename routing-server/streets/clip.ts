import { type BoundingBox, clipPolygon, clipPolyline } from 'lineclip';

import type { Point, Rect } from '@/features/regions/tile-format';

type Pair = [x: number, y: number];

export const toPairs = (points: Point[]): Pair[] => points.map(({ x, y }) => [x, y]);
export const fromPairs = (pairs: Pair[]): Point[] => pairs.map(([x, y]) => ({ x, y }));
const boxOf = ({ left, top, right, bottom }: Rect): BoundingBox => [left, top, right, bottom];

export function clipLine(line: Point[], rect: Rect): Point[][] {
  return clipPolyline(toPairs(line), boxOf(rect)).map(fromPairs);
}

/** Closed, or empty where the ring lies outside. */
export function clipRing(ring: Point[], rect: Rect): Point[] {
  const inside = fromPairs(clipPolygon(toPairs(ring), boxOf(rect)));
  return inside.length < 3 ? [] : [...inside, inside[0]];
}
