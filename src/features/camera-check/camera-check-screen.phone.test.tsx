import { act, screen } from '@testing-library/react-native';
import { existsSync } from 'node:fs';
import { Platform } from 'react-native';

import { openTab, pass, press, renderApp } from '#test/app';
import { fakeClipboard } from '#test/fakes/expo-clipboard';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeAccelerometer } from '#test/fakes/expo-sensors';
import { fakeCamera } from '#test/fakes/react-native-vision-camera';
import { fakeFrames } from '#test/fakes/react-native-vision-camera-worklets';

const SETTINGS = { recycleAnswered: true };

afterEach(() => expect(fakeCamera.misuses).toEqual([]));

test('it is offered at the first launch alone, and stays in Settings', async () => {
  await renderApp({ settings: SETTINGS, firstLaunch: true });
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  await press('Check camera');
  expect(screen.getByText('Camera check')).toBeOnTheScreen();

  await renderApp({ firstLaunch: true });
  expect(screen.queryByRole('button', { name: 'Check camera' })).toBeNull();
  await press('Start recording');
  await openTab('Settings');
  await press('Camera check');
  expect(screen.getByRole('button', { name: 'Test for 30 seconds' })).toBeDisabled();
  expect(fakeCamera.takes).toHaveLength(1);
});

test('it advises, tests the phone’s own camera, copies the result and leaves nothing', async () => {
  const app = await renderApp({ settings: SETTINGS, url: '/camera-check' });
  act(() => fakeAccelerometer.emit({ x: -1.37, y: 9.71, z: 0 }));
  await pass(1);
  expect(screen.getByText('Turn the phone 8° anticlockwise.')).toBeOnTheScreen();

  await press('Test for 30 seconds');
  expect(screen.getByText('Recording a test')).toBeOnTheScreen();
  // Nothing answers the overlay's drawings here, so that part fails in the end.
  for (let second = 0; second < 90 && !screen.queryByText('Test result'); second++) {
    act(() => fakeFrames.deliver());
    await pass(1);
  }
  await press('Copy result');
  // The fake's finish and start, and on Android the wait for a key frame.
  expect(fakeClipboard.text).toMatch(Platform.OS === 'ios' ? /clips: 0\.2\d s/ : /clips: 0\.4\d s/);
  expect(fakeClipboard.text).toMatch(/\[good\] Sign reading.*\n\[good\] Snapshot/);
  expect(fakeCamera.takes).toHaveLength(2);
  expect(fakeCamera.asked).toEqual([]);

  await press('Done');
  expect(existsSync(fakeDisk.media('camera-check'))).toBe(false);
  expect(await app.clips()).toEqual([]);
  expect(fakeCamera.session.isRunning).toBe(true);
});
