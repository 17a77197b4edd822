import { lastProtectionWindow, newestClips } from '@/db/protection';
import type { GEvent } from '@/db/schema';
import type { Core } from '@/features/core';
import { instantAt, secondsSince } from '@/utils/clock';
import { createEmitter, type Listenable } from '@/utils/observable';

import { openIncidentStore } from './incident-store';

/** Either side of an impact, or of a press of Protect. */
export const PROTECTED_SPAN_SEC = 120;
export const PROTECTED_SPAN_TEXT = `${PROTECTED_SPAN_SEC / 60} minutes`;

/** More than can end within the span: a clip that is kept lasts a second or so at least. */
const CLIPS_READ_AT_LAUNCH = PROTECTED_SPAN_SEC;
/** An impact is reported within this time of its moment. */
const LATE_SEC = 10;

export type Protection = {
  /** Stores `impact` with it. False if the database has not taken it yet; it is tried until it does. */
  protectAround(atSec: number, impact?: GEvent): Promise<boolean>;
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
export async function loadProtection(
  needs: Pick<Core, 'clock' | 'database' | 'files' | 'notices'>,
): Promise<Protection> {
  const { clock, database } = needs;
  const incidents = await openIncidentStore(needs);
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

  const idsEndingAfter = (uptimeSec: number): string[] =>
    [...clipEnds].flatMap(([id, endUptimeSec]) => (endUptimeSec >= uptimeSec ? [id] : []));

  return {
    protectedIds,
    covers: (atSec) => uptimeAt(atSec) <= untilUptimeSec,
    runUpIds: () => idsEndingAfter(clock.uptimeSec() - PROTECTED_SPAN_SEC),
    unsavedIds: incidents.unsavedIds,
    noteClipStart(clipId) {
      const kept = idsEndingAfter(clock.uptimeSec() - PROTECTED_SPAN_SEC - LATE_SEC);
      for (const id of clipEnds.keys()) if (!kept.includes(id)) clipEnds.delete(id);
      clipEnds.set(clipId, Infinity);
    },
    noteClipEnd: (clipId, atSec) => void clipEnds.set(clipId, uptimeAt(atSec)),
    protectAround(atSec, impact) {
      const from = instantAt(clock, atSec - PROTECTED_SPAN_SEC);
      const ids = idsEndingAfter(from.uptimeSec);
      untilUptimeSec = Math.max(untilUptimeSec, uptimeAt(atSec) + PROTECTED_SPAN_SEC);
      const stored = incidents.store({
        clipIds: ids,
        impacts: impact ? [impact] : [],
        window: {
          fromUptimeSec: from.uptimeSec,
          fromMs: from.epochMs,
          untilMs: from.epochMs + 2 * PROTECTED_SPAN_SEC * 1000,
        },
      });
      protectedIds.emit(ids);
      return stored;
    },
  };
}
