import { and, asc, desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import { type LatLon, TRUSTED_ACCURACY_M } from '@/utils/geo';

import type { Database } from './database';
import { inScope, isListed, type Scope } from './history-scope';
import { type Clip, clips } from './schema';

export const PAGE_CLIPS = 40;

/** A place in the order of recording. The row's number parts clips that share a `seq`. */
export type Cursor = { seq: number; rowid: number };

export type ListedClip = Clip &
  Cursor & {
    /** Of its strongest impact. */
    impactG: number | null;
  };

type Stamp = Pick<Clip, 'startedAt' | 'utcOffsetMin'>;

/** Over all of a trip's clips that are left, in scope or not. */
export type TripSummary = {
  id: string;
  first: Stamp;
  last: Stamp & Pick<Clip, 'durationSec'>;
  /** On the trip's timeline, breaks included. */
  lengthSec: number;
  distanceM: number;
  sizeBytes: number;
  clipCount: number;
  inScopeCount: number;
  /** Where its track begins and ends. Null without GPS. */
  from: LatLon | null;
  to: LatLon | null;
};

/** `around` gives a clip and a page on each side of it; null gives the newest clips. */
export type PageRequest = { side: 'older' | 'newer' | 'around'; of: Cursor } | null;

export type ClipPage = {
  /** Newest first. */
  clips: ListedClip[];
  trips: TripSummary[];
  older: PageRequest | undefined;
  newer: PageRequest | undefined;
};

export const ROWID = sql<number>`clips.rowid`;

const LISTED_CLIP = {
  ...getTableColumns(clips),
  rowid: ROWID,
  impactG: sql<
    number | null
  >`(select max(peakG) from g_events where clipId = clips.id and kind = 'impact')`,
};

/** It walks an index from the cursor, so a page costs the same in any library. */
function readRun(
  { db }: Database,
  scope: Scope,
  comparison: '<' | '<=' | '>',
  cursor?: Cursor,
): Promise<ListedClip[]> {
  const direction = comparison === '>' ? asc : desc;
  const beyond =
    cursor && sql`(clips.seq, clips.rowid) ${sql.raw(comparison)} (${cursor.seq}, ${cursor.rowid})`;
  return db
    .select(LISTED_CLIP)
    .from(clips)
    .where(and(inScope(scope), beyond))
    .orderBy(direction(clips.seq), direction(ROWID))
    .limit(PAGE_CLIPS);
}

/** A JSON object that is made from the trip's first or last clip with `condition`. */
function atEnd<T>(end: 'first' | 'last', object: string, condition = '1'): SQL<T> {
  return sql
    .raw(
      `(select ${object} from clips own
        where own.tripId = clips.tripId and not own.pending and not own.deleting and ${condition}
        order by own.seq ${end === 'first' ? 'asc' : 'desc'}, own.recoveredAs is not null limit 1)`,
    )
    .mapWith((text: string): T => JSON.parse(text));
}

const STAMP = `json_object('startedAt', startedAt, 'utcOffsetMin', utcOffsetMin, 'durationSec', durationSec)`;
const HAS_TRACK = 'own.startLat is not null and own.recoveredAs is null';

function readTrips({ db }: Database, scope: Scope, ids: string[]): Promise<TripSummary[]> {
  return db
    .select({
      id: clips.tripId,
      first: atEnd<TripSummary['first']>('first', STAMP),
      last: atEnd<TripSummary['last']>('last', STAMP),
      lengthSec: sql<number>`max(tripSec + durationSec) - min(tripSec)`,
      distanceM: sql<number>`total(distanceM)`,
      sizeBytes: sql<number>`total(sizeBytes)`,
      clipCount: sql<number>`count(*)`,
      inScopeCount: sql<number>`count(*) filter (where ${inScope(scope)})`,
      from: atEnd<LatLon | null>(
        'first',
        `json_object('lat', startLat, 'lon', startLon)`,
        HAS_TRACK,
      ),
      to: atEnd<LatLon | null>(
        'last',
        `(select json_object('lat', lat, 'lon', lon) from track_points
          where clipId = own.id and not impossible and coalesce(accuracyM, 0) <= ${TRUSTED_ACCURACY_M}
          order by tSec desc limit 1)`,
        HAS_TRACK,
      ),
    })
    .from(clips)
    .where(and(isListed, inArray(clips.tripId, ids)))
    .groupBy(clips.tripId);
}

export async function readClipPage(
  database: Database,
  scope: Scope,
  request: PageRequest,
): Promise<ClipPage> {
  const { side = 'older', of: cursor } = request ?? {};
  const newer = side === 'older' ? [] : await readRun(database, scope, '>', cursor);
  const older =
    side === 'newer' ? [] : await readRun(database, scope, side === 'older' ? '<' : '<=', cursor);
  const page = [...newer.reverse(), ...older];

  function beyond(clip: ListedClip | undefined, side: 'older' | 'newer'): PageRequest | undefined {
    return clip && { side, of: { seq: clip.seq, rowid: clip.rowid } };
  }
  return {
    clips: page,
    trips: await readTrips(database, scope, [...new Set(page.map(({ tripId }) => tripId))]),
    newer: newer.length === PAGE_CLIPS ? beyond(page[0], 'newer') : undefined,
    older:
      side === 'newer'
        ? cursor && { side: 'older', of: page.at(-1) ?? { ...cursor, rowid: cursor.rowid + 1 } }
        : beyond(older[PAGE_CLIPS - 1], 'older'),
  };
}

/** Each clip in scope, of one trip or of all, as its id and its trip's id. */
export async function readClipIds(
  { db }: Database,
  scope: Scope,
  tripId?: string,
): Promise<[clipId: string, tripId: string][]> {
  const [{ pairs }] = await db
    .select({ pairs: sql<string>`json_group_array(json_array(id, tripId))` })
    .from(clips)
    .where(and(inScope(scope), tripId === undefined ? undefined : eq(clips.tripId, tripId)));
  return JSON.parse(pairs);
}
