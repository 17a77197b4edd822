import { deleteClipRow } from '@/db/clips';
import type { Core } from '@/features/core';
import { PROTECTED_SPAN_SEC, type Protection } from '@/features/storage/protection';
import { messageOf } from '@/utils/errors';
import { timerText } from '@/utils/format';
import { createToggle } from '@/utils/holds';
import { createSerialQueue } from '@/utils/serial-queue';

import type { ClipLog } from './clip-log';

const FLUSH_EVERY_SEC = 1;
/** Samples that cannot be written wait this long in memory. */
const UNSAVED_KEPT_SEC = 120;
const NOTICE_ID = 'journal';

export type Journal = {
  /** Writes the row of a clip that has not begun. If that fails, the next flush makes up for it. */
  announce(log: ClipLog): Promise<void>;
  /** Forgets a clip that never began. */
  discard(log: ClipLog): Promise<void>;
  /** The clip takes the samples from `atSec` on. */
  begin(log: ClipLog, atSec: number): void;
  /** The clip that a moment belongs to; see `ClipLog.reaches`. */
  logAt(atSec: number, gapSec?: number): ClipLog | undefined;
  /** Never rejects: what cannot be written is kept for the next try, and the driver is told. */
  flush(): Promise<void>;
};

/** Keeps the recent clips' rows and samples flowing into the database, one transaction a second. */
export function createJournal({
  clock,
  database,
  notices,
  protection,
}: Pick<Core, 'clock' | 'database' | 'notices'> & { protection: Protection }): Journal {
  const queue = createSerialQueue();
  let logs: ClipLog[] = [];
  let waiting: Promise<void> | null = null;
  let trouble: { sinceSec: number; lostUntilSec: number | null; cause: string } | null = null;

  const setTicking = createToggle(() => clock.every(FLUSH_EVERY_SEC, flush));

  function onFailure(error: unknown): void {
    const cause = messageOf(error);
    if (!trouble) {
      notices.post({
        id: NOTICE_ID,
        tone: 'error',
        text: `GPS and G-force are not being saved: ${cause}. The video goes on.`,
      });
    }
    trouble ??= { sinceSec: clock.nowSec(), lostUntilSec: null, cause };
    const keptFromSec = clock.nowSec() - UNSAVED_KEPT_SEC;
    for (const log of logs)
      if (log.dropSamplesBefore(keptFromSec)) trouble.lostUntilSec = keptFromSec;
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
      text: `${lost} of GPS and G-force was lost (${cause}). The video is whole.`,
    });
  }

  async function write(): Promise<void> {
    const nowSec = clock.nowSec();
    // So that a clip cut off by a kill knows how long it ran.
    for (const log of logs)
      if (log.startSec <= nowSec && log.endSec === Infinity)
        log.set({ durationSec: log.tSec(nowSec) });

    const batches = logs.filter((log) => log.isDirty).map((log) => log.take());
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
      if (batches.some((batch) => batch.isNews)) database.changes.emit('clips');
      onSuccess();
    }
    // A finished clip stays for as long as an impact could still protect it.
    logs = logs.filter(
      (log) =>
        log.isDirty || log.row.state === 'finalizing' || log.endSec > nowSec - PROTECTED_SPAN_SEC,
    );
    setTicking(logs.length > 0);
  }

  function flush(): Promise<void> {
    // On a slow disk, calls that pile up behind a write share the next one.
    return (waiting ??= queue(() => {
      waiting = null;
      return write();
    }));
  }

  // By the monotonic clock, so that these clips are protected even if the wall clock has jumped.
  protection.moments.subscribe((atSec) => {
    for (const log of logs) {
      if (!log.row.pending && log.endSec >= atSec - PROTECTED_SPAN_SEC)
        log.set({ protected: true });
    }
    void flush();
  });

  return {
    flush,
    announce(log) {
      logs.push(log);
      setTicking(true);
      return flush();
    },
    discard: (log) =>
      queue(() => {
        logs = logs.filter((other) => other !== log);
        return deleteClipRow(database, log.row.id);
      }),
    begin(log, atSec) {
      log.startSec = atSec;
      log.set({
        state: 'recording',
        pending: false,
        startedAt: new Date(clock.epochMs() - (clock.nowSec() - atSec) * 1000).toISOString(),
        utcOffsetMin: clock.utcOffsetMin(),
        ...(protection.isActive() && { protected: true }),
      });
      void flush();
    },
    logAt(atSec, gapSec) {
      let latest: ClipLog | undefined;
      for (const log of logs) if (log.startSec <= atSec) latest = log;
      return latest?.reaches(atSec, gapSec) ? latest : undefined;
    },
  };
}
