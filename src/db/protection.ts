import { and, gte, isNull, lte, or } from 'drizzle-orm';

import type { Database } from './database';
import { clips, protectionWindows } from './schema';
import { isVisible } from './visible-clips';

export type ProtectionWindow = typeof protectionWindows.$inferSelect;

/** Protects the clips that touch the window, and keeps it for those that have not started. */
export async function storeProtection(database: Database, window: ProtectionWindow): Promise<void> {
  const from = new Date(window.fromMs).toISOString();
  const until = new Date(window.untilMs).toISOString();
  await database.transaction(async (tx) => {
    await tx
      .update(clips)
      .set({ protected: true })
      .where(
        and(
          isVisible,
          lte(clips.startedAt, until),
          or(isNull(clips.endedAt), gte(clips.endedAt, from)),
        ),
      );
    await tx.delete(protectionWindows);
    await tx.insert(protectionWindows).values(window);
  });
  database.changes.emit('clips');
}

export async function lastProtection({ db }: Database): Promise<ProtectionWindow | undefined> {
  return db.select().from(protectionWindows).get();
}
