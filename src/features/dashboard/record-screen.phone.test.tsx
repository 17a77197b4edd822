import { act, screen } from '@testing-library/react-native';

import { pass, press, renderApp } from '#test/app';
import { fakePhone } from '#test/fake-phone';
import { fakeLocation } from '#test/fakes/expo-location';
import { fakeAccelerometer } from '#test/fakes/expo-sensors';
import { fakeCamera } from '#test/fakes/react-native-vision-camera';
import { gEvents, trackPoints } from '@/db/schema';

afterEach(() => expect(fakeCamera.misuses).toEqual([]));

async function switchAwayAndBack() {
  act(fakePhone.leave);
  await pass(3);
  act(fakePhone.comeBack);
  await pass(2);
}

test('acceptance 2: 2.5 minutes in 1-minute clips give 60, 60 and 30 s, with gaps under 1 s', async () => {
  const app = await renderApp({ settings: { clipMinutes: 1 } });
  await press('Start recording');
  await pass(74, 10);
  expect(screen.getByRole('timer', { name: 'Recording, 01:14' })).toBeOnTheScreen();
  expect(screen.getByText('00:46 left in clip')).toBeOnTheScreen();
  // Each later clip waits for its first frame, and that time is in no file.
  await pass(75.5 + (2 * fakeCamera.firstFrameMs) / 1000, 10);
  await press('Stop recording');

  const clips = await app.clips();
  expect(clips.map((clip) => [Math.round(clip.durationSec), clip.state, clip.endReason])).toEqual([
    [60, 'saved', 'length'],
    [60, 'saved', 'length'],
    [30, 'saved', 'stop'],
  ]);
  for (const [index, clip] of clips.slice(1).entries()) {
    const gapMs = Date.parse(clip.startedAt) - Date.parse(clips[index].endedAt);
    expect(gapMs).toBeGreaterThan(0);
    expect(gapMs).toBeLessThan(1000);
    expect(clip.gapSec * 1000).toBeCloseTo(gapMs, -1);
  }
  expect(screen.getByText('Not recording')).toBeOnTheScreen();
});

test('acceptance 3: with auto-resume, an app switch saves the clip and the return starts another', async () => {
  const app = await renderApp({ settings: { autoResume: true } });
  await press('Start recording');
  await pass(5);
  await switchAwayAndBack();

  expect(await app.clips()).toMatchObject([
    { state: 'saved', endReason: 'interruption' },
    { state: 'recording' },
  ]);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(screen.queryByText('Resume recording')).toBeNull();
});

test('acceptance 4: without auto-resume, the Resume button shows and nothing records', async () => {
  const app = await renderApp({ settings: { autoResume: false } });
  await press('Start recording');
  await pass(5);
  await switchAwayAndBack();

  expect(fakeCamera.recorder).toBeNull();
  expect(screen.queryByRole('timer')).toBeNull();
  expect(await app.clips()).toMatchObject([{ state: 'saved', endReason: 'interruption' }]);

  await press('Resume recording');
  const [first, second] = await app.clips();
  expect(second).toMatchObject({ state: 'recording', tripId: first.tripId });
});

test('acceptance 10: a 3 g sample is an impact, and protects the clip', async () => {
  const app = await renderApp();
  await press('Start recording');
  for (const longG of [0, 0, 0, 0, -3, 0]) {
    act(() => fakeAccelerometer.emitG({ longG }));
    await pass(0.02);
  }

  const [clip] = await app.clips();
  expect(clip).toMatchObject({ state: 'recording', protected: true });
  expect(await app.db.select().from(gEvents)).toMatchObject([
    { clipId: clip.id, kind: 'impact', peakG: expect.closeTo(3, 1) },
  ]);
  expect(screen.getByText(/^Impact detected/)).toBeOnTheScreen();

  await press('Stop recording');
  expect(await app.clips()).toMatchObject([{ state: 'saved', protected: true }]);
});

test('acceptance 12: without location, the video is saved, a notice shows and there is no track', async () => {
  fakeLocation.permission = 'denied';
  const app = await renderApp();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await press('Record anyway');
  expect(screen.getByText('No location access: clips have no speed or track.')).toBeOnTheScreen();
  act(() => fakeLocation.emit({ lat: 47, lon: 9, speedMps: 10 }));
  await pass(5);
  await press('Stop recording');

  const [clip] = await app.clips();
  expect(clip).toMatchObject({ state: 'saved', startLat: null });
  expect(await app.core.files.size(clip.filePath)).toBeGreaterThan(0);
  expect(await app.db.select().from(trackPoints)).toEqual([]);
});
