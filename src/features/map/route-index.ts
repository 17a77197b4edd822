import { type LatLon, turnDeg } from '@/utils/geo';

import { toPlace, type Viewport } from './viewport';

const LEAF_POINTS = 32;

/** The points `from` to `to` and their box. Longitudes count east of the route's start. */
type Branch = {
  from: number;
  to: number;
  west: number;
  east: number;
  south: number;
  north: number;
  halves: [Branch, Branch] | null;
};

type RouteIndex = (viewport: Viewport) => LatLon[][];

function branchOf(route: LatLon[], from: number, to: number): Branch {
  if (to - from > LEAF_POINTS) {
    const middle = (from + to) >> 1;
    const [one, other] = [branchOf(route, from, middle), branchOf(route, middle, to)];
    return {
      from,
      to,
      west: Math.min(one.west, other.west),
      east: Math.max(one.east, other.east),
      south: Math.min(one.south, other.south),
      north: Math.max(one.north, other.north),
      halves: [one, other],
    };
  }
  const points = route.slice(from, to + 1);
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => turnDeg(route[0].lon, lon));
  return {
    from,
    to,
    west: Math.min(...lons),
    east: Math.max(...lons),
    south: Math.min(...lats),
    north: Math.max(...lats),
    halves: null,
  };
}

function indexRoute(route: LatLon[]): RouteIndex {
  if (!route.length) return () => [];
  const root = branchOf(route, 0, route.length - 1);
  return (viewport) => {
    // A view's width to spare on each side covers the map while it glides there.
    const { center, width, height, scale } = viewport;
    const [north, south] = [-height, 2 * height].map((y) => toPlace(viewport, { x: 0, y }).lat);
    const eastward = turnDeg(route[0].lon, center.lon);
    const reachDeg = (1.5 * width) / scale;
    const spans: { from: number; to: number }[] = [];

    function visit(branch: Branch): void {
      if (branch.south > north || branch.north < south) return;
      if (branch.west > eastward + reachDeg || branch.east < eastward - reachDeg) return;
      const last = spans[spans.length - 1];
      if (branch.halves) branch.halves.forEach(visit);
      else if (last?.to === branch.from) last.to = branch.to;
      else spans.push({ from: branch.from, to: branch.to });
    }

    visit(root);
    return spans.map(({ from, to }) => route.slice(from, to + 1));
  };
}

const indexes = new WeakMap<LatLon[], RouteIndex>();

/** The parts of a route that may cross a view. Only a route's first look-up walks all of it. */
export function routeNear(route: LatLon[], viewport: Viewport): LatLon[][] {
  const index = indexes.get(route) ?? indexRoute(route);
  indexes.set(route, index);
  return index(viewport);
}
