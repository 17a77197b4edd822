import { and, desc, eq, not, type SQL, sql } from 'drizzle-orm';

import { isAmong, isFinished } from './clips';
import type { Database } from './database';
import { type Clip, clips, type GEvent, gEvents } from './schema';
import { isVisible } from './visible-clips';

/** More would not be read in a question. */
const NAMED_IMPACTS = 3;

type Stamp = Pick<Clip, 'startedAt' | 'utcOffsetMin'>;

export type ClipTally = {
  /** An answer applies to these alone, whatever else has changed since the question. */
  ids: string[];
  sizeBytes: number;
  /** One of them, for naming a lone clip. */
  one: Stamp;
  /** The strongest impact of each of the first few clips that have one, strongest first. */
  impacts: (Stamp & Pick<GEvent, 'tSec' | 'peakG'>)[];
  impactClipCount: number;
};

async function tally({ db }: Database, which: SQL | undefined): Promise<ClipTally> {
  const { startedAt, utcOffsetMin } = clips;
  const [totals] = await db
    .select({
      ids: sql`json_group_array(${clips.id})`.mapWith((json): string[] => JSON.parse(json)),
      sizeBytes: sql<number>`total(${clips.sizeBytes})`,
      one: { startedAt, utcOffsetMin },
    })
    .from(clips)
    .where(which);
  const peakG = sql<number>`max(${gEvents.peakG})`;
  const impacts = await db
    .select({
      startedAt,
      utcOffsetMin,
      tSec: gEvents.tSec,
      peakG,
      of: sql<number>`count(*) over ()`,
    })
    .from(clips)
    .innerJoin(gEvents, eq(gEvents.clipId, clips.id))
    .where(and(which, sql`${gEvents.kind} = 'impact'`))
    .groupBy(clips.id)
    .orderBy(desc(peakG))
    .limit(NAMED_IMPACTS);
  return { ...totals, impacts, impactClipCount: impacts[0]?.of ?? 0 };
}

/** What a question about these clips must tell. Unprotected ones are `open` until finished. */
export type SelectionTally = { protected: ClipTally; deletable: ClipTally; open: ClipTally };

export async function tallySelection(database: Database, ids: string[]): Promise<SelectionTally> {
  const chosen = and(isAmong(clips.id, ids), isVisible);
  return {
    protected: await tally(database, and(chosen, eq(clips.protected, true))),
    deletable: await tally(database, and(chosen, eq(clips.protected, false), isFinished)),
    open: await tally(database, and(chosen, eq(clips.protected, false), not(isFinished))),
  };
}
