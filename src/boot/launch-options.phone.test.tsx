import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { openTab, pass, press, renderApp } from '#test/app';
import { fakePhone } from '#test/fake-phone';
import { fakeLocation } from '#test/fakes/expo-location';
import { chooseQuickAction } from '#test/fakes/expo-quick-actions';
import { fakeCamera } from '#test/fakes/react-native-vision-camera';

const LAUNCHES = {
  'auto-start': () => renderApp({ settings: { autoStartOnLaunch: true } }),
  'the quick action from a cold start': () => {
    fakePhone.launchShortcut = 'start-recording';
    return renderApp();
  },
};

async function happen(event) {
  await act(async () => event());
  await pass(2);
}

const expectRecording = () =>
  expect(screen.getByRole('button', { name: 'Stop recording' })).toBeVisible();

describe.each(Object.entries(LAUNCHES))('%s', (_, launch) => {
  test('records once: after Stop, no return to the app starts it again', async () => {
    const app = await launch();
    await pass(3);
    expectRecording();

    await press('Stop recording');
    await happen(fakePhone.leave);
    await happen(fakePhone.comeBack);
    await openTab('Settings');
    await openTab('Record');
    expect(app.recording.status.get().kind).toBe('idle');
    expect(await app.clips()).toMatchObject([{ state: 'saved', endReason: 'stop' }]);
  });

  test('waits for the answer to the camera question', async () => {
    fakeCamera.permissions.camera = 'not-determined';
    await launch();
    await pass(3);
    expect(fakeCamera.takes).toEqual([]);

    await press('Allow camera');
    await pass(1);
    expectRecording();
    expect(fakeCamera.takes).toHaveLength(1);
  });

  test('records nothing while the camera is denied, and starts once the settings grant it', async () => {
    fakeCamera.permissions.camera = 'denied';
    const app = await launch();
    await pass(3);
    await happen(fakePhone.leave);
    expect(await app.clips()).toEqual([]);

    fakeCamera.permissions.camera = 'authorized';
    await happen(fakePhone.comeBack);
    expectRecording();
  });

  test('waits for the foreground', async () => {
    AppState.currentState = 'background';
    await launch();
    await pass(3);
    expect(fakeCamera.takes).toEqual([]);

    await happen(fakePhone.comeBack);
    expectRecording();
    expect(fakeCamera.takes).toHaveLength(1);
  });

  test('goes past the location card, straight to its notice', async () => {
    fakeLocation.permission = 'denied';
    await launch();
    await pass(3);
    expectRecording();
    expect(screen.queryByRole('button', { name: 'Record anyway' })).toBeNull();
    expect(screen.getByRole('alert', { name: /location/i })).toBeVisible();
  });
});

test('by default nothing starts, and turning auto-start on waits for the next launch', async () => {
  await renderApp({ url: '/settings' });
  await press('Auto-start on launch', 'switch');
  await happen(fakePhone.leave);
  await happen(fakePhone.comeBack);
  expect(fakeCamera.takes).toEqual([]);

  await renderApp();
  await pass(2);
  expectRecording();
});

test('auto-start and the quick action together make one clip', async () => {
  fakePhone.launchShortcut = 'start-recording';
  await renderApp({ settings: { autoStartOnLaunch: true } });
  await pass(3);
  expect(fakeCamera.takes).toHaveLength(1);
});

describe('the quick action from a warm start', () => {
  const choose = () => happen(() => chooseQuickAction('Start recording'));

  test.each([
    ['another tab', () => openTab('History')],
    ['a page above the tabs', () => openTab('Settings').then(() => press('Third-party notices'))],
  ])('brings Record forward from %s', async (_, wander) => {
    await renderApp();
    await wander();
    await choose();
    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
    expectRecording();
  });

  test('works each time that it is chosen', async () => {
    const app = await renderApp();
    for (const count of [1, 2]) {
      await choose();
      await press('Stop recording');
      expect(await app.clips()).toHaveLength(count);
    }
  });

  test('resumes a trip that auto-resume would have left waiting', async () => {
    const app = await renderApp({ settings: { autoResume: false } });
    await press('Start recording');
    await choose();
    expectRecording();
    expect(await app.clips()).toMatchObject([
      { endReason: 'interruption' },
      { state: 'recording' },
    ]);
    expect(fakeCamera.misuses).toEqual([]);
  });
});

test('auto-start acts again when the app is opened in a process that Android kept', async () => {
  const app = await renderApp({ settings: { autoStartOnLaunch: true } });
  await pass(2);
  await press('Stop recording');
  await renderApp({ sameProcess: true });
  await pass(2);
  expect(await app.clips()).toMatchObject([{ state: 'saved' }, { state: 'recording' }]);
});

test.each([
  [29, 1],
  [31, 2],
])(
  'back after %i minutes away with no trip open, auto-start has made %i clips',
  async (minutes, count) => {
    const app = await renderApp({ settings: { autoStartOnLaunch: true } });
    await pass(2);
    await press('Stop recording');
    await happen(fakePhone.leave);
    fakePhone.sleep(minutes * 60);
    await happen(fakePhone.comeBack);
    expect(await app.clips()).toHaveLength(count);
  },
);

test.each([
  ['goes on by itself', { autoResume: true }],
  ['goes on with auto-start', { autoResume: false, autoStartOnLaunch: true }],
])('a trip that a kill cut off %s', async (_, settings) => {
  await renderApp();
  await press('Start recording');
  await pass(3);
  fakeCamera.recorder = null;
  const app = await renderApp({ settings });
  await pass(2);
  expectRecording();
  expect(new Set((await app.clips()).map((clip) => clip.tripId)).size).toBe(1);
});
