import QuickLRU from 'quick-lru';

import type { SqlDriver } from '@/db/sql-driver';
import type { Box, LatLon } from '@/utils/geo';
import { createPacer } from '@/utils/pacing';
import { createSerialQueue } from '@/utils/serial-queue';

import { decodeTile, type TileContent } from './decode-tile';
import { overlap, type Rect, rectAround, tileRow, toWorld } from './tile-format';

export type Tile = TileContent & { x: number; y: number };

/** The streets of all regions. */
export type StreetMap = {
  isEmpty: boolean;
  covers(place: LatLon): boolean;
  /** The tiles that touch a part of the world square. Where regions meet, there is one of each. */
  tilesIn(rect: Rect, zoom: number): Promise<Tile[]>;
};

export type MapFile = {
  bounds: Box;
  covers(place: LatLon): boolean;
  tiles: Pick<SqlDriver, 'query'>;
};

/** The cache holds up to twice this many, which is several screens. */
const CACHED_TILES = 24;
/** Tiles go on a little beyond a region's last road. */
const OVERHANG_TILES = 3;
const SELECT_TILE =
  'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';

export function createStreetMap(files: MapFile[]): StreetMap {
  const cache = new QuickLRU<string, Promise<Tile | null>>({ maxSize: CACHED_TILES });
  // One at a time, so that decodings never add up to one long stall.
  const inTurn = createSerialQueue();
  const pacer = createPacer();

  async function read(file: number, zoom: number, x: number, y: number): Promise<Tile | null> {
    const [row] = await files[file].tiles.query(SELECT_TILE, [zoom, x, tileRow(zoom, y)]);
    const bytes = row?.[0] as unknown as Uint8Array | undefined;
    return bytes ? { x, y, ...(await inTurn(() => decodeTile(bytes, pacer))) } : null;
  }

  function tileAt(...address: Parameters<typeof read>): Promise<Tile | null> {
    const key = address.join();
    const tile =
      cache.get(key) ??
      read(...address).catch((error) => {
        cache.delete(key);
        throw error;
      });
    cache.set(key, tile);
    return tile;
  }

  return {
    isEmpty: files.length === 0,
    covers: (place) => files.some((file) => file.covers(place)),
    async tilesIn(rect, zoom) {
      const count = 2 ** zoom;
      const wanted: Promise<Tile | null>[] = [];
      files.forEach(({ bounds: { west, south, east, north } }, file) => {
        const corners = [toWorld({ lat: north, lon: west }), toWorld({ lat: south, lon: east })];
        if (!overlap(rect, rectAround(corners, OVERHANG_TILES / count))) return;
        for (let y = Math.floor(rect.top * count); y <= rect.bottom * count; y++) {
          for (let x = Math.floor(rect.left * count); x <= rect.right * count; x++) {
            wanted.push(tileAt(file, zoom, x, y));
          }
        }
      });
      return (await Promise.all(wanted)).filter((tile) => tile !== null);
    },
  };
}
