import { deleteClipRow } from '@/db/clips';
import type { Core } from '@/features/core';
import { timerText } from '@/utils/format';
import { createToggle } from '@/utils/holds';
import { failureMessage } from '@/utils/notices';
import { coalesce } from '@/utils/serial-queue';

import type { OpenClip } from './open-clip';

const FLUSH_EVERY_SEC = 1;
/** Samples that cannot be written wait this long in memory. */
const UNSAVED_KEPT_SEC = 120;
const NOTICE_ID = 'clip-writer';

export type ClipWriter = {
  /** The clip has changes for the next flush. */
  enqueue(clip: OpenClip): void;
  /** Never rejects: what cannot be written is kept for the next try, and the driver is told. */
  flush(): Promise<void>;
  /** Deletes the clip's row, and writes nothing more of it. */
  discard(clip: OpenClip): Promise<void>;
};

/** Keeps the open clips' rows and samples flowing into the database, one transaction a second. */
export function createClipWriter({
  clock,
  database,
  notices,
}: Pick<Core, 'clock' | 'database' | 'notices'>): ClipWriter {
  /** In the order of their first change, so that new rows get their `seq` in the order of recording. */
  const waiting = new Set<OpenClip>();
  const discarded = new WeakSet<OpenClip>();
  let trouble: { sinceSec: number; lostUntilSec: number | null; cause: unknown } | null = null;

  const flush = coalesce(write);
  const setTicking = createToggle(() => clock.every(FLUSH_EVERY_SEC, flush));

  function onFailure(cause: unknown): void {
    if (!trouble) {
      notices.post({
        id: NOTICE_ID,
        urgency: 'urgent',
        ...failureMessage('The video goes on, but GPS and G-force are not being saved', cause),
      });
    }
    trouble ??= { sinceSec: clock.nowSec(), lostUntilSec: null, cause };
    const keptFromSec = clock.nowSec() - UNSAVED_KEPT_SEC;
    for (const clip of waiting)
      if (clip.dropSamplesBefore(keptFromSec)) trouble.lostUntilSec = keptFromSec;
  }

  function onSuccess(): void {
    if (!trouble) return;
    const { sinceSec, lostUntilSec, cause } = trouble;
    trouble = null;
    if (lostUntilSec === null) return notices.withdraw(NOTICE_ID);
    const lost = timerText(lostUntilSec - sinceSec + FLUSH_EVERY_SEC);
    notices.post({
      id: NOTICE_ID,
      tone: 'warning',
      ends: 'nextTrip',
      text: `${lost} of GPS and G-force could not be saved. The video is whole.`,
      cause,
    });
  }

  async function write(): Promise<void> {
    // So that a clip cut off by a kill knows how long it ran.
    for (const clip of waiting)
      if (clip.isRolling) clip.set({ durationSec: clip.tSec(clock.nowSec()) });

    const batches = [...waiting].map((clip) => clip.takeUnsaved());
    if (batches.length > 0) {
      try {
        await database.transaction(async (tx) => {
          for (const batch of batches) await batch.write(tx);
        });
      } catch (error) {
        for (const batch of batches) batch.settle(false);
        return onFailure(error);
      }
      for (const batch of batches) batch.settle(true);
      if (batches.some((batch) => batch.showsOnScreens)) database.changes.emit('clips');
      onSuccess();
    }
    for (const clip of waiting) if (!clip.hasUnsaved && !clip.isRolling) waiting.delete(clip);
    setTicking(waiting.size > 0);
  }

  return {
    flush,
    enqueue(clip) {
      if (discarded.has(clip)) return;
      waiting.add(clip);
      setTicking(true);
    },
    async discard(clip) {
      discarded.add(clip);
      waiting.delete(clip);
      // A write that is under way holds the database's queue, so this comes after it.
      await deleteClipRow(database, clip.row.id);
    },
  };
}
