import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Database } from './database';
import {
  type Clip,
  clips,
  gEvents,
  gSamples,
  type NewClip,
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

export async function corruptClipsWithFootage({ db }: Database): Promise<Clip[]> {
  return db
    .select()
    .from(clips)
    .where(and(eq(clips.state, 'corrupt'), eq(clips.deleting, false), isNull(clips.recoveredAs)));
}

export async function allVideoPaths({ db }: Database): Promise<Set<string>> {
  const rows = await db.select({ path: clips.filePath }).from(clips);
  return new Set(rows.map((row) => row.path));
}

/** Hands a corrupt clip's files and child rows to a new clip. False if it was deleted meanwhile. */
export async function moveToRecoveredClip(
  database: Database,
  corruptId: string,
  recovered: NewClip,
): Promise<boolean> {
  const moved = await database.transaction(async (tx) => {
    const emptied = await tx
      .update(clips)
      .set({
        recoveredAs: recovered.id,
        filePath: '',
        thumbPath: '',
        sizeBytes: 0,
        speedingCount: 0,
        pending: false,
      })
      .where(and(eq(clips.id, corruptId), eq(clips.deleting, false)))
      .returning({ id: clips.id });
    if (emptied.length === 0) return false;
    await tx.insert(clips).values(recovered);
    for (const table of [trackPoints, gSamples, gEvents, speedLimitEvents, snapshots]) {
      await tx.update(table).set({ clipId: recovered.id }).where(eq(table.clipId, corruptId));
    }
    return true;
  });
  database.changes.emit('clips');
  return moved;
}
