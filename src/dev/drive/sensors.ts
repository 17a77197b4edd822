import type { LocationSource, RawFix } from '@/device/sensors/location.types';
import type { Acceleration, MotionSource } from '@/device/sensors/motion.types';
import { STANDING_MPS } from '@/features/telemetry/car-limits';
import { RAD_PER_DEG } from '@/utils/geo';
import { createEmitter, createObservable, type Writable } from '@/utils/observable';
import { MPS2_PER_G } from '@/utils/units';

import { seededRandom } from '../seeded-random';
import { type Car, STEP_SEC } from './car';
import { toLatLon } from '../town/plane';

const STEPS_PER_FIX = 1 / STEP_SEC;
const DRIFT_M = 0.8;
const DRIFT_KEPT = 0.9;

export type Sensors = {
  location: LocationSource;
  motion: MotionSource;
  gpsLost: Writable<boolean>;
  /** Steps the car, and reports what a phone standing upright in it would measure. */
  step(atSec: number): void;
};

export function createSensors(car: Car, seed: number): Sensors {
  const random = seededRandom(seed);
  const noise = (size: number): number => (random() + random() - 1) * size;
  const fixes = createEmitter<RawFix>();
  const samples = createEmitter<Acceleration>();
  const gpsLost = createObservable(false);
  const drift = { x: 0, y: 0 };
  let steps = 0;

  function fixAt(atSec: number, speedMps: number): RawFix {
    const { x, y, headingRad } = car.scene().pose;
    const moving = speedMps >= STANDING_MPS;
    drift.x = drift.x * DRIFT_KEPT + noise(DRIFT_M);
    drift.y = drift.y * DRIFT_KEPT + noise(DRIFT_M);
    return {
      ...toLatLon({ x: x + drift.x, y: y + drift.y }),
      atSec,
      speedMps: moving ? speedMps + noise(0.15) : 0,
      headingDeg: moving ? (headingRad / RAD_PER_DEG + noise(1.5) + 720) % 360 : null,
      accuracyM: 5 + noise(1.5),
    };
  }

  return {
    gpsLost,
    location: {
      // A page has no background, so the second watch would only repeat the first.
      watch: ({ background }, onFix) => (background ? () => {} : fixes.subscribe(onFix)),
    },
    motion: { watch: (onSample) => samples.subscribe(onSample) },
    step(atSec) {
      car.step();
      const { speedMps, longMps2, latMps2 } = car.state();
      const shake = 0.05 + 0.015 * speedMps;
      samples.emit({
        atSec,
        x: latMps2 + noise(shake),
        y: MPS2_PER_G + noise(2 * shake),
        z: -longMps2 + noise(shake),
      });
      if (steps++ % STEPS_PER_FIX === 0 && !gpsLost.get()) fixes.emit(fixAt(atSec, speedMps));
    },
  };
}
