import { clipsOf, fixAt, rowsOf } from '#test/rig';
import { clips } from '@/db/schema';
import { startRig } from '@/dev/virtual/rig';
import { createObservable } from '@/utils/observable';

import { createCameraCheck } from './camera-check';

async function checking({ settings, devices, measures, ...more } = {}) {
  const rig = await startRig({ settings, devices });
  const signs = createObservable(null);
  const exports = createObservable({});
  const check = createCameraCheck({
    ...rig.core,
    recording: rig.recording,
    footage: rig.disk,
    signs,
    exports,
    about: 'Dash Cam 9 on a rig',
    measureVideo: async (path) => ({
      ...{ width: 1920, height: 1080, framesPerSec: 30, peakDb: -18, ...measures },
      durationSec: await rig.disk.durationSec(path),
    }),
    async overlaySample({ videoPath, folder }) {
      rig.disk.entries.set(`${folder}/overlay.mp4`, rig.disk.entries.get(videoPath));
      return `${folder}/overlay.mp4`;
    },
    ...more,
  });

  /** Lets time pass in a world with these sensors. */
  async function pass(sec, { hz = 50, accuracyM = 4, tookMs = 40 } = {}) {
    for (let second = 0; second < sec; second++) {
      await rig.clock.advance(1);
      const atSec = rig.clock.nowSec();
      for (let sample = hz - 1; sample >= 0; sample--)
        rig.accelerations.emit({ atSec: atSec - sample / hz, x: 0, y: 9.81, z: 0 });
      if (accuracyM) rig.fixes.emit(fixAt(atSec, { accuracyM }));
      if (tookMs) signs.set({ tookMs });
    }
  }

  /** Runs a whole test, and gives each subject's verdict and figures. */
  async function report(world) {
    const done = check.test();
    await pass(35, world);
    await done;
    const { lines } = check.state.get();
    return Object.fromEntries(
      lines.map((line) => [line.subject, `${line.verdict}: ${line.figures}`]),
    );
  }

  const files = () =>
    [...rig.disk.entries.keys()].filter((path) => path.startsWith('camera-check'));
  return { rig, check, signs, exports, pass, report, files };
}

test('a sound phone is reported in figures, and only two pictures outlast the test', async () => {
  const { rig, check, report, files } = await checking({ settings: { audio: true } });
  rig.camera.startDelaySec = 0.25;
  expect(await report()).toEqual({
    Video: 'good: 1920 × 1080, 30.0 frames a second',
    'Gap between clips': 'good: 0.25 s',
    Sound: 'good: Peak −18 dB',
    'Motion sensor': 'good: 50 readings a second',
    GPS: 'good: Within 4 m, 30 positions',
    'Sign reading': 'good: 40 ms a frame, 30 frames',
    Snapshot: 'good: Taken in 0.0 s',
    'Export with overlay': 'good: 15 s of video in 0.0 s',
  });
  expect(files().map((path) => path.split('/').pop())).toEqual(['snapshot.jpg', 'overlay.jpg']);
  expect(await rowsOf(rig, clips)).toEqual([]);
  expect([rig.camera.config, rig.alarms]).toEqual([null, []]);

  const { text } = check.state.get();
  expect(text).toMatch(/^Dash Cam 9 on a rig\nResolution medium, audio on/);
  expect(text).toContain('[good] Gap between clips: 0.25 s.');
  await check.reset();
  expect(files()).toEqual([]);
});

