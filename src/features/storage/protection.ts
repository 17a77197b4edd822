import {
  lastProtectionWindow,
  newestClips,
  protectClips,
  type ProtectionWindow,
  putProtectionWindow,
} from '@/db/protection';
import type { Core } from '@/features/core';
import { instantAt, secondsSince } from '@/utils/clock';
import { failureMessage } from '@/utils/notices';
import { type Cancel, createEmitter, type Listenable } from '@/utils/observable';
import { coalesce } from '@/utils/serial-queue';

/** Either side of an impact, or of a press of Protect. */
export const PROTECTED_SPAN_SEC = 120;
export const PROTECTED_SPAN_TEXT = `${PROTECTED_SPAN_SEC / 60} minutes`;

/** More than can end within the span: a clip that is kept lasts a second or so at least. */
const CLIPS_READ_AT_LAUNCH = PROTECTED_SPAN_SEC;
/** An impact is reported within this time of its moment. */
const LATE_SEC = 10;
const RETRY_SEC = 2;
const NOTICE_ID = 'protection';

export type Protection = {
  /** False if it is not on disk yet; it is then tried again until it is. */
  protectAround(atSec: number): Promise<boolean>;
  /** Emits the clips that a moment protects, before they are on disk. */
  protectedIds: Listenable<string[]>;
  /** Whether `atSec` lies within the span after the last protected moment. */
  covers(atSec: number): boolean;
  /** The clips that an impact now would protect. */
  runUpIds(): string[];
  /** The clips that are protected, though their rows do not say so yet. */
  unsavedIds(): string[];
  noteClipStart(clipId: string): void;
  noteClipEnd(clipId: string, atSec: number): void;
};

/** Goes by the uptime, so that neither a sleep, a relaunch nor a step of the wall clock misleads it. */
export async function loadProtection({
  clock,
  database,
  notices,
}: Pick<Core, 'clock' | 'database' | 'notices'>): Promise<Protection> {
  const protectedIds = createEmitter<string[]>();
  const uptimeAt = (atSec: number): number => instantAt(clock, atSec).uptimeSec;
  const uptimeOfStored = (uptimeSec: number | null, epochMs: number): number =>
    uptimeSec === null
      ? -Infinity
      : clock.uptimeSec() - secondsSince(clock, { uptimeSec, epochMs });

  /** The uptime at the end of each recent clip; Infinity while it runs. */
  const clipEnds = new Map<string, number>();
  for (const { id, uptimeSec, startedAt, durationSec } of await newestClips(
    database,
    CLIPS_READ_AT_LAUNCH,
  )) {
    const endUptimeSec = uptimeOfStored(uptimeSec, Date.parse(startedAt)) + durationSec;
    if (endUptimeSec >= clock.uptimeSec() - PROTECTED_SPAN_SEC) clipEnds.set(id, endUptimeSec);
  }
  const last = await lastProtectionWindow(database);
  let untilUptimeSec = last
    ? uptimeOfStored(last.fromUptimeSec, last.fromMs) + 2 * PROTECTED_SPAN_SEC
    : -Infinity;

  const unsaved = new Set<string>();
  let unsavedWindow: ProtectionWindow | null = null;
  let cancelRetry: Cancel | undefined;

  const idsEndingAfter = (uptimeSec: number): string[] =>
    [...clipEnds].flatMap(([id, endUptimeSec]) => (endUptimeSec >= uptimeSec ? [id] : []));

  const store: () => Promise<boolean> = coalesce(async () => {
    const [ids, window] = [[...unsaved], unsavedWindow];
    try {
      if (ids.length > 0) await protectClips(database, ids);
      if (window) await putProtectionWindow(database, window);
    } catch (error) {
      notices.post({
        id: NOTICE_ID,
        urgency: 'urgent',
        ...failureMessage('Protection is not saved yet, so keep the app open', error),
      });
      cancelRetry?.();
      cancelRetry = clock.after(RETRY_SEC, store);
      return false;
    }
    for (const id of ids) unsaved.delete(id);
    if (unsavedWindow === window) unsavedWindow = null;
    notices.withdraw(NOTICE_ID);
    return true;
  });

  return {
    protectedIds,
    covers: (atSec) => uptimeAt(atSec) <= untilUptimeSec,
    runUpIds: () => idsEndingAfter(clock.uptimeSec() - PROTECTED_SPAN_SEC),
    unsavedIds: () => [...unsaved],
    noteClipStart(clipId) {
      const kept = idsEndingAfter(clock.uptimeSec() - PROTECTED_SPAN_SEC - LATE_SEC);
      for (const id of clipEnds.keys()) if (!kept.includes(id)) clipEnds.delete(id);
      clipEnds.set(clipId, Infinity);
    },
    noteClipEnd: (clipId, atSec) => void clipEnds.set(clipId, uptimeAt(atSec)),
    protectAround(atSec) {
      const from = instantAt(clock, atSec - PROTECTED_SPAN_SEC);
      const ids = idsEndingAfter(from.uptimeSec);
      untilUptimeSec = Math.max(untilUptimeSec, uptimeAt(atSec) + PROTECTED_SPAN_SEC);
      for (const id of ids) unsaved.add(id);
      unsavedWindow = {
        fromUptimeSec: from.uptimeSec,
        fromMs: from.epochMs,
        untilMs: from.epochMs + 2 * PROTECTED_SPAN_SEC * 1000,
      };
      const stored = store();
      protectedIds.emit(ids);
      return stored;
    },
  };
}
