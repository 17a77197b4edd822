import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import Database from 'better-sqlite3';
import simplify from 'simplify-js';

import { MAP_CREDIT } from '@/features/regions/region-format';
import {
  EXTENT,
  fromWorld,
  MAX_ZOOM,
  MIN_ZOOM,
  type Point,
  type Rect,
  tileRow,
} from '@/features/regions/tile-format';
import type { Box } from '@/utils/geo';

import { toPairs } from './clip';
import { collectShapes, type MapSource } from './collect-shapes';
import { joinLines } from './join-lines';
import { createShapeStore, type Shape, type ShapeStore } from './shape-store';

const BUFFER_UNITS = 16;
/** The last zoom is shown far larger than the others. */
const toleranceUnits = (zoom: number): number => (zoom === MAX_ZOOM ? 1 : 4);
const NAMES_ZOOM = 12;
/** No tile is written further than this many tiles from any street, such as in the open sea. */
const REACH_TILES = 2;

const SCHEMA = `
  PRAGMA journal_mode = OFF;
  CREATE TABLE metadata (name TEXT, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
`;

type Address = { zoom: number; x: number; y: number };

function rectOf({ zoom, x, y }: Address, marginTiles: number): Rect {
  const side = 2 ** -zoom;
  return {
    left: (x - marginTiles) * side,
    top: (y - marginTiles) * side,
    right: (x + 1 + marginTiles) * side,
    bottom: (y + 1 + marginTiles) * side,
  };
}

/** A street is many short ways. Joined, they take less room, and a name fits along them. */
function shapesOf(store: ShapeStore, address: Address): Shape[] {
  const { zoom } = address;
  const shapes: Shape[] = [];
  const lines = new Map<string, Point[][]>();
  for (const shape of store.within(rectOf(address, BUFFER_UNITS / EXTENT), zoom)) {
    const points = simplify(shape.points, toleranceUnits(zoom) / EXTENT / 2 ** zoom, true);
    if (shape.layer !== 'lines') shapes.push({ ...shape, points });
    else {
      const key = JSON.stringify(
        zoom < NAMES_ZOOM ? { ...shape.tags, name: undefined } : shape.tags,
      );
      if (!lines.get(key)?.push(points)) lines.set(key, [points]);
    }
  }
  for (const [key, ways] of lines) {
    for (const points of joinLines(ways)) {
      shapes.push({ layer: 'lines', tags: JSON.parse(key), points });
    }
  }
  return shapes;
}

function featureOf({ layer, tags, points }: Shape): GeoJSON.Feature {
  const pairs = toPairs(points);
  const geometries = {
    lines: { type: 'LineString', coordinates: pairs },
    areas: { type: 'Polygon', coordinates: [pairs] },
    towns: { type: 'Point', coordinates: pairs[0] },
  } satisfies Record<string, GeoJSON.Geometry>;
  return { type: 'Feature', properties: tags, geometry: geometries[layer] };
}

function encodeTile(shapes: Shape[], { zoom, x, y }: Address): Uint8Array {
  const options = {
    coordinates: 'unitSquare',
    clip: true,
    extent: EXTENT,
    buffer: BUFFER_UNITS,
    tolerance: toleranceUnits(zoom),
    maxZoom: MAX_ZOOM + 1,
  } as const;
  const layers = [...new Set(shapes.map(({ layer }) => layer))].map((name) => {
    const features = shapes.filter(({ layer }) => layer === name).map(featureOf);
    return [
      name,
      geoJSONToTile({ type: 'FeatureCollection', features }, zoom, x, y, options),
    ] as const;
  });
  const filled = layers.filter(([, tile]) => tile.features.length > 0);
  return fromGeojsonVt(Object.fromEntries(filled), { version: 2, extent: EXTENT });
}

/**
 * Writes the map's vector tiles to a new MBTiles file, and returns where its roads are. The
 * shapes wait in temporary tables on disk, and one tile's are in memory at a time.
 */
export async function writeTiles(
  source: MapSource,
  file: string,
  onProgress: (tiles: number) => void,
): Promise<{ bounds: Box; cells: number[] }> {
  const db = new Database(file);
  try {
    db.exec(`${SCHEMA} BEGIN`);
    const store = createShapeStore(db);
    const { rect: roads, cells } = await collectShapes(db, store, source);

    const addTile = db.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
    const waiting: Address[] = [{ zoom: 0, x: 0, y: 0 }];
    for (let address, count = 0; (address = waiting.pop());) {
      const { zoom, x, y } = address;
      if (!store.hasLine(rectOf(address, REACH_TILES))) continue;
      for (const quarter of zoom < MAX_ZOOM ? [0, 1, 2, 3] : []) {
        waiting.push({ zoom: zoom + 1, x: 2 * x + (quarter & 1), y: 2 * y + (quarter >> 1) });
      }
      const tile = zoom < MIN_ZOOM ? null : encodeTile(shapesOf(store, address), address);
      if (!tile?.length) continue;
      addTile.run(zoom, x, tileRow(zoom, y), tile);
      onProgress(++count);
      // Lets Ctrl+C through.
      await new Promise(setImmediate);
    }

    const { lat: north, lon: west } = fromWorld({ x: roads.left, y: roads.top });
    const { lat: south, lon: east } = fromWorld({ x: roads.right, y: roads.bottom });
    const addFact = db.prepare('INSERT INTO metadata VALUES (?, ?)');
    const facts = {
      name: 'Streets',
      format: 'pbf',
      compression: 'none',
      minzoom: MIN_ZOOM,
      maxzoom: MAX_ZOOM,
      bounds: [west, south, east, north],
      attribution: MAP_CREDIT,
    };
    for (const [name, value] of Object.entries(facts)) addFact.run(name, String(value));
    db.exec('COMMIT');
    return { bounds: { west, south, east, north }, cells };
  } finally {
    db.close();
  }
}
