import { and, count, desc, isNotNull, isNull, sql } from 'drizzle-orm';

import type { LatLon } from '@/utils/geo';

import type { Database } from './database';
import { type Clip, clips } from './schema';
import { isVisible } from './visible-clips';

export const PAGE_CLIPS = 40;

export type PageCursor = Pick<Clip, 'startedAt' | 'id'>;

/** Newest first. It walks the index from `after`, so a page costs the same in any library. */
export function readClipPage(
  { db }: Database,
  after: PageCursor | null,
  among?: string[],
): Promise<Clip[]> {
  const { startedAt, id } = clips;
  return db
    .select()
    .from(clips)
    .where(
      and(
        isVisible,
        after ? sql`(${startedAt}, ${id}) < (${after.startedAt}, ${after.id})` : undefined,
        among && sql`${id} in (select value from json_each(${JSON.stringify(among)}))`,
      ),
    )
    .orderBy(desc(startedAt), desc(id))
    .limit(PAGE_CLIPS);
}

export type ClipStart = LatLon & Pick<Clip, 'id' | 'startedAt' | 'utcOffsetMin'>;

type ClipStarts = { starts: ClipStart[]; withoutPosition: number };

export async function readClipStarts({ db }: Database): Promise<ClipStarts> {
  const { id, startedAt, utcOffsetMin, startLat, startLon } = clips;
  const starts = await db
    .select({
      id,
      startedAt,
      utcOffsetMin,
      lat: sql<number>`${startLat}`,
      lon: sql<number>`${startLon}`,
    })
    .from(clips)
    .where(and(isVisible, isNotNull(startLat)));
  const [{ withoutPosition }] = await db
    .select({ withoutPosition: count() })
    .from(clips)
    .where(and(isVisible, isNull(startLat)));
  return { starts, withoutPosition };
}
