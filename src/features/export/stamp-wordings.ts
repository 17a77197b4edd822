import { changesOf } from '@/features/timeline/changes';
import type { Timeline } from '@/features/timeline/timeline';
import { NO_GPS } from '@/features/timeline/track';
import type { Span } from '@/features/timeline/trip';
import { coordinatesText, speedText, utcOffsetText, wallTime } from '@/utils/format';
import { createPacer, yieldToEventLoop } from '@/utils/pacing';
import type { Units } from '@/utils/units';

import { CARD_SEC, type ReelPart } from './reel';

/** What the stamp says, until the clock's next second or the speed's next digit. */
export type Wording = {
  /** Of the result. */
  fromMs: number;
  speed: string;
  /** "2027-01-04 09:00:07 UTC+01:00" */
  time: string;
  /** Where the car was as that second began. Empty without GPS. */
  place: string;
};

const wholeMs = (sec: number): number => Math.round(sec * 1000);

export function tripSpanOf({ clip, fromSec, lengthSec }: ReelPart): Span {
  return { fromSec: clip.tripSec + fromSec, toSec: clip.tripSec + fromSec + lengthSec };
}

async function wordingsOf(part: ReelPart, timeline: Timeline, units: Units): Promise<Wording[]> {
  const { clip } = part;
  const span = tripSpanOf(part);
  await yieldToEventLoop();
  const pacer = createPacer();
  const speeds = await changesOf(timeline, span, (motion) =>
    motion ? speedText(units, motion.speedMps) : NO_GPS,
  );
  const startMs = Date.parse(clip.startedAt) + wholeMs(part.fromSec);
  const zone = utcOffsetText(clip.utcOffsetMin);
  const msOf = (tripSec = Infinity): number => wholeMs(tripSec) - wholeMs(span.fromSec);

  const wordings: Wording[] = [];
  let [minute, place] = ['', ''];
  for (let ms = 0, change = 0; ms === 0 || ms < wholeMs(part.lengthSec) - 1;) {
    const epochMs = startMs + ms;
    const speed = speeds[change].value;
    if (!minute || epochMs % 60_000 === 0)
      minute = wallTime(epochMs, clip.utcOffsetMin).format('YYYY-MM-DD HH:mm');
    if (!place || epochMs % 1000 === 0 || speed === NO_GPS) {
      const motion = timeline.motionAt((wholeMs(span.fromSec) + ms) / 1000);
      place = motion ? coordinatesText(motion) : '';
    }
    const second = String(Math.floor(epochMs / 1000) % 60).padStart(2, '0');
    wordings.push({
      fromMs: wholeMs(part.atSec) + ms,
      speed,
      time: `${minute}:${second} ${zone}`,
      place,
    });
    const changeMs = msOf(speeds[change + 1]?.tripSec);
    ms = Math.min(changeMs, ms + 1000 - (epochMs % 1000));
    if (ms === changeMs) change++;
    if (pacer.due()) await pacer.rest();
  }
  return wordings;
}

/** In order. On a card the stamp says nothing, as its clock would seem to stand still. */
export async function stampWordings(
  parts: ReelPart[],
  timeline: Timeline,
  units: Units,
): Promise<Wording[]> {
  let all: Wording[] = [];
  for (const part of parts) {
    if (part.gap)
      all.push({
        fromMs: Math.floor((part.atSec - CARD_SEC) * 1000),
        speed: '',
        time: '',
        place: '',
      });
    const own = await wordingsOf(part, timeline, units);
    // Rounded up, it would leave the part's first frame with the wording before.
    own[0].fromMs = Math.floor(part.atSec * 1000);
    all = all.concat(own);
  }
  return all;
}
