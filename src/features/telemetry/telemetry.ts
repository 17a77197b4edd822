import type { LocationSource } from '@/device/location.types';
import type { MotionSource } from '@/device/motion.types';
import type { Core } from '@/features/core';
import { createEmitter, createObservable } from '@/utils/observable';

import type { Fix, GReading, Telemetry } from './telemetry.types';

type Needs = Pick<Core, 'clock' | 'newId' | 'notices' | 'permissions' | 'system'> & {
  location: LocationSource;
  motion: MotionSource;
};

export function createTelemetry(_needs: Needs): Telemetry {
  return {
    hold: () => () => {},
    fixes: createEmitter(),
    gReadings: createEmitter(),
    gEvents: createEmitter(),
    position: createObservable<Fix | null>(null),
    gForce: createObservable<GReading | null>(null),
    flush() {},
  };
}
