import { Platform } from 'react-native';

import { beforeEachTest } from '#test/reset';

const STANDARD_GRAVITY_MPS2 = 9.80665;
/** Sensor timestamps count from the phone's boot, long before the app's clock began. */
const UPTIME_SEC = 86_400;

export const fakeAccelerometer = {
  available: true,
  intervalMs: 100,
  listeners: new Set(),
  observing: false,

  /** Android's sensor then stays off, until a first listener is added again. */
  destroyActivity() {
    if (Platform.OS === 'android') this.observing = false;
  },

  /** Takes m/s² with gravity, lying face up being z = +9.81; each platform gets its own form. */
  emit({ x, y, z, ageSec = 0 }) {
    if (!this.observing) return;
    // Android drops samples by the wall clock. Only its leaps back count here, so tests may emit in bursts.
    if (Platform.OS === 'android' && Date.now() - this.lastMs < Math.min(0, this.intervalMs))
      return;
    this.lastMs = Date.now();
    const scale = (Platform.OS === 'ios' ? -1 : 1) / STANDARD_GRAVITY_MPS2;
    const timestamp = UPTIME_SEC + performance.now() / 1000 - ageSec;
    for (const listener of [...this.listeners]) {
      listener({ x: x * scale, y: y * scale, z: z * scale, timestamp });
    }
  },

  /** One sample from an upright portrait mount in a car that pulls these gravity-free g. */
  emitG({ longG = 0, latG = 0, upG = 0 } = {}) {
    this.emit({ x: latG * 9.81, y: (1 + upG) * 9.81, z: -longG * 9.81 });
  },
};

beforeEachTest(() => {
  Object.assign(fakeAccelerometer, {
    available: true,
    intervalMs: 100,
    observing: false,
    lastMs: 0,
  });
  fakeAccelerometer.listeners.clear();
});

export const Accelerometer = {
  isAvailableAsync: async () => fakeAccelerometer.available,
  setUpdateInterval(intervalMs) {
    fakeAccelerometer.intervalMs = intervalMs;
  },
  addListener(listener) {
    if (!fakeAccelerometer.listeners.size) fakeAccelerometer.observing = true;
    fakeAccelerometer.listeners.add(listener);
    return { remove: () => void fakeAccelerometer.listeners.delete(listener) };
  },
};
