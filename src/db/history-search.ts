import { and, asc, desc, type SQL, sql } from 'drizzle-orm';

import type { Database } from './database';
import { type Cursor, ROWID } from './history';
import { isListed } from './history-scope';
import { type Clip, clips } from './schema';

/** A stretch of what the clock in the car showed, in seconds from its own 1970. */
export type WallSpan = { fromSec: number; toSec: number };

export type NearClip = Cursor &
  Pick<Clip, 'id' | 'startedAt' | 'utcOffsetMin' | 'durationSec' | 'state'> & {
    /** When it starts, on the clock by which it was found. */
    startSec: number;
    /** How far it lies outside the span; 0 when it was recording in it. */
    awaySec: number;
  };

/** No zone is further from UTC, with room for the longest clip. */
const REACH_SEC = 16 * 3600;

/** A clock by which clips can be found, and the indexed value that it orders them by. */
type Timebase = { errorSec: SQL; applies?: SQL; key: SQL; keyAt(utcSec: number): string | number };

const PHONE_CLOCK: Timebase = {
  errorSec: sql`0`,
  key: sql`startedAt`,
  keyAt: (utcSec) => new Date(utcSec * 1000).toISOString(),
};

const GPS_CLOCK: Timebase = {
  errorSec: sql`clockErrorSec`,
  applies: sql`clockErrorSec <> 0`,
  key: sql`unixepoch(startedAt) + clockErrorSec`,
  keyAt: (utcSec) => utcSec,
};

/** The best clip close to the span, and the next that plays on each side of those. */
async function readCandidates(
  { db }: Database,
  { errorSec, applies, key, keyAt }: Timebase,
  { fromSec, toSec }: WallSpan,
  prefer: 'first' | 'last',
): Promise<NearClip[]> {
  const { id, seq, startedAt, utcOffsetMin, durationSec, state } = clips;
  const startSec = sql<number>`round((julianday(startedAt) - 2440587.5) * 86400, 3) + utcOffsetMin * 60 + ${errorSec}`;
  // A clip that only touches the span's edge holds none of it.
  const awaySec = sql<number>`max(0, ${startSec} - ${toSec} + 0.001, ${fromSec} - (${startSec}) - durationSec + 0.001)`;
  // The plus keeps SQLite from choosing the index of states.
  const plays = sql`+state = 'saved'`;
  const [low, high] = [keyAt(fromSec - REACH_SEC), keyAt(toSec + REACH_SEC)];
  const best = (where: SQL, ...order: SQL[]): Promise<NearClip[]> =>
    db
      .select({
        id,
        seq,
        rowid: ROWID,
        startedAt,
        utcOffsetMin,
        durationSec,
        state,
        startSec,
        awaySec,
      })
      .from(clips)
      .where(and(isListed, applies, where))
      .orderBy(...order)
      .limit(1);

  const close = await best(
    sql`${key} between ${low} and ${high} and (${plays} or ${awaySec} = 0)`,
    asc(awaySec),
    ...(prefer === 'first' ? [desc(plays), asc(startSec)] : [desc(seq), desc(ROWID)]),
  );
  if (close[0]?.awaySec === 0) return close;
  return [
    ...close,
    ...(await best(sql`${key} < ${low} and ${plays}`, desc(key))),
    ...(await best(sql`${key} > ${high} and ${plays}`, asc(key))),
  ];
}

/**
 * The first or last clip that was recording in the span, or else the nearest that plays. Where the
 * phone's clock was wrong, a clip is found by its stamp and by its true time.
 */
export async function findNearestClip(
  database: Database,
  span: WallSpan,
  prefer: 'first' | 'last',
): Promise<NearClip | undefined> {
  const candidates = await readCandidates(database, PHONE_CLOCK, span, prefer);
  if (candidates[0]?.awaySec !== 0)
    candidates.push(...(await readCandidates(database, GPS_CLOCK, span, prefer)));
  return candidates.sort((one, other) => one.awaySec - other.awaySec)[0];
}
