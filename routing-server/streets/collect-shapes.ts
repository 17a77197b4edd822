import type Database from 'better-sqlite3';

import {
  cellOf,
  fromWorld,
  isRoad,
  LINE_ZOOMS,
  MAX_ZOOM,
  MIN_ZOOM,
  type Point,
  type Rect,
  rectAround,
  type TileLayers,
  TOWN_ZOOMS,
  toWorld,
} from '@/features/regions/tile-format';
import type { LatLon } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

import { areaOf, lineOf, townOf } from './classes';
import { isClosed, joinLines } from './join-lines';
import { type Ring, seaRings } from './sea';
import { type ShapeStore, sideOf } from './shape-store';
import type { OsmObject, OsmRelation, OsmWay } from '../osm.types';

export type MapSource = {
  blocks: AsyncIterable<OsmObject[]> | Iterable<OsmObject[]>;
  /** Extracts may hold strays from the other side of the world. */
  belongs(place: LatLon): boolean;
  /** An even sample. */
  roads: LatLon[];
};

/** An area is left out of the zooms at which it is smaller than this share of a tile. */
const SMALLEST_AREA = 1 / 64;
const GREEN_ZOOM = 10;
/** About 20 km. */
const SEA_REACH = 1 / 1500;

function zoomOfArea({ class: areaClass }: TileLayers['areas'], ring: Point[]): number {
  if (areaClass === 'municipality') return MAX_ZOOM;
  const zoom = Math.ceil(Math.log2(SMALLEST_AREA / sideOf(rectAround(ring))));
  return clamp(zoom, areaClass === 'green' ? GREEN_ZOOM : MIN_ZOOM, MAX_ZOOM);
}

/** Puts the map's streets, water, woods and towns in the store. Returns where its roads are. */
export async function collectShapes(
  db: Database.Database,
  store: ShapeStore,
  { blocks, belongs, roads }: MapSource,
): Promise<{ rect: Rect; cells: number[] }> {
  db.exec(`
    CREATE TEMP TABLE nodes (id INTEGER PRIMARY KEY, x REAL, y REAL);
    CREATE TEMP TABLE ways (id INTEGER PRIMARY KEY, refs TEXT);
    CREATE TEMP TABLE town_names (name TEXT PRIMARY KEY);
  `);
  const addNode = db.prepare('INSERT OR REPLACE INTO nodes VALUES (?, ?, ?)');
  const addWay = db.prepare('INSERT OR REPLACE INTO ways VALUES (?, ?)');
  const addTownName = db.prepare('INSERT OR IGNORE INTO town_names VALUES (?)');
  const isTownName = db.prepare('SELECT 1 FROM town_names WHERE name = ?');
  const pointsOfWay = db.prepare<[number], Point>(
    `SELECT x, y FROM ways, json_each(refs) AS ref CROSS JOIN nodes ON nodes.id = ref.value
     WHERE ways.id = ?`,
  );
  const coastlines: Point[][] = [];
  const cells = new Set<number>();
  let roadCorners: Point[] = [];

  function lineOfWay(id: number): Point[] | null {
    const points = pointsOfWay.all(id);
    return points.length > 1 && belongs(fromWorld(points[0])) ? points : null;
  }

  function addArea(tags: TileLayers['areas'], { points, hole }: Ring): void {
    if (tags.class === 'municipality' && !isTownName.get(tags.name)) return;
    const shape = { layer: 'areas', tags: hole ? { ...tags, hole } : tags, points } as const;
    store.add(shape, zoomOfArea(tags, points));
  }

  function takeWay({ id, refs, tags = {} }: OsmWay): void {
    if (tags.building) return;
    addWay.run(id, JSON.stringify(refs));
    const [line, area, coast] = [lineOf(tags), areaOf(tags), tags.natural === 'coastline'];
    const points = (line || area || coast) && lineOfWay(id);
    if (!points) return;
    if (coast) coastlines.push(points);
    if (area && isClosed(points)) addArea(area, { points, hole: false });
    if (!line) return;
    store.add({ layer: 'lines', tags: line, points }, LINE_ZOOMS[line.class]);
    if (!isRoad(line.class)) return;
    for (const point of points) cells.add(cellOf(point));
    const { left, top, right, bottom } = rectAround([...roadCorners, ...points]);
    roadCorners = [
      { x: left, y: top },
      { x: right, y: bottom },
    ];
  }

  function takeRelation({ members, tags = {} }: OsmRelation): void {
    const area = areaOf(tags);
    if (!area) return;
    const ringsOf = (hole: boolean): Point[][] =>
      joinLines(
        members
          .filter(({ type, role }) => type === 'way' && (role === 'inner') === hole)
          .map(({ ref }) => lineOfWay(ref))
          .filter((line) => line !== null),
      );
    const outlines = ringsOf(false);
    // The extract has cut it, and a hole without its outline would be drawn filled.
    if (outlines.length === 0 || !outlines.every(isClosed)) return;
    for (const points of outlines) addArea(area, { points, hole: false });
    for (const points of ringsOf(true).filter(isClosed)) addArea(area, { points, hole: true });
  }

  for await (const block of blocks) {
    for (const object of block) {
      if (object.type === 'way') takeWay(object);
      else if (object.type === 'relation') takeRelation(object);
      else {
        const point = toWorld(object);
        addNode.run(object.id, point.x, point.y);
        const town = object.tags && townOf(object.tags);
        if (!town || !belongs(object)) continue;
        addTownName.run(town.name);
        store.add({ layer: 'towns', tags: town, points: [point] }, TOWN_ZOOMS[town.class]);
      }
    }
  }

  const frame = rectAround(roadCorners, SEA_REACH);
  for (const ring of seaRings(coastlines, frame, roads.filter(belongs).map(toWorld))) {
    addArea({ class: 'water' }, ring);
  }
  return { rect: rectAround(roadCorners), cells: [...cells].sort((a, b) => a - b) };
}
