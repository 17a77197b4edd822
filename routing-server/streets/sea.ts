import { type Point, type Rect, winding } from '@/features/regions/tile-format';

import { clipLine, clipRing } from './clip';
import { isClosed, joinLines } from './join-lines';

export type Ring = { points: Point[]; hole: boolean };

/** Bridges and quays put a few roads in the sea. A broken coastline puts many there. */
const MAX_SHARE_OF_ROADS_AT_SEA = 0.15;
const ROADS_TRIED = 100;

/** A point of the frame's edge, and how far clockwise from the top left it is, at 1 a side. */
type EdgePoint = { point: Point; along: number };

function onNearestEdge({ x, y }: Point, { left, top, right, bottom }: Rect): EdgePoint {
  const [across, down] = [(x - left) / (right - left), (y - top) / (bottom - top)];
  const edges = [
    { away: y - top, point: { x, y: top }, along: across },
    { away: right - x, point: { x: right, y }, along: 1 + down },
    { away: bottom - y, point: { x, y: bottom }, along: 3 - across },
    { away: x - left, point: { x: left, y }, along: 4 - down },
  ];
  return edges.reduce((best, edge) => (edge.away < best.away ? edge : best));
}

/** Leads each coast's ends to the frame, and goes clockwise along that to the next coast. */
function closeAlongFrame(coasts: Point[][], frame: Rect, corners: Point[]): Point[][] {
  const pieces = coasts.map((line) => ({
    line,
    start: onNearestEdge(line[0], frame),
    end: onNearestEdge(line[line.length - 1], frame),
  }));
  const unused = new Set(pieces);
  const rings: Point[][] = [];
  for (const first of unused) {
    const parts: Point[][] = [];
    for (let piece = first; unused.delete(piece);) {
      const { start, line, end } = piece;
      const ahead = (along: number): number => (along - end.along + 4) % 4;
      piece = [...unused, first].reduce((best, other) =>
        ahead(other.start.along) < ahead(best.start.along) ? other : best,
      );
      const passed = [1, 2, 3, 4]
        .map((step) => (Math.floor(end.along) + step) % 4)
        .filter((corner) => ahead(corner) < ahead(piece.start.along));
      parts.push([start.point], line, [end.point, ...passed.map((corner) => corners[corner])]);
    }
    rings.push([...parts.flat(), first.start.point]);
  }
  return rings;
}

function runsClockwise(ring: Point[]): boolean {
  const area = ring.reduce((sum, { x, y }, index) => {
    const before = ring.at(index - 1)!;
    return sum + (before.x - x) * (before.y + y - 2 * ring[0].y);
  }, 0);
  return area > 0;
}

/**
 * The sea within `frame`. A map has only coastlines, with the water on their right, and an extract
 * cuts them off. Where the result would flood the `roads`, there is no sea.
 */
export function seaRings(coastlines: Point[][], frame: Rect, roads: Point[]): Ring[] {
  const lines = joinLines(coastlines, { directed: true });
  const { left, top, right, bottom } = frame;
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  const coasts = lines.filter((line) => !isClosed(line)).flatMap((line) => clipLine(line, frame));
  const rings = [
    ...(coasts.length ? closeAlongFrame(coasts, frame, corners) : [[...corners, corners[0]]]),
    ...lines.filter(isClosed).map((ring) => clipRing(ring, frame)),
  ].filter((ring) => ring.length > 0);

  const stride = Math.ceil(roads.length / ROADS_TRIED);
  const tried = roads.filter((_, index) => index % stride === 0);
  const flooded = tried.filter((road) => rings.reduce((sum, ring) => sum + winding(ring, road), 0));
  if (flooded.length > tried.length * MAX_SHARE_OF_ROADS_AT_SEA) return [];
  return rings.map((points) => ({ points, hole: !runsClockwise(points) }));
}
