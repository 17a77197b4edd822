import { Accuracy } from 'expo-location';
import { Platform } from 'react-native';

import { fakePhone } from '#test/fake-phone';
import { fakeLocation } from '#test/fakes/expo-location';
import { systemClock } from '@/utils/clock';

import { createLocationSource } from './location';

const HERE = { lat: 47, lon: 9 };
const settle = () => jest.advanceTimersByTimeAsync(0);
const cancels = [];

function start(background) {
  const [fixes, errors] = [[], []];
  const cancel = createLocationSource(systemClock).watch(
    { background },
    (fix) => fixes.push(fix),
    (error) => errors.push(error),
  );
  cancels.push(cancel);
  return { fixes, errors, cancel };
}

async function watch(background) {
  const started = start(background);
  await settle();
  return started;
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  cancels.splice(0).forEach((cancel) => cancel());
  await settle();
  jest.useRealTimers();
});

describe.each([false, true])('with background: %s', (background) => {
  const options = () =>
    [...fakeLocation.watchers].map((w) => w.options).concat(...fakeLocation.tasks.values());

  test('it asks for a fix every second, with no distance filter and no dialog', async () => {
    await watch(background);
    expect(options()).toMatchObject([
      {
        accuracy: Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
    ]);
  });

  test('a fix carries the time it was made, on the app’s clock', async () => {
    const { fixes } = await watch(background);
    const values = { ...HERE, speedMps: 12, headingDeg: 90, accuracyM: 4 };
    fakeLocation.emit({ ...values, ageSec: 40 });
    expect(fixes).toEqual([{ ...values, atSec: expect.closeTo(systemClock.nowSec() - 40) }]);
  });

  test('unknown values are null, but for the speed that Android cannot tell from standing', async () => {
    const { fixes } = await watch(background);
    fakeLocation.emit(HERE);
    expect(fixes).toMatchObject([{ speedMps: Platform.OS === 'ios' ? null : 0, headingDeg: null }]);
  });

  test('a fix without accuracy is invalid on iOS, and merely unrated on Android', async () => {
    const { fixes } = await watch(background);
    fakeLocation.emit({ ...HERE, accuracyM: null });
    expect(fixes).toMatchObject(Platform.OS === 'ios' ? [] : [{ accuracyM: null }]);
  });

  test('a cancel during the start leaves nothing running', async () => {
    const { fixes, errors, cancel } = start(background);
    cancel();
    fakeLocation.emit(HERE);
    await settle();
    expect([options(), fixes, errors]).toEqual([[], [], []]);
  });

  test('the phone’s Location switch being off is an error', async () => {
    fakeLocation.servicesEnabled = false;
    const { errors } = await watch(background);
    expect(errors).toMatchObject([{ message: expect.stringMatching(/disabled|switched off/) }]);
  });

  test('a refused start is an error, and nobody is asked for permission', async () => {
    fakeLocation.permission = 'unasked';
    const { errors } = await watch(background);
    expect(errors).toEqual([new Error('Not authorized to use location services')]);
    expect(fakeLocation.permission).toBe('unasked');
  });
});

test('only the background watch goes on out of sight, and never pauses by itself', async () => {
  const [plain, background] = [await watch(false), await watch(true)];
  fakePhone.leave();
  fakeLocation.emit(HERE);
  expect([plain.fixes.length, background.fixes.length]).toEqual([0, 1]);
  expect([...fakeLocation.tasks.values()]).toMatchObject([{ pausesUpdatesAutomatically: false }]);
});

test('a background watch that is replaced at once stays running', async () => {
  (await watch(true)).cancel();
  const { fixes } = await watch(true);
  fakeLocation.emit(HERE);
  expect(fixes).toHaveLength(1);
});

test('the task’s errors are passed on, but not a mere lack of signal', async () => {
  const { errors } = await watch(true);
  fakeLocation.failTasks({ code: 0, message: 'Location unknown' });
  fakeLocation.failTasks({ code: 1, message: 'Denied' });
  expect(errors).toEqual([{ code: 1, message: 'Denied' }]);
});

test('a task left over from a killed app stops at its first fix', async () => {
  const { cancel } = await watch(true);
  const [[name, options]] = fakeLocation.tasks;
  cancel();
  await settle();
  fakeLocation.tasks.set(name, options);
  fakeLocation.emit(HERE);
  await settle();
  expect(fakeLocation.tasks.size).toBe(0);
});
