import { and, desc, eq, lt } from 'drizzle-orm';

import type { LatLon } from '@/utils/geo';

import type { Database } from './database';
import { recentDestinations as table } from './schema';

const KEPT_DESTINATIONS = 12;

type Destination = typeof table.$inferSelect;

/** Newest first. */
export function listDestinations({ db }: Database): Promise<Destination[]> {
  return db.select().from(table).orderBy(desc(table.chosenAtMs));
}

export async function rememberDestination(
  database: Database,
  chosen: typeof table.$inferInsert,
): Promise<void> {
  await database.transaction(async (tx) => {
    await tx
      .insert(table)
      .values(chosen)
      .onConflictDoUpdate({ target: [table.lat, table.lon], set: chosen });
    const [oldestKept] = await tx
      .select()
      .from(table)
      .orderBy(desc(table.chosenAtMs))
      .limit(1)
      .offset(KEPT_DESTINATIONS - 1);
    if (oldestKept) await tx.delete(table).where(lt(table.chosenAtMs, oldestKept.chosenAtMs));
  });
  database.changes.emit('destinations');
}

export async function forgetDestination(database: Database, { lat, lon }: LatLon): Promise<void> {
  await database.db.delete(table).where(and(eq(table.lat, lat), eq(table.lon, lon)));
  database.changes.emit('destinations');
}
