import { eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queries } from './database';
import {
  clips,
  type GEvent,
  gEvents,
  gSamples,
  type NewClip,
  type ProtectMark,
  protectMarks,
  type Snapshot,
  snapshots,
  type SpeedLimitEvent,
  speedLimitEvents,
  trackPoints,
} from './schema';

type Known = number | null;

/** A clip's child rows. Samples are arrays in the order of their table's columns after `clipId`. */
export type ClipRows = {
  track: [
    tSec: number,
    lat: number,
    lon: number,
    speedMps: Known,
    headingDeg: Known,
    accuracyM: Known,
    impossible: number,
  ][];
  g: [tSec: number, longG: number, latG: number][];
  gEvents: GEvent[];
  speedLimits: SpeedLimitEvent[];
  snapshots: Snapshot[];
  protectMarks: ProtectMark[];
};

export function noRows(): ClipRows {
  return { track: [], g: [], gEvents: [], speedLimits: [], snapshots: [], protectMarks: [] };
}

const NEXT_SEQ = sql`(select coalesce(max(${clips.seq}), 0) + 1 from ${clips})`;

/** A new clip that names no `seq` comes after every other. */
export async function putClip(tx: Queries, clip: NewClip): Promise<void> {
  await tx
    .insert(clips)
    .values({ ...clip, seq: clip.seq ?? NEXT_SEQ })
    .onConflictDoUpdate({ target: clips.id, set: clip });
}

type Prepared = Record<'run' | 'all', (values: Record<string, unknown>) => Promise<unknown>>;

const prepared = new WeakMap<Queries, Map<string, Prepared>>();

/** For the statements that run every second, where building one costs more than running it. */
function builtOnce<T extends Prepared>(tx: Queries, key: string, build: () => T): T {
  if (!prepared.has(tx)) prepared.set(tx, new Map());
  const known = prepared.get(tx)!;
  if (!known.has(key)) known.set(key, build());
  return known.get(key) as T;
}

/** False when the clip has been deleted. */
export async function changeClip(
  tx: Queries,
  id: string,
  change: Partial<NewClip>,
): Promise<boolean> {
  const columns = Object.keys(change).filter((name) => change[name as keyof NewClip] !== undefined);
  const update = builtOnce(tx, columns.join(), () =>
    tx
      .update(clips)
      .set(Object.fromEntries(columns.map((name) => [name, sql.placeholder(name)])))
      .where(eq(clips.id, sql.placeholder('id')))
      .returning({ id: clips.id })
      .prepare(),
  );
  return (await update.all({ ...change, id })).length > 0;
}

/**
 * One JSON parameter for any number of samples, at a fraction of the query builder's cost. A sample
 * replaces the one stored for its moment.
 */
function sampleWriter(
  table: SQLiteTable,
): (tx: Queries, clipId: string, samples: Known[][]) => Promise<unknown> {
  const name = getTableName(table);
  const [clipId, ...fields] = Object.values(getTableColumns(table));
  const [tSec, ...figures] = fields;
  const set = Object.fromEntries(figures.map(({ name }) => [name, sql.raw(`excluded.${name}`)]));
  const values = sql.raw(fields.map((_, index) => `value ->> ${index}`).join(', '));
  // Without a `where`, SQLite takes the `on` that follows for a join's.
  const rows = sql`select ${sql.placeholder('clipId')}, ${values} from json_each(${sql.placeholder('samples')}) where 1`;
  return (tx, id, samples) =>
    builtOnce(tx, name, () =>
      tx
        .insert(table)
        .select(rows)
        .onConflictDoUpdate({ target: [clipId, tSec], set })
        .prepare(),
    ).run({
      clipId: id,
      samples: JSON.stringify(samples),
    });
}

const addTrack = sampleWriter(trackPoints);
const addG = sampleWriter(gSamples);

/** An event that is stored already takes the new peak. */
export async function putGEvent(tx: Queries, event: GEvent): Promise<void> {
  await tx
    .insert(gEvents)
    .values(event)
    .onConflictDoUpdate({ target: gEvents.id, set: { peakG: event.peakG } });
}

export async function addClipRows(tx: Queries, clipId: string, rows: ClipRows): Promise<void> {
  if (rows.track.length) await addTrack(tx, clipId, rows.track);
  if (rows.g.length) await addG(tx, clipId, rows.g);
  for (const event of rows.gEvents) await putGEvent(tx, event);
  for (const event of rows.speedLimits)
    await tx.insert(speedLimitEvents).values(event).onConflictDoNothing();
  for (const snapshot of rows.snapshots)
    await tx.insert(snapshots).values(snapshot).onConflictDoNothing();
  for (const mark of rows.protectMarks)
    await tx.insert(protectMarks).values(mark).onConflictDoNothing();
}
