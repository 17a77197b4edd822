import { eq, getTableColumns, lte, notInArray } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { addClipRows, type ClipRows, noRows } from './clip-writes';
import type { Database, Queries } from './database';
import {
  type Clip,
  clips,
  exportJobs,
  gEvents,
  gSamples,
  type NewClip,
  protectMarks,
  sidecarChanges,
  snapshots,
  speedLimitEvents,
  trackPoints,
} from './schema';

/** A clip's row and its few moments. Its track and G samples are too many to keep twice. */
export type Sidecar = { clip: NewClip } & Pick<ClipRows, 'gEvents' | 'protectMarks' | 'snapshots'>;

export type SidecarChange = typeof sidecarChanges.$inferSelect;

export function nextSidecarChanges({ db }: Database, count: number): Promise<SidecarChange[]> {
  return db.select().from(sidecarChanges).orderBy(sidecarChanges.id).limit(count);
}

export async function clearSidecarChanges({ db }: Database, upToId: number): Promise<void> {
  await db.delete(sidecarChanges).where(lte(sidecarChanges.id, upToId));
}

export async function addSidecarChanges(
  { db }: Database,
  changes: Omit<SidecarChange, 'id'>[],
): Promise<void> {
  await db.insert(sidecarChanges).values(changes);
}

export async function sidecarOf({ db }: Database, clip: Clip): Promise<Sidecar> {
  return {
    clip,
    gEvents: await db.select().from(gEvents).where(eq(gEvents.clipId, clip.id)),
    protectMarks: await db.select().from(protectMarks).where(eq(protectMarks.clipId, clip.id)),
    snapshots: await db.select().from(snapshots).where(eq(snapshots.clipId, clip.id)),
  };
}

/** The fields of `stored` that fit the table's columns; null when one that it needs does not. */
function rowOf<T extends SQLiteTable>(table: T, stored: unknown): T['$inferInsert'] | null {
  const row: Record<string, unknown> = {};
  for (const [name, column] of Object.entries(getTableColumns(table))) {
    const value = Object(stored)[name];
    if (typeof value === column.dataType && (column.enumValues?.includes(value) ?? true))
      row[name] = value;
    else if (column.notNull && !column.hasDefault) return null;
  }
  return row;
}

/** From parsed JSON of any release. Null when it does not describe a clip. */
export function checkedSidecar(stored: unknown): Sidecar | null {
  const fields = Object(stored);
  const clip = rowOf(clips, fields.clip);
  if (!clip || Number.isNaN(Date.parse(clip.startedAt))) return null;
  const rowsOf = <T extends SQLiteTable>(table: T, rows: unknown): T['$inferSelect'][] =>
    [rows].flat().flatMap((row) => rowOf(table, { ...Object(row), clipId: clip.id }) ?? []);
  return {
    clip,
    gEvents: rowsOf(gEvents, fields.gEvents),
    protectMarks: rowsOf(protectMarks, fields.protectMarks),
    snapshots: rowsOf(snapshots, fields.snapshots),
  };
}

/** Adds what the database lacks of a sidecar. Of two protections, the stronger stands. */
export async function restoreSidecar(tx: Queries, { clip, ...moments }: Sidecar): Promise<void> {
  const insert = tx.insert(clips).values(clip);
  await (clip.protected
    ? insert.onConflictDoUpdate({
        target: clips.id,
        set: { protected: true },
        setWhere: eq(clips.protected, false),
      })
    : insert.onConflictDoNothing());
  await addClipRows(tx, clip.id, { ...noRows(), ...moments });
}

/** Rows that were saved from a damaged file, but whose clip was not. No deletion would reach them. */
export async function dropOrphanRows({ db }: Database): Promise<void> {
  const children = [trackPoints, gSamples, gEvents, protectMarks, speedLimitEvents, snapshots];
  for (const table of [...children, exportJobs])
    await db.delete(table).where(notInArray(table.clipId, db.select({ id: clips.id }).from(clips)));
}
