import { and, asc, eq, ne } from 'drizzle-orm';

import type { Database } from './database';
import {
  type Clip,
  clips,
  type GEvent,
  gEvents,
  type Snapshot,
  snapshots,
  type SpeedLimitEvent,
  speedLimitEvents,
} from './schema';
import { isVisible } from './visible-clips';

export type TripClip = Pick<
  Clip,
  'id' | 'startedAt' | 'durationSec' | 'gapSec' | 'state' | 'endReason' | 'interruptedBy'
>;

export type ClipDetail = {
  clip: Clip;
  /** The clips of its trip in order, but for corrupt ones. */
  trip: TripClip[];
  gEvents: GEvent[];
  snapshots: Snapshot[];
  speedings: SpeedLimitEvent[];
};

/** Null when the clip is gone. */
export async function readClipDetail({ db }: Database, clipId: string): Promise<ClipDetail | null> {
  const [clip] = await db
    .select()
    .from(clips)
    .where(and(eq(clips.id, clipId), isVisible));
  if (!clip) return null;
  const { id, startedAt, durationSec, gapSec, state, endReason, interruptedBy } = clips;
  return {
    clip,
    trip: await db
      .select({ id, startedAt, durationSec, gapSec, state, endReason, interruptedBy })
      .from(clips)
      .where(and(eq(clips.tripId, clip.tripId), ne(state, 'corrupt'), isVisible))
      .orderBy(asc(startedAt)),
    gEvents: await db.select().from(gEvents).where(eq(gEvents.clipId, clipId)),
    snapshots: await db.select().from(snapshots).where(eq(snapshots.clipId, clipId)),
    speedings: await db
      .select()
      .from(speedLimitEvents)
      .where(and(eq(speedLimitEvents.clipId, clipId), eq(speedLimitEvents.exceeded, true))),
  };
}
