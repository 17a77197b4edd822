import { eq, getTableColumns, getTableName, Param, SQL, sql, StringChunk } from 'drizzle-orm';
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

type Prepared = { all(values: Record<string, unknown>): Promise<unknown[]> };

const preparedChanges = new WeakMap<Queries, Map<string, Prepared>>();

/** Built once for each set of columns: it runs every second, and building it costs the most. */
function changeOf(tx: Queries, columns: string[]): Prepared {
  const known = preparedChanges.get(tx) ?? new Map<string, Prepared>();
  const prepared =
    known.get(columns.join()) ??
    tx
      .update(clips)
      .set(Object.fromEntries(columns.map((name) => [name, sql.placeholder(name)])))
      .where(eq(clips.id, sql.placeholder('id')))
      .returning({ id: clips.id })
      .prepare();
  preparedChanges.set(tx, known.set(columns.join(), prepared));
  return prepared;
}

/** False when the clip has been deleted. */
export async function changeClip(
  tx: Queries,
  id: string,
  change: Partial<NewClip>,
): Promise<boolean> {
  const columns = Object.keys(change).filter((name) => change[name as keyof NewClip] !== undefined);
  return (await changeOf(tx, columns).all({ ...change, id })).length > 0;
}

/** One JSON parameter for any number of samples, at a fraction of the query builder's cost. */
function sampleWriter(
  table: SQLiteTable,
): (tx: Queries, clipId: string, samples: Known[][]) => Promise<unknown> {
  const [, ...fields] = Object.values(getTableColumns(table));
  const values = fields.map((_, index) => `value ->> ${index}`).join(', ');
  const insert = new StringChunk(`insert or replace into ${getTableName(table)} select `);
  const from = new StringChunk(`, ${values} from json_each(`);
  const close = new StringChunk(')');
  return (tx, clipId, samples) =>
    tx.run(new SQL([insert, new Param(clipId), from, new Param(JSON.stringify(samples)), close]));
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
