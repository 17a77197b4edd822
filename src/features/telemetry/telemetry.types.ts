import type { GEvent } from '@/db/schema';
import type { RawFix } from '@/device/sensors/location.types';
import type { Cancel, Listenable, Observable } from '@/utils/observable';

/** A fresh fix, at most about one a second, in time order. */
export type Fix = RawFix & {
  /** Accurate to 50 m. Any other fix is stored, and counts for nothing else. */
  trusted: boolean;
  /** The distance driven since the trusted fix before; 0 on an untrusted one. */
  stepM: number;
};

/** Gravity-free, in the car's frame: braking and left turns are negative. */
export type GReading = { atSec: number; longG: number; latG: number };

/** Emitted when it begins, and again under the same id whenever its peak grows. */
export type GExcursion = Pick<GEvent, 'id' | 'kind' | 'peakG'> & { atSec: number };

export type Telemetry = {
  /** The sensors run while any hold is kept. A `drive` hold adds background location. */
  hold(purpose: 'display' | 'drive'): Cancel;
  fixes: Listenable<Fix>;
  /** Ten a second. Smoothing delays them, so `atSec` may lie up to a second in the past. */
  gReadings: Listenable<GReading>;
  gEvents: Listenable<GExcursion>;
  /** The latest trusted fix, or null once it is stale. */
  position: Observable<Fix | null>;
  /** The latest reading, or null while the accelerometer is silent. */
  gForce: Observable<GReading | null>;
  /** Emits at once whatever smoothing still holds back. */
  flush(): void;
};
