import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from './database';
import { type Clip, clips, snapshots } from './schema';

const isFinished = inArray(clips.state, ['saved', 'corrupt']);

export async function findClip({ db }: Database, id: string): Promise<Clip | undefined> {
  return db.select().from(clips).where(eq(clips.id, id)).get();
}

export async function setClipProtected(database: Database, id: string, on: boolean): Promise<void> {
  await database.db.update(clips).set({ protected: on }).where(eq(clips.id, id));
  database.changes.emit('clips');
}

/** The one statement that condemns a clip, and so the one place where protection is checked. */
export async function markForDeletion(database: Database, id: string): Promise<Clip | undefined> {
  const [marked] = await database.db
    .update(clips)
    .set({ deleting: true })
    .where(and(eq(clips.id, id), eq(clips.protected, false), isFinished))
    .returning();
  if (marked) database.changes.emit('clips');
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

/** The child rows go with it. */
export async function deleteClipRow(database: Database, id: string): Promise<void> {
  await database.db.delete(clips).where(eq(clips.id, id));
  database.changes.emit('clips');
}
