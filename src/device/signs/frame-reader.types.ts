import type { Clock } from '@/utils/clock';
import type { Observable } from '@/utils/observable';

import type { SignReading } from './sign-pipeline';

/** After this many failed frames in a row, reading rests until the camera opens again. */
export const MOST_FAILURES = 10;

/** Everything read in one frame. */
export type FrameReadings = { atSec: number; readings: SignReading[] };

/** What the phone's and the browser's reader are given. Each reads whenever the camera runs. */
export type FrameReaderOptions = {
  clock: Clock;
  /** From the start of one frame that is read to the next. */
  intervalSec: Observable<number>;
  onFrame(frame: FrameReadings, tookMs: number): void;
  /** Reading could not begin, or a frame failed. */
  onError(error: unknown): void;
};
