import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openTab, pass, press, renderApp } from '#test/app';
import { fakePhone } from '#test/fake-phone';
import { fakeLocation } from '#test/fakes/expo-location';
import { fakeAccelerometer } from '#test/fakes/expo-sensors';
import { fakeCamera } from '#test/fakes/react-native-vision-camera';

import * as readout from './speed-readout';

afterEach(() => {
  jest.restoreAllMocks();
  expect(fakeCamera.misuses).toEqual([]);
});

const control = (name) => screen.getByRole('button', { name });

async function recording(settings) {
  const app = await renderApp({ settings });
  await press('Start recording');
  return app;
}

test('speed and G follow the sensors, and a lost signal is not shown as a speed', async () => {
  await renderApp({ settings: { units: 'mph' } });
  act(() => fakeLocation.emit({ lat: 47, lon: 9, speedMps: 26.82 }));
  for (let sample = 0; sample < 100; sample++) {
    act(() => fakeAccelerometer.emitG({}));
    await pass(0.02);
  }
  expect(screen.getByLabelText('Speed 60 mph')).toBeOnTheScreen();
  expect(screen.getByLabelText('Forward 0.00 g')).toBeOnTheScreen();
  await pass(5);
  expect(screen.getByLabelText('Speed unknown')).toBeOnTheScreen();
});

