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
/** Blows this close together are one rattle. */
const RATTLE_SEC = 20;
/** Of a crash's size: less is the phone falling, or being taken down. */
const KNOCK_SHARE = 0.75;

type Needs = Pick<Core, 'clock' | 'newId' | 'notices' | 'telemetry'> & {
  clips: ClipLifecycle;
  protection: Protection;
  writer: ClipWriter;
  status: Recording['status'];
};

/** Stores, protects and tells impacts and presses of Protect. One in a break stays with the clip before. */
export function handleIncidents(needs: Needs): Pick<Recording, 'protect' | 'namePlacesWith'> {
  const { clips, clock, newId, notices, protection, status, telemetry, writer } = needs;
  let told: GExcursion | null = null;
  let lastBlowSec = -Infinity;
  let nameOf: Parameters<Recording['namePlacesWith']>[0] | undefined;

  /** The notice leads to the hardest blow of an incident, whatever rattle or knock follows it. */
  function isWorthTelling({ atSec, peakG }: GExcursion): boolean {
    if (!told || peakG > told.peakG) return true;
    if (atSec - lastBlowSec < RATTLE_SEC) return false;
    const isStanding = notices.standing.get().some(({ id }) => id === NOTICE_ID);
    const isAftermath = atSec - told.atSec < PROTECTED_SPAN_SEC && peakG < told.peakG * KNOCK_SHARE;
    return !(isStanding && isAftermath);
  }

  function tell(impact: GExcursion, stored: GEvent | undefined): void {
    const { atSec, peakG } = impact;
    if (told && atSec - told.atSec > SAME_CRASH_SEC) notices.withdraw(NOTICE_ID);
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
        action: stored && {
          label: 'Share incident',
          href: `/clip/${stored.clipId}?t=${stored.tSec}&share=1`,
        },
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
    void protection.protectAround(atSec, row);
    if (clip && row) {
      clip.holdsEvidence = true;
      // Its own row may not be in the database yet.
      clip.add('gEvents', row);
    }
    if (isWorthTelling(impact)) tell(impact, row);
    lastBlowSec = atSec;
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
