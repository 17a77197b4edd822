import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import { TRUSTED_ACCURACY_M } from '@/utils/geo';

import type { Database } from './database';
import {
  type Clip,
  clips,
  type GEvent,
  gEvents,
  gSamples,
  protectMarks,
  snapshots,
  speedLimitEvents,
  trackPoints,
} from './schema';
import { isVisible } from './visible-clips';

/** Seconds on a trip's timeline. */
export type Span = { fromSec: number; toSec: number };

/** Samples from a break are kept with the clip before it, for at most this long. */
export const LATEST_SAMPLE_SEC = 120;

const TRIP_COLUMNS = [
  'id',
  'filePath',
  'tripSec',
  'durationSec',
  'startedAt',
  'utcOffsetMin',
  'gapSec',
  'state',
  'endReason',
  'interruptedBy',
] as const;

export type TripClip = Pick<Clip, (typeof TRIP_COLUMNS)[number]> & {
  /** Its last impact, which may lie in the break after it. */
  lastImpactSec?: number | null;
};

export type Fix = {
  tripSec: number;
  lat: number;
  lon: number;
  speedMps: number | null;
  headingDeg: number | null;
};

export type GForces = { tripSec: number; longG: number; latG: number };

export type TripEvent = { id: string; clipId: string; tSec: number; tripSec: number } & (
  | { kind: GEvent['kind']; peakG: number }
  | { kind: 'speeding'; limitKmh: number }
  | { kind: 'snapshot'; filePath: string; lat: number | null; lon: number | null }
  | { kind: 'protect' }
);

/** Thousands of rows cross from SQLite far sooner as one text. `rows` selects a JSON column, `item`. */
async function readPacked<T>({ db }: Database, rows: SQL): Promise<T[]> {
  const [[packed]] = await db.values<[string]>(
    sql`select '[' || coalesce(group_concat(item), '') || ']' from (${rows})`,
  );
  return JSON.parse(packed);
}

function jsonObject(fields: Record<string, unknown>): SQL {
  const pairs = Object.entries(fields).map(([name, value]) => sql`${name}, ${value}`);
  return sql`json_object(${sql.join(pairs, sql`, `)})`;
}

const isOfTrip = (tripId: string): SQL | undefined =>
  and(eq(clips.tripId, tripId), isVisible, isNull(clips.recoveredAs));

/** In order, whatever their state, but for the empty twins of recovered clips. */
export function readTripClips(database: Database, tripId: string): Promise<TripClip[]> {
  const item = jsonObject({
    ...Object.fromEntries(TRIP_COLUMNS.map((name) => [name, clips[name]])),
    lastImpactSec: sql`(select max(${gEvents.tSec}) from ${gEvents}
      where ${gEvents.clipId} = ${clips.id} and ${gEvents.kind} = 'impact')`,
  });
  return readPacked(
    database,
    sql`select ${item} as item from ${clips} where ${isOfTrip(tripId)} order by ${clips.tripSec}, ${clips.seq}`,
  );
}

type ChildTable =
  | typeof trackPoints
  | typeof gSamples
  | typeof gEvents
  | typeof protectMarks
  | typeof snapshots
  | typeof speedLimitEvents;

/** A table's rows from `fromSec` up to, but not at, `toSec`. The clips are searched first. */
function rowsWithin(
  table: ChildTable,
  tripId: string,
  { fromSec, toSec }: Span,
  fields: Record<string, unknown>,
  condition: SQL = sql`true`,
): SQL {
  const tripSec = sql`round(${clips.tripSec} + ${table.tSec}, 3)`;
  return sql`select ${tripSec} as at, ${jsonObject({ tripSec, ...fields })} as item
    from ${clips} cross join ${table} on ${table.clipId} = ${clips.id}
    where ${isOfTrip(tripId)} and ${condition} and ${clips.tripSec} < ${toSec}
      and ${clips.tripSec} + ${clips.durationSec} + ${LATEST_SAMPLE_SEC} >= ${fromSec}
      and ${table.tSec} >= ${fromSec} - ${clips.tripSec}
      and ${table.tSec} < ${toSec} - ${clips.tripSec}`;
}

const inOrder = (...parts: SQL[]): SQL => sql`${sql.join(parts, sql` union all `)} order by at`;

/** Leaves out the fixes that count for nothing: impossible ones, and those worse than 50 m. */
export function readFixes(database: Database, tripId: string, span: Span): Promise<Fix[]> {
  const { lat, lon, speedMps, headingDeg, accuracyM, impossible } = trackPoints;
  const counts = sql`not ${impossible} and coalesce(${accuracyM}, 0) <= ${TRUSTED_ACCURACY_M}`;
  const fields = { lat, lon, speedMps, headingDeg };
  return readPacked(database, inOrder(rowsWithin(trackPoints, tripId, span, fields, counts)));
}

export function readForces(database: Database, tripId: string, span: Span): Promise<GForces[]> {
  const { longG, latG } = gSamples;
  return readPacked(database, inOrder(rowsWithin(gSamples, tripId, span, { longG, latG })));
}

export function readEvents(database: Database, tripId: string, span: Span): Promise<TripEvent[]> {
  const events = (
    table: Exclude<ChildTable, typeof trackPoints | typeof gSamples>,
    fields: Record<string, unknown>,
    condition?: SQL,
  ): SQL => {
    const { id, clipId, tSec } = table;
    return rowsWithin(table, tripId, span, { id, clipId, tSec, ...fields }, condition);
  };
  const { filePath, lat, lon } = snapshots;
  const { limitKmh, exceeded } = speedLimitEvents;
  return readPacked(
    database,
    inOrder(
      events(gEvents, { kind: gEvents.kind, peakG: gEvents.peakG }),
      events(protectMarks, { kind: 'protect' }),
      events(snapshots, { kind: 'snapshot', filePath, lat, lon }),
      events(speedLimitEvents, { kind: 'speeding', limitKmh }, sql`${exceeded}`),
    ),
  );
}

/** The clip that a link leads to: of a corrupt one, its recovered footage. Null when it is gone. */
export async function readLinkedClip(database: Database, id: string): Promise<Clip | null> {
  const [clip] = await database.db
    .select()
    .from(clips)
    .where(and(eq(clips.id, id), isVisible));
  return (clip?.recoveredAs && (await readLinkedClip(database, clip.recoveredAs))) || clip || null;
}
