import { and, type SQL, sql } from 'drizzle-orm';

import { isVisible } from './visible-clips';

// Columns are spelt out, since Drizzle leaves them unqualified in a selection, and constants are
// literal, since SQLite uses a partial index only then.

export type ClipFilter = 'all' | 'impacts' | 'protected';

/** In degrees. It spans the 180th meridian when `west` is greater than `east`. */
export type Area = { south: number; north: number; west: number; east: number };

/** Which clips History shows. An area holds the clips that start in it. */
export type Scope = { filter: ClipFilter; area?: Area };

/** A recovered clip stands for its corrupt twin too. */
export const isListed = and(
  isVisible,
  sql`(clips.recoveredAs is null or not exists (select 1 from clips rescued where rescued.id = clips.recoveredAs))`,
);

export const hasImpact = sql`clips.id in (select clipId from g_events where kind = 'impact')`;

const FILTERS: Record<ClipFilter, SQL | undefined> = {
  all: undefined,
  impacts: hasImpact,
  protected: sql`clips.protected = 1`,
};

function startsIn({ south, north, west, east }: Area): SQL {
  const joiner = sql.raw(west <= east ? 'and' : 'or');
  return sql`clips.startLat between ${south} and ${north} and (clips.startLon >= ${west} ${joiner} clips.startLon <= ${east})`;
}

export function inScope({ filter, area }: Scope): SQL | undefined {
  return and(isListed, FILTERS[filter], area && startsIn(area));
}
