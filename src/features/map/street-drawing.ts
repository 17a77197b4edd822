import type { ThemeColor } from '@/constants/theme';
import { type Outline, pointsOf } from '@/features/regions/decode-tile';
import type { StreetMap, Tile } from '@/features/regions/street-map';
import {
  EXTENT,
  fromWorld,
  MAX_ZOOM,
  MIN_ZOOM,
  overlap,
  type Point,
  type Rect,
  rectAround,
  TOWN_ZOOMS,
  toWorld,
} from '@/features/regions/tile-format';
import { clamp } from '@/utils/numbers';
import { createPacer } from '@/utils/pacing';

import { type Label, labelsAlong, labelWidthPx, placeLabels } from './street-labels';
import { LINE_CLASSES, LINE_STYLES, widthFactor } from './street-style';
import { cornersOf, metresPerPx, type Pixel, toPixel, type Viewport } from './viewport';

/** Filled, or with a `width` stroked with round caps and joins. */
export type StreetPath = { d: string; color: ThemeColor; width?: number; opacity?: number };

/** What one view shows of a region. */
export type StreetDrawing = {
  viewport: Viewport;
  /** An SVG transform from the paths' units to the view's pixels. */
  transform: string;
  /** From the bottom up. */
  paths: StreetPath[];
  /** In the view's pixels. */
  labels: Label[];
};

/** A tile is shown from this wide to twice that. */
const TILE_PX = 320;
const EDGE_PX = 1;
const TUNNEL_OPACITY = 0.45;
const OVERDRAW_PX = 16;
const STREET_NAMES_MAX_M_PER_PX = 7;
const TOWN_NAMES_MIN_M_PER_PX = 2;
/** Above every street's. */
const TOWN_RANK = 100;

/** The tiles of one zoom as one plane, in their units, from the corner of the first in view. */
type Plane = { zoom: number; first: Point; inView: Rect; matrix: number[]; unitPx: number };

function planeOf(viewport: Viewport): Plane | null {
  const { scale } = viewport;
  const wanted = Math.floor(Math.log2((360 * scale) / TILE_PX));
  if (wanted < MIN_ZOOM - 1) return null;
  const zoom = clamp(wanted, MIN_ZOOM, MAX_ZOOM);
  const count = 2 ** zoom;
  const centre = toWorld(viewport.center);
  const corners = cornersOf(viewport)
    .map(toWorld)
    .map(({ x, y }) => {
      // A view across the date line stays in one piece.
      return { x: x - Math.round(x - centre.x), y };
    });
  const inView = rectAround(corners, OVERDRAW_PX / (360 * scale));
  const first = { x: Math.floor(inView.left * count), y: Math.floor(inView.top * count) };
  const [origin, next] = [0, 1].map((tiles) =>
    toPixel(viewport, fromWorld({ x: (first.x + tiles) / count, y: first.y / count })),
  );
  const [cos, sin] = [(next.x - origin.x) / EXTENT, (next.y - origin.y) / EXTENT];
  const matrix = [cos, sin, -sin, cos, origin.x, origin.y];
  return { zoom, first, inView, matrix, unitPx: Math.hypot(cos, sin) };
}

/** One tile's place on the plane. */
function placementOf({ zoom, first, inView, matrix }: Plane, tile: Tile) {
  const [dx, dy] = [(tile.x - first.x) * EXTENT, (tile.y - first.y) * EXTENT];
  const [a, b, c, d, e, f] = matrix;
  const units = (world: number, tiles: number): number => (world * 2 ** zoom - tiles) * EXTENT;
  return {
    inView: {
      left: units(inView.left, tile.x),
      right: units(inView.right, tile.x),
      top: units(inView.top, tile.y),
      bottom: units(inView.bottom, tile.y),
    },
    pathOf: ({ start, steps }: Outline): string => `M${start.x + dx} ${start.y + dy}l${steps}`,
    pixelOf: ({ x, y }: Point): Pixel => ({
      x: a * (x + dx) + c * (y + dy) + e,
      y: b * (x + dx) + d * (y + dy) + f,
    }),
  };
}

