import { and, asc, eq, lte, sql } from 'drizzle-orm';

import { type LatLon, TRUSTED_ACCURACY_M } from '@/utils/geo';

import type { Database } from './database';
import { gSamples, type TrackPoint, trackPoints } from './schema';

/** A G sample as `[tSec, longG, latG]`. */
export type PackedG = [number, number, number];

const UNLIMITED_SEC = Number.MAX_SAFE_INTEGER;

export function readTrack(
  { db }: Database,
  clipId: string,
  untilSec = UNLIMITED_SEC,
): Promise<TrackPoint[]> {
  return db
    .select()
    .from(trackPoints)
    .where(and(eq(trackPoints.clipId, clipId), lte(trackPoints.tSec, untilSec)))
    .orderBy(asc(trackPoints.tSec));
}

/** An hour is 36,000 samples, which cross from SQLite far sooner as one text than as rows. */
export async function readGSamples(
  { db }: Database,
  clipId: string,
  untilSec = UNLIMITED_SEC,
): Promise<PackedG[]> {
  const ordered = db
    .select()
    .from(gSamples)
    .where(and(eq(gSamples.clipId, clipId), lte(gSamples.tSec, untilSec)))
    .orderBy(asc(gSamples.tSec))
    .as('ordered');
  const { tSec, longG, latG } = ordered;
  const [{ packed }] = await db
    .select({
      packed: sql<string>`json_group_array(json_array(round(${tSec}, 3), round(${longG}, 4), round(${latG}, 4)))`,
    })
    .from(ordered);
  return JSON.parse(packed);
}

/** Opposite corners of the box around a clip's trusted fixes; none when it has no such fix. */
export async function readTrackCorners({ db }: Database, clipId: string): Promise<LatLon[]> {
  const { lat, lon, accuracyM } = trackPoints;
  const ofClip = eq(trackPoints.clipId, clipId);
  const trusted = and(ofClip, sql`coalesce(${accuracyM}, 0) <= ${TRUSTED_ACCURACY_M}`);
  const firstLon = db.select({ lon }).from(trackPoints).where(trusted).limit(1);
  // Counted on from the first fix, so that a box over the 180th meridian stays small.
  const runningLon = sql`${lon} - 360 * round((${lon} - ${firstLon}) / 360)`;
  const [box] = await db
    .select({
      fixes: sql<number>`count(*)`,
      south: sql<number>`min(${lat})`,
      north: sql<number>`max(${lat})`,
      west: sql<number>`min(${runningLon})`,
      east: sql<number>`max(${runningLon})`,
    })
    .from(trackPoints)
    .where(trusted);
  if (!box.fixes) return [];
  return [
    { lat: box.south, lon: box.west },
    { lat: box.north, lon: box.east },
  ];
}
