import type { Dayjs } from 'dayjs';

import type { Clip } from '@/db/schema';
import { timerText, wallTime } from '@/utils/format';

export const DAY_FORMAT = 'ddd D MMM YYYY';

/** What the clock in the car showed `tSec` into the clip, wherever the phone is now. */
export function clockAt(clip: Pick<Clip, 'startedAt' | 'utcOffsetMin'>, tSec = 0): Dayjs {
  return wallTime(Date.parse(clip.startedAt) + tSec * 1000, clip.utcOffsetMin);
}

/** 04:05.67: fine enough to tell one frame from the next. */
export function playheadText(tSec: number): string {
  const hundredths = Math.floor(tSec * 100 + 1e-6);
  return `${timerText(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`;
}

/** To the nearest second, so that a full minute of frames does not read 00:59. */
export function lengthText(durationSec: number): string {
  return timerText(Math.round(durationSec));
}
