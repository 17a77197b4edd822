import type { Resolution } from '@/constants/video';
import type { Clip, Interruption, NewClip } from '@/db/schema';
import type { CameraSetup } from '@/device/camera/camera.types';
import type { Core } from '@/features/core';
import { type FootageNeeds, inspectFootage } from '@/features/storage/inspect-footage';
import { videoPath } from '@/features/storage/media-paths';
import type { Protection } from '@/features/storage/protection';
import { instantAt, within } from '@/utils/clock';
import { failureMessage } from '@/utils/notices';
import { countUpTo } from '@/utils/numbers';
import { createSerialQueue } from '@/utils/serial-queue';

import type { ClipWriter } from './clip-writer';
import { inThousandths, OpenClip } from './open-clip';
import type { Trip } from './trip';

/** The first fix after the longest tunnel still adds its way to the clips before it. */
const KEPT_OPEN_SEC = 30 * 60;
/** A take waits no longer than this for its row: the video matters more. */
const ROW_WAIT_SEC = 2;
/** A file that does not play, from a take this short, is only a header. Android's is 0.4 MB. */
const FRAMELESS = { sec: 1, bytes: 1e6 };
/** A file this much shorter than its take may not have been closed, and hide its end. */
const SHORT_FILE_SEC = 2;

export type Ending =
  | { reason: Exclude<Clip['endReason'], 'interruption'> }
  | { reason: 'interruption'; by: Interruption; cause?: unknown };

/** A clip's way through its states: pending, recording, finalizing, then saved, corrupt or dropped. */
export type ClipLifecycle = {
  /** Resolves once the row is written, so that no file is without one. */
  plan(
    trip: Trip,
    format: CameraSetup & { resolution: Resolution },
    startsInSec: number,
  ): Promise<OpenClip>;
  /** `startSec` is the moment of the clip's first frame. */
  begin(trip: Trip, clip: OpenClip, startSec: number): void;
  /** Saving goes on in the background. A clip that has no frame is dropped. */
  end(trip: Trip, clip: OpenClip, ending: Ending, atSec: number): void;
  /** The clips that began lately, oldest first. Late samples still reach them. */
  recent(): readonly OpenClip[];
  /** The clip that a moment belongs to; see `OpenClip.reaches`. */
  clipAt(atSec: number, gapSec?: number): OpenClip | undefined;
  /** Resolves when every clip that has ended is saved, corrupt or dropped. */
  settled(): Promise<void>;
};

type Needs = FootageNeeds &
  Pick<Core, 'camera' | 'newId' | 'notices'> & {
    protection: Protection;
    writer: ClipWriter;
    afterSave(): void;
  };

const startOf = (clip: OpenClip): number => clip.startSec;

const endingColumns = (ending: Ending): Partial<NewClip> => ({
  endReason: ending.reason,
  interruptedBy: ending.reason === 'interruption' ? ending.by : null,
});

