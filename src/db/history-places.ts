import { sql } from 'drizzle-orm';

import type { LatLon } from '@/utils/geo';

import type { Database } from './database';
import { type Area, type ClipFilter, hasImpact, inScope } from './history-scope';
import { clips } from './schema';

/** Clips that start close together. Its place is their mean, and its area their box. */
export type StartGroup = LatLon &
  Area & {
    count: number;
    /** One of them. */
    clipId: string;
    /** The earliest and latest start on the clips' own clocks, in seconds from their 1970. */
    firstSec: number;
    lastSec: number;
    hasImpact: boolean;
  };

/** Cells of this size, counted from the south pole and the 180th meridian, within an area. */
export type Grid = { area: Area; cellLatDeg: number; cellLonDeg: number };

/** SQLite does the counting, so the JS thread's work depends on the grid and not on the library. */
export async function readStartGroups(
  { db }: Database,
  filter: ClipFilter,
  { area, cellLatDeg, cellLonDeg }: Grid,
): Promise<StartGroup[]> {
  const wallSec = sql`unixepoch(startedAt) + utcOffsetMin * 60`;
  const cells = db
    .select({
      cell: sql`json_object(
        'count', count(*), 'clipId', min(id), 'lat', avg(startLat), 'lon', avg(startLon),
        'south', min(startLat), 'north', max(startLat), 'west', min(startLon), 'east', max(startLon),
        'firstSec', min(${wallSec}), 'lastSec', max(${wallSec}),
        'hasImpact', json(iif(max(${hasImpact}), 'true', 'false')))`.as('cell'),
    })
    .from(clips)
    .where(inScope({ filter, area }))
    .groupBy(
      sql`cast((startLat + 90) / ${cellLatDeg} as integer)`,
      sql`cast((startLon + 180) / ${cellLonDeg} as integer)`,
    )
    .as('cells');
  const [{ json }] = await db
    .select({ json: sql<string>`json_group_array(json(cell))` })
    .from(cells);
  return JSON.parse(json);
}

export type StartExtent = {
  /** Places that span all the starts, from west to east. None when no clip has a position. */
  outline: LatLon[];
  withoutPosition: number;
};

export async function readStartExtent({ db }: Database, filter: ClipFilter): Promise<StartExtent> {
  // Counted eastwards from Greenwich too, so that a box over the 180th meridian stays small.
  const eastward = sql`startLon + 360 * (startLon < 0)`;
  const [box] = await db
    .select({
      withoutPosition: sql<number>`count(*) - count(startLat)`,
      south: sql<number | null>`min(startLat)`,
      north: sql<number>`max(startLat)`,
      west: sql<number>`min(startLon)`,
      east: sql<number>`max(startLon)`,
      eastwardWest: sql<number>`min(${eastward})`,
      eastwardEast: sql<number>`max(${eastward})`,
    })
    .from(clips)
    .where(inScope({ filter }));
  const { withoutPosition, south, north, eastwardWest, eastwardEast } = box;
  if (south === null) return { outline: [], withoutPosition };
  const [west, east] =
    eastwardEast - eastwardWest < box.east - box.west
      ? [eastwardWest, eastwardEast]
      : [box.west, box.east];
  return { outline: outlineOf({ south, north, west, east }), withoutPosition };
}

/** Its middle comes first, from which a view counts the short way to each side. */
export function outlineOf({ south, north, west, east }: Area): LatLon[] {
  return [
    { lat: south, lon: (west + east) / 2 },
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}
