import type { Span, TripClip } from '@/db/timeline';
import { clockShiftText, utcOffsetText } from '@/utils/format';

import { lengthText } from './clip-time';
import { INTERRUPTIONS } from './interruptions';

/** The spec allows a split to lose less than this. */
const LONGEST_SPLIT_SEC = 1;
/** The end of a clip that was cut off is only known roughly when the next one begins. */
const CUT_OFF_SEC = 30;
/** The wall clock and the monotonic one drift apart by less than this over a clip. */
const CLOCK_STEP_SEC = 2;

/** What lies between two clips of a trip. */
export type Seam = Span & {
  /** A break was never filmed. Missing footage was, and is deleted or damaged. */
  kind: 'split' | 'break' | 'missing';
  text: string;
  /** How the clock or the time zone changed from one clip to the next, if it did. */
  clockNote: string | null;
};

function reasonOf({ endReason, interruptedBy }: TripClip): string | null {
  if (endReason === 'length') return null;
  if (endReason === 'stop') return 'you stopped recording';
  if (endReason === 'storage') return 'storage was full';
  return interruptedBy ? INTERRUPTIONS[interruptedBy] : 'recording was interrupted';
}

const gapText = (sec: number): string =>
  sec < 60 ? `${sec.toFixed(sec < 10 ? 2 : 0)} s` : lengthText(sec);

function clockNoteOf(earlier: TripClip, later: TripClip): string | null {
  const byClockSec = (Date.parse(later.startedAt) - Date.parse(earlier.startedAt)) / 1000;
  const stepSec = byClockSec - (later.tripSec - earlier.tripSec);
  if (Math.abs(stepSec) >= CLOCK_STEP_SEC) {
    return `The phone's clock was put ${stepSec > 0 ? 'forward' : 'back'} ${clockShiftText(stepSec)}`;
  }
  return later.utcOffsetMin === earlier.utcOffsetMin
    ? null
    : `The time zone changed to ${utcOffsetText(later.utcOffsetMin)}`;
}

export function seamBetween(earlier: TripClip, later: TripClip): Seam {
  const toSec = later.tripSec;
  const fromSec = Math.min(earlier.tripSec + earlier.durationSec, toSec);
  const apartSec = toSec - fromSec;
  const seam = { fromSec, toSec, clockNote: clockNoteOf(earlier, later) };
  // `gapSec` counts from the clip that was recorded just before, which may be gone.
  const unexplainedSec = apartSec - (later.gapSec ?? apartSec);
  if (unexplainedSec > (earlier.interruptedBy === 'shutdown' ? CUT_OFF_SEC : LONGEST_SPLIT_SEC)) {
    const text = `${gapText(apartSec)} missing: clips were deleted or damaged`;
    return { ...seam, kind: 'missing', text };
  }
  const reason = reasonOf(earlier);
  if (!reason) {
    const kind = apartSec < LONGEST_SPLIT_SEC ? 'split' : 'break';
    return { ...seam, kind, text: `Gap of ${gapText(apartSec)}` };
  }
  // The first release timed a break by the wall clock, so a step could hide its length.
  const length = apartSec > 0 ? gapText(apartSec) : 'unknown length';
  return { ...seam, kind: 'break', text: `Break of ${length}: ${reason}` };
}

/** All there is to say of a seam. */
export function seamText({ text, clockNote }: Seam): string {
  return clockNote ? `${text}. ${clockNote}` : text;
}

/** Why nothing comes before a trip's first clip. */
export function beginningText({ gapSec, tripSec }: TripClip): string {
  return gapSec === null && tripSec === 0
    ? 'Start of the trip'
    : 'Earlier clips were deleted or damaged';
}

/** Why nothing comes after its last. */
export function endingText(last: TripClip, isRecording: boolean): string {
  if (isRecording) return 'The next clip is still being recorded';
  const reason = reasonOf(last);
  if (!reason) return 'Later clips were deleted or damaged';
  // An interrupted trip may yet resume, or may have gone on in clips that are now deleted.
  return `${last.endReason === 'interruption' ? 'Video cut off' : 'Trip ended'}: ${reason}`;
}
