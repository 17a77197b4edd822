import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab, pass, press, renderApp } from '#test/app';
import { fakePhone } from '#test/fake-phone';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeCamera } from '#test/fakes/react-native-vision-camera';
import { clips } from '@/db/schema';

const openSettings = (settings) => renderApp({ settings, url: '/settings' });
const stored = async () => JSON.parse(await AsyncStorage.getItem('settings'));
const button = (name) => screen.getByLabelText(name);

async function recordClip() {
  await openTab('Record');
  await press('Start recording');
  await pass(2);
  await press('Stop recording');
  await openTab('Settings');
}

test('every switch shows its default, and stores its own field', async () => {
  await openSettings();
  for (const [name, field, initial] of [
    ['Audio', 'audio', false],
    ['Stabilization', 'stabilization', false],
    ['Video rotation lock', 'rotationLock', false],
    ['Auto-start on launch', 'autoStartOnLaunch', false],
    ['Auto-resume after interruption', 'autoResume', true],
    ['Show map by default', 'showMap', true],
    ['Speed alert', 'speedAlert', false],
    ['Auto-recycle', 'recycle', false],
  ]) {
    fireEvent.press(screen.getByRole('switch', { name, checked: initial }));
    await pass(0.1);
    expect(screen.getByRole('switch', { name, checked: !initial })).toBeVisible();
    expect((await stored())[field]).toBe(!initial);
  }
  expect(screen.getAllByRole('switch')).toHaveLength(8);
});

test('the next recording uses the resolution, length, audio and stabilization that were chosen', async () => {
  const app = await openSettings();
  await press('High', 'radio');
  await press('1 minute', 'radio');
  await press('Audio', 'switch');
  await press('Stabilization', 'switch');
  expect(screen.getByText('2160p, about 13.5 GB an hour')).toBeVisible();

  await openTab('Record');
  await press('Start recording');
  await pass(61);
  const [first] = await app.clips();
  expect(first).toMatchObject({
    resolution: 'high',
    hasAudio: true,
    stabilized: true,
    endReason: 'length',
  });
});

test('while recording, a note says that changes wait for the next clip, and they do', async () => {
  const app = await renderApp({ settings: { clipMinutes: 1 } });
  await press('Start recording');
  await openTab('Settings');
  await press('Low', 'radio');
  expect(screen.getByText(/apply from the next clip/)).toBeVisible();

  await pass(61);
  expect(await app.clips()).toMatchObject([
    { resolution: 'medium', endReason: 'length' },
    { resolution: 'low' },
  ]);
  await act(async () => void app.recording.stop());
  await pass(1);
  expect(screen.queryByText(/apply from the next clip/)).toBeNull();
});

describe('the microphone', () => {
  beforeEach(() => {
    fakeCamera.permissions.microphone = 'not-determined';
  });

  test('is asked for when Audio is turned on, and not before', async () => {
    await openSettings();
    await recordClip();
    expect(fakeCamera.asked).toEqual([]);
    await press('Audio', 'switch');
    expect(fakeCamera.asked).toEqual(['microphone']);
    expect(screen.queryByText(/Clips stay silent/)).toBeNull();
  });

  test('once refused, leads to the system’s settings until it is granted', async () => {
    fakeCamera.answers.microphone = false;
    await openSettings();
    await press('Audio', 'switch');
    expect(screen.getByRole('alert', { name: /Clips stay silent/ })).toBeVisible();
    await press('Open system settings');
    expect(fakePhone.settingsOpened).toBe(1);

    act(fakePhone.leave);
    fakeCamera.permissions.microphone = 'authorized';
    act(fakePhone.comeBack);
    await pass(1);
    expect(screen.queryByText(/Clips stay silent/)).toBeNull();
  });
});