/** `data` has a path for each class, and one for its tunnels. */
function pathsOf(data: Map<string, string[]>, mPerPx: number, unitPx: number): StreetPath[] {
  const strokes = (tunnel: boolean, edges: boolean): Partial<StreetPath>[] =>
    LINE_CLASSES.map((lineClass) => {
      const { color, edge, px } = LINE_STYLES[lineClass];
      const widthPx = Math.max(0.8, px * widthFactor(mPerPx));
      return {
        d: data.get(tunnel ? `${lineClass} tunnel` : lineClass)?.join(''),
        color: edges ? edge : color,
        width: (widthPx + (edges ? 2 * clamp(widthPx / 4, EDGE_PX / 2, EDGE_PX) : 0)) / unitPx,
        ...(tunnel && { opacity: TUNNEL_OPACITY }),
      };
    });
  const fills = strokes(false, false);
  const isRoad = (index: number): boolean => 'edge' in LINE_STYLES[LINE_CLASSES[index]];
  const paths: Partial<StreetPath>[] = [
    { d: data.get('green')?.join(''), color: 'mapGreen' },
    { d: data.get('water')?.join(''), color: 'mapWater' },
    ...strokes(true, true),
    ...fills.filter((_, index) => !isRoad(index)),
    ...strokes(false, true),
    ...fills.filter((_, index) => isRoad(index)),
  ];
  return paths.filter((path): path is StreetPath => Boolean(path.d && path.color));
}

/**
 * The streets, water, woods and names in a view, or null where no region has any. The work follows
 * what is in view, and never holds the thread for long.
 */
export async function drawStreets(
  map: StreetMap,
  viewport: Viewport,
): Promise<StreetDrawing | null> {
  // Before the tiles, so that the time to decode them counts towards its first slice.
  const pacer = createPacer();
  const plane = planeOf(viewport);
  const tiles = plane ? await map.tilesIn(plane.inView, plane.zoom) : [];
  if (!plane || tiles.length === 0) return null;

  if (pacer.due()) await pacer.rest();
  const mPerPx = metresPerPx(viewport);
  const data = new Map<string, string[]>();
  const append = (key: string, d: string): unknown => data.get(key)?.push(d) ?? data.set(key, [d]);
  const names: { rank: number; labels(): Label[] }[] = [];

  for (const tile of tiles) {
    const { inView, pathOf, pixelOf } = placementOf(plane, tile);
    for (const area of tile.areas) if (overlap(inView, area)) append(area.class, pathOf(area));
    for (const { name, class: townClass, start } of tile.towns) {
      if (mPerPx < TOWN_NAMES_MIN_M_PER_PX) break;
      const label: Label = { ...pixelOf(start), text: name, kind: 'town', angleRad: 0 };
      names.push({ rank: TOWN_RANK - TOWN_ZOOMS[townClass], labels: () => [label] });
    }
    for (const line of tile.lines) {
      if (!overlap(inView, line) || mPerPx > (LINE_STYLES[line.class].maxMPerPx ?? Infinity))
        continue;
      if (pacer.due()) await pacer.rest();
      append(line.tunnel ? `${line.class} tunnel` : line.class, pathOf(line));
      const { name } = line;
      if (!name || line.tunnel || mPerPx > STREET_NAMES_MAX_M_PER_PX) continue;
      const span = Math.hypot(line.right - line.left, line.bottom - line.top);
      if (span * plane.unitPx < labelWidthPx(name, 'street') / 2) continue;
      // By class, and within one the longest first.
      const rank = LINE_CLASSES.indexOf(line.class) + span / (2 * EXTENT);
      names.push({ rank, labels: () => labelsAlong(pointsOf(line).map(pixelOf), name) });
    }
  }

  if (pacer.due()) await pacer.rest();
  const groups = names.sort((a, b) => b.rank - a.rank).map(({ labels }) => labels);
  return {
    viewport,
    transform: `matrix(${plane.matrix.map((value) => value.toFixed(6)).join(' ')})`,
    paths: pathsOf(data, mPerPx, plane.unitPx),
    labels: await placeLabels(groups, viewport, pacer),
  };
}
