import type { Clock } from '@/utils/clock';

/** A sample later than this means that one of the two clocks stood still while the phone slept. */
const MAX_DELIVERY_SEC = 2;
/** Lets the offset rise, so that it follows clocks that run at slightly different rates. */
const DRIFT_SEC_PER_SEC = 0.001;

/** Puts a fix's epoch time on the app's clock. */
export function secAtEpoch(clock: Clock, epochMs: number): number {
  return clock.nowSec() - (clock.epochMs() - epochMs) / 1000;
}

/**
 * Puts a sensor's own timestamps on the app's clock. The quickest delivery so far gives the
 * offset, so samples that a busy thread hands over in a burst keep their spacing.
 */
export function createSensorTime(clock: Clock): (stampSec: number) => number {
  let offsetSec = Infinity;
  let lastSec = clock.nowSec();
  return (stampSec) => {
    const nowSec = clock.nowSec();
    const seenSec = nowSec - stampSec;
    offsetSec += (nowSec - lastSec) * DRIFT_SEC_PER_SEC;
    lastSec = nowSec;
    if (seenSec < offsetSec || seenSec > offsetSec + MAX_DELIVERY_SEC) offsetSec = seenSec;
    return stampSec + offsetSec;
  };
}
