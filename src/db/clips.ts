import { and, asc, count, desc, eq, inArray, lt, notInArray, sql } from 'drizzle-orm';

import type { Database } from './database';
import { type Clip, clips, snapshots } from './schema';
import { isVisible } from './visible-clips';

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

export type ClipTotals = {
  clipCount: number;
  /** Of the finished clips' video files. */
  clipBytes: number;
  protectedCount: number;
  protectedBytes: number;
};

export async function clipTotals({ db }: Database): Promise<ClipTotals> {
  const [totals] = await db
    .select({
      clipCount: count(),
      clipBytes: sql<number>`total(${clips.sizeBytes})`,
      protectedCount: sql<number>`total(${clips.protected})`,
      protectedBytes: sql<number>`total(${clips.sizeBytes} * ${clips.protected})`,
    })
    .from(clips)
    .where(and(isVisible, isFinished));
  return totals;
}

const isSaved = and(isVisible, eq(clips.state, 'saved'));

export async function newestSavedClip({ db }: Database): Promise<Clip | undefined> {
  return db
    .select()
    .from(clips)
    .where(isSaved)
    .orderBy(desc(clips.startedAt), desc(clips.id))
    .limit(1)
    .get();
}

export async function oldestUnprotectedClip(
  { db }: Database,
  except: string[],
  endedBefore?: string,
): Promise<Clip | undefined> {
  return db
    .select()
    .from(clips)
    .where(
      and(
        isSaved,
        eq(clips.protected, false),
        notInArray(clips.id, except),
        endedBefore ? lt(clips.endedAt, endedBefore) : undefined,
      ),
    )
    .orderBy(asc(clips.startedAt), asc(clips.id))
    .limit(1)
    .get();
}
