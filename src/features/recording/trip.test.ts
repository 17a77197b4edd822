import { clipsOf, crash, drive, fixAt, noticesOf, rolling, rowsOf } from '#test/rig';
import { clips, trackPoints } from '@/db/schema';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeSqlDriver } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';

const YEAR_MS = 365 * 86_400_000;
const statusOf = (rig) => rig.recording.status.get();
const inOrder = async (rig) =>
  (await clipsOf(rig)).filter((clip) => !clip.recoveredAs).sort((a, b) => a.seq - b.seq);
const placesOf = async (rig) => (await inOrder(rig)).map((clip) => [clip.tripSec, clip.gapSec]);

test.each([30_000, -90_000, -7 * YEAR_MS])(
  'wall clock steps of %d ms, in a clip and in a break, disturb no order, place, gap or protection',
  async (stepMs) => {
    const rig = await rolling();
    const step = () => rig.clock.setWallClock(rig.clock.epochMs() + stepMs);
    await rig.clock.advance(90);
    step();
    await rig.clock.advance(100);
    rig.foreground.set(false);
    await rig.clock.advance(5);
    step();
    rig.clock.sleep(55);
    rig.foreground.set(true);
    await rig.clock.advance(10);
    crash(rig);
    step();
    await rig.clock.advance(175);
    expect(await placesOf(rig)).toEqual([
      [0, null],
      [60, 0],
      [120, 0],
      [180, 0],
      [250, 60],
      [310, 0],
      [370, 0],
      [430, 0],
    ]);
    expect((await inOrder(rig)).map((clip) => Number(clip.protected)).join('')).toBe('00111110');
  },
);

test('the time recorded leaves out breaks', async () => {
  const rig = await rolling();
  await rig.clock.advance(70);
  rig.foreground.set(false);
  await rig.clock.advance(30);
  expect(statusOf(rig)).toMatchObject({ kind: 'interrupted', recordedSec: 70 });
  rig.foreground.set(true);
  await rig.clock.advance(5);
  expect(statusOf(rig)).toMatchObject({ kind: 'recording', recordedSec: 70, clipStartSec: 100 });
});

describe('after a kill', () => {
  /** Records for 70 s, dies, and is opened again `laterSec` on, with the clock that `clockOf` makes. */
  async function reopened({ laterSec = 20, settings, last, clockOf = (clock) => clock } = {}) {
    const sql = nodeSqlDriver();
    const devices = () => ({ sql });
    const dead = await rolling({ devices });
    await dead.clock.advance(70);
    await last?.(dead);
    await dead.clock.advance(0);
    const clock = clockOf(createManualClock(dead.clock.epochMs() + laterSec * 1000));
    const rig = await startRig({ settings, clock, devices, disk: dead.disk });
    await rig.recording.takeUpTrip();
    await rig.recovered;
    await rig.clock.advance(1);
    return rig;
  }
  const wallAt = (clock, epochMs) => (clock.setWallClock(epochMs), clock);

  test.each([
    ['a true clock', (clock) => clock],
    ['a clock that has fallen back', (clock) => wallAt(clock, clock.epochMs() - 7 * YEAR_MS)],
    ['a clock that has gone forward', (clock) => wallAt(clock, clock.epochMs() + 7_200_000)],
    ['a phone that has restarted', (clock) => ({ ...clock, uptimeSec: () => 8 + clock.nowSec() })],
  ])('the trip goes on in its place, with %s', async (_, clockOf) => {
    const rig = await reopened({ clockOf });
    expect(statusOf(rig)).toMatchObject({ kind: 'recording', recordedSec: 70 });
    expect(await placesOf(rig)).toEqual([
      [0, null],
      [60, 0],
      [90, 20],
    ]);
    expect(new Set((await clipsOf(rig)).map((clip) => clip.tripId)).size).toBe(1);
    expect(rig.flashes).toMatchObject([
      { text: 'Recording again after a break: the app was shut down.' },
    ]);
  });

  test('without auto-resume, the trip is offered', async () => {
    const rig = await reopened({ settings: { autoResume: false } });
    expect(statusOf(rig)).toEqual({
      kind: 'interrupted',
      by: 'shutdown',
      resuming: false,
      recordedSec: 70,
    });
    const [notice] = rig.core.notices.standing.get();
    expect(notice.text).toBe('Recording has stopped: the app was shut down.');
    notice.action.run();
    await rig.clock.advance(1);
    expect((await placesOf(rig)).at(-1)).toEqual([91, 21]);
  });

  test('an impact protects the clips from before the kill', async () => {
    const rig = await reopened({ laterSec: 100 });
    crash(rig);
    await rig.clock.advance(0);
    expect((await inOrder(rig)).map((clip) => clip.protected)).toEqual([true, true, true]);
  });

  const leave = (rig) => rig.foreground.set(false);
  test.each([
    ['29 minutes later', { laterSec: 29 * 60 }, 'recording'],
    ['31 minutes later', { laterSec: 31 * 60 }, 'idle'],
    ['in the background', { last: leave }, 'recording'],
    ['after Stop', { last: (rig) => rig.recording.stop() }, 'idle'],
    ['after Stop in a break', { last: (rig) => (leave(rig), rig.recording.stop()) }, 'idle'],
    [
      'after a restart that lost the time',
      { clockOf: (clock) => ({ ...wallAt(clock, 0), uptimeSec: () => 8 }) },
      'idle',
    ],
  ])('%s', async (_, options, kind) => expect(statusOf(await reopened(options)).kind).toBe(kind));
});