test('the tolerance is shown and stepped in the chosen unit, and stored in km/h', async () => {
  await openSettings();
  expect(screen.getByText('5 km/h')).toBeVisible();
  await press('mph', 'radio');
  expect(screen.getByText('3 mph')).toBeVisible();
  expect(await stored()).toMatchObject({ units: 'mph', toleranceKmh: 5 });

  await press('Increase tolerance');
  expect(screen.getByText('4 mph')).toBeVisible();
  expect((await stored()).toleranceKmh).toBeCloseTo(6.437);
});

test('a phone in the United States starts in mph', async () => {
  fakePhone.region = 'US';
  await openSettings();
  expect(screen.getByRole('radio', { name: 'mph', checked: true })).toBeVisible();
});

test.each([
  ['tolerance', 'toleranceKmh', 'kmh', 0, 20],
  ['tolerance', 'toleranceKmh', 'mph', 0, 12 * 1.609344],
  ['storage cap', 'capGB', 'kmh', 1, 64],
  ['minimum free space', 'minFreeGB', 'kmh', 1, 10],
])(
  'holding a button takes the %s (%s, %s) to %d and %d, and no further',
  async (name, field, units, min, max) => {
    const app = await openSettings({ units });
    for (const [verb, from, end] of [
      ['Increase', max - 4, max],
      ['Decrease', min + 4, min],
    ]) {
      await act(() => app.core.settings.update({ [field]: from }));
      fireEvent(button(`${verb} ${name}`), 'longPress');
      await pass(0.8, 0.1);
      expect((await stored())[field]).toBeCloseTo(end);
      expect(button(`${verb} ${name}`)).toBeDisabled();
    }
  },
);

test('a held button stops when it is let go', async () => {
  await openSettings();
  fireEvent(button('Increase storage cap'), 'longPress');
  await pass(0.3, 0.1);
  fireEvent(button('Increase storage cap'), 'pressOut');
  await pass(2);
  expect((await stored()).capGB).toBe(11);
});

test('the recycle switch answers the question on Record', async () => {
  await openSettings();
  await press('Auto-recycle', 'switch');
  await press('Auto-recycle', 'switch');
  expect(await stored()).toMatchObject({ recycle: false, recycleAnswered: true });
});

test('a cap of fewer than three clips is warned of until it is raised', async () => {
  await openSettings({ recycle: true, capGB: 1 });
  expect(screen.queryByText(/fewer than three clips/)).toBeNull();
  await press('10 minutes', 'radio');
  expect(
    screen.getByRole('alert', { name: /fewer than three clips.*Raise it to 2 GB/ }),
  ).toBeVisible();
  await press('Increase storage cap');
  expect(screen.queryByText(/fewer than three clips/)).toBeNull();
});

test('a change that would delete clips shows the plan, and waits for Apply', async () => {
  const app = await openSettings({ recycle: true, capGB: 3, minFreeGB: 1 });
  for (let count = 0; count < 3; count++) await recordClip();
  await app.db.update(clips).set({ sizeBytes: 600e6 });
  await act(async () => app.core.database.changes.emit('clips'));
  await pass(1);
  await press('Decrease storage cap');
  expect([(await stored()).capGB, screen.queryByRole('button', { name: 'Apply' })]).toEqual([
    2,
    null,
  ]);

  const plan = /^Not applied yet. Recording will delete 2 unprotected clips \(1.2 GB\)/;
  for (const [answer, capGB] of [
    ['Cancel', 2],
    ['Apply', 1],
  ]) {
    await press('Decrease storage cap');
    expect(screen.getByRole('alert', { name: plan })).toBeVisible();
    expect((await stored()).capGB).toBe(2);
    await press(answer);
    expect((await stored()).capGB).toBe(capGB);
  }
  // Past the run-up, which is spared.
  fakePhone.sleep(120);
  await recordClip();
  expect(await app.clips()).toHaveLength(2);
});

