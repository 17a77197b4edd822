import { VIDEO_FORMATS } from '@/constants/video';
import type { StoredClip } from '@/db/stored-clips';
import type { Settings } from '@/features/preferences/settings';
import { BYTES_PER_GB, BYTES_PER_MB } from '@/utils/units';

import { type StorageSurvey, totalsOf } from './survey';

/** Below this nothing is recorded, whatever the settings. */
export const LEAST_FREE_BYTES = 500 * BYTES_PER_MB;

const LOW_SEC = 15 * 60;
const CRITICAL_SEC = 2 * 60;
const LOW_CAP_SHARE = 0.8;
/** A start deletes clips only if that buys this much video. */
const WORTH_STARTING_SEC = 60;

/** `low` and `critical`: recording will have to stop. `full`: it must stop, or not start. */
const STORAGE_LEVELS = ['enough', 'low', 'critical', 'full'] as const;
export type StorageLevel = (typeof STORAGE_LEVELS)[number];

export type StorageSettings = Pick<
  Settings,
  'recycle' | 'capGB' | 'minFreeGB' | 'unchosenLimits' | 'resolution' | 'clipMinutes'
>;

export type StorageSituation = StorageSurvey & {
  /** Of the clip that is being recorded, or is about to be. Null before a trip's first. */
  clipLeftSec: number | null;
  /** Playing, being exported, or otherwise not to be taken. */
  heldIds?: string[];
  /** The clips that an impact now would protect. */
  runUpIds?: string[];
  /** Within the span after an impact or a press of Protect. */
  afterImpact?: boolean;
};

export type RecyclingPlan = {
  /** Oldest first. Empty when the level is `full`, as no deletion would let recording go on. */
  remove: StoredClip[];
  /** How many of them must be gone before the camera starts. */
  beforeStart: number;
  /** Once they are gone. */
  level: StorageLevel;
  /** What runs out, unless the level is `enough`: the disk, or the cap that clips which stay fill. */
  shortage: 'space' | 'cap';
  /** Until recording stops, where that is certain. */
  leftSec: number | null;
};

export type Limits = { capBytes: number; minFreeBytes: number };

const NO_LIMITS: Limits = { capBytes: Infinity, minFreeBytes: LEAST_FREE_BYTES };

export function limitsOf({ recycle, capGB, minFreeGB, unchosenLimits }: StorageSettings): Limits {
  if (!recycle) return NO_LIMITS;
  return {
    capBytes: unchosenLimits.includes('capGB') ? Infinity : capGB * BYTES_PER_GB,
    minFreeBytes: unchosenLimits.includes('minFreeGB')
      ? LEAST_FREE_BYTES
      : minFreeGB * BYTES_PER_GB,
  };
}

/** At the target bit rate; real files vary with the camera. */
export function bytesPerSec({ resolution }: Pick<Settings, 'resolution'>): number {
  return VIDEO_FORMATS[resolution].bitsPerSec / 8;
}

export function isWorse(level: StorageLevel, than: StorageLevel): boolean {
  return STORAGE_LEVELS.indexOf(level) > STORAGE_LEVELS.indexOf(than);
}

const full = (shortage: RecyclingPlan['shortage']): RecyclingPlan => ({
  remove: [],
  beforeStart: 0,
  level: 'full',
  shortage,
  leftSec: 0,
});

function planWithin(
  { capBytes, minFreeBytes }: Limits,
  { clips, freeBytes, clipLeftSec, heldIds = [], runUpIds = [] }: StorageSituation,
  settings: StorageSettings,
): RecyclingPlan {
  const { clipBytes, protectedBytes, corruptBytes } = totalsOf(clips);
  if (protectedBytes > capBytes) return full('cap');

  const starting = clipLeftSec === null;
  const held = new Set(heldIds);
  const newest = clips.filter((clip) => !clip.corrupt && clip.sizeBytes > 0).at(-1);
  const runUp = new Set([...runUpIds, newest?.id]);
  const recyclable = settings.recycle
    ? clips.filter((clip) => !clip.protected && !clip.corrupt && !held.has(clip.id))
    : [];
  const older = recyclable.filter(({ id }) => !runUp.has(id));
  // Only a trip's start takes the run-up, and only for free space.
  const takeable = starting ? recyclable : older;

  const free = freeBytes ?? Infinity;
  const secondsWithout = (gone: StoredClip[]): number =>
    (free + totalsOf(gone).clipBytes - minFreeBytes) / bytesPerSec(settings);
  const spareSec = secondsWithout(takeable);
  const neededSec = starting && free < minFreeBytes ? WORTH_STARTING_SEC : 0;
  if (spareSec < neededSec) return full('space');

  const remove: StoredClip[] = [];
  let freedBytes = 0;
  let beforeStart = 0;
  for (const clip of takeable) {
    const isShort = free + freedBytes < minFreeBytes + neededSec * bytesPerSec(settings);
    if (!isShort && (clipBytes - freedBytes <= capBytes || runUp.has(clip.id))) break;
    remove.push(clip);
    if (runUp.has(clip.id) || free + freedBytes < LEAST_FREE_BYTES) beforeStart = remove.length;
    freedBytes += clip.sizeBytes;
  }

  // With recycling on, the end of this clip frees the one before, and recording may go on for ever.
  const stopsThisClip = spareSec < (clipLeftSec ?? settings.clipMinutes * 60);
  const leftSec = !settings.recycle || stopsThisClip ? spareSec : null;
  const plan = { remove, beforeStart, leftSec, shortage: 'space' } as const;
  if (leftSec !== null && leftSec < CRITICAL_SEC) return { ...plan, level: 'critical' };
  if ((leftSec ?? secondsWithout(recyclable)) < LOW_SEC) return { ...plan, level: 'low' };
  if (protectedBytes + corruptBytes > capBytes * LOW_CAP_SHARE)
    return { ...plan, level: 'low', shortage: 'cap', leftSec: null };
  return { ...plan, level: 'enough' };
}

/** Decides which clips go, and whether recording may go on. It reads no clock, and deletes nothing. */
export function planRecycling(
  situation: StorageSituation,
  settings: StorageSettings,
): RecyclingPlan {
  const usual = planWithin(limitsOf(settings), situation, settings);
  if (!situation.afterImpact) return usual;
  const plan = planWithin(NO_LIMITS, situation, settings);
  if (!isWorse(usual.level, plan.level)) return plan;
  // The driver's own limits return within minutes.
  return usual.level === 'full'
    ? { ...plan, level: 'critical', shortage: usual.shortage, leftSec: null }
    : { ...plan, level: usual.level, shortage: usual.shortage, leftSec: null };
}
