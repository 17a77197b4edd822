import { and, desc, eq, inArray, isNull, lt, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from './database';
import {
  type Clip,
  clips,
  gEvents,
  gSamples,
  type NewClip,
  protectMarks,
  snapshots,
  speedLimitEvents,
  trackPoints,
} from './schema';

/** Whatever is open at launch was cut off. Pending rows stay hidden until their file is found. */
export async function markOpenClipsCorrupt({ db }: Database): Promise<void> {
  await db
    .update(clips)
    .set({
      state: 'corrupt',
      endedAt: sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${clips.startedAt}, ${clips.durationSec} || ' seconds')`,
      interruptedBy: sql`iif(${clips.state} = 'recording', 'shutdown', ${clips.interruptedBy})`,
    })
    .where(inArray(clips.state, ['recording', 'finalizing']));
}

const newestFirst = ({ db }: Database, condition: SQL | undefined) =>
  db.select().from(clips).where(condition).orderBy(desc(clips.seq));

/** Corrupt clips that still have their file, and recovered ones whose file is not repaired yet. */
export function clipsToRescue(database: Database): Promise<Clip[]> {
  const isCutOff = or(
    and(eq(clips.state, 'corrupt'), isNull(clips.recoveredAs)),
    eq(clips.awaitsRepair, true),
  );
  return newestFirst(database, and(isCutOff, eq(clips.deleting, false)));
}

export function clipWithVideo(database: Database, filePath: string): Promise<Clip | undefined> {
  return newestFirst(database, eq(clips.filePath, filePath)).get();
}

/** The last clip before it in its trip that the camera made with the same settings. */
export function clipLike(database: Database, clip: Clip): Promise<Clip | undefined> {
  const isLike = and(
    eq(clips.tripId, clip.tripId),
    lt(clips.seq, clip.seq),
    eq(clips.state, 'saved'),
    eq(clips.resolution, clip.resolution),
    eq(clips.hasAudio, clip.hasAudio),
  );
  return newestFirst(database, isLike).limit(1).get();
}

/** Each video's path, with its clip's id. */
export async function clipIdsByVideo({ db }: Database): Promise<Map<string, string>> {
  const rows = await db.values<[string, string]>(
    sql`select ${clips.filePath}, ${clips.id} from ${clips}`,
  );
  return new Map(rows);
}

/** Hands a corrupt clip's files and child rows to a new clip. False if it was deleted meanwhile. */
export async function moveToRecoveredClip(
  database: Database,
  corruptId: string,
  change: Partial<NewClip> & { id: string },
): Promise<boolean> {
  const moved = await database.transaction(async (tx) => {
    const isCorrupt = and(eq(clips.id, corruptId), eq(clips.deleting, false));
    const corrupt = await tx.select().from(clips).where(isCorrupt).get();
    if (!corrupt) return false;
    await tx
      .update(clips)
      .set({
        recoveredAs: change.id,
        filePath: '',
        thumbPath: '',
        sizeBytes: 0,
        speedingCount: 0,
        pending: false,
      })
      .where(isCorrupt);
    await tx.insert(clips).values({ ...corrupt, ...change });
    for (const table of [trackPoints, gSamples, gEvents, protectMarks, speedLimitEvents, snapshots])
      await tx.update(table).set({ clipId: change.id }).where(eq(table.clipId, corruptId));
    return true;
  });
  database.changes.emit('clips');
  return moved;
}
