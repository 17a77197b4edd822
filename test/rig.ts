import { clips } from '@/db/schema';
import { isVisible } from '@/db/visible-clips';
import { startRig } from '@/dev/virtual/rig';

export const MB = 1e6;

/** A rig that is recording 1-minute clips from second 0. */
export async function rolling({ settings, ...options } = {}) {
  const rig = await startRig({ ...options, settings: { clipMinutes: 1, ...settings } });
  await rig.recording.start();
  await rig.clock.advance(0);
  return rig;
}

export const clipsOf = (rig) =>
  rig.core.database.db.select().from(clips).where(isVisible).orderBy(clips.startedAt);

export const rowsOf = (rig, table) => rig.core.database.db.select().from(table);

export const noticesOf = (rig) => rig.core.notices.standing.get().map((notice) => notice.text);

/** A finished one-minute clip from `hoursAgo`, with its video on the disk. */
export async function addClip(rig, id, { hoursAgo = 24, megabytes = 60, ...row } = {}) {
  const startMs = rig.clock.epochMs() - hoursAgo * 3_600_000;
  const filePath = `clips/${id}.mp4`;
  rig.disk.entries.set(filePath, { size: megabytes * MB, footageSec: 60 });
  await rig.core.database.db.insert(clips).values({
    id,
    filePath,
    tripId: id,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + 60_000).toISOString(),
    durationSec: 60,
    sizeBytes: megabytes * MB,
    utcOffsetMin: 0,
    resolution: 'medium',
    state: 'saved',
    ...row,
  });
}

/** One 3 g sample between calm ones, now. */
export function crash(rig) {
  const nowSec = rig.clock.nowSec();
  for (const back of [0.08, 0.06, 0.04, 0.02])
    rig.accelerations.emit({ atSec: nowSec - back, x: 0, y: 9.81, z: 0 });
  rig.accelerations.emit({ atSec: nowSec, x: 0, y: 9.81, z: 3 * 9.81 });
}

/** A fix on a road that runs north at 20 m/s from second 0. */
export const fixAt = (atSec, more) => ({
  atSec,
  lat: 47 + (atSec * 20) / 111_195,
  lon: 9,
  speedMps: 20,
  headingDeg: 0,
  accuracyM: 5,
  ...more,
});

export async function drive(rig, seconds) {
  for (let second = 0; second < seconds; second++) {
    await rig.clock.advance(1);
    rig.fixes.emit(fixAt(rig.clock.nowSec()));
  }
}
