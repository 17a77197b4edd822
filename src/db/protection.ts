import { and, desc, eq, inArray } from 'drizzle-orm';

import { putGEvent } from './clip-writes';
import type { Database } from './database';
import { type Clip, clips, type GEvent, protectionWindows } from './schema';
import { isVisible } from './visible-clips';

type ProtectionWindow = typeof protectionWindows.$inferSelect;

/** What impacts and presses of Protect leave in the database. */
export type Incident = { clipIds: string[]; impacts: GEvent[]; window: ProtectionWindow };

/** Protects the clips that still exist, and keeps the window for those that have not started. */
export async function storeIncident(database: Database, incident: Incident): Promise<void> {
  await database.transaction(async (tx) => {
    const found = await tx
      .update(clips)
      .set({ protected: true })
      .where(and(inArray(clips.id, incident.clipIds), eq(clips.deleting, false)))
      .returning({ id: clips.id, recoveredAs: clips.recoveredAs });
    for (const impact of incident.impacts) {
      const clip = found.find(({ id }) => id === impact.clipId);
      if (clip) await putGEvent(tx, { ...impact, clipId: clip.recoveredAs ?? clip.id });
    }
    await tx.delete(protectionWindows);
    await tx.insert(protectionWindows).values(incident.window);
  });
  database.changes.emit('clips');
}

export async function lastProtectionWindow({
  db,
}: Database): Promise<ProtectionWindow | undefined> {
  return db.select().from(protectionWindows).get();
}

export async function newestClips({ db }: Database, count: number): Promise<Clip[]> {
  return db.select().from(clips).where(isVisible).orderBy(desc(clips.seq)).limit(count);
}
