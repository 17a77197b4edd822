import { clipsOf, drive, noticesOf, rolling, rowsOf } from '#test/rig';
import { trackPoints } from '@/db/schema';
import { startRig } from '@/dev/virtual/rig';

const statusOf = (rig) => rig.recording.status.get();

async function after10s(options) {
  const rig = await rolling(options);
  await rig.clock.advance(10);
  return rig;
}

describe('a call', () => {
  test('saves the clip with a tone, and its end resumes the trip', async () => {
    const rig = await after10s({ settings: { audio: true } });
    rig.inCall.set(true);
    await rig.clock.advance(2);
    expect(rig.camera.running).toBeNull();
    rig.inCall.set(false);
    await rig.clock.advance(1);
    const [first, second] = await clipsOf(rig);
    expect(first).toMatchObject({
      state: 'saved',
      endReason: 'interruption',
      interruptedBy: 'call',
    });
    expect(second).toMatchObject({ tripId: first.tripId, gapSec: 2, hasAudio: true });
    expect(rig.alarms).toEqual(['stopped']);
  });

  test('that goes on hands-free is recorded silently, and sound returns at the next clip', async () => {
    const rig = await after10s({ settings: { audio: true } });
    rig.inCall.set(true);
    await rig.clock.advance(30);
    rig.inCall.set(false);
    await rig.clock.advance(40);
    expect((await clipsOf(rig)).map((clip) => [clip.hasAudio, clip.gapSec])).toEqual([
      [true, null],
      [false, 5],
      [true, 0],
    ]);
  });

  test('without auto-resume leaves the trip to the driver', async () => {
    const rig = await after10s({ settings: { autoResume: false } });
    rig.inCall.set(true);
    rig.inCall.set(false);
    await rig.clock.advance(60);
    expect(statusOf(rig)).toMatchObject({ kind: 'interrupted', by: 'call', resuming: false });
    expect(noticesOf(rig)).toEqual(['Recording has stopped: a phone call.']);
  });

  test('that ends while the app is away resumes only on the return', async () => {
    const rig = await after10s();
    rig.inCall.set(true);
    rig.foreground.set(false);
    await rig.clock.advance(20);
    rig.inCall.set(false);
    await rig.clock.advance(20);
    expect([rig.camera.running, rig.camera.config]).toEqual([null, null]);
    rig.foreground.set(true);
    await rig.clock.advance(1);
    expect(statusOf(rig).kind).toBe('recording');
  });
});

test('leaving the app saves the clip inside background time, with no timer', async () => {
  let saved;
  const rig = await after10s({
    devices: ({ system }) => ({
      system: { ...system, withBackgroundTime: (work) => (saved = work()) },
    }),
  });
  rig.foreground.set(false);
  await saved;
  expect(await clipsOf(rig)).toMatchObject([{ state: 'saved', interruptedBy: 'background' }]);
});

test('background location and the wake lock last as long as recording does', async () => {
  const world = { background: 0, awake: false };
  const watch = ({ background }) => {
    world.background += Number(background);
    return () => (world.background -= Number(background));
  };
  const rig = await after10s({
    devices: ({ display }) => ({
      location: { watch },
      display: { ...display, setAwake: async (awake) => void (world.awake = awake) },
    }),
  });
  expect(world).toEqual({ background: 1, awake: true });
  rig.foreground.set(false);
  await rig.clock.advance(1);
  expect(world).toEqual({ background: 0, awake: false });
  rig.foreground.set(true);
  await rig.clock.advance(1);
  expect(world).toEqual({ background: 1, awake: true });
  await rig.recording.stop();
  expect(world).toEqual({ background: 0, awake: false });
});