describe('a clip without a frame', () => {
  /** Its file holds a header, as a muxer writes at once. */
  const headerOnly = (rig) => {
    rig.camera.frozen = true;
    rig.disk.entries.get(rig.camera.running.path).size = 400_000;
  };

  test('from a stop just after a split is dropped, and the clip before ends the trip', async () => {
    const rig = await rolling();
    await rig.clock.advance(60.2);
    const { path } = rig.camera.running;
    headerOnly(rig);
    await rig.recording.stop();
    expect(await rowsOf(rig, clips)).toMatchObject([{ state: 'saved', endReason: 'stop' }]);
    expect([noticesOf(rig), rig.flashes, rig.disk.entries.has(path)]).toEqual([[], [], false]);
  });

  test('from a call just after a split leaves the whole break to the clip before', async () => {
    const rig = await rolling();
    await rig.clock.advance(60.25);
    headerOnly(rig);
    rig.inCall.set(true);
    await rig.clock.advance(1);
    rig.camera.frozen = false;
    await rig.clock.advance(5);
    expect(await clipsOf(rig)).toMatchObject([{ interruptedBy: 'call' }, { gapSec: 5.25 }]);
  });

  test('is kept when an impact lies in it', async () => {
    const rig = await rolling();
    await rig.clock.advance(60.2);
    headerOnly(rig);
    crash(rig);
    await rig.recording.stop();
    expect((await clipsOf(rig)).at(-1)).toMatchObject({ state: 'corrupt', protected: true });
  });
});

describe('a clip’s figures', () => {
  const at48 = (atSec, more) =>
    fixAt(atSec, { lat: 47 + (atSec * 13.33) / 111_195, speedMps: 13.33, ...more });

  test('cover only its video: 3.9 s at 48 km/h, whatever is driven before and after', async () => {
    const rig = await startRig();
    rig.core.telemetry.hold('display');
    rig.clock.every(1, () => {
      const nowSec = rig.clock.nowSec();
      rig.fixes.emit(at48(nowSec, nowSec > 15 && { speedMps: 15 }));
    });
    await rig.clock.advance(10.6);
    await rig.recording.start();
    await rig.clock.advance(3.9);
    rig.inCall.set(true);
    await rig.clock.advance(4);
    const [{ distanceM, maxSpeedMps }] = await clipsOf(rig);
    expect([distanceM, maxSpeedMps]).toEqual([expect.closeTo(3.9 * 13.33, 1), 13.33]);
  });

  test('leave out the seconds in which a stalled camera filmed nothing', async () => {
    const rig = await rolling({ settings: { autoResume: false } });
    await drive(rig, 11);
    rig.camera.frozen = true;
    await drive(rig, 8);
    expect((await clipsOf(rig))[0]).toMatchObject({
      durationSec: 11,
      distanceM: expect.closeTo(200, 0),
    });
  });

  test('share a long tunnel among the clips that filmed it', async () => {
    const rig = await rolling();
    await drive(rig, 30);
    await rig.clock.advance(300);
    await drive(rig, 20);
    await rig.recording.stop();
    expect((await clipsOf(rig)).map(({ distanceM }) => Math.round(distanceM))).toEqual([
      1180, 1200, 1200, 1200, 1200, 1000,
    ]);
  });

  test('an impossible fix is stored with its mark, and sets nothing', async () => {
    const rig = await rolling();
    await drive(rig, 10);
    await rig.clock.advance(1);
    rig.fixes.emit(fixAt(11, { lat: 0, lon: 0, speedMps: 130 }));
    await drive(rig, 10);
    await rig.recording.stop();
    expect((await rowsOf(rig, trackPoints)).filter((fix) => fix.impossible)).toMatchObject([
      { tSec: 11 },
    ]);
    expect(await clipsOf(rig)).toMatchObject([
      { maxSpeedMps: 20, distanceM: expect.closeTo(400, 0) },
    ]);
  });

  test('keep the error of the clock that labelled it, and the driver is told', async () => {
    const rig = await rolling();
    let errorSec = 7 * 365 * 86_400;
    rig.clock.every(1, () => {
      const nowSec = rig.clock.nowSec();
      rig.fixes.emit(fixAt(nowSec, { atSec: nowSec + errorSec }));
    });
    await rig.clock.advance(30.5);
    expect(noticesOf(rig)).toEqual([expect.stringContaining('clock')]);
    rig.clock.setWallClock(rig.clock.epochMs() + errorSec * 1000);
    errorSec = 0;
    await rig.clock.advance(60);
    await rig.recording.stop();
    expect((await inOrder(rig)).map((clip) => clip.clockErrorSec)).toEqual([7 * 365 * 86_400, 0]);
  });
});
