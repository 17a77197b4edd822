import type { Resolution } from '@/constants/video';
import type { Clip, Interruption } from '@/db/schema';
import type { CameraSetup } from '@/device/camera/camera.types';
import type { Core } from '@/features/core';
import { type FootageNeeds, inspectFootage } from '@/features/storage/inspect-footage';
import { videoPath } from '@/features/storage/media-paths';
import { instantAt } from '@/utils/clock';
import { messageOf } from '@/utils/errors';
import { createSerialQueue } from '@/utils/serial-queue';

import { ClipLog, inThousandths } from './clip-log';
import type { Journal } from './journal';

/** One press of Record, resumes included. */
export type Trip = { id: string; zeroUptimeSec?: number; recordedSec: number; lastClip?: ClipLog };

export type Ending =
  | { reason: Exclude<Clip['endReason'], 'interruption'> }
  | { reason: 'interruption'; by: Interruption; cause?: unknown };

/** A clip's way through its states: pending, recording, finalizing, then saved or corrupt. */
export type ClipLife = {
  /** Resolves once the row is written, so that no file is ever without one. */
  plan(
    trip: Trip,
    format: CameraSetup & { resolution: Resolution },
    startsInSec: number,
  ): Promise<ClipLog>;
  /** `startSec` is the moment of the clip's first frame. */
  begin(trip: Trip, log: ClipLog, startSec: number): void;
  /** Saving goes on in the background. A clip that never began is kept only if it has footage. */
  end(log: ClipLog, ending: Ending, atSec: number): void;
  /** Resolves when every clip that has ended is saved or corrupt. */
  settled(): Promise<void>;
};

type Needs = FootageNeeds &
  Pick<Core, 'camera' | 'newId' | 'notices'> & { journal: Journal; afterSave(): void };

/** From the last picture, not from the finish callback: closing the file is part of the gap. */
function measureGap({ follower, startSec, row }: ClipLog): void {
  if (!follower) return;
  // The monotonic clock stands still while the phone sleeps, as it may during an interruption.
  const apartSec =
    row.endReason === 'interruption'
      ? (Date.parse(follower.row.startedAt) - Date.parse(row.startedAt)) / 1000
      : follower.startSec - startSec;
  follower.set({ gapSec: Math.max(0, inThousandths(apartSec - (row.durationSec ?? 0))) });
}

export function createClipLife(needs: Needs): ClipLife {
  const { camera, clock, files, journal, newId, notices, afterSave } = needs;
  const saving = createSerialQueue();

  async function save(log: ClipLog): Promise<void> {
    const { filePath, startedAt, durationSec = 0, pending } = log.row;
    if (pending && !(await files.size(filePath))) {
      await files.remove(filePath);
      return journal.discard(log);
    }
    await journal.flush();
    const { plays, facts, fault } = await inspectFootage(needs, {
      filePath,
      startedAt,
      durationSec,
    });
    log.set({ ...facts, pending: false, state: plays ? 'saved' : 'corrupt' });
    measureGap(log);
    await journal.flush();
    if (!plays) reportCorrupt(fault);
    else if (fault)
      notices.flash(
        `The clip is saved, but not all of it could be read: ${messageOf(fault)}`,
        'warning',
      );
    afterSave();
  }

  function reportCorrupt(cause: unknown): void {
    notices.post({
      id: 'corrupt',
      tone: 'error',
      text: `A clip could not be saved: ${messageOf(cause)}. Its file is kept.`,
    });
  }

  return {
    async plan(trip, { resolution, hasAudio, stabilized }, startsInSec) {
      const id = newId();
      const startMs = clock.epochMs() + startsInSec * 1000;
      const log = new ClipLog({
        id,
        tripId: trip.id,
        filePath: videoPath(id, startMs, camera.extension),
        startedAt: new Date(startMs).toISOString(),
        utcOffsetMin: clock.utcOffsetMin(),
        resolution,
        hasAudio,
        stabilized,
        state: 'recording',
        pending: true,
      });
      await journal.announce(log);
      return log;
    },

    begin(trip, log, startSec) {
      const before = trip.lastClip;
      log.unbrokenSinceSec = before?.reaches(startSec) ? before.unbrokenSinceSec : startSec;
      const { uptimeSec } = instantAt(clock, startSec);
      trip.zeroUptimeSec ??= uptimeSec;
      trip.recordedSec += before?.row.durationSec ?? 0;
      log.set({ tripSec: inThousandths(uptimeSec - trip.zeroUptimeSec) });
      trip.lastClip = log;
      journal.begin(log, startSec);
      if (!before) return;
      before.follower = log;
      measureGap(before);
    },

    end(log, ending, atSec) {
      const durationSec = Math.max(0, log.tSec(atSec));
      log.endSec = atSec;

      log.set({
        state: 'finalizing',
        durationSec,
        endedAt: new Date(Date.parse(log.row.startedAt) + durationSec * 1000).toISOString(),
        endReason: ending.reason,
        interruptedBy: ending.reason === 'interruption' ? ending.by : null,
      });
      void saving(() =>
        save(log).catch((error) => {
          // The next launch probes its file again, and rescues the footage if it plays.
          log.set({ state: 'corrupt' });
          reportCorrupt(error);
          return journal.flush();
        }),
      );
    },

    settled: () => saving(async () => {}),
  };
}