test('a double tap on Record does not stop it again', async () => {
  await renderApp();
  fireEvent.press(control('Start recording'));
  await pass(0.3);
  await press('Stop recording');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('Snapshot works only while recording', async () => {
  await renderApp();
  expect(control('Take a snapshot')).toBeDisabled();
  await press('Start recording');
  await press('Take a snapshot');
  expect(screen.getByText('Snapshot saved')).toBeOnTheScreen();
});

test('the map follows its default, its button and the heat', async () => {
  const app = await renderApp({ settings: { showMap: false } });
  expect(screen.queryByTestId('map-panel')).toBeNull();
  await press('Show map');
  act(() => fakePhone.setHeat('serious'));
  expect(screen.getByTestId('map-panel')).toHaveTextContent(/paused/);
  expect(app.core.settings.get().showMap).toBe(false);
});

test('a tap enlarges the map, which keeps the controls, is remembered and gives way to heat', async () => {
  await recording();
  await press('Enlarge the map');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Speed unknown')).toBeOnTheScreen();
  expect(control('Protect this moment')).toBeEnabled();
  await press('Stop recording');

  const app = await renderApp();
  expect(screen.getByTestId('large-map')).toBeOnTheScreen();
  act(() => fakePhone.setHeat('serious'));
  expect(screen.getByTestId('map-panel')).toHaveTextContent(/paused/);
  act(() => fakePhone.setHeat('fair'));
  await press('Show the camera');
  expect([screen.queryByTestId('large-map'), app.core.settings.get().largeMap]).toEqual([
    null,
    false,
  ]);
});

test('the other tabs leave a recording alone, and an idle camera is switched off', async () => {
  const app = await recording();
  await openTab('History');
  await openTab('Settings');
  expect([fakeCamera.takes.length, app.recording.status.get().kind, fakePhone.awake]).toEqual([
    1,
    'recording',
    true,
  ]);
  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  await act(() => Promise.all([app.recording.stop(), jest.advanceTimersByTimeAsync(1000)]));
  expect([fakeCamera.session.isRunning, fakePhone.awake]).toEqual([false, false]);
});

test('a screen that fails leaves the recording running, and can be tried again', async () => {
  const app = await recording();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(readout, 'SpeedReadout').mockImplementation(() => {
    throw new Error('cannot draw');
  });
  await press('Dim the screen');
  expect(screen.getByText('Recording goes on')).toBeOnTheScreen();
  expect(fakePhone.brightness).toBe(0.7);
  broken.mockRestore();
  await press('Try again');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(await app.clips()).toMatchObject([{ state: 'recording' }]);
});

describe('Dim', () => {
  test('keeps recording at 0% brightness, with Protect, and a double tap never reaches Stop', async () => {
    const app = await recording();
    await press('Dim the screen');
    expect([fakePhone.brightness, fakePhone.awake]).toEqual([0, true]);
    expect(screen.queryByRole('button', { name: 'Stop recording' })).toBeNull();
    await press('Protect this moment');
    expect(fakePhone.brightness).toBe(0);

    fireEvent.press(control('Wake the screen'));
    expect(screen.getByTestId('tap-guard', { includeHiddenElements: true })).toBeOnTheScreen();
    await pass(1);
    expect([fakePhone.brightness, screen.queryByTestId('tap-guard')]).toEqual([0.7, null]);
    expect(await app.clips()).toMatchObject([{ state: 'recording', protected: true }]);
  });

  test.each([
    ['leaving the app', () => fakePhone.cover()],
    ['a stop that needs the driver', () => fakePhone.setCall(true)],
  ])('ends with %s', async (_, happen) => {
    await recording({ autoResume: false });
    await press('Dim the screen');
    act(happen);
    await pass(1);
    expect(fakePhone.brightness).toBe(0.7);
    expect(control('Resume recording')).toBeOnTheScreen();
    expect(fakePhone.sounds).toEqual(['stopped']);
  });
});

describe('permissions', () => {
  test('the camera is asked for, and once refused its card only leads to the settings', async () => {
    fakeCamera.permissions.camera = 'not-determined';
    fakeCamera.answers.camera = false;
    await renderApp();
    await press('Allow camera');
    expect(screen.queryByText('Record anyway')).toBeNull();
    await press('Open settings');
    expect(fakePhone.settingsOpened).toBe(1);

    act(fakePhone.leave);
    fakeCamera.permissions.camera = 'authorized';
    act(fakePhone.comeBack);
    await pass(1);
    expect(control('Start recording')).toBeOnTheScreen();
  });

  test('with audio off, the microphone is never asked for, and music is left alone', async () => {
    fakeCamera.permissions.microphone = 'not-determined';
    await recording();
    expect(fakeCamera.asked).toEqual([]);
    const interruptionMode = Platform.OS === 'ios' ? 'mixWithOthers' : 'duckOthers';
    expect(new Set(fakePhone.audioModes.map((mode) => mode.interruptionMode))).toEqual(
      new Set([interruptionMode]),
    );
    expect(fakePhone.audioModes.some((mode) => mode.allowsRecording)).toBe(false);
  });

  test('without the microphone, it records silently and says so', async () => {
    fakeCamera.permissions.microphone = 'denied';
    const app = await renderApp({ settings: { audio: true } });
    await press('Record anyway');
    expect(screen.getByText('No microphone access: clips have no sound.')).toBeOnTheScreen();
    expect(await app.clips()).toMatchObject([{ state: 'recording', hasAudio: false }]);
    await press('Open settings');
    expect(fakePhone.settingsOpened).toBe(1);
  });

  test('waiving the microphone still asks for location, and then records', async () => {
    fakeCamera.permissions.microphone = 'denied';
    fakeLocation.permission = 'unasked';
    const app = await renderApp({ settings: { audio: true } });
    await press('Record anyway');
    expect(await app.clips()).toEqual([]);
    await press('Allow location');
    expect(await app.clips()).toMatchObject([{ state: 'recording', hasAudio: false }]);
    expect(app.core.permissions.status.get().location).toBe('granted');
  });

  test('location that was waived unasked can be allowed from its notice', async () => {
    fakeLocation.permission = 'unasked';
    await renderApp();
    await press('Record anyway');
    await press('Allow location');
    expect(screen.queryByText(/^No location access/)).toBeNull();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

test('the battery hint shows only while unplugged', async () => {
  fakePhone.battery = 'UNPLUGGED';
  await renderApp();
  expect(screen.getByText(/^Plug the phone in/)).toBeOnTheScreen();
  act(() => fakePhone.setBattery('FULL'));
  expect(screen.queryByText(/^Plug the phone in/)).toBeNull();
});

test('a phone with too few outputs records, and says what is off', async () => {
  fakeCamera.mostOutputs = 2;
  await recording();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(screen.getByText(/^Snapshots are off/)).toBeOnTheScreen();
  expect(control('Take a snapshot')).toBeDisabled();
});
