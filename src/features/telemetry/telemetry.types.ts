import type { GEvent } from '@/db/schema';
import type { Acceleration } from '@/device/sensors/motion.types';
import type { Cancel, Listenable, Observable } from '@/utils/observable';

import type { TimedFix } from './fix-timer';

/** A fresh fix, at most about one a second, in time order. */
export type Fix = TimedFix & {
  /** No car could have made it; see `plausibility.ts`. */
  impossible: boolean;
  /** False for the first fixes, which may be cached, until later ones have borne them out. */
  confirmed: boolean;
  /** Possible, and accurate to 50 m. Any other fix is stored, and counts for nothing else. */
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
  /** For whatever acts now. Only a fix in doubt is late, by up to 5 s. */
  fixes: Listenable<Fix>;
  /** For the stored marks and figures: the same fixes with their final verdict, so the first ones are late too. */
  trackFixes: Listenable<Fix>;
  /** Every sample, as the sensor gives it. */
  accelerations: Listenable<Acceleration>;
  /** Ten a second. Smoothing delays them, so `atSec` may lie up to a second in the past. */
  gReadings: Listenable<GReading>;
  gEvents: Listenable<GExcursion>;
  /** The latest trusted fix, or null once it is stale. */
  position: Observable<Fix | null>;
  /** The latest reading, or null while the accelerometer is silent. */
  gForce: Observable<GReading | null>;
  /** Emits at once whatever smoothing or a pending verdict still holds back. */
  flush(): void;
};
