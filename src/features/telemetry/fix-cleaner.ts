import type { RawFix } from '@/device/sensors/location.types';
import { isTrusted } from '@/utils/geo';

import { createOdometer } from './odometer';
import type { Fix } from './telemetry.types';

/** An older fix says nothing of where the car is now. */
export const STALE_SEC = 3;
/** Faster receivers are thinned to this, a little under 1 s so that jitter costs no fix. */
const INTERVAL_SEC = 0.95;
const MAX_EARLY_SEC = 0.5;
/** This many fixes in a row of the same great age mean that the phone's clock is wrong. */
const SKEW_FIXES = 3;
const SKEW_TOLERANCE_SEC = 0.4;

function isOnEarth({ atSec, lat, lon }: RawFix): boolean {
  return Number.isFinite(atSec) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Says when a fix was made, or null if it is stale. Fixes may carry the satellites' time. */
function createFixTimer(): (stampSec: number, nowSec: number) => number | null {
  let skewSec = 0;
  let streak = { ageSec: 0, stampSec: 0, count: 0 };
  return (stampSec, nowSec) => {
    const ageSec = nowSec - stampSec;
    if (Math.abs(ageSec) <= STALE_SEC) skewSec = 0;
    if (Math.abs(ageSec - skewSec) > STALE_SEC) {
      if (Math.abs(stampSec - streak.stampSec) < MAX_EARLY_SEC) return null;
      const steady = Math.abs(ageSec - streak.ageSec) < SKEW_TOLERANCE_SEC;
      streak = { ageSec, stampSec, count: steady ? streak.count + 1 : 1 };
      if (streak.count < SKEW_FIXES) return null;
      skewSec = ageSec;
    }
    streak.count = 0;
    return Math.min(stampSec + skewSec, nowSec);
  };
}

/** Returns null for a fix that is stale, repeated, out of order or too soon after the last. */
export function createFixCleaner(): (raw: RawFix, nowSec: number) => Fix | null {
  const timeOf = createFixTimer();
  const stepTo = createOdometer();
  let dueSec = -Infinity;

  return (raw, nowSec) => {
    const atSec = isOnEarth(raw) ? timeOf(raw.atSec, nowSec) : null;
    if (atSec === null || atSec < dueSec - MAX_EARLY_SEC) return null;
    dueSec = Math.max(dueSec, atSec) + INTERVAL_SEC;

    const fix = { ...raw, atSec, trusted: isTrusted(raw.accuracyM), stepM: 0 };
    if (!fix.trusted) return fix.speedMps === 0 ? { ...fix, speedMps: null } : fix;
    const { stepM, moving } = stepTo(fix);
    // Android reports an unknown speed as 0.
    return { ...fix, stepM, speedMps: moving && fix.speedMps === 0 ? null : fix.speedMps };
  };
}
