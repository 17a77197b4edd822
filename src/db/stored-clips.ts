import { and, inArray, isNull, sql } from 'drizzle-orm';

import type { Database } from './database';
import { type Clip, clips } from './schema';
import { isVisible } from './visible-clips';

/** Few enough to hand over within a display frame. */
const PAGE_ROWS = 250;

/** What storage needs to know of a finished clip. */
export type StoredClip = Pick<
  Clip,
  'id' | 'filePath' | 'sizeBytes' | 'protected' | 'startedAt' | 'utcOffsetMin'
> & { corrupt: boolean };

const rowid = sql<number>`rowid`;

/** In the order of recording. A corrupt clip whose footage was recovered is left to its twin. */
export async function storedClips({ db }: Database): Promise<StoredClip[]> {
  const all: StoredClip[] = [];
  let after = [Number.MIN_SAFE_INTEGER, 0];
  for (;;) {
    const page = await db
      .select({
        seq: clips.seq,
        rowid,
        id: clips.id,
        filePath: clips.filePath,
        sizeBytes: clips.sizeBytes,
        protected: clips.protected,
        startedAt: clips.startedAt,
        utcOffsetMin: clips.utcOffsetMin,
        corrupt: sql`${clips.state} = 'corrupt'`.mapWith(Boolean),
      })
      .from(clips)
      .where(
        and(
          sql`(${clips.seq}, ${rowid}) > (${after[0]}, ${after[1]})`,
          isVisible,
          // The plus keeps SQLite on the index of `seq`, which needs no sorting.
          inArray(sql`+${clips.state}`, ['saved', 'corrupt']),
          isNull(clips.recoveredAs),
        ),
      )
      .orderBy(clips.seq, rowid)
      .limit(PAGE_ROWS);
    all.push(...page);
    if (page.length < PAGE_ROWS) return all;
    after = [page[PAGE_ROWS - 1].seq, page[PAGE_ROWS - 1].rowid];
  }
}

/** By the rows alone, at a cost that does not grow with the unprotected clips. */
export async function protectedBytes({ db }: Database): Promise<number> {
  const [{ bytes }] = await db
    .select({ bytes: sql<number>`total(${clips.sizeBytes})` })
    .from(clips)
    .where(sql`${clips.protected} = 1`);
  return bytes;
}
