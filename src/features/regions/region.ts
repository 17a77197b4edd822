import type { MediaFiles } from '@/device/files/files.types';
import type { RegionDatabase, RegionDevice } from '@/device/regions/region-device.types';
import { readPlaceAnswer } from '@/features/routing/place-answer';
import { createPlaceSearch } from '@/features/routing/place-search';
import type { Place } from '@/features/routing/routing.types';
import { PlainError } from '@/utils/errors';
import type { LatLon } from '@/utils/geo';

import { type Manifest, MAP_FILE, PLACES_FILE } from './region-format';
import type { MapFile } from './street-map';
import { cellOf, toWorld } from './tile-format';

export const REGIONS_FOLDER = 'regions';
export const MAX_RESULTS = 12;

export type RegionFiles = Pick<
  MediaFiles,
  'size' | 'write' | 'readText' | 'remove' | 'list' | 'freeBytes'
>;

/** An unpacked region. Its databases open when they are first needed. */
export type Region = MapFile & {
  id: string;
  folder: string;
  manifest: Manifest;
  search(text: string, near?: LatLon): Promise<Place[]>;
  close(): Promise<void>;
};

export const folderOf = (id: string): string => `${REGIONS_FOLDER}/${id}`;

export function openRegion(device: RegionDevice, id: string, manifest: Manifest): Region {
  const folder = folderOf(id);
  const databases = new Map<string, Promise<RegionDatabase>>();
  const queries = new Set<Promise<unknown>>();
  let closed = false;

  const database = (file: string): Pick<RegionDatabase, 'query'> => ({
    async query(sql, params) {
      // A view or an export may still hold a region that has been removed.
      if (closed) return [];
      const opened = databases.get(file) ?? device.openDatabase(`${folder}/${file}`);
      databases.set(file, opened);
      const rows = opened.then(
        ({ query }) => query(sql, params),
        (error) => {
          databases.delete(file);
          throw error;
        },
      );
      queries.add(rows);
      return rows.finally(() => queries.delete(rows));
    },
  });

  const cells = new Set(manifest.cells);
  const countryNames = manifest.countries.flatMap(({ names }) => names);
  const find = createPlaceSearch(database(PLACES_FILE), countryNames);
  return {
    id,
    folder,
    manifest,
    bounds: manifest.bounds,
    covers: (place) => cells.has(cellOf(toWorld(place))),
    tiles: database(MAP_FILE),
    search: (text, near) =>
      find(text, { limit: MAX_RESULTS, near }).then(readPlaceAnswer, (cause) => {
        throw new PlainError(`${manifest.name} could not be searched. Install it again.`, {
          cause,
        });
      }),
    async close() {
      closed = true;
      await Promise.allSettled(queries);
      for (const opened of databases.values()) await (await opened).close();
      databases.clear();
    },
  };
}
