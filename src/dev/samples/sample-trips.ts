import dayjs from 'dayjs';

import { addClipRows, changeClip, putClip } from '@/db/clip-writes';
import { findClip } from '@/db/clips';
import type { Core } from '@/features/core';
import { snapshotFolder, thumbnailPath, videoPath } from '@/features/storage/media-paths';
import { createObservable, type Observable } from '@/utils/observable';

import { type DrivenClip, driveTrip, SAMPLE_FRAMES_PER_SEC } from './drive-trip';
import { TRIP_SCRIPTS, type TripScript } from './trip-scripts';
import { LIGHTS } from '../picture/view';
import { toLatLon } from '../town/plane';

const THUMBNAIL_WIDTH_PX = 480;
const SNAPSHOT_WIDTH_PX = 1920;

type Needs = Pick<Core, 'clock' | 'database' | 'files'>;
type Job = { script: TripScript; trip: DrivenClip[]; clip: DrivenClip; tripStartMs: number };

export type SampleTrips = {
  /** In whole percent while they are being made, otherwise null. */
  progress: Observable<number | null>;
  /** Makes the sample clips that History lacks, and resolves to their number. */
  add(): Promise<number>;
};

async function missingClips({ clock, database }: Needs): Promise<Job[]> {
  const jobs: Job[] = [];
  for (const script of TRIP_SCRIPTS) {
    const trip = driveTrip(script);
    const stored = await Promise.all(trip.map(({ id }) => findClip(database, id)));
    // A clip made again joins the rest of its trip, on whichever day that was added.
    const kept = stored.findIndex(Boolean);
    const tripStartMs = stored[kept]
      ? Date.parse(stored[kept].startedAt) - trip[kept].fromSec * 1000
      : +dayjs(clock.epochMs())
          .subtract(script.daysAgo, 'day')
          .startOf('day')
          .hour(script.startsAt.hour)
          .minute(script.startsAt.minute);
    for (const [index, clip] of [...trip.entries()].reverse()) {
      if (!stored[index] || stored[index].deleting) jobs.push({ script, trip, clip, tripStartMs });
    }
  }
  return jobs;
}

async function addClip({ database, files }: Needs, job: Job, onFrame: () => void): Promise<void> {
  // The encoder's library is large, and most visits never need it.
  const { film, photograph } = await import('./film');
  const { script, trip, clip, tripStartMs } = job;
  const { id, fromSec, toSec, endReason, facts, rows, scenes } = clip;
  const light = LIGHTS[script.light];
  const startMs = tripStartMs + fromSec * 1000;
  const filePath = videoPath(id, startMs, 'mp4');
  const video = await film(scenes, light, onFrame);

  const thumbPath = thumbnailPath(filePath);
  const before = trip[trip.indexOf(clip) - 1];
  // Marked for deletion until it is whole, so that a launch clears away one that was cut short.
  await putClip(database.db, {
    deleting: true,
    ...facts,
    id,
    tripId: script.id,
    // They are made newest first, and must come before every clip that was really recorded.
    seq: Math.floor(startMs / 1000) - 2 ** 32,
    tripSec: fromSec,
    filePath,
    thumbPath,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(tripStartMs + toSec * 1000).toISOString(),
    utcOffsetMin: dayjs(startMs).utcOffset(),
    durationSec: toSec - fromSec,
    gapSec: before ? fromSec - before.toSec : null,
    sizeBytes: video.length,
    resolution: 'low',
    state: 'saved',
    endReason,
    interruptedBy: endReason === 'interruption' ? 'call' : null,
    // The trip with the crash is shorter than the minute that an impact protects.
    protected: trip.some((other) => other.rows.gEvents.some(({ kind }) => kind === 'impact')),
  });

  for (const atSec of script.snapshotsSec.filter((sec) => sec >= fromSec && sec < toSec)) {
    const tSec = atSec - fromSec;
    const scene = scenes[tSec * SAMPLE_FRAMES_PER_SEC];
    const photo = { id: `${id}-photo-${tSec}`, clipId: id, tSec, ...toLatLon(scene.pose) };
    const photoPath = `${snapshotFolder(filePath)}/${photo.id}.jpg`;
    await files.write(photoPath, await photograph(scene, light, SNAPSHOT_WIDTH_PX));
    rows.snapshots.push({ ...photo, filePath: photoPath });
  }
  await files.write(thumbPath, await photograph(scenes[0], light, THUMBNAIL_WIDTH_PX));
  await files.write(filePath, video);

  await database.transaction(async (tx) => {
    await changeClip(tx, id, { deleting: false });
    await addClipRows(tx, id, rows);
  });
  database.changes.emit('clips');
}

export function createSampleTrips(needs: Needs): SampleTrips {
  const progress = createObservable<number | null>(null);
  let running: Promise<number> | null = null;

  async function addMissing(): Promise<number> {
    progress.set(0);
    const jobs = await missingClips(needs);
    const frames = jobs.reduce((sum, { clip }) => sum + clip.scenes.length, 0);
    let done = 0;
    for (const job of jobs) {
      await addClip(needs, job, () => progress.set(Math.floor((100 * ++done) / frames)));
    }
    return jobs.length;
  }

  return {
    progress,
    add: () =>
      (running ??= addMissing().finally(() => {
        running = null;
        progress.set(null);
      })),
  };
}
