import type { Clip } from '@/db/schema';
import { changesOf } from '@/features/timeline/changes';
import type { Timeline } from '@/features/timeline/timeline';
import { NO_GPS } from '@/features/timeline/track';
import type { Span } from '@/features/timeline/trip';
import { speedText, utcOffsetText, wallTime } from '@/utils/format';
import type { Units } from '@/utils/units';

/** What an overlay tells of a clip. Its timeline begins with the clip's first frame. */
export type OverlaySubject = Pick<Clip, 'startedAt' | 'utcOffsetMin'> & {
  timeline: Timeline;
  units: Units;
};

/** One wording of the stamp. It holds until the clock's next second or the speed's next digit. */
export type StampCard = {
  fromMs: number;
  /** "2027-01-04 09:00:" */
  minute: string;
  /** "07 UTC+01:00" */
  second: string;
  speed: string;
};

export async function stampCards(subject: OverlaySubject, span: Span): Promise<StampCard[]> {
  const { startedAt, utcOffsetMin, timeline, units } = subject;
  const startMs = Date.parse(startedAt);
  const zone = utcOffsetText(utcOffsetMin);
  const speeds = await changesOf(timeline, span, (motion) =>
    motion ? speedText(units, motion.speedMps) : NO_GPS,
  );
  const msOf = (tripSec = Infinity): number => Math.round((tripSec - span.fromSec) * 1000);

  const cards: StampCard[] = [];
  let minute = '';
  for (let fromMs = 0, speed = 0; fromMs <= msOf(span.toSec);) {
    const epochMs = startMs + fromMs;
    if (!minute || epochMs % 60_000 === 0)
      minute = wallTime(epochMs, utcOffsetMin).format('YYYY-MM-DD HH:mm:');
    const second = `${String(Math.floor(epochMs / 1000) % 60).padStart(2, '0')} ${zone}`;
    cards.push({ fromMs, minute, second, speed: speeds[speed].value });
    const changeMs = msOf(speeds[speed + 1]?.tripSec);
    fromMs = Math.min(changeMs, fromMs + 1000 - (epochMs % 1000));
    if (fromMs === changeMs) speed++;
  }
  return cards;
}
