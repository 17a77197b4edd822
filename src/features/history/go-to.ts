import type { Dayjs } from 'dayjs';

import type { Database } from '@/db/database';
import { findNearestClip, type NearClip } from '@/db/history-search';
import { wallTime } from '@/utils/format';
import { clamp } from '@/utils/numbers';

/** What is offered of a clip that ended before the moment. */
const LAST_SEC = 5;

export type Found = {
  clip: NearClip;
  /** Into the clip. */
  tSec: number;
  /** What the clock showed then. */
  at: Dayjs;
  /** False when nothing was recorded then, and this is the nearest. */
  isExact: boolean;
};

/** `wall` is what the clock showed. Null when no clip plays at all. */
export async function findRecording(
  database: Database,
  wall: Dayjs,
  within: 'minute' | 'day',
): Promise<Found | null> {
  const from = wall.startOf(within);
  const span = { fromSec: from.unix(), toSec: from.add(1, within).unix() };
  // The list has the newest on top, so a day begins there with its last clip.
  const clip = await findNearestClip(database, span, within === 'day' ? 'last' : 'first');
  if (!clip) return null;
  const isExact = clip.awaySec === 0;
  const latestSec = isExact ? clip.durationSec : Math.max(0, clip.durationSec - LAST_SEC);
  const tSec = Math.round(clamp(span.fromSec - clip.startSec, 0, latestSec) * 1000) / 1000;
  return { clip, tSec, isExact, at: wallTime((clip.startSec + tSec) * 1000, 0) };
}
