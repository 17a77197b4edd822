import { Accelerometer } from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import type { Clock } from '@/utils/clock';

import type { MotionSource } from './motion.types';
import { createSensorTime } from './sensor-time';

/** Android drops every sample within the interval, so asking for 20 ms gives less than 50 Hz. */
const INTERVAL_MS = 10;
const STANDARD_GRAVITY_MPS2 = 9.80665;

export function createMotionSource(clock: Clock): MotionSource {
  // Both platforms report in g, with opposite signs.
  const scale = Platform.OS === 'ios' ? -STANDARD_GRAVITY_MPS2 : STANDARD_GRAVITY_MPS2;
  return {
    watch(onSample, onError) {
      const timeOf = createSensorTime(clock);
      Accelerometer.setUpdateInterval(INTERVAL_MS);
      const listen = () =>
        Accelerometer.addListener(({ x, y, z, timestamp }) =>
          onSample({ atSec: timeOf(timestamp), x: x * scale, y: y * scale, z: z * scale }),
        );
      let subscription = listen();
      // Android's sensor stops for good with its activity, which the system may rebuild at any pause.
      const returns = AppState.addEventListener('change', (state) => {
        if (Platform.OS !== 'android' || state !== 'active') return;
        subscription.remove();
        subscription = listen();
      });
      Accelerometer.isAvailableAsync().then((available) => {
        if (!available) onError(new Error('This phone has no accelerometer'));
      }, onError);
      return () => {
        returns.remove();
        subscription.remove();
      };
    },
  };
}
