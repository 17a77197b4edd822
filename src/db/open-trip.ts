import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from './database';
import { type Clip, clips, openTrips } from './schema';
import { isVisible } from './visible-clips';

const ONLY_ROW = 1;

export async function setOpenTrip({ db }: Database, tripId: string | null): Promise<void> {
  await db
    .insert(openTrips)
    .values({ id: ONLY_ROW, tripId })
    .onConflictDoUpdate({ target: openTrips.id, set: { tripId } });
}

/** Null when the last trip was ended, or has no clip left. */
export async function findOpenTrip({
  db,
}: Database): Promise<{ lastClip: Clip; recordedSec: number } | null> {
  const open = await db.select().from(openTrips).get();
  if (!open?.tripId) return null;
  const inTrip = and(eq(clips.tripId, open.tripId), isVisible, isNull(clips.recoveredAs));
  const lastClip = await db
    .select()
    .from(clips)
    .where(inTrip)
    .orderBy(desc(clips.seq))
    .limit(1)
    .get();
  const [{ recordedSec }] = await db
    .select({ recordedSec: sql<number>`total(${clips.durationSec})` })
    .from(clips)
    .where(inTrip);
  return lastClip ? { lastClip, recordedSec } : null;
}
