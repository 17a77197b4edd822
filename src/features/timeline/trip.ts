import type { TripClip } from '@/db/clip-detail';
import type { Interruption } from '@/db/schema';

import { lengthText } from './clip-time';

/** More unexplained time than this between two clips was footage that is now gone. */
const UNEXPLAINED_SEC = 5;

const INTERRUPTIONS: Record<Interruption, string> = {
  call: 'a phone call',
  background: 'the app left the screen',
  camera: 'the camera was lost',
  stall: 'the video stalled',
  heat: 'the phone was too hot',
  shutdown: 'the app was shut down',
};

type TripLink = {
  clip: TripClip;
  /** What lies between the two clips. */
  text: string;
  /** More than the instant of a split is missing. */
  isBreak: boolean;
};

export type TripPlace = {
  number: number;
  count: number;
  previous: TripLink | null;
  next: TripLink | null;
  /** Why nothing comes before the first clip, and nothing after the last. */
  beginning: string;
  ending: string;
};

function reasonOf({ endReason, interruptedBy }: TripClip): string | null {
  if (endReason === 'length') return null;
  if (endReason === 'stop') return 'you stopped recording';
  if (endReason === 'storage') return 'storage was full';
  return interruptedBy ? INTERRUPTIONS[interruptedBy] : 'recording was interrupted';
}

const spanText = (sec: number): string =>
  sec < 60 ? `${sec.toFixed(sec < 10 ? 2 : 0)} s` : lengthText(sec);

function linkOf(earlier: TripClip, later: TripClip): Omit<TripLink, 'clip'> {
  const apartSec =
    (Date.parse(later.startedAt) - Date.parse(earlier.startedAt)) / 1000 - earlier.durationSec;
  // `gapSec` counts from the clip that was recorded just before, which may have been deleted.
  const gapSec = Math.max(0, later.gapSec ?? apartSec);
  if (apartSec - gapSec > UNEXPLAINED_SEC) {
    return { text: `${spanText(apartSec)} missing: clips were deleted or damaged`, isBreak: true };
  }
  const reason = reasonOf(earlier);
  return reason
    ? { text: `Break of ${spanText(gapSec)}: ${reason}`, isBreak: true }
    : { text: `Gap of ${spanText(gapSec)}`, isBreak: gapSec >= 1 };
}

function endingOf(last: TripClip): string {
  const reason = reasonOf(last);
  if (!reason) return 'Later clips were deleted or damaged';
  // An interrupted trip may yet resume, or may have gone on in clips that are now deleted.
  return `${last.endReason === 'interruption' ? 'Video cut off' : 'Trip ended'}: ${reason}`;
}

/** `trip` is in order and holds the clip. */
export function placeInTrip(trip: TripClip[], clipId: string): TripPlace {
  const index = trip.findIndex(({ id }) => id === clipId);
  const [before, own, after] = [trip[index - 1], trip[index], trip[index + 1]];
  return {
    number: index + 1,
    count: trip.length,
    previous: before ? { clip: before, ...linkOf(before, own) } : null,
    next: after ? { clip: after, ...linkOf(own, after) } : null,
    beginning: own.gapSec === null ? 'Start of the trip' : 'Earlier clips were deleted or damaged',
    ending: endingOf(own),
  };
}
