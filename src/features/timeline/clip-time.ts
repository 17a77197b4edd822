import type { Dayjs } from 'dayjs';

import type { Clip } from '@/db/schema';
import { clockErrorText, timerText, wallTime } from '@/utils/format';

export const DAY_FORMAT = 'ddd D MMM YYYY';

/** Times are stored in thousandths, so a moment is the thousandth that it lies in. */
export const wholeMs = (sec: number): number => Math.floor(sec * 1000 + 0.001);

export function epochMsAt({ startedAt }: Pick<Clip, 'startedAt'>, tSec: number): number {
  return Date.parse(startedAt) + wholeMs(tSec);
}

/** What the clock in the car showed `tSec` into the clip, wherever the phone is now. */
export function clockAt(clip: Pick<Clip, 'startedAt' | 'utcOffsetMin'>, tSec = 0): Dayjs {
  return wallTime(epochMsAt(clip, tSec), clip.utcOffsetMin);
}

/** "The clip of Sat 14 Mar 2026, 14:03:00". */
export function clipName(clip: Pick<Clip, 'startedAt' | 'utcOffsetMin'>): string {
  return `The clip of ${clockAt(clip).format(`${DAY_FORMAT}, HH:mm:ss`)}`;
}

/** The frame that is shown at `tSec`, counted from 0. Forgives a player's rounding. */
export function frameAt(tSec: number, framesPerSec: number): number {
  return Math.floor((tSec + 0.001) * framesPerSec);
}

/** 04:05.67. */
export function hundredthsText(tSec: number): string {
  const hundredths = Math.round(tSec * 100);
  return `${timerText(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`;
}

/** To the nearest second, so that a full minute of frames does not read 00:59. */
export function lengthText(durationSec: number): string {
  return timerText(Math.round(durationSec));
}

/** What GPS said of the phone's clock, where the two differed. */
export function wrongClockText(
  clip: Pick<Clip, 'startedAt' | 'utcOffsetMin' | 'clockErrorSec'>,
): string | null {
  const { clockErrorSec: errorSec } = clip;
  if (!errorSec) return null;
  const began = clockAt(clip, errorSec).format(`${DAY_FORMAT}, HH:mm:ss`);
  return `The phone's clock was ${clockErrorText(errorSec)}. By GPS, this clip began on ${began}.`;
}

/** What a repair could not know of a recovered clip. */
export function estimateText({ estimatedFromSec }: Pick<Clip, 'estimatedFromSec'>): string | null {
  if (estimatedFromSec === null) return null;
  const part = estimatedFromSec > 0 ? `From ${timerText(estimatedFromSec)} on, the` : 'The';
  return `${part} pictures are as recorded, but their times were estimated in the repair. The clock, speed and G beside them may be slightly early or late.`;
}
