import { and, asc, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { type Clip, clips, type TrackPoint, trackPoints, unjudgedTracks } from './schema';

const LEAD_IN_POINTS = 10;
/** As many as are built in a few milliseconds. */
const PART_POINTS = 100;

/** `clipId` holds the track: it is the recovered clip, where the queued one was cut off. */
export type UnjudgedTrack = { queuedId: string; clipId: string };

/** The newest first. */
export function nextUnjudgedTrack({ db }: Database): Promise<UnjudgedTrack | undefined> {
  return db
    .select({
      queuedId: clips.id,
      clipId: sql<string>`coalesce(${clips.recoveredAs}, ${clips.id})`,
    })
    .from(unjudgedTracks)
    .innerJoin(clips, eq(clips.id, unjudgedTracks.clipId))
    .orderBy(desc(sql`${unjudgedTracks}.rowid`))
    .limit(1)
    .get();
}

/** Empty after the last point. */
export function readTrackPart(
  { db }: Database,
  clipId: string,
  afterSec: number,
): Promise<TrackPoint[]> {
  return db
    .select()
    .from(trackPoints)
    .where(and(eq(trackPoints.clipId, clipId), sql`${trackPoints.tSec} > ${afterSec}`))
    .orderBy(asc(trackPoints.tSec))
    .limit(PART_POINTS);
}

/** The last points of the trip's clip before, at their times on this clip's clock. */
export async function readLeadIn({ db }: Database, clipId: string): Promise<TrackPoint[]> {
  const earlier = alias(clips, 'earlier');
  const [before] = await db
    .select({ id: earlier.id, startSec: sql<number>`${earlier.tripSec} - ${clips.tripSec}` })
    .from(clips)
    .innerJoin(earlier, and(eq(earlier.tripId, clips.tripId), lt(earlier.seq, clips.seq)))
    .where(and(eq(clips.id, clipId), isNull(earlier.recoveredAs)))
    .orderBy(desc(earlier.seq))
    .limit(1);
  if (!before) return [];
  const points = await db
    .select()
    .from(trackPoints)
    .where(eq(trackPoints.clipId, before.id))
    .orderBy(desc(trackPoints.tSec))
    .limit(LEAD_IN_POINTS);
  return points.reverse().map((point) => ({ ...point, tSec: point.tSec + before.startSec }));
}

export type TrackVerdict = {
  impossibleSecs: number[];
  /** By the fixes that count. */
  figures: Pick<Clip, 'maxSpeedMps' | 'startLat' | 'startLon'>;
};

export async function storeTrackVerdict(
  database: Database,
  { queuedId, clipId }: UnjudgedTrack,
  { impossibleSecs, figures }: TrackVerdict,
): Promise<void> {
  await database.transaction(async (tx) => {
    await tx.delete(unjudgedTracks).where(eq(unjudgedTracks.clipId, queuedId));
    if (!impossibleSecs.length) return;
    const isImpossible = sql`${trackPoints.tSec} in (select value from json_each(${JSON.stringify(impossibleSecs)}))`;
    await tx
      .update(trackPoints)
      .set({ impossible: true })
      .where(and(eq(trackPoints.clipId, clipId), isImpossible));
    await tx.update(clips).set(figures).where(eq(clips.id, clipId));
  });
  if (impossibleSecs.length) database.changes.emit('clips');
}
