import { putGEvent } from '@/db/clip-writes';
import type { GEvent } from '@/db/schema';
import type { Core } from '@/features/core';
import {
  PROTECTED_SPAN_SEC,
  PROTECTED_SPAN_TEXT,
  type Protection,
} from '@/features/storage/protection';
import type { GExcursion } from '@/features/telemetry/telemetry.types';
import { instantAt } from '@/utils/clock';
import { wallTime } from '@/utils/format';

import type { ClipLifecycle } from './clip-lifecycle';
import type { ClipWriter } from './clip-writer';
import type { Recording } from './recording.types';
import { isOnTrip } from './trip-phase';

const NOTICE_ID = 'impact';
/** A harder blow this soon after the one that was told changes the notice without a new sound. */
const SAME_CRASH_SEC = 5;

type Needs = Pick<Core, 'clock' | 'database' | 'newId' | 'notices' | 'telemetry'> & {
  clips: ClipLifecycle;
  protection: Protection;
  writer: ClipWriter;
  status: Recording['status'];
};

/** Stores, protects and tells impacts and presses of Protect. One in a break stays with the clip before. */
export function handleIncidents(needs: Needs): Pick<Recording, 'protect' | 'namePlacesWith'> {
  const { clips, clock, database, newId, notices, protection, status, telemetry, writer } = needs;
  let lastImpactId: string | null = null;
  let told: GExcursion | null = null;
  let nameOf: Parameters<Recording['namePlacesWith']>[0] | undefined;

  /** The notice leads to the hardest blow of an incident, whatever knocks follow it. */
  function tell(impact: GExcursion, stored: GEvent | undefined): void {
    const { atSec, peakG } = impact;
    const sinceToldSec = atSec - (told?.atSec ?? -Infinity);
    if (told && sinceToldSec < PROTECTED_SPAN_SEC && peakG <= told.peakG) return;
    if (sinceToldSec > SAME_CRASH_SEC) notices.withdraw(NOTICE_ID);
    told = impact;
    const time = wallTime(instantAt(clock, atSec).epochMs, clock.utcOffsetMin()).format('HH:mm:ss');
    const post = (where = ''): void =>
      notices.post({
        id: NOTICE_ID,
        tone: 'warning',
        urgency: 'urgent',
        alarm: 'impact',
        ends: 'nextTrip',
        text: `Impact detected: ${peakG.toFixed(1)} g at ${time}${where}. Its clips are protected.`,
        action: stored && { label: 'Open clip', href: `/clip/${stored.clipId}?t=${stored.tSec}` },
      });
    post();
    const position = telemetry.position.get();
    if (!position) return;
    void nameOf?.(position).then((place) => {
      const stands = told === impact && notices.standing.get().some(({ id }) => id === NOTICE_ID);
      if (place && stands) post(`, ${place}`);
    });
  }

  function onImpact(impact: GExcursion): void {
    const { atSec, ...event } = impact;
    // Mounting the phone, or taking it down, knocks as hard as a crash.
    if (!isOnTrip(status.get()) && !clips.clipAt(atSec, 0)) return;
    const clip = clips.clipAt(atSec, PROTECTED_SPAN_SEC);
    const row = clip && { ...event, clipId: clip.row.id, tSec: clip.tSec(atSec) };
    if (clip && row) {
      // First and alone, as the phone may not outlive the crash by a second. The clip's next flush
      // stores it again, and so retries and reports a failure.
      void Promise.allSettled([putGEvent(database.db, row)]);
      clip.holdsEvidence = true;
      clip.add('gEvents', row);
    }
    if (event.id !== lastImpactId) void protection.protectAround(atSec);
    lastImpactId = event.id;
    tell(impact, row);
  }

  telemetry.gEvents.subscribe((event) => event.kind === 'impact' && onImpact(event));
  status.subscribe((now) => {
    if (!isOnTrip(now)) told = null;
  });

  return {
    namePlacesWith: (namer) => void (nameOf = namer),
    async protect() {
      const atSec = clock.nowSec();
      const clip = clips.clipAt(atSec, PROTECTED_SPAN_SEC);
      if (clip) {
        clip.holdsEvidence = true;
        clip.add('protectMarks', { id: newId(), clipId: clip.row.id, tSec: clip.tSec(atSec) });
      }
      const [isSaved] = await Promise.all([protection.protectAround(atSec), writer.flush()]);
      if (!isSaved) return;
      notices.flash(`Protected: the ${PROTECTED_SPAN_TEXT} before and after now.`, 'success', {
        alarm: 'protected',
      });
    },
  };
}
