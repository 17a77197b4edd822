import { VIDEO_FORMATS } from '@/constants/video';
import { newestSavedClip, oldestUnprotectedClip } from '@/db/clips';
import type { Core } from '@/features/core';
import { createSerialQueue } from '@/utils/serial-queue';
import { BYTES_PER_GB, BYTES_PER_MB } from '@/utils/units';

import type { StorageSummary } from './library.types';
import { PROTECTED_SPAN_SEC, type Protection } from './protection';

/** Below this nothing is recorded, whatever the settings. */
export const LEAST_FREE_BYTES = 500 * BYTES_PER_MB;

const WARN_AHEAD_SEC = 15 * 60;
const WARN_AT_CAP_SHARE = 0.8;

/** `low`: recording will have to stop soon. `full`: it must stop, or not start. */
export type Room = 'enough' | 'low' | 'full';

/** Recycles what the limits ask for, oldest first. `recording` spares the run-up to this moment. */
export type Recycler = (options: { recording: boolean }) => Promise<Room>;

type Needs = Pick<Core, 'clock' | 'database' | 'library' | 'notices' | 'settings'> & {
  protection: Protection;
};

export function createRecycler({
  clock,
  database,
  library,
  notices,
  settings,
  protection,
}: Needs): Recycler {
  const queue = createSerialQueue();
  const capBytes = (): number => settings.get().capGB * BYTES_PER_GB;
  const minFreeBytes = (): number => settings.get().minFreeGB * BYTES_PER_GB;
  const freeOf = (summary: StorageSummary): number => summary.freeBytes ?? Infinity;

  const mostFreeOf = (summary: StorageSummary): number =>
    freeOf(summary) + summary.clipBytes - summary.protectedBytes;

  async function recycle(recording: boolean): Promise<StorageSummary> {
    let summary = await library.summary();
    const passedOver: string[] = [];
    while (settings.get().recycle) {
      // Where even all the clips would not make room, recording stops anyway and they are kept.
      const wouldHelp = mostFreeOf(summary) >= minFreeBytes() || protection.isActive();
      const shortOfSpace = freeOf(summary) < minFreeBytes() && wouldHelp;
      if (!shortOfSpace && summary.clipBytes <= capBytes()) break;

      const newest = recording || !shortOfSpace ? await newestSavedClip(database) : undefined;
      const runUpStart = new Date(clock.epochMs() - PROTECTED_SPAN_SEC * 1000).toISOString();
      const spared = [...passedOver, ...(newest ? [newest.id] : [])];
      const clip = await oldestUnprotectedClip(
        database,
        spared,
        recording ? runUpStart : undefined,
      );
      if (!clip || protection.isOwed()) break;

      const outcome = library.heldIds().includes(clip.id)
        ? 'busy'
        : await library.remove(clip.id).catch(notices.failure('An old clip could not be recycled'));
      if (outcome !== 'deleted') {
        passedOver.push(clip.id);
        continue;
      }
      // A system may report freed space late; believing it would recycle every clip.
      const expectedFree = freeOf(summary) + clip.sizeBytes;
      summary = await library.summary();
      summary.freeBytes = Math.max(freeOf(summary), expectedFree);
    }
    return summary;
  }

  function judge(summary: StorageSummary): Room {
    const { recycle: recycling, resolution } = settings.get();
    const free = freeOf(summary);
    const aheadBytes = (WARN_AHEAD_SEC * VIDEO_FORMATS[resolution].bitsPerSec) / 8;
    if (free < LEAST_FREE_BYTES) return 'full';
    if (!recycling) return free < LEAST_FREE_BYTES + aheadBytes ? 'low' : 'enough';

    // Protected clips past the cap mean that every clip that could go has gone.
    if (free < minFreeBytes() || summary.protectedBytes > capBytes())
      return protection.isActive() ? 'low' : 'full';

    const nearlyFull =
      mostFreeOf(summary) < minFreeBytes() + aheadBytes ||
      summary.protectedBytes > capBytes() * WARN_AT_CAP_SHARE;
    return nearlyFull ? 'low' : 'enough';
  }

  return ({ recording }) => queue(async () => judge(await recycle(recording)));
}