test.each([
  [
    'an error',
    (camera) => camera.running.end({ kind: 'failed', error: new Error('-11800') }),
    '-11800',
  ],
  [
    'an unasked stop',
    (camera) => camera.running.end({ kind: 'stopped' }),
    'the camera was taken away',
  ],
  [
    'a lost session',
    (camera) => camera.lost.emit(new Error('in use elsewhere')),
    'in use elsewhere',
  ],
])(
  '%s from the camera saves the clip, is heard and seen, and recording goes on',
  async (_, fail, cause) => {
    const rig = await after10s();
    fail(rig.camera);
    await rig.clock.advance(0.1);
    expect(rig.core.notices.standing.get()).toMatchObject([
      {
        text: 'Recording is interrupted: the camera was lost.',
        urgency: 'urgent',
        cause: new Error(cause),
      },
    ]);
    await rig.clock.advance(2);
    expect(await clipsOf(rig)).toMatchObject([
      { state: 'saved', durationSec: 10, endReason: 'interruption', interruptedBy: 'camera' },
      { state: 'recording', gapSec: 0.5 },
    ]);
    expect(rig.alarms).toEqual(['stopped']);
    expect(noticesOf(rig)).toEqual([]);
    expect(rig.flashes).toMatchObject([
      { text: 'Recording again after a break: the camera was lost.' },
    ]);
  },
);

test('a microphone that fails the camera is left out', async () => {
  const rig = await rolling({
    settings: { audio: true },
    devices: ({ camera }) => ({
      camera: {
        ...camera,
        open: (config) => (config.audio ? Promise.reject(new Error('!pri')) : camera.open(config)),
      },
    }),
  });
  await rig.clock.advance(3);
  expect(await clipsOf(rig)).toMatchObject([{ state: 'recording', hasAudio: false }]);
});

describe('the watchdog', () => {
  test('saves a file that has not grown for 5 s, warns and starts again, even without auto-resume', async () => {
    const rig = await after10s({ settings: { autoResume: false } });
    rig.camera.frozen = true;
    await rig.clock.advance(4.5);
    expect(statusOf(rig).kind).toBe('recording');
    await rig.clock.advance(0.6);
    rig.camera.frozen = false;
    await rig.clock.advance(1);
    expect(await clipsOf(rig)).toMatchObject([
      { state: 'saved', durationSec: 10, interruptedBy: 'stall' },
      { state: 'recording', gapSec: 5.5 },
    ]);
    expect(rig.alarms).toEqual(['stopped']);
    expect(rig.flashes).toMatchObject([
      { text: 'Recording again after a break: the video stalled.' },
    ]);
  });

  test('gives up after seven tries, and says so', async () => {
    const rig = await after10s();
    rig.camera.frozen = true;
    await rig.clock.advance(600);
    expect(statusOf(rig)).toMatchObject({ kind: 'interrupted', by: 'stall', resuming: false });
    // The seven tries filmed nothing, and leave no clip.
    expect(await clipsOf(rig)).toHaveLength(1);
    expect(rig.alarms).toHaveLength(8);
    expect(noticesOf(rig)).toEqual(['Recording has stopped: the video stalled.']);
  });

  test('closes a camera that never answers a stop', async () => {
    const rig = await after10s({
      devices: ({ camera }) => ({
        camera: {
          ...camera,
          prepare: async (...args) => ({
            ...(await camera.prepare(...args)),
            stop: async () => {},
          }),
        },
      }),
    });
    const stopped = rig.recording.stop();
    await rig.clock.advance(10);
    await stopped;
    expect(rig.camera.running).toBeNull();
    expect(await clipsOf(rig)).toMatchObject([{ state: 'saved', endReason: 'stop' }]);
  });
});

describe('heat', () => {
  test('at "serious" leaves the video alone', async () => {
    const rig = await after10s();
    rig.heat.set('serious');
    await rig.clock.advance(60);
    expect(await clipsOf(rig)).toMatchObject([{ endReason: 'length' }, { resolution: 'medium' }]);
  });

  test('above it saves, goes on at Low, and goes back up at a split after 5 cool minutes', async () => {
    const rig = await after10s({ settings: { autoResume: false } });
    rig.heat.set('critical');
    await rig.clock.advance(10);
    expect(noticesOf(rig)).toEqual([expect.stringContaining('too hot')]);
    expect(rig.core.settings.get().resolution).toBe('medium');
    rig.heat.set('fair');
    await rig.clock.advance(100);
    rig.heat.set('serious');
    rig.heat.set('nominal');
    await rig.clock.advance(320);

    const clips = await clipsOf(rig);
    expect(clips[0]).toMatchObject({
      state: 'saved',
      endReason: 'interruption',
      interruptedBy: 'heat',
    });
    expect(clips.map((clip) => clip.resolution)).toEqual([
      'medium',
      ...Array(7).fill('low'),
      'medium',
    ]);
    expect(clips.at(-2).endReason).toBe('length');
    expect(noticesOf(rig)).toEqual([]);
  });
});

