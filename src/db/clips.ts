import { and, eq, ne, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from './database';
import { type Clip, clips, snapshots } from './schema';

/** The plus keeps SQLite from walking the index of states, where nearly every clip is saved. */
export const isFinished = sql`+${clips.state} in ('saved', 'corrupt')`;

/** One parameter for any number of ids. */
export const isAmong = (column: SQLWrapper, ids: string[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;

export async function findClip({ db }: Database, id: string): Promise<Clip | undefined> {
  return db.select().from(clips).where(eq(clips.id, id)).get();
}

/** A recovered clip's corrupt twin follows it. Any other corrupt clip can only lose protection. */
export async function setClipsProtected(
  database: Database,
  ids: string[],
  on: boolean,
): Promise<void> {
  const chosen = and(isAmong(clips.id, ids), on ? ne(clips.state, 'corrupt') : undefined);
  await database.db
    .update(clips)
    .set({ protected: on })
    .where(or(chosen, isAmong(clips.recoveredAs, ids)));
  database.changes.emit('clips');
}

/** The one statement that condemns clips, and so the one place where protection is checked. */
export async function markForDeletion(database: Database, ids: string[]): Promise<Clip[]> {
  const marked = await database.db
    .update(clips)
    .set({ deleting: true })
    .where(and(isAmong(clips.id, ids), eq(clips.protected, false), isFinished))
    .returning();
  if (marked.length) database.changes.emit('clips');
  return marked;
}

export async function unmarkForDeletion(database: Database, id: string): Promise<void> {
  await database.db.update(clips).set({ deleting: false }).where(eq(clips.id, id));
  database.changes.emit('clips');
}

export async function clipsMarkedForDeletion({ db }: Database): Promise<Clip[]> {
  return db.select().from(clips).where(eq(clips.deleting, true));
}

export async function snapshotPaths({ db }: Database, clipId: string): Promise<string[]> {
  const rows = await db
    .select({ path: snapshots.filePath })
    .from(snapshots)
    .where(eq(snapshots.clipId, clipId));
  return rows.map((row) => row.path);
}

/** Its child rows and its corrupt twin go with it. A marked clip has left the screens already. */
export async function deleteClipRow(database: Database, id: string): Promise<void> {
  const deleted = await database.db
    .delete(clips)
    .where(or(eq(clips.id, id), eq(clips.recoveredAs, id)))
    .returning({ wasMarked: clips.deleting });
  if (deleted.some(({ wasMarked }) => !wasMarked)) database.changes.emit('clips');
}
