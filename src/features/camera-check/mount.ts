import type { Acceleration } from '@/device/sensors/motion.types';
import { RAD_PER_DEG } from '@/utils/geo';

const LEVEL_WITHIN_DEG = 3;
/** Looking down a little shows the bonnet, and keeps the sky from darkening the road. */
const MOST_DOWN_DEG = 12;
const MOST_UP_DEG = 6;
const PARKED_BELOW_MPS = 1.5;

/** How the phone sits, in whole degrees. */
export type Tilt = {
  /** Clockwise as the driver sees it, from the nearest of upright, sideways and upside down. */
  rollDeg: number;
  /** How far the camera looks below the horizon. */
  downDeg: number;
  sideways: boolean;
};

export type Advice = { level: boolean; text: string };

/** `up` is what the accelerometer of a phone at rest reads. */
export function tiltOf({ x, y, z }: Omit<Acceleration, 'atSec'>): Tilt {
  const turnedDeg = Math.atan2(-x, y) / RAD_PER_DEG;
  return {
    rollDeg: Math.round(turnedDeg - 90 * Math.round(turnedDeg / 90)) + 0,
    downDeg: Math.round(Math.atan2(z, Math.hypot(x, y)) / RAD_PER_DEG) + 0,
    sideways: Math.abs(x) > Math.abs(y),
  };
}

/** The one thing to do next. `tilt` is null where no sensor answers. */
export function adviceFor(tilt: Tilt | null, speedMps = 0): Advice {
  const mend = (text: string): Advice => ({ level: false, text });
  if (!tilt) return mend('Aim so that the horizon lies between the two marks.');
  // The sensor cannot tell a tilt from braking or a bend.
  if (speedMps > PARKED_BELOW_MPS) return mend('Park to aim. Driving sways the line.');
  const { rollDeg, downDeg, sideways } = tilt;
  if (downDeg > MOST_DOWN_DEG) return mend(`Aim the camera higher. It looks ${downDeg}° down.`);
  if (downDeg < -MOST_UP_DEG) return mend(`Aim the camera lower. It looks ${-downDeg}° up.`);
  if (Math.abs(rollDeg) > LEVEL_WITHIN_DEG) {
    const way = rollDeg > 0 ? 'anticlockwise' : 'clockwise';
    return mend(`Turn the phone ${Math.abs(rollDeg)}° ${way}.`);
  }
  return {
    level: true,
    text: sideways
      ? 'The phone is level.'
      : 'The phone is level. Sideways, it sees more of the road.',
  };
}
