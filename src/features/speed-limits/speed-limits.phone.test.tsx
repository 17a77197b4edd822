import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pass, press, renderApp } from '#test/app';
import { placeAt } from '#test/drives/synthetic';
import { fakePhone } from '#test/fake-phone';
import { fakeLocation } from '#test/fakes/expo-location';
import { fakeModels } from '#test/fakes/react-native-fast-tflite';
import { fakeResizer } from '#test/fakes/react-native-vision-camera-resizer';
import { fakeFrames } from '#test/fakes/react-native-vision-camera-worklets';
import { createFixedRouting, MUSEUM } from '#test/fixed-routing';
import { mapPoint } from '#test/guided-drive';
import { replaceRoute } from '@/db/routes';
import { speedLimitEvents } from '@/db/schema';
import { SIGN_TENSORS } from '@/device/signs/sign-tensors';

const FIFTY = { value: 50, shape: 'round', confidence: 0.9 };
const WARNING = 'Slow down. The limit is 50 km/h.';
const SETTINGS = { units: 'kmh', speedAlert: true, toleranceKmh: 5, recycleAnswered: true };

/** Runs the camera at 30 fps with these signs in view. */
async function film(sec, ...signs) {
  fakeModels.signsInView = signs;
  await act(async () => {
    for (let frame = 0; frame < sec * 30; frame++) {
      fakeFrames.deliver();
      await jest.advanceTimersByTimeAsync(frame % 3 ? 33 : 34);
    }
  });
}

async function drive(sec, kmh, place = placeAt) {
  for (let second = 0; second < sec; second++) {
    act(() => fakeLocation.emit({ ...place((second * kmh) / 3.6), speedMps: kmh / 3.6 }));
    await pass(1);
  }
}

async function startRecording() {
  const app = await renderApp({ settings: SETTINGS });
  await press('Start recording');
  return app;
}

afterEach(() => expect(fakeFrames.undisposed).toBe(0));

test('acceptance 5: a 50 sign and then 58 km/h for 4 s give one alert and a speedingCount of 1', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const app = await startRecording();
  await film(0.4, FIFTY);
  expect(screen.getByRole('button', { name: 'Speed limit 50 km/h' })).toBeOnTheScreen();

  await drive(4, 58);
  expect(screen.getByRole('alert', { name: WARNING })).toBeOnTheScreen();
  expect(announce).toHaveBeenCalledWith(WARNING);
  await press('Stop recording');

  expect(fakePhone.sounds).toEqual(['speeding']);
  expect(fakePhone.haptics).toHaveLength(1);
  expect(await app.clips()).toMatchObject([{ speedingCount: 1 }]);
  expect(await app.db.select().from(speedLimitEvents)).toMatchObject([
    { limitKmh: 50, confidence: expect.closeTo(0.9), exceeded: false },
    { limitKmh: 50, confidence: expect.closeTo(0.9), exceeded: true },
  ]);
});

test('on a dimmed screen the alert, the next turn and Protect work together', async () => {
  const first = await renderApp({ settings: SETTINGS });
  const route = await createFixedRouting(first.core.clock).route(mapPoint(0, 0), MUSEUM);
  await replaceRoute(first.core.database, route, { progressM: 0, movedAtMs: Date.now() });
  const app = await startRecording();
  await press('Dim the screen');
  await film(0.4, FIFTY);
  await drive(4, 58, (northM) => mapPoint(0, northM));
  expect(screen.getByRole('alert', { name: WARNING })).toBeOnTheScreen();
  expect(screen.getByText('Turn right onto Road 1')).toBeOnTheScreen();
  expect(fakePhone.brightness).toBe(0.7);
  await press('Protect this moment');
  expect(await app.clips()).toMatchObject([{ protected: true, speedingCount: 1 }]);

  await pass(3);
  expect(screen.queryByRole('alert', { name: WARNING })).toBeNull();
  expect(fakePhone.brightness).toBe(0);
});

test('a sign in the other unit names it, and a tap clears it', async () => {
  fakePhone.region = 'US';
  await startRecording();
  await film(0.4, { value: 30, shape: 'rectangular', confidence: 0.8 });
  expect(screen.getByText('mph', { includeHiddenElements: true })).toBeOnTheScreen();
  await press('Speed limit 30 mph');
  expect(screen.queryByRole('button', { name: /Speed limit/ })).toBeNull();
});

test.each([
  ['right', 'portrait-finder'],
  ['left', 'portrait-finder'],
  ['up', 'landscape-finder'],
  ['down', 'landscape-finder'],
])('a buffer that lies %s is searched by the %s', async (orientation, finder) => {
  await startRecording();
  fakeFrames.orientation = orientation;
  await film(0.4, FIFTY);
  expect(fakeModels.finderRuns).toEqual([finder, finder]);
  expect(screen.getByRole('button', { name: 'Speed limit 50 km/h' })).toBeOnTheScreen();
});

test('five frames a second are read, and half as many in serious heat', async () => {
  await startRecording();
  await film(2);
  expect(fakeModels.finderRuns).toHaveLength(10);
  act(() => fakePhone.setHeat('serious'));
  await film(2, FIFTY);
  expect(fakeModels.finderRuns).toHaveLength(15);
  expect(screen.getByRole('button', { name: 'Speed limit 50 km/h' })).toBeOnTheScreen();
});

test('a frame that fails is disposed and reported, and the next ones are read', async () => {
  await startRecording();
  fakeResizer.error = new Error('The GPU was lost');
  await film(0.4, FIFTY);
  expect(screen.getByText('Sign reading is off.')).toBeOnTheScreen();
  fakeResizer.error = null;
  await film(0.4, FIFTY);
  expect(screen.queryByText(/Sign reading is off/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Speed limit 50 km/h' })).toBeOnTheScreen();
});

test.each([
  ['no resizer', () => (fakeResizer.available = false), /graphics/],
  [
    'a model that does not load',
    () => (fakeModels.loadError = new Error('Bad model')),
    /Bad model/,
  ],
  [
    'a model of another shape',
    () => (fakeModels.tensors = { ...SIGN_TENSORS, reader: { input: [1, 2], output: [1, 3] } }),
    /reader model has uint8 1×2/,
  ],
])('with %s, a notice says so and recording goes on', async (_, spoil, cause) => {
  spoil();
  const app = await startRecording();
  await film(0.4, FIFTY);
  expect(screen.getByText(/^Sign reading is off/)).toBeOnTheScreen();
  expect(app.speedWatch.lastFrame.get().error.message).toMatch(cause);
  await press('Stop recording');
  expect(await app.clips()).toMatchObject([{ state: 'saved' }]);
});