export function createClipLifecycle(needs: Needs): ClipLifecycle {
  const { camera, clock, files, newId, notices, protection, writer, afterSave } = needs;
  const saving = createSerialQueue();
  let recent: OpenClip[] = [];

  const recentOf = (trip: Trip): OpenClip[] => recent.filter(({ row }) => row.tripId === trip.id);

  function startColumns(trip: Trip, startSec: number) {
    const { uptimeSec, epochMs } = instantAt(clock, startSec);
    return {
      uptimeSec,
      tripSec: inThousandths(uptimeSec - (trip.zeroUptimeSec ?? uptimeSec)),
      startedAt: new Date(epochMs).toISOString(),
      utcOffsetMin: clock.utcOffsetMin(),
    };
  }

  /** From the last picture, not from the finish callback: closing the file is part of the gap. */
  function measureGap(trip: Trip, clip: OpenClip | undefined): void {
    if (!clip) return;
    const clips = recentOf(trip);
    const before = clips[clips.indexOf(clip) - 1]?.row;
    const fromSec = before ? before.tripSec + before.durationSec : trip.cutOffSec;
    clip.set({
      gapSec: fromSec === null ? null : Math.max(0, inThousandths(clip.row.tripSec - fromSec)),
    });
  }

  function followerOf(trip: Trip, clip: OpenClip): OpenClip | undefined {
    return recentOf(trip).find(({ startSec }) => startSec > clip.startSec);
  }

  /** Sets what is now known of an ended clip's length, and all that follows from it. */
  function setLength(trip: Trip, clip: OpenClip, durationSec: number, countedSec: number): void {
    trip.recordedSec += durationSec - countedSec;
    clip.set({
      durationSec,
      endedAt: new Date(Date.parse(clip.row.startedAt) + durationSec * 1000).toISOString(),
    });
    clip.recount();
    measureGap(trip, followerOf(trip, clip));
  }

  async function drop(trip: Trip, clip: OpenClip, ending: Ending): Promise<void> {
    const follower = followerOf(trip, clip);
    recent = recent.filter((other) => other !== clip);
    trip.recordedSec -= clip.row.durationSec;
    measureGap(trip, follower);
    const before = recentOf(trip)
      .filter(({ endSec }) => endSec <= clip.endSec)
      .at(-1);
    // The split that ended the clip before turns out to have led to nothing.
    const wasItsSequel = before && (clip.startSec < Infinity || !followerOf(trip, before));
    if (wasItsSequel && before.row.endReason === 'length') before.set(endingColumns(ending));
    if (recentOf(trip).length === 0 && trip.cutOffSec === null) trip.zeroUptimeSec = null;
    await files
      .remove(clip.row.filePath)
      .then(() => writer.discard(clip))
      .catch(notices.failure('An empty clip could not be removed'));
    await writer.flush();
  }

  async function save(trip: Trip, clip: OpenClip, ending: Ending): Promise<void> {
    const { filePath, startedAt, durationSec: ranSec } = clip.row;
    const mayDrop = !clip.holdsEvidence;
    if (mayDrop && !(await files.size(filePath))) return drop(trip, clip, ending);
    await writer.flush();
    const { plays, facts, fault } = await inspectFootage(needs, {
      filePath,
      startedAt,
      durationSec: ranSec,
    });
    const isHeaderOnly = !plays && ranSec < FRAMELESS.sec && facts.sizeBytes < FRAMELESS.bytes;
    if (mayDrop && isHeaderOnly) return drop(trip, clip, ending);

    const awaitsRepair = plays && ranSec - facts.durationSec > SHORT_FILE_SEC;
    clip.set({ ...facts, awaitsRepair, pending: false, state: plays ? 'saved' : 'corrupt' });
    setLength(trip, clip, facts.durationSec, ranSec);
    await writer.flush();
    if (!plays) reportCorrupt(fault);
    else if (fault)
      notices.flash('The clip is saved, but not all of it could be read.', 'warning', {
        cause: fault,
      });
    afterSave();
  }

  function reportCorrupt(cause: unknown): void {
    notices.post({
      id: 'corrupt',
      urgency: 'urgent',
      ends: 'nextTrip',
      action: { label: 'Open History', href: '/history' },
      ...failureMessage('A clip could not be saved, but its file is kept', cause),
    });
  }

  protection.protectedIds.subscribe((ids) => {
    // A row that could not be written yet takes its protection along.
    for (const clip of recent) if (ids.includes(clip.row.id)) clip.set({ protected: true });
  });

  return {
    async plan(trip, { resolution, hasAudio, stabilized }, startsInSec) {
      const id = newId();
      const start = startColumns(trip, clock.nowSec() + startsInSec);
      const clip = new OpenClip(
        {
          ...start,
          id,
          tripId: trip.id,
          filePath: videoPath(id, Date.parse(start.startedAt), camera.extension),
          durationSec: 0,
          resolution,
          hasAudio,
          stabilized,
          state: 'recording',
          pending: true,
        },
        writer.enqueue,
      );
      writer.enqueue(clip);
      await Promise.allSettled([within(clock, ROW_WAIT_SEC, 'the row is late', writer.flush())]);
      return clip;
    },

    begin(trip, clip, startSec) {
      const start = startColumns(trip, startSec);
      trip.zeroUptimeSec ??= start.uptimeSec;
      clip.startSec = startSec;
      clip.set({ ...start, state: 'recording', pending: false });
      protection.noteClipStart(clip.row.id);
      if (protection.covers(startSec)) clip.set({ protected: true });
      recent.push(clip);
      measureGap(trip, clip);
      recent = recent.filter(
        ({ endSec }, index) => index >= recent.length - 2 || endSec > startSec - KEPT_OPEN_SEC,
      );
      void writer.flush();
    },

    end(trip, clip, ending, atSec) {
      if (clip.isRolling) protection.noteClipEnd(clip.row.id, atSec);
      clip.endSec = atSec;
      clip.set({ state: 'finalizing', ...endingColumns(ending) });
      setLength(trip, clip, Math.max(0, clip.tSec(atSec)), 0);
      void saving(() =>
        save(trip, clip, ending).catch((error) => {
          // The next launch probes its file again, and rescues the footage if it plays.
          clip.set({ state: 'corrupt' });
          reportCorrupt(error);
          return writer.flush();
        }),
      );
    },

    recent: () => recent,

    clipAt(atSec, gapSec) {
      const latest: OpenClip | undefined = recent[countUpTo(recent, atSec, startOf) - 1];
      return latest?.reaches(atSec, gapSec) ? latest : undefined;
    },

    settled: () => saving(async () => {}),
  };
}
