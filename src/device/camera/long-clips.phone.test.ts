import { statSync } from 'node:fs';
import { Platform } from 'react-native';

import { fakeCamera } from '#test/fakes/react-native-vision-camera';
import { clipsOf } from '#test/rig';
import { startRig } from '@/dev/virtual/rig';
import { openMediaFiles } from '@/device/files/files';
import { createFootageReader } from '@/device/footage/footage';
import { deviceClock } from '@/device/system/clock';
import { CLIP_MINUTES } from '@/features/preferences/settings';

import { createCamera } from './camera';

const pass = (sec) => jest.advanceTimersByTimeAsync(sec * 1000);

/** The recorder on the phone's own camera and files. */
async function record(settings) {
  jest.useFakeTimers();
  const files = await openMediaFiles(() => {});
  const rig = await startRig({
    settings,
    devices: () => ({
      clock: deviceClock,
      camera: createCamera(files),
      files,
      footage: createFootageReader(files),
    }),
  });
  await rig.recording.start();
  return rig;
}

afterEach(() => expect(fakeCamera.misuses).toEqual([]));

describe.each([true, false])('with sound %s', (audio) => {
  test.each(CLIP_MINUTES)('a %i-minute clip runs to its end', async (clipMinutes) => {
    const rig = await record({ clipMinutes, audio });
    await pass(clipMinutes * 60 + 3);
    expect(rig.alarms).toEqual([]);
    expect(await clipsOf(rig)).toMatchObject([
      { state: 'saved', endReason: 'length', durationSec: clipMinutes * 60, hasAudio: audio },
      { state: 'recording' },
    ]);
  });
});

test('a camera that freezes late in a long clip is still caught within 6 s', async () => {
  const rig = await record({ clipMinutes: 10, audio: true });
  await pass(280);
  const size = () => statSync(fakeCamera.takes[0].filePath).size;
  const sizeBefore = size();
  await pass(20);
  expect(size() === sizeBefore).toBe(Platform.OS === 'android');
  fakeCamera.frozen = true;
  await pass(6);
  expect(rig.alarms).toEqual(['stopped']);
});

test('a clip’s time starts at its first frame, however long after the start event', async () => {
  fakeCamera.firstFrameMs = 900;
  const rig = await record({ clipMinutes: 1 });
  const epochOffsetMs = Date.now() - performance.now();
  await pass(65);
  const clips = await clipsOf(rig);
  expect(clips).toHaveLength(2);
  for (const [index, { startedAt }] of clips.entries()) {
    const offMs = Date.parse(startedAt) - epochOffsetMs - fakeCamera.takes[index].firstFrameMs;
    expect(Math.abs(offMs)).toBeLessThan(1000 / 30);
  }
  // The wait for the first frame is part of the gap.
  expect(clips[1].gapSec).toBeCloseTo(0.9 + 0.2, 1);
});

test('a take that never gets a frame is never shown as recording', async () => {
  fakeCamera.frozen = true;
  const rig = await record({});
  await pass(4);
  expect(rig.recording.status.get().kind).toBe('starting');
  await pass(7);
  expect(rig.alarms).toEqual(['stopped']);
});
