import { Platform } from 'react-native';

import { fakeCamera } from '#test/fakes/react-native-vision-camera';
import { fakeResizer } from '#test/fakes/react-native-vision-camera-resizer';
import { fakeFrames } from '#test/fakes/react-native-vision-camera-worklets';
import { createCamera } from '@/device/camera/camera';
import { systemClock } from '@/utils/clock';
import { createObservable } from '@/utils/observable';

import { readFrames } from './frame-reader';

const android = Platform.OS === 'android';
let camera, heard;

beforeEach(async () => {
  jest.useFakeTimers();
  camera = createCamera();
  heard = { frames: 0, errors: 0 };
  await readFrames(camera.feed, {
    clock: systemClock,
    intervalSec: createObservable(0.19),
    onFrame: () => heard.frames++,
    onError: () => heard.errors++,
  });
});

afterEach(() => expect(fakeFrames.undisposed).toBe(0));

/** Opens the camera, offers it five frames a second and closes it. Returns what came of them. */
async function film(sec) {
  heard = { frames: 0, errors: 0 };
  await camera.open({ resolution: 'medium', audio: false, stabilization: false });
  for (let frame = 0; frame < sec * 5; frame++) {
    await jest.advanceTimersByTimeAsync(200);
    fakeFrames.deliver();
  }
  await jest.advanceTimersByTimeAsync(200);
  await camera.close();
  return heard;
}

test('opening the camera twenty times keeps no more buffers than opening it once', async () => {
  for (let opening = 0; opening < 20; opening++)
    expect(await film(1)).toEqual({ frames: 5, errors: 0 });
  expect(fakeResizer.kept.map((buffers) => buffers.size)).toEqual([android ? 1 : 0]);
});

test('frames that keep failing are tried ten times, and again at the next opening', async () => {
  fakeResizer.error = new Error('The GPU was lost');
  expect(await film(60)).toEqual({ frames: 0, errors: 10 });
  expect(fakeResizer.tries).toBe(10);
  fakeResizer.error = null;
  expect(await film(1)).toEqual({ frames: 5, errors: 0 });
});

if (android) {
  test('a GPU that refuses yuv frames reads signs from the first frame on', async () => {
    fakeResizer.refusedFormats = ['yuv'];
    expect(await film(1)).toEqual({ frames: 5, errors: 0 });
  });

  test.each([
    ['GPU', () => (fakeResizer.refusedFormats = ['native'])],
    ['camera', () => (fakeCamera.refusedFormats = ['native'])],
  ])('a %s that refuses native frames gets yuv from the next opening on', async (_, refuse) => {
    refuse();
    expect((await film(3)).frames).toBe(0);
    expect(await film(1)).toEqual({ frames: 5, errors: 0 });
    expect(await film(1)).toEqual({ frames: 5, errors: 0 });
  });
}
