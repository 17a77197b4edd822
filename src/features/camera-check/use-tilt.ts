import { useEffect, useState } from 'react';

import type { Acceleration } from '@/device/sensors/motion.types';
import { useCore } from '@/features/use-core';

import { type Tilt, tiltOf } from './mount';

/** Averaging over this long steadies the line against an idling engine. */
const LOOK_EVERY_SEC = 0.2;

/** Null until the accelerometer has answered. */
export function useTilt(): Tilt | null {
  const { clock, telemetry } = useCore();
  const [tilt, setTilt] = useState<Tilt | null>(null);

  useEffect(() => {
    let samples: Acceleration[] = [];
    const sum = (axis: 'x' | 'y' | 'z'): number =>
      samples.reduce((total, sample) => total + sample[axis], 0);
    const releases = [
      telemetry.hold('display'),
      telemetry.accelerations.subscribe((sample) => samples.push(sample)),
      clock.every(LOOK_EVERY_SEC, () => {
        if (samples.length > 0) setTilt(tiltOf({ x: sum('x'), y: sum('y'), z: sum('z') }));
        samples = [];
      }),
    ];
    return () => releases.forEach((release) => release());
  }, [clock, telemetry]);

  return tilt;
}
