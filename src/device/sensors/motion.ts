import { Accelerometer } from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import type { Clock } from '@/utils/clock';
import { PlainError } from '@/utils/errors';

import type { MotionSource } from './motion.types';
import { createSensorTime } from './sensor-time';

/** Android drops every sample within the interval, so asking for 20 ms gives less than 50 Hz. */
const INTERVAL_MS = 10;
/**
 * Android times that interval by the wall clock, so setting the clock back silences the sensor
 * until it has caught up. This interval lets the next sample through, which starts the count anew.
 */
const ANY_INTERVAL_MS = -(2 ** 31);
const SILENCE_SEC = 0.5;
const STANDARD_GRAVITY_MPS2 = 9.80665;

export function createMotionSource(clock: Clock): MotionSource {
  // Both platforms report in g, with opposite signs.
  const scale = Platform.OS === 'ios' ? -STANDARD_GRAVITY_MPS2 : STANDARD_GRAVITY_MPS2;
  return {
    watch(onSample, onError) {
      const timeOf = createSensorTime(clock);
      Accelerometer.setUpdateInterval(INTERVAL_MS);
      let silentLooks = 0;
      const stopLooking = clock.every(SILENCE_SEC, () => {
        if (Platform.OS === 'android' && ++silentLooks === 2)
          Accelerometer.setUpdateInterval(ANY_INTERVAL_MS);
      });
      const listen = () =>
        Accelerometer.addListener(({ x, y, z, timestamp }) => {
          if (silentLooks >= 2) Accelerometer.setUpdateInterval(INTERVAL_MS);
          silentLooks = 0;
          onSample({ atSec: timeOf(timestamp), x: x * scale, y: y * scale, z: z * scale });
        });
      let subscription = listen();
      // Android's sensor stops for good with its activity, which the system may rebuild at any pause.
      const returns = AppState.addEventListener('change', (state) => {
        if (Platform.OS !== 'android' || state !== 'active') return;
        subscription.remove();
        subscription = listen();
      });
      Accelerometer.isAvailableAsync().then((available) => {
        if (!available) onError(new PlainError('This phone has no accelerometer.'));
      }, onError);
      return () => {
        stopLooking();
        returns.remove();
        subscription.remove();
      };
    },
  };
}
