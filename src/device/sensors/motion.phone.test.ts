import { Platform } from 'react-native';

import { fakePhone } from '#test/fake-phone';
import { fakeAccelerometer } from '#test/fakes/expo-sensors';
import { systemClock } from '@/utils/clock';

import { createMotionSource } from './motion';

function watch(clock = systemClock) {
  const samples = [];
  const cancel = createMotionSource(clock).watch((sample) => samples.push(sample), jest.fn());
  return { samples, cancel };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a phone lying face up reads z = +9.81 m/s², whichever sign its platform uses', () => {
  const { samples } = watch();
  const sign = Platform.OS === 'ios' ? -1 : 1;
  const [listener] = fakeAccelerometer.listeners;
  listener({ x: 0.1 * sign, y: -0.2 * sign, z: sign, timestamp: 5000 });
  expect(samples).toEqual([
    {
      atSec: expect.closeTo(systemClock.nowSec()),
      x: expect.closeTo(0.98),
      y: expect.closeTo(-1.96),
      z: expect.closeTo(9.81),
    },
  ]);
});

test('it asks for more than 50 samples a second, and stops when cancelled', () => {
  const { cancel } = watch();
  expect(fakeAccelerometer.intervalMs).toBeLessThan(20);
  cancel();
  expect(fakeAccelerometer.listeners.size).toBe(0);
});

test('samples go on after the system has rebuilt the interface, until it is cancelled', () => {
  const { samples, cancel } = watch();
  fakePhone.leave();
  fakeAccelerometer.destroyActivity();
  fakePhone.comeBack();
  fakeAccelerometer.emitG();
  expect(samples).toHaveLength(1);

  cancel();
  fakePhone.leave();
  fakePhone.comeBack();
  expect(fakeAccelerometer.listeners.size).toBe(0);
});

test('samples that arrive in a burst keep their own times', () => {
  const { samples } = watch();
  const startSec = systemClock.nowSec();
  fakeAccelerometer.emitG();
  jest.advanceTimersByTime(900);
  for (const ageSec of [0.6, 0.3, 0]) fakeAccelerometer.emit({ x: 0, y: 9.81, z: 0, ageSec });
  expect(samples.map(({ atSec }) => atSec - startSec)).toEqual(
    [0, 0.3, 0.6, 0.9].map((sec) => expect.closeTo(sec)),
  );
});

test.each([600, -600])(
  'times follow the app’s clock after a sleep parts the two by %d s',
  (sec) => {
    let sleptSec = 0;
    const clock = { ...systemClock, nowSec: () => systemClock.nowSec() + sleptSec };
    const { samples } = watch(clock);
    fakeAccelerometer.emitG();
    jest.advanceTimersByTime(700_000);
    sleptSec = sec;
    fakeAccelerometer.emitG();
    expect(samples[1].atSec).toBeCloseTo(clock.nowSec());
  },
);

test('samples go on within a second when the wall clock is set back an hour', () => {
  const { samples } = watch();
  fakeAccelerometer.emitG();
  jest.setSystemTime(Date.now() - 3_600_000);
  for (let sample = 0; sample < 100; sample++) {
    jest.advanceTimersByTime(20);
    fakeAccelerometer.emitG();
  }
  expect(samples.length).toBeGreaterThan(50);
  expect(fakeAccelerometer.intervalMs).toBe(10);
});
