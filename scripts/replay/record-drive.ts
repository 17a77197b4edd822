import { eq } from 'drizzle-orm';

import {
  type Clip,
  clips,
  type GEvent,
  gEvents,
  type GSample,
  gSamples,
  type TrackPoint,
  trackPoints,
} from '@/db/schema';
import { isVisible } from '@/db/visible-clips';
import { type Rig, startRig } from '@/dev/virtual/rig';
import type { Settings } from '@/features/preferences/settings';

import type { Drive } from './drive';

export type ReplayedClip = Clip & {
  offsetSec: number;
  track: TrackPoint[];
  g: GSample[];
  gEvents: GEvent[];
};

/** Each move of the clock costs a macrotask, so samples are handed over a second at a time. */
const STEP_SEC = 1;
const STOP_AFTER_SEC = 0.001;

/** Presses Record, plays the drive into the rig's sensors in time order, and presses Stop. */
export async function playDrive(rig: Rig, { fixes, samples, durationSec }: Drive): Promise<void> {
  let nextFix = 0;
  let nextSample = 0;
  function emitSamplesUntil(sec: number) {
    while (samples[nextSample]?.atSec <= sec) rig.accelerations.emit(samples[nextSample++]);
  }

  await rig.recording.start();
  await rig.clock.advance(0);
  for (let sec = 0; sec < durationSec + STEP_SEC; sec += STEP_SEC) {
    await rig.clock.advance(Math.min(sec, durationSec + STOP_AFTER_SEC) - rig.clock.nowSec());
    for (; fixes[nextFix]?.atSec <= sec; nextFix++) {
      emitSamplesUntil(fixes[nextFix].atSec);
      rig.fixes.emit(fixes[nextFix]);
    }
    emitSamplesUntil(sec);
  }
  await rig.clock.advance(durationSec + STOP_AFTER_SEC - rig.clock.nowSec());
  await rig.recording.stop();

  const trouble = [...rig.flashes, ...rig.core.notices.standing.get()].find(
    ({ tone }) => tone === 'error',
  );
  if (trouble) throw new Error(`the recorder reported "${trouble.text}"`);
}

/** Records a drive with the app's own recorder, and reads back what it stored. */
export async function recordDrive(
  drive: Drive,
  settings: Partial<Settings>,
): Promise<ReplayedClip[]> {
  const rig = await startRig({ settings });
  const startMs = rig.clock.epochMs();
  await playDrive(rig, drive);

  const { db } = rig.core.database;
  const rows = await db.select().from(clips).where(isVisible).orderBy(clips.startedAt);
  return Promise.all(
    rows.map(async (clip) => ({
      ...clip,
      offsetSec: (Date.parse(clip.startedAt) - startMs) / 1000,
      track: await db
        .select()
        .from(trackPoints)
        .where(eq(trackPoints.clipId, clip.id))
        .orderBy(trackPoints.tSec),
      g: await db
        .select()
        .from(gSamples)
        .where(eq(gSamples.clipId, clip.id))
        .orderBy(gSamples.tSec),
      gEvents: await db
        .select()
        .from(gEvents)
        .where(eq(gEvents.clipId, clip.id))
        .orderBy(gEvents.tSec),
    })),
  );
}