test('a poor phone is told so, line by line', async () => {
  const { rig, check, signs, report } = await checking({
    settings: { audio: true, stabilization: true },
    devices: ({ camera }) => ({
      camera: {
        ...camera,
        open: async (config) => ({ ...(await camera.open(config)), stabilized: false }),
        takePhoto: () => Promise.reject(new Error('Capture failed')),
      },
    }),
    measures: { framesPerSec: 14.9, peakDb: -91 },
    overlaySample: () => Promise.reject(new Error('h264_mediacodec: Cannot open the encoder')),
  });
  rig.camera.startDelaySec = 1.5;
  signs.set({ error: new Error('No Vulkan') });
  expect(await report({ hz: 5, accuracyM: 40, tookMs: 0 })).toEqual({
    Video: 'poor: 1920 × 1080, 14.9 frames a second',
    'Gap between clips': 'poor: 1.50 s',
    Sound: 'poor: Silent',
    Stabilization: 'poor: Refused',
    'Motion sensor': 'poor: 5 readings a second',
    GPS: expect.stringMatching(/^poor: Within 40 m/),
    'Sign reading': 'poor: Failed',
    Snapshot: 'poor: Failed',
    'Export with overlay': 'poor: Failed',
  });
  const { lines, text } = check.state.get();
  for (const said of ['No Vulkan', 'Capture failed', 'h264_mediacodec']) {
    expect(text).toContain(said);
    expect(lines.map((line) => line.meaning).join()).not.toContain(said);
  }
});

test('what is off, refused or absent is never reported as good', async () => {
  const { rig, report } = await checking();
  rig.permissions.set({ camera: 'granted', microphone: 'unasked', location: 'denied' });
  expect(await report({ hz: 0, tookMs: 0 })).toMatchObject({
    Sound: 'untested: Off',
    'Motion sensor': 'poor: No readings',
    GPS: 'poor: Not allowed',
    'Sign reading': 'poor: No frames',
  });
});

describe.each([0, 3, 15, 22])('after %i s of a test', (sec) => {
  test.each([
    ['Cancel', ({ check }) => check.reset(), 'aiming'],
    ['leaving the app', ({ rig }) => rig.foreground.set(false), 'failed'],
    ['a lost camera', ({ rig }) => rig.camera.lost.emit(new Error('taken')), 'failed'],
  ])('%s closes the camera and leaves no file', async (_, disturb, kind) => {
    const world = await checking();
    world.rig.camera.startDelaySec = 0.5;
    const done = world.check.test();
    await world.rig.clock.advance(0);
    await world.pass(sec);
    void disturb(world);
    await world.pass(1);
    await done;
    expect(world.check.state.get().kind).toBe(kind);
    expect([world.rig.camera.running, world.rig.camera.config]).toEqual([null, null]);
    expect(world.files()).toEqual([]);
  });

  test('Record takes the camera within a second', async () => {
    const { rig, check, pass, files } = await checking();
    void check.test();
    await pass(sec);
    await rig.recording.start();
    await pass(1);
    expect(rig.recording.status.get().kind).toBe('recording');
    await pass(40);
    expect(await clipsOf(rig)).toMatchObject([{ state: 'recording' }]);
    expect([files(), rig.alarms]).toEqual([[], []]);
  });
});

test('a take that fails, or a camera that hangs, ends the test with the cause', async () => {
  const { rig, check, pass, files } = await checking();
  void check.test();
  await pass(20);
  rig.camera.running.end({ kind: 'failed', error: new Error('ERROR_INSUFFICIENT_STORAGE') });
  await pass(1);
  expect(check.state.get()).toMatchObject({
    kind: 'failed',
    text: expect.stringContaining('ERROR_INSUFFICIENT_STORAGE'),
  });

  rig.camera.startDelaySec = 3600;
  void check.test();
  await pass(31);
  expect(check.state.get().error.message).toBe('the camera does not answer');
  expect(files()).toEqual([]);
});

test('it does not begin beside a trip or an export', async () => {
  const { rig, check, exports, pass } = await checking();
  exports.set({ a: { kind: 'encoding', progress: 0.5 } });
  await check.test();
  expect(check.state.get().error.message).toMatch('export');
  await rig.recording.start();
  await pass(1);
  await check.test();
  expect(check.state.get().error.message).toBe('Stop recording first.');
  expect(rig.recording.status.get().kind).toBe('recording');
});

test('the files of a test that was killed are removed at the next launch', async () => {
  const { rig, files } = await checking({
    devices({ files: disk }) {
      disk.entries.set('camera-check/old/first.mp4', { size: 1e7, footageSec: 10 });
      return {};
    },
  });
  await rig.clock.advance(1);
  expect(files()).toEqual([]);
});
