import type { Cancel } from '@/utils/observable';

/** In m/s² on the device's axes, gravity included: lying face up reads z = +9.81. */
export type Acceleration = { atSec: number; x: number; y: number; z: number };

export type MotionSource = {
  /** 50 samples a second or more. */
  watch(onSample: (sample: Acceleration) => void, onError: (error: unknown) => void): Cancel;
};
