import type { RawFix } from '@/device/sensors/location.types';
import { isTrusted } from '@/utils/geo';

import { createFixTimer, type TimedFix } from './fix-timer';
import { createOdometer } from './odometer';
import { createPlausibilityJudge, type Verdict } from './plausibility';
import type { Fix } from './telemetry.types';

export type FixCleaner = {
  add(raw: RawFix, nowSec: number): void;
  /** Gives out the fixes that still wait for a verdict. */
  flush(): void;
};

/** See `fixes` and `trackFixes` of `Telemetry`. */
type Outputs = { onFix(fix: Fix): void; onTrackFix(fix: Fix): void };

function isOnEarth({ atSec, lat, lon }: RawFix): boolean {
  return Number.isFinite(atSec) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

function withDistance(onFix: (fix: Fix) => void): (verdict: Verdict<TimedFix>) => void {
  const stepTo = createOdometer();
  return ({ fix, impossible, confirmed }) => {
    const trusted = !impossible && isTrusted(fix.accuracyM);
    const step = trusted ? stepTo(fix) : null;
    // Android reports an unknown speed as 0.
    const speedMps = fix.speedMps === 0 && (!step || step.moving) ? null : fix.speedMps;
    onFix({ ...fix, speedMps, impossible, confirmed, trusted, stepM: step?.stepM ?? 0 });
  };
}

/** Times each fix, judges it and measures the way to it. */
export function createFixCleaner({ onFix, onTrackFix }: Outputs): FixCleaner {
  const judge = createPlausibilityJudge<TimedFix>({
    onEarly: withDistance(onFix),
    onFinal: withDistance(onTrackFix),
  });
  const time = createFixTimer(judge.add);
  return {
    add(raw, nowSec) {
      if (isOnEarth(raw)) time(raw, nowSec);
    },
    flush: judge.settle,
  };
}