test('sound that two faults took away returns at the next clip', async () => {
  const rig = await after10s({ settings: { audio: true } });
  for (let fault = 0; fault < 2; fault++) {
    rig.camera.lost.emit(new Error('lost'));
    await rig.clock.advance(2);
  }
  await rig.clock.advance(65);
  expect((await clipsOf(rig)).map((clip) => clip.hasAudio)).toEqual([true, true, false, true]);
});

test('a call that holds the camera past the last try is followed by a resume', async () => {
  const rig = await after10s({
    devices: ({ camera, system }) => ({
      camera: {
        ...camera,
        prepare: (...args) =>
          system.inCall.get() ? Promise.reject(new Error('in use')) : camera.prepare(...args),
      },
    }),
  });
  rig.inCall.set(true);
  await rig.clock.advance(120);
  expect(statusOf(rig)).toMatchObject({ kind: 'interrupted', resuming: false });
  rig.inCall.set(false);
  await rig.clock.advance(1);
  expect(statusOf(rig).kind).toBe('recording');
});

test('a break counts the time that the phone slept', async () => {
  const rig = await after10s();
  rig.foreground.set(false);
  await rig.clock.advance(8);
  rig.clock.sleep(1800);
  rig.foreground.set(true);
  await rig.clock.advance(1);
  expect((await clipsOf(rig))[1].gapSec).toBe(1808);
});

test('heat between trips claims no recording and waits; on a trip it is heard', async () => {
  const rig = await startRig();
  rig.heat.set('critical');
  expect([noticesOf(rig), rig.alarms]).toEqual([[expect.not.stringMatching(/recording/i)], []]);
  await rig.recording.start();
  await rig.clock.advance(1);
  expect([(await clipsOf(rig))[0].resolution, rig.alarms]).toEqual(['low', ['warning']]);
});

describe('the camera is not blamed for the microphone', () => {
  const withBusyMicrophone = (said) =>
    startRig({
      settings: { audio: true },
      devices: ({ camera }) => ({
        camera: {
          ...camera,
          open: (config) => (config.audio ? Promise.reject(new Error(said)) : camera.open(config)),
        },
      }),
    });

  test.each([
    ['Could not start audio source', 'Recording is interrupted. The microphone is not available.'],
    ['561017449', 'Recording is interrupted: the camera or the microphone failed.'],
  ])('when a start fails with "%s"', async (said, text) => {
    const rig = await withBusyMicrophone(said);
    await rig.recording.start();
    await rig.clock.advance(0.1);
    expect(rig.core.notices.standing.get()).toMatchObject([{ text, cause: new Error(said) }]);
  });

  test('in the preview, which goes on without it', async () => {
    const rig = await withBusyMicrophone('561017449');
    rig.recording.holdPreview();
    await rig.clock.advance(0);
    expect([rig.recording.cameraSetup.get().hasAudio, noticesOf(rig)]).toEqual([false, []]);
  });
});

test('a listener that throws reaches neither the sensor nor the others, and is told once', async () => {
  const rig = await rolling();
  const cause = new Error('guidance is broken');
  rig.core.telemetry.fixes.subscribe(() => {
    throw cause;
  });
  const later = jest.fn();
  rig.core.telemetry.fixes.subscribe(later);
  await drive(rig, 20);
  await rig.recording.stop();
  expect(later).toHaveBeenCalledTimes(20);
  expect(await rowsOf(rig, trackPoints)).toHaveLength(20);
  expect([rig.core.notices.standing.get(), rig.alarms]).toMatchObject([
    [{ text: 'A part of the app failed. The recording was not stopped.', cause }],
    ['warning'],
  ]);
});

test('a start waits for a borrowed camera, which the preview leaves alone', async () => {
  const rig = await startRig();
  rig.recording.holdPreview();
  await rig.clock.advance(0);
  void rig.recording.borrowCamera(() => new Promise((resolve) => rig.clock.after(5, resolve)));
  await rig.core.settings.update({ resolution: 'high' });
  await rig.recording.start();
  await rig.clock.advance(4);
  expect([rig.camera.config, statusOf(rig).kind]).toEqual([null, 'starting']);
  await rig.clock.advance(1);
  expect(statusOf(rig).kind).toBe('recording');
});
