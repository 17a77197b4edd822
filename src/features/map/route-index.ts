import Flatbush from 'flatbush';

import { type LatLon, turnDeg } from '@/utils/geo';

import { toPlace, type Viewport } from './viewport';

const PIECE_POINTS = 32;

const indexes = new WeakMap<LatLon[], Flatbush>();

/** The box of each piece of a route. Longitudes count east of its start, across the date line too. */
function indexRoute(route: LatLon[]): Flatbush {
  const index = new Flatbush(Math.ceil(route.length / PIECE_POINTS));
  for (let from = 0; from < route.length; from += PIECE_POINTS) {
    const points = route.slice(from, from + PIECE_POINTS + 1);
    const lats = points.map(({ lat }) => lat);
    const lons = points.map(({ lon }) => turnDeg(route[0].lon, lon));
    index.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
  }
  index.finish();
  indexes.set(route, index);
  return index;
}

/** The parts of a route that may cross a north-up view. Only a route's first look-up walks all of it. */
export function routeNear(route: LatLon[], viewport: Viewport): LatLon[][] {
  if (route.length === 0) return [];
  // A view's width to spare on each side covers the map while it glides there.
  const { center, width, height, scale } = viewport;
  const [north, south] = [-height, 2 * height].map((y) => toPlace(viewport, { x: 0, y }).lat);
  const [eastward, reachDeg] = [turnDeg(route[0].lon, center.lon), (1.5 * width) / scale];
  const pieces = (indexes.get(route) ?? indexRoute(route))
    .search(eastward - reachDeg, south, eastward + reachDeg, north)
    .sort((a, b) => a - b);
  const starts = pieces.filter((piece, at) => pieces[at - 1] !== piece - 1);
  const ends = pieces.filter((piece, at) => pieces[at + 1] !== piece + 1);
  return starts.map((start, at) =>
    route.slice(start * PIECE_POINTS, (ends[at] + 1) * PIECE_POINTS + 1),
  );
}
