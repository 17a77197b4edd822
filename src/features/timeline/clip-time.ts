import type { Dayjs } from 'dayjs';

import { FRAMES_PER_SEC } from '@/constants/video';
import type { Clip } from '@/db/schema';
import { timerText, wallTime } from '@/utils/format';

export const DAY_FORMAT = 'ddd D MMM YYYY';

/** What the clock in the car showed `tSec` into the clip, wherever the phone is now. */
export function clockAt(clip: Pick<Clip, 'startedAt' | 'utcOffsetMin'>, tSec = 0): Dayjs {
  return wallTime(Date.parse(clip.startedAt) + tSec * 1000, clip.utcOffsetMin);
}

/** The frame that is shown at `tSec`, counted from 0. Forgives a player's rounding. */
export function frameAt(tSec: number): number {
  return Math.floor((tSec + 0.001) * FRAMES_PER_SEC);
}

/** 04:05.67: when the frame at `tSec` begins. */
export function frameTimeText(tSec: number): string {
  const hundredths = Math.round((frameAt(tSec) * 100) / FRAMES_PER_SEC);
  return `${timerText(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`;
}

/** To the nearest second, so that a full minute of frames does not read 00:59. */
export function lengthText(durationSec: number): string {
  return timerText(Math.round(durationSec));
}
