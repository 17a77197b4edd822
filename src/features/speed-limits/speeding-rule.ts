const SUSTAIN_SEC = 3;
const REPEAT_SEC = 30;
/** Across a longer hole between speeds, nobody knows whether the car stayed too fast. */
const MAX_HOLE_SEC = 3;
/** Keep rounding from deciding a time or speed that is exactly at its boundary. */
const ROUNDING_SEC = 0.005;
const ROUNDING_KMH = 1e-6;

export type Verdict = {
  /** A stretch of speeding has just lasted long enough to count. */
  newEpisode: boolean;
  alert: boolean;
  withinLimit: boolean;
};

/** Judges each known speed. `allowedKmh` includes the tolerance, and is infinite without a limit. */
export function createSpeedingRule(): (
  atSec: number,
  speedKmh: number,
  allowedKmh: number,
) => Verdict {
  let overSinceSec: number | null = null;
  let inEpisode = false;
  let lastSec = -Infinity;
  let alertSec = -Infinity;

  return (atSec, speedKmh, allowedKmh) => {
    const withinLimit = speedKmh <= allowedKmh + ROUNDING_KMH;
    if (withinLimit) {
      overSinceSec = null;
      inEpisode = false;
    } else if (overSinceSec === null || atSec - lastSec > MAX_HOLE_SEC) overSinceSec = atSec;
    lastSec = atSec;

    const speeding = overSinceSec !== null && atSec - overSinceSec >= SUSTAIN_SEC - ROUNDING_SEC;
    const newEpisode = speeding && !inEpisode;
    const alert = speeding && atSec - alertSec >= REPEAT_SEC - ROUNDING_SEC;
    inEpisode ||= speeding;
    if (alert) alertSec = atSec;
    return { newEpisode, alert, withinLimit };
  };
}
