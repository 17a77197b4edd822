import type { Clip } from '@/db/schema';
import { NO_GPS, type Timeline } from '@/features/timeline/timeline';
import { speedText, utcOffsetText, wallTime } from '@/utils/format';
import type { Units } from '@/utils/units';

/** What an overlay tells of a clip. */
export type OverlaySubject = Pick<Clip, 'startedAt' | 'utcOffsetMin'> & {
  timeline: Timeline;
  units: Units;
};

/** One second of the wall clock. The first usually begins before the clip. */
export type StampSecond = {
  fromSec: number;
  /** "2027-01-04 09:00:" */
  minute: string;
  /** "07 UTC+01:00" */
  second: string;
  /** At the middle of the second, so no frame is more than half a second from it. */
  speed: string;
};

export function stampSeconds(subject: OverlaySubject, durationSec: number): StampSecond[] {
  const { startedAt, utcOffsetMin, timeline, units } = subject;
  const startMs = Date.parse(startedAt);
  const zone = utcOffsetText(utcOffsetMin);
  const seconds: StampSecond[] = [];
  let minute = '';
  for (let ms = startMs - (startMs % 1000); ms <= startMs + durationSec * 1000; ms += 1000) {
    const fromSec = (ms - startMs) / 1000;
    const ofMinute = (ms / 1000) % 60;
    if (!minute || ofMinute === 0) minute = wallTime(ms, utcOffsetMin).format('YYYY-MM-DD HH:mm:');
    const motion = timeline.at((Math.max(0, fromSec) + Math.min(durationSec, fromSec + 1)) / 2);
    seconds.push({
      fromSec,
      minute,
      second: `${String(ofMinute).padStart(2, '0')} ${zone}`,
      speed: motion ? speedText(units, motion.speedMps) : NO_GPS,
    });
  }
  return seconds;
}
