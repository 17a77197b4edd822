import { lastProtection, type ProtectionWindow, storeProtection } from '@/db/protection';
import type { Core } from '@/features/core';
import { messageOf } from '@/utils/errors';
import { createEmitter, type Listenable } from '@/utils/observable';
import { createSerialQueue } from '@/utils/serial-queue';

/** Either side of an impact, or of a press of Protect. */
export const PROTECTED_SPAN_SEC = 60;

const RETRY_SEC = 2;
const NOTICE_ID = 'protection';

export type Protection = {
  /** False if it is not on disk yet; it is then tried again until it is. */
  protectAround(atSec: number): Promise<boolean>;
  /** Emits `atSec` at once, for the clips whose rows may not be written yet. */
  moments: Listenable<number>;
  /** Whether a clip that starts now is protected. */
  isActive(): boolean;
  /** While true, the rows do not say all that is protected, and nothing may be recycled. */
  isOwed(): boolean;
};

export async function loadProtection({
  clock,
  database,
  notices,
}: Pick<Core, 'clock' | 'database' | 'notices'>): Promise<Protection> {
  const moments = createEmitter<number>();
  const queue = createSerialQueue();
  const owed: ProtectionWindow[] = [];

  const last = await lastProtection(database);
  const nowMs = clock.epochMs();
  let untilSec =
    last && last.fromMs <= nowMs ? clock.nowSec() + (last.untilMs - nowMs) / 1000 : -Infinity;

  const store = (): Promise<boolean> =>
    queue(async () => {
      try {
        for (; owed.length > 0; owed.shift()) await storeProtection(database, owed[0]);
        notices.withdraw(NOTICE_ID);
        return true;
      } catch (error) {
        notices.post({
          id: NOTICE_ID,
          tone: 'error',
          text: `Protection is not saved yet: ${messageOf(error)}. Nothing is recycled until it is.`,
        });
        clock.after(RETRY_SEC, store);
        return false;
      }
    });

  return {
    moments,
    isActive: () => clock.nowSec() <= untilSec,
    isOwed: () => owed.length > 0,
    protectAround(atSec) {
      const atMs = Math.round(clock.epochMs() + (atSec - clock.nowSec()) * 1000);
      untilSec = Math.max(untilSec, atSec + PROTECTED_SPAN_SEC);
      owed.push({
        fromMs: atMs - PROTECTED_SPAN_SEC * 1000,
        untilMs: atMs + PROTECTED_SPAN_SEC * 1000,
      });
      const stored = store();
      moments.emit(atSec);
      return stored;
    },
  };
}
