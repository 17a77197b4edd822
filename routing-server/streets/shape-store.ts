import type Database from 'better-sqlite3';

import {
  MAX_ZOOM,
  type Point,
  type Rect,
  rectAround,
  type TileLayers,
} from '@/features/regions/tile-format';

import { clipRing, fromPairs, toPairs } from './clip';

export type Shape = {
  [Layer in keyof TileLayers]: { layer: Layer; tags: TileLayers[Layer]; points: Point[] };
}[keyof TileLayers];

export type ShapeStore = {
  add(shape: Shape, fromZoom: number): void;
  within(rect: Rect, zoom: number): Iterable<Shape>;
  hasLine(rect: Rect): boolean;
};

/** A larger ring is stored in pieces, so that no tile has to read a whole sea. */
const MAX_RING_POINTS = 500;
const SMALLEST_PIECE = 2 ** -MAX_ZOOM;
const IN_RECT = 'x0 <= @right AND x1 >= @left AND y0 <= @bottom AND y1 >= @top';

function halves(rect: Rect): Rect[] {
  const [x, y] = [(rect.left + rect.right) / 2, (rect.top + rect.bottom) / 2];
  const wide = rect.right - rect.left > rect.bottom - rect.top;
  return [
    wide ? { ...rect, right: x } : { ...rect, bottom: y },
    wide ? { ...rect, left: x } : { ...rect, top: y },
  ];
}

export const sideOf = ({ left, top, right, bottom }: Rect): number =>
  Math.max(right - left, bottom - top);

/** All that the tiles will show, on disk and indexed by place and zoom. */
export function createShapeStore(db: Database.Database): ShapeStore {
  db.exec(`
    CREATE TEMP TABLE shapes (id INTEGER PRIMARY KEY, layer TEXT, tags TEXT, pairs TEXT);
    CREATE VIRTUAL TABLE temp.extents USING rtree(id, x0, x1, y0, y1, z0, z1);
  `);
  const addShape = db.prepare('INSERT INTO shapes VALUES (NULL, ?, ?, ?)');
  const addExtent = db.prepare(
    `INSERT INTO extents VALUES (@id, @left, @right, @top, @bottom, @fromZoom, ${MAX_ZOOM + 1})`,
  );
  const found = `FROM extents CROSS JOIN shapes USING (id) WHERE ${IN_RECT}`;
  const select = db.prepare<object, { layer: string; tags: string; pairs: string }>(
    `SELECT layer, tags, pairs ${found} AND z0 <= @zoom`,
  );
  const anyLine = db.prepare(`SELECT 1 ${found} AND layer = 'lines' LIMIT 1`);

  function add(shape: Shape, fromZoom: number): void {
    const { layer, tags, points } = shape;
    if (points.length === 0) return;
    const rect = rectAround(points);
    if (layer === 'areas' && points.length > MAX_RING_POINTS && sideOf(rect) > SMALLEST_PIECE) {
      for (const half of halves(rect)) add({ ...shape, points: clipRing(points, half) }, fromZoom);
      return;
    }
    const row = addShape.run(layer, JSON.stringify(tags), JSON.stringify(toPairs(points)));
    addExtent.run({ ...rect, id: row.lastInsertRowid, fromZoom });
  }

  return {
    add,
    hasLine: (rect) => anyLine.get(rect) !== undefined,
    *within(rect, zoom) {
      for (const { layer, tags, pairs } of select.iterate({ ...rect, zoom })) {
        yield { layer, tags: JSON.parse(tags), points: fromPairs(JSON.parse(pairs)) } as Shape;
      }
    },
  };
}
