import type { Database } from '@/db/database';
import { LATEST_SAMPLE_SEC, readTripClips, type Span, type TripClip } from '@/db/timeline';
import { countUpTo } from '@/utils/numbers';

import { beginningText, endingText, type Seam, seamBetween } from './seams';

export type { Span, TripClip };

/** A trip's footage. Its span runs from the first frame to the last frame or impact. */
export type Trip = Span & {
  id: string;
  /** The clips that play, in order. There is at least one. */
  clips: TripClip[];
  /** `seams[n]` lies between `clips[n]` and `clips[n + 1]`. */
  seams: Seam[];
  /** Why nothing comes before the first clip, and nothing after the last. */
  beginning: string;
  ending: string;
};

/** Where a moment of a trip lies in its footage. */
export type Position = {
  /** The clip that holds the moment, or else the last one before it. */
  clip: TripClip;
  index: number;
  /** Into that clip. */
  tSec: number;
  /** Why there is no video of the moment. Null when there is, and in the instant of a split. */
  unfilmed: string | null;
};

/** Times are stored in thousandths, and sums of them are a little off. */
export const ROUNDING_SEC = 0.0005;

/** `rows` are in order. Null when none of them plays. */
export function createTrip(id: string, rows: TripClip[]): Trip | null {
  const clips = rows.filter(({ state }) => state === 'saved');
  if (!clips.length) return null;
  const last = clips[clips.length - 1];
  const isOpen = ({ state }: TripClip): boolean => state === 'recording' || state === 'finalizing';
  let toSec = spanOf(last).toSec;
  for (const row of rows) {
    if (row.lastImpactSec && !isOpen(row)) toSec = Math.max(toSec, row.tripSec + row.lastImpactSec);
  }
  return {
    id,
    clips,
    fromSec: clips[0].tripSec,
    toSec,
    seams: clips.slice(1).map((clip, index) => seamBetween(clips[index], clip)),
    beginning: beginningText(clips[0]),
    ending: endingText(last, rows.some(isOpen)),
  };
}

export async function loadTrip(database: Database, tripId: string): Promise<Trip | null> {
  return createTrip(tripId, await readTripClips(database, tripId));
}

export function spanOf({ tripSec, durationSec }: Pick<TripClip, 'tripSec' | 'durationSec'>): Span {
  return { fromSec: tripSec, toSec: tripSec + durationSec };
}

/** A clip and the break after it: all the moments at which it is the clip of a position. */
export function stretchOf({ clips, toSec }: Trip, index: number): Span {
  const { tripSec, durationSec } = clips[index];
  const next: TripClip | undefined = clips[index + 1];
  const endSec = Math.max(toSec, tripSec + durationSec + LATEST_SAMPLE_SEC);
  return { fromSec: tripSec, toSec: next ? next.tripSec - 2 * ROUNDING_SEC : endSec };
}

export function holds({ fromSec, toSec }: Span, tripSec: number): boolean {
  return tripSec >= fromSec - ROUNDING_SEC && tripSec <= toSec + ROUNDING_SEC;
}

export function positionAt({ clips, seams, ending }: Trip, tripSec: number): Position {
  const index = Math.max(0, countUpTo(clips, tripSec + ROUNDING_SEC, (clip) => clip.tripSec) - 1);
  const clip = clips[index];
  const tSec = Math.max(0, tripSec - clip.tripSec);
  const seam: Seam | undefined = seams[index];
  const isFilmed = tSec <= clip.durationSec + ROUNDING_SEC || seam?.kind === 'split';
  return { clip, index, tSec, unfilmed: isFilmed ? null : (seam?.text ?? ending) };
}
