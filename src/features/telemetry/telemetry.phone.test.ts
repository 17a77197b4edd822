import { placeAt } from '#test/drives/synthetic';
import { fakeLocation } from '#test/fakes/expo-location';
import { fakeAccelerometer } from '#test/fakes/expo-sensors';
import { createLocationSource } from '@/device/sensors/location';
import { createMotionSource } from '@/device/sensors/motion';
import { systemClock as clock } from '@/utils/clock';
import { createNotices } from '@/utils/notices';
import { createObservable } from '@/utils/observable';

import { createTelemetry } from './telemetry';

const pass = (sec) => jest.advanceTimersByTimeAsync(sec * 1000);
const releases = [];

function setUp(location = 'granted') {
  const status = createObservable({ location });
  const foreground = createObservable(true);
  const notices = createNotices();
  let ids = 0;
  const telemetry = createTelemetry({
    clock,
    notices,
    newId: () => `id-${ids++}`,
    permissions: { status },
    system: { foreground },
    location: createLocationSource(clock),
    motion: createMotionSource(clock),
  });
  const seen = { fixes: [], gReadings: [], gEvents: [] };
  for (const name in seen) telemetry[name].subscribe((value) => seen[name].push(value));
  async function hold(purpose) {
    const release = telemetry.hold(purpose);
    releases.push(release);
    await pass(0);
    return release;
  }
  const noticeTexts = () => notices.standing.get().map(({ text }) => text);
  return { telemetry, status, foreground, notices, noticeTexts, seen, hold };
}

async function running() {
  await pass(0);
  return {
    motion: fakeAccelerometer.listeners.size,
    watchers: fakeLocation.watchers.size,
    tasks: fakeLocation.tasks.size,
  };
}

async function pull(seconds, g) {
  for (let sample = 0; sample < seconds * 50; sample++) {
    fakeAccelerometer.emitG(g);
    await pass(0.02);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  releases.splice(0).forEach((release) => release());
  await pass(0);
  jest.useRealTimers();
});

test('the sensors run while held, and background location only for a drive', async () => {
  const { hold } = setUp();
  expect(await running()).toEqual({ motion: 0, watchers: 0, tasks: 0 });
  const releaseDisplay = await hold('display');
  expect(await running()).toEqual({ motion: 1, watchers: 1, tasks: 0 });
  const releaseDrive = await hold('drive');
  releaseDisplay();
  expect(await running()).toEqual({ motion: 1, watchers: 1, tasks: 1 });
  releaseDrive();
  expect(await running()).toEqual({ motion: 0, watchers: 0, tasks: 0 });
});

test('location follows its permission, and G needs none', async () => {
  const { hold, status } = setUp('denied');
  await hold('drive');
  expect(await running()).toEqual({ motion: 1, watchers: 0, tasks: 0 });
  status.set({ location: 'approximate' });
  expect(await running()).toEqual({ motion: 1, watchers: 1, tasks: 1 });
  status.set({ location: 'denied' });
  expect(await running()).toEqual({ motion: 1, watchers: 0, tasks: 0 });
});

test('background location begins in the foreground, and then outlasts it', async () => {
  const { hold, foreground } = setUp();
  foreground.set(false);
  await hold('drive');
  expect(await running()).toMatchObject({ tasks: 0 });
  foreground.set(true);
  foreground.set(false);
  expect(await running()).toMatchObject({ tasks: 1 });
});

test('each fix comes once, and only a fresh, trusted one is the position', async () => {
  const { hold, seen, telemetry } = setUp();
  await hold('drive');
  fakeLocation.emit({ ...placeAt(-900), ageSec: 300 });
  fakeLocation.emit({ ...placeAt(0), speedMps: 10 });
  await pass(1);
  fakeLocation.emit({ ...placeAt(500), accuracyM: 3000 });
  await pass(1.9);
  expect(seen.fixes.map(({ trusted }) => trusted)).toEqual([true, false]);
  expect(telemetry.position.get()).toBe(seen.fixes[0]);
  await pass(0.2);
  expect(telemetry.position.get()).toBeNull();
});

test('a failed watcher is restarted after a pause, with a notice until fixes return', async () => {
  const { hold, seen, noticeTexts } = setUp();
  await hold('display');
  fakeLocation.failWatchers('Cannot obtain current location');
  expect(noticeTexts()).toEqual(['GPS is not working.']);
  await pass(5);
  expect(await running()).toMatchObject({ watchers: 1 });
  expect(noticeTexts()).toHaveLength(1);
  fakeLocation.emit(placeAt(0));
  expect(seen.fixes).toHaveLength(1);
  expect(noticeTexts()).toEqual([]);
});

test('a start that keeps failing is retried, and a closed notice stays closed', async () => {
  const { hold, notices, noticeTexts } = setUp();
  fakeLocation.permission = 'denied';
  await hold('display');
  notices.withdraw(notices.standing.get()[0].id);
  await pass(20);
  expect(noticeTexts()).toEqual([]);
  fakeLocation.permission = 'granted';
  await pass(5);
  expect(await running()).toMatchObject({ watchers: 1 });
});

test('a release ends the retries and their notice', async () => {
  const { hold, noticeTexts } = setUp();
  const release = await hold('display');
  fakeLocation.failWatchers('Cannot obtain current location');
  release();
  await pass(10);
  expect(await running()).toMatchObject({ watchers: 0 });
  expect(noticeTexts()).toEqual([]);
});

test('a phone without an accelerometer is told what it loses', async () => {
  fakeAccelerometer.available = false;
  const { hold, noticeTexts } = setUp();
  await hold('display');
  expect(noticeTexts()).toEqual([expect.stringMatching(/impact detection.*no accelerometer/)]);
});

test('braking reads negative and a right turn positive, until the sensor falls silent', async () => {
  const { hold, seen, telemetry } = setUp();
  await hold('display');
  await pull(3, {});
  await pull(2, { longG: -0.6, latG: 0.3 });
  expect(telemetry.gForce.get()).toMatchObject({
    longG: expect.closeTo(-0.6, 1),
    latG: expect.closeTo(0.3, 1),
  });
  expect(seen.gEvents[0].kind).toBe('hardBrake');
  await pass(3);
  expect(telemetry.gForce.get()).toBeNull();
});

test('flush lets out the readings held back, each once', async () => {
  const { hold, seen, telemetry } = setUp();
  await hold('display');
  await pull(2, {});
  expect(clock.nowSec() - seen.gReadings.at(-1).atSec).toBeLessThan(1);
  telemetry.flush();
  expect(clock.nowSec() - seen.gReadings.at(-1).atSec).toBeLessThan(0.2);
  await pull(2, {});
  const ticks = seen.gReadings.map(({ atSec }) => Math.round(atSec * 10));
  expect(ticks).toEqual(ticks.map((_, index) => ticks[0] + index));
});

test('an impact is emitted at once, even as the first sample', async () => {
  const { hold, seen } = setUp();
  await hold('drive');
  fakeAccelerometer.emitG({ longG: -3 });
  expect(seen.gEvents).toEqual([
    { id: 'id-0', kind: 'impact', peakG: 3, atSec: expect.closeTo(clock.nowSec()) },
  ]);
});
