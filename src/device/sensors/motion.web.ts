import type { Clock } from '@/utils/clock';

import type { MotionSource } from './motion.types';
import { createSensorTime } from './sensor-time';

export function createMotionSource(clock: Clock): MotionSource {
  return {
    watch(onSample) {
      const timeOf = createSensorTime(clock);
      function listener({ accelerationIncludingGravity: reading, timeStamp }: DeviceMotionEvent) {
        // A computer without an accelerometer sends one event that holds nothing.
        if (!reading || reading.x === null || reading.y === null || reading.z === null) return;
        onSample({ atSec: timeOf(timeStamp / 1000), x: reading.x, y: reading.y, z: reading.z });
      }
      window.addEventListener('devicemotion', listener);
      return () => window.removeEventListener('devicemotion', listener);
    },
  };
}
