import type { RawFix } from '@/device/sensors/location.types';

/** An older fix says nothing of where the car is now. */
export const STALE_SEC = 3;
/** Faster receivers are thinned to this, a little under 1 s so that jitter costs no fix. */
const INTERVAL_SEC = 0.95;
const MAX_EARLY_SEC = 0.5;
/** This many fixes in a row of the same age tell how wrong the phone's clock is. */
const STEADY_FIXES = 3;
const STEADY_WITHIN_SEC = 0.4;
const MAX_WAITING_FIXES = 30;

export type TimedFix = RawFix & {
  /** GPS time minus the phone's clock; 0 while they agree within `STALE_SEC`. */
  clockErrorSec: number;
};

type Arrival = { raw: RawFix; nowSec: number; aheadSec: number };

/**
 * Puts fixes, which may carry the satellites' time, on the app's clock. One that seems stale waits
 * until the next ones show whether it is, or whether the phone's clock is wrong. Drops what is
 * stale, repeated, out of order or too soon after the last.
 */
export function createFixTimer(
  onFix: (fix: TimedFix) => void,
): (raw: RawFix, nowSec: number) => void {
  let clockErrorSec = 0;
  let dueSec = -Infinity;
  /** The latest fixes that do not fit `clockErrorSec`. */
  let misfits: Arrival[] = [];

  function pass({ raw, nowSec, aheadSec }: Arrival, errorSec: number): void {
    if (Math.abs(aheadSec - errorSec) > STALE_SEC) return;
    const atSec = Math.min(raw.atSec - errorSec, nowSec);
    if (atSec < dueSec - MAX_EARLY_SEC) return;
    dueSec = Math.max(dueSec, atSec) + INTERVAL_SEC;
    onFix({ ...raw, atSec, clockErrorSec });
  }

  /** The quickest of the last few deliveries, if they are steady. */
  function steadyErrorSec(): number | null {
    const aheadSecs = misfits.slice(-STEADY_FIXES).map(({ aheadSec }) => aheadSec);
    const isSteady = aheadSecs.every(
      (sec, index) => !index || Math.abs(sec - aheadSecs[index - 1]) < STEADY_WITHIN_SEC,
    );
    return aheadSecs.length === STEADY_FIXES && isSteady ? Math.max(...aheadSecs) : null;
  }

  return (raw, nowSec) => {
    const arrival = { raw, nowSec, aheadSec: raw.atSec - nowSec };
    if (Math.abs(arrival.aheadSec - clockErrorSec) <= STALE_SEC) {
      misfits = [];
      return pass(arrival, clockErrorSec);
    }
    if (misfits.some((other) => Math.abs(other.raw.atSec - raw.atSec) < MAX_EARLY_SEC)) return;
    misfits = [...misfits.slice(1 - MAX_WAITING_FIXES), arrival];
    const errorSec = steadyErrorSec();
    if (errorSec !== null) {
      clockErrorSec = Math.abs(errorSec) > STALE_SEC ? errorSec : 0;
      for (const waited of misfits.splice(0)) pass(waited, clockErrorSec);
    }
    // Android stamps a fix from Wi-Fi by the phone's clock, however wrong that is.
    else pass(arrival, 0);
  };
}
