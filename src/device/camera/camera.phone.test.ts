import { existsSync } from 'node:fs';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeCamera } from '#test/fakes/react-native-vision-camera';

import { createCamera } from './camera';

const ios = Platform.OS === 'ios';
const PLAIN = { resolution: 'medium', audio: false, stabilization: false };

let camera;
let losses;

beforeEach(() => {
  jest.useFakeTimers();
  camera = createCamera();
  losses = [];
  camera.lost.subscribe((error) => losses.push(error.message));
});

afterEach(() => expect(fakeCamera.misuses).toEqual([]));

const pass = (sec) => jest.advanceTimersByTimeAsync(sec * 1000);
const kinds = () => fakeCamera.session.outputs.map((output) => output.kind);

async function roll(name = 'a', maxSec = 60) {
  const take = await camera.prepare(`clips/${name}.${camera.extension}`, maxSec);
  const ends = [];
  await Promise.all([take.start((end) => ends.push(end)), pass(1)]);
  return { ...take, ends };
}

test.each([
  ['low', 720, 1280, 4e6],
  ['medium', 1080, 1920, 8e6],
  ['high', 2160, 3840, 30e6],
])(
  '%s records H.264 straight into the documents folder',
  async (resolution, width, height, targetBitRate) => {
    await camera.open({ ...PLAIN, resolution });
    await roll();
    expect(fakeCamera.takes).toMatchObject([
      {
        filePath: fakeDisk.media(ios ? 'clips/a.mov' : 'clips/a.mp4'),
        targetResolution: { width, height },
        targetBitRate,
        codec: 'h264',
        fileType: 'mov',
      },
    ]);
    expect(fakeCamera.takes[0].enablePersistentRecorder).toBeUndefined();
  },
);

test('the video leads the constraints, and music and haptics go on', async () => {
  await camera.open(PLAIN);
  const { constraints, options, outputs } = fakeCamera.session;
  expect(constraints.slice(0, 3)).toEqual([
    { resolutionBias: outputs[1] },
    { fps: 30 },
    { videoStabilizationMode: 'off' },
  ]);
  expect(options).toEqual({
    allowBackgroundAudioPlayback: true,
    allowHapticsAndSystemSoundsPlayback: true,
  });
});

test('it reports the stabilization that it got, not the one that it asked for', async () => {
  expect(await camera.open({ ...PLAIN, stabilization: true, audio: true })).toMatchObject({
    stabilized: true,
    hasAudio: true,
  });
  fakeCamera.canStabilize = false;
  expect(await camera.open({ ...PLAIN, stabilization: true })).toMatchObject({
    stabilized: false,
    hasAudio: false,
  });
});

test('a take ends by its length, by a stop or by an error', async () => {
  await camera.open(PLAIN);
  const long = await roll('a', 2);
  await pass(2);
  const stopped = await roll('b');
  await Promise.all([stopped.stop(), pass(1)]);
  const failed = await roll('c');
  fakeCamera.fillDisk();
  await pass(1);
  expect([long, stopped, failed].map(({ ends }) => ends)).toEqual([
    [{ kind: 'length' }],
    [{ kind: 'stopped' }],
    [{ kind: 'failed', error: expect.any(Error) }],
  ]);
});

test('a camera that is taken away is reported as lost, but not once it is closed', async () => {
  await camera.open(PLAIN);
  const { ends } = await roll();
  fakeCamera.takeAway();
  await pass(1);
  expect(ends).toMatchObject([{ kind: ios ? 'failed' : 'stopped' }]);
  await camera.close();
  fakeCamera.takeAway();
  expect(losses).toEqual([expect.stringMatching(/^the system took the camera/)]);
  expect([fakeCamera.session.isRunning, fakeCamera.onOrientation]).toEqual([false, null]);
});

describe('with too many outputs', () => {
  beforeEach(() => camera.feed.frameOutput.set(VisionCamera.createFrameOutput({})));

  test.each([
    [4, ['photo', 'frames']],
    [3, ['photo']],
    [2, []],
  ])('a phone that runs %i keeps the video and %j', async (mostOutputs, extras) => {
    fakeCamera.mostOutputs = mostOutputs;
    const { photos, frames } = await camera.open(PLAIN);
    expect(kinds()).toEqual(['preview', 'video', ...extras]);
    expect([photos, frames]).toEqual([extras.includes('photo'), extras.includes('frames')]);
  });

  test('a refusal that comes only after the start costs one output at the next open', async () => {
    await camera.open(PLAIN);
    fakeCamera.session.emit(
      'error',
      new Error('Failed to apply the stream configuration for the given outputs!'),
    );
    await camera.close();
    expect(await camera.open(PLAIN)).toMatchObject({ photos: true, frames: false });
  });

  test('a phone that cannot even run the video says why', async () => {
    fakeCamera.mostOutputs = 1;
    await expect(camera.open(PLAIN)).rejects.toThrow('surface combination');
  });
});

test.each([
  [false, ['left', 'down']],
  [true, ['left', 'left']],
])(
  'with the rotation lock %s, a phone turned during a clip records %j',
  async (locked, expected) => {
    await camera.open(PLAIN);
    camera.lockRotation(locked);
    fakeCamera.turn('left');
    await roll('a', 2);
    fakeCamera.turn('down');
    expect(fakeCamera.session.outputs.slice(1).map((output) => output.outputOrientation)).toEqual([
      'left',
      'down',
    ]);
    await pass(2);
    await roll('b');
    expect(fakeCamera.takes.map((take) => take.orientation)).toEqual(expected);
  },
);

test('a snapshot is moved out of the temporary folder, and the take goes on', async () => {
  await camera.open(PLAIN);
  const { ends } = await roll();
  await camera.takePhoto('snapshots/a/1.jpg');
  expect([existsSync(fakeDisk.media('snapshots/a/1.jpg')), ends]).toEqual([true, []]);
});

test('it records again after the system has rebuilt the screen', async () => {
  await camera.open(PLAIN);
  await camera.close();
  fakeCamera.rebuildActivity();
  await camera.open(PLAIN);
  await roll();
  expect(fakeCamera.takes).toHaveLength(1);
});

test.each([
  ['the road', 0.78, 0.78],
  // Android neither tells where its lens is nor lets it be moved.
  ['rain on the glass', 0.2, ios ? 0.8 : 0.2],
])('a focus that finds %s is held, and the exposure is not', async (_, found, position) => {
  await camera.open(PLAIN);
  fakeCamera.subjectPosition = found;
  await camera.holdFocus();
  expect(fakeCamera.lens).toEqual({ focus: 'locked', exposure: 'continuous', position });
});

test('a lens with a fixed focus is left alone', async () => {
  fakeCamera.canFocus = false;
  await camera.open(PLAIN);
  await expect(camera.holdFocus()).resolves.toBeUndefined();
});
