import { act, screen } from '@testing-library/react-native';
import { copyFileSync } from 'node:fs';

import { pass, press, renderApp } from '#test/app';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeCamera } from '#test/fakes/react-native-vision-camera';
import { clips } from '@/db/schema';

test('acceptance 6: past a 1 GB cap, the second-oldest clip goes and the protected one stays', async () => {
  const app = await renderApp({ settings: { recycle: true, capGB: 1 } });
  for (const day of [1, 2, 3]) {
    const [id, startedAt] = [`day-${day}`, `2026-01-0${day}T08:00:00.000Z`];
    const filePath = `clips/${id}.mp4`;
    await app.core.files.write(filePath, new Uint8Array(1));
    const row = {
      id,
      filePath,
      startedAt,
      endedAt: startedAt,
      tripId: id,
      utcOffsetMin: 0,
      resolution: 'high',
      state: 'saved',
    };
    await app.db.insert(clips).values({ ...row, sizeBytes: 400e6, protected: day === 1 });
  }
  await press('Start recording');
  await pass(3);
  await press('Stop recording');

  expect(await app.clips()).toMatchObject([
    { id: 'day-1', protected: true },
    { id: 'day-3' },
    { state: 'saved', endReason: 'stop' },
  ]);
  expect(
    (await app.core.files.list('clips')).filter((name) => name.startsWith('day')).sort(),
  ).toEqual(['day-1.mp4', 'day-3.mp4']);
});

test.each([
  ['Recycle', true],
  ['Keep all', false],
])('the recycling question is asked once; "%s" is kept', async (answer, recycle) => {
  await renderApp();
  await press(answer);
  const app = await renderApp();
  expect(screen.queryByText(/^Recycle the oldest/)).toBeNull();
  expect(app.core.settings.get().recycle).toBe(recycle);
});

test('a disk that fills stops the recording with the message', async () => {
  const app = await renderApp();
  await press('Start recording');
  fakeDisk.freeBytes = 499e6;
  await pass(11);
  expect(screen.getByText(/^Storage full — unprotect or delete clips\./)).toBeOnTheScreen();
  expect(await app.clips()).toMatchObject([{ state: 'saved', endReason: 'storage' }]);
});

test('a disk that fills between two checks ends the clip for the same reason', async () => {
  const app = await renderApp();
  await press('Start recording');
  await pass(2);
  fakeDisk.freeBytes = 0;
  act(fakeCamera.fillDisk);
  await pass(2);
  expect(screen.getByText(/^Storage full — unprotect or delete clips\./)).toBeOnTheScreen();
  expect(await app.clips()).toMatchObject([{ state: 'saved', endReason: 'storage' }]);
});

test('after a kill, Record says that the footage is safe', async () => {
  await renderApp();
  await press('Start recording');
  await pass(5);
  fakeCamera.recorder = null;
  copyFileSync('test/videos/hevc.mp4', fakeCamera.takes[0].filePath);
  const app = await renderApp();
  expect(screen.getByText(/the footage is safe: 1 clip recovered/)).toBeOnTheScreen();
  expect((await app.clips()).map((clip) => [clip.state, clip.recovered]).sort()).toEqual([
    ['corrupt', false],
    ['saved', true],
  ]);
});