test('a minimum that would stop recording says so first', async () => {
  fakeDisk.freeBytes = 1.8e9;
  await openSettings();
  await press('Auto-recycle', 'switch');
  expect(
    screen.getByRole('alert', { name: /no room to record.*cannot keep 2 GB free/ }),
  ).toBeVisible();
  await press('Decrease minimum free space');
  expect(await stored()).toMatchObject({ recycle: true, minFreeGB: 1 });
});

test('a limit that could not be read is chosen again with one press', async () => {
  const app = await openSettings({ recycle: true, capGB: 'x', minFreeGB: 2 });
  await press('Use these limits');
  expect(app.core.settings.get().unchosenLimits).toEqual([]);
});

describe('the storage summary', () => {
  test('follows the clips, their protection and the free space', async () => {
    const app = await openSettings({ capGB: 1 });
    expect(screen.getByText('0 clips · 0 MB')).toBeVisible();
    expect(screen.getByText('Free: 100 GB')).toBeVisible();

    fakeDisk.freeBytes = 42e9;
    await recordClip();
    await recordClip();
    await app.db.update(clips).set({ sizeBytes: 600e6 });
    const [first] = await app.clips();
    await act(() => app.core.library.setProtected(first.id, true));
    await pass(1);
    for (const text of [
      '2 clips · 1.2 GB',
      '1 protected: 600 MB',
      '1 unprotected: 600 MB',
      'Free: 42 GB',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('counts no missing video', async () => {
    const app = await openSettings();
    await recordClip();
    await app.db.update(clips).set({ sizeBytes: 600e6 });
    await app.core.files.remove((await app.clips())[0].filePath);
    await openTab('History');
    await openTab('Settings');
    expect(screen.getByText('1 clip · 0 MB')).toBeVisible();
  });

  test('reads the free space again on each visit, and says when the phone does not tell it', async () => {
    await openSettings();
    await openTab('History');
    fakeDisk.freeBytes = null;
    await openTab('Settings');
    expect(screen.getByText('Free: unknown')).toBeVisible();
  });

  test('names a failure, and can be tried again', async () => {
    const app = await openSettings();
    await openTab('History');
    jest.spyOn(app.core.files, 'freeBytes').mockRejectedValueOnce(new Error('I/O error'));
    await openTab('Settings');
    expect(screen.getByText('Storage could not be measured.')).toBeVisible();
    await press('Details');
    expect(screen.getByText('I/O error')).toBeOnTheScreen();
    await press('Close');
    await press('Try again');
    expect(screen.getByText('Free: 100 GB')).toBeVisible();
  });
});

test('a change that cannot be stored is shown', async () => {
  await openSettings();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await press('Speed alert', 'switch');
  expect(screen.getByText(/^The setting was not saved\. .* storage is full/)).toBeVisible();
});

test('the battery advice and the routing server’s address are there', async () => {
  await openSettings();
  expect(screen.getByText(/keep the phone on external power/)).toBeVisible();
  expect(screen.getByLabelText('Routing server')).toBeVisible();
});

test('the notices credit FFmpeg, the map and the sign data, and open each licence', async () => {
  await openSettings();
  await press('Third-party notices');
  for (const credit of [
    /FFmpeg 6.0.*Lesser General Public/,
    /© OpenStreetMap contributors/,
    /GTSRB/,
    /GTSDB/,
    /Maranhão/,
  ]) {
    expect(screen.getByText(credit)).toBeVisible();
  }

  await press('FFmpeg source code', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://github.com/arthenica/FFmpeg/tree/n6.0');
  fireEvent.press(button('LGPL 3'));
  expect(screen.getByText(/^GNU LESSER GENERAL PUBLIC LICENSE Version 3/)).toBeVisible();
  fireEvent.press(button('react-native'));
  expect(screen.getByText(/Copyright \(c\) Meta Platforms/)).toBeVisible();

  fireEvent.press(button('Back'));
  await pass(1);
  expect(screen.getByRole('switch', { name: 'Audio' })).toBeVisible();
});
