import { clamp } from '@/utils/numbers';

import { STALE_SEC } from './fix-timer';
import type { GpsMotion } from './gps-motion';
import type { SmoothedPull } from './smoother';

/** From this acceleration on, GPS leaves no doubt that the car is in a manoeuvre. */
const MANOEUVRE_G = 0.1;
/** GPS gives the mean of a second, whose peak is at least about this much higher. */
const PEAK_PER_MEAN = 1.3;

/** Each reading moves the correction this far, so that a new fix puts no dip into a brake. */
const EASING = 0.3;

/** The share of the pull that is real. */
function realShare(
  { atSec, longG, latG, upG }: SmoothedPull,
  gravityG: number,
  gps: GpsMotion | null,
): number {
  if (!gps?.longG || gps.longG * longG <= 0 || upG >= gravityG) return 1;
  if (atSec - gps.toSec > STALE_SEC) return 1;
  const gpsG = Math.abs(gps.longG);
  const tiltSquare = (gravityG * gravityG - upG * upG) * Math.min(1, gpsG / MANOEUVRE_G);
  const byLength = Math.sqrt(Math.max(0, 1 - tiltSquare / (longG * longG + latG * latG)));
  return clamp((gpsG * PEAK_PER_MEAN) / Math.abs(longG), byLength, 1);
}

/**
 * Gives `longG` without the sag. Under a pull the car pitches and a loose mount nods, which tips
 * gravity into `longG`: 0.2 g can read as 0.45. A real pull lengthens the reading and a tilt does
 * not, so what the vertical part has lost is taken out of the forward part. A bump shortens the
 * vertical part too, so this applies only while GPS sees a pull the same way, and stops short of it.
 */
export function createSagFilter(): (
  pull: SmoothedPull,
  gravityG: number,
  gps: GpsMotion | null,
) => number {
  let share = 1;
  let lastG = 0;
  return (pull, gravityG, gps) => {
    if (pull.longG * lastG < 0) share = 1;
    lastG = pull.longG;
    share += EASING * (realShare(pull, gravityG, gps) - share);
    return pull.longG * share;
  };
}
