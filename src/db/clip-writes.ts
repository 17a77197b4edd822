import { eq, getTableColumns, sql } from 'drizzle-orm';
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

/** False when the clip has been deleted. */
export async function changeClip(
  tx: Queries,
  id: string,
  change: Partial<NewClip>,
): Promise<boolean> {
  const changed = await tx
    .update(clips)
    .set(change)
    .where(eq(clips.id, id))
    .returning({ id: clips.id });
  return changed.length > 0;
}

/** One JSON parameter for any number of samples, at a fraction of the query builder's cost. */
async function addSamples(
  tx: Queries,
  table: SQLiteTable,
  clipId: string,
  samples: Known[][],
): Promise<void> {
  if (samples.length === 0) return;
  const filled = Object.values(getTableColumns(table)).slice(0, samples[0].length + 1);
  const names = filled.map(({ name }) => sql.identifier(name));
  const columns = sql.raw(samples[0].map((_, index) => `value ->> ${index}`).join(', '));
  await tx.run(
    sql`insert or replace into ${table} ${names} select ${clipId}, ${columns} from json_each(${JSON.stringify(samples)})`,
  );
}

/** An event that is stored already takes the new peak. */
export async function putGEvent(tx: Queries, event: GEvent): Promise<void> {
  await tx
    .insert(gEvents)
    .values(event)
    .onConflictDoUpdate({ target: gEvents.id, set: { peakG: event.peakG } });
}

export async function addClipRows(tx: Queries, clipId: string, rows: ClipRows): Promise<void> {
  await addSamples(tx, trackPoints, clipId, rows.track);
  await addSamples(tx, gSamples, clipId, rows.g);
  for (const event of rows.gEvents) await putGEvent(tx, event);
  for (const event of rows.speedLimits)
    await tx.insert(speedLimitEvents).values(event).onConflictDoNothing();
  for (const snapshot of rows.snapshots)
    await tx.insert(snapshots).values(snapshot).onConflictDoNothing();
  for (const mark of rows.protectMarks)
    await tx.insert(protectMarks).values(mark).onConflictDoNothing();
}
