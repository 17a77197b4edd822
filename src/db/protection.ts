import { and, desc, eq, inArray } from 'drizzle-orm';

import type { Database } from './database';
import { type Clip, clips, protectionWindows } from './schema';
import { isVisible } from './visible-clips';

export type ProtectionWindow = typeof protectionWindows.$inferSelect;

export async function protectClips(database: Database, ids: string[]): Promise<void> {
  await database.db
    .update(clips)
    .set({ protected: true })
    .where(and(inArray(clips.id, ids), eq(clips.deleting, false)));
  database.changes.emit('clips');
}

/** Keeps the window, in place of the one before, for the clips that have not started. */
export async function putProtectionWindow(
  database: Database,
  window: ProtectionWindow,
): Promise<void> {
  await database.transaction(async (tx) => {
    await tx.delete(protectionWindows);
    await tx.insert(protectionWindows).values(window);
  });
}

export async function lastProtectionWindow({
  db,
}: Database): Promise<ProtectionWindow | undefined> {
  return db.select().from(protectionWindows).get();
}

export async function newestClips({ db }: Database, count: number): Promise<Clip[]> {
  return db.select().from(clips).where(isVisible).orderBy(desc(clips.seq)).limit(count);
}
