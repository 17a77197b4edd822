import { addClip, clipsOf, crash, noticesOf, rolling, rowsOf } from '#test/rig';
import { gEvents, protectMarks } from '@/db/schema';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeSqlDriver } from '@/dev/virtual/node-database';

const flagsOf = async (rig) => (await clipsOf(rig)).map((clip) => Number(clip.protected)).join('');

test.each([
  [119, '1111000'],
  [181, '0111110'],
  [239, '0111110'],
])('an impact at second %i protects the clips within 2 minutes', async (atSec, flags) => {
  const rig = await rolling();
  await rig.clock.advance(atSec);
  crash(rig);
  await rig.clock.advance(390 - atSec);
  await rig.recording.stop();
  expect(await flagsOf(rig)).toBe(flags);
});

test('an impact in the gap protects both sides, and is kept with the clip before', async () => {
  const rig = await rolling();
  rig.camera.startDelaySec = 0.4;
  await rig.clock.advance(120.6);
  expect(rig.camera.running).toBeNull();
  crash(rig);
  await rig.clock.advance(140);
  await rig.recording.stop();
  expect(await flagsOf(rig)).toBe('11110');
  expect(await rowsOf(rig, gEvents)).toMatchObject([
    { clipId: (await clipsOf(rig))[1].id, tSec: 60.2 },
  ]);
});

test('an impact while the trip is interrupted protects the clips on both sides of the break', async () => {
  const rig = await rolling({ settings: { autoResume: false } });
  await rig.clock.advance(100);
  rig.inCall.set(true);
  await rig.clock.advance(90);
  crash(rig);
  await rig.clock.advance(90);
  await rig.recording.start();
  await rig.clock.advance(70);
  expect(await flagsOf(rig)).toBe('0110');
  expect(await rowsOf(rig, gEvents)).toMatchObject([
    { clipId: (await clipsOf(rig))[1].id, tSec: 130 },
  ]);
});

test('Protect does the same without stopping, and is on disk when it answers', async () => {
  const rig = await rolling();
  await addClip(rig, 'yesterday');
  await rig.clock.advance(190);
  await rig.recording.protect();
  expect(await flagsOf(rig)).toBe('00111');
  expect(await rowsOf(rig, protectMarks)).toMatchObject([
    { clipId: (await clipsOf(rig))[4].id, tSec: 10 },
  ]);
  expect(rig.alarms).toEqual(['protected']);
  expect(rig.recording.status.get().kind).toBe('recording');
});

test('protection given in History during a clip survives its finalizing', async () => {
  const rig = await rolling();
  await rig.clock.advance(5);
  await rig.core.library.setProtected((await clipsOf(rig))[0].id, true);
  await rig.clock.advance(60);
  expect(await flagsOf(rig)).toBe('10');
});

test('a wall clock that jumps does not hide the clip before', async () => {
  const rig = await rolling();
  await rig.clock.advance(70);
  rig.clock.setWallClock(rig.clock.epochMs() + 3_600_000);
  crash(rig);
  await rig.clock.advance(0);
  expect(await flagsOf(rig)).toBe('11');
});

test.each([
  [119, true],
  [121, false],
])(
  'a clip that starts after a relaunch %i s later: protected is %s',
  async (laterSec, expected) => {
    const sql = nodeSqlDriver();
    const before = await rolling({ devices: () => ({ sql }) });
    await before.clock.advance(5);
    crash(before);
    await before.clock.advance(0);

    const clock = createManualClock(before.clock.epochMs() + laterSec * 1000);
    const after = await rolling({ clock, disk: before.disk, devices: () => ({ sql }) });
    expect((await clipsOf(after)).at(-1)).toMatchObject({
      state: 'recording',
      protected: expected,
    });
  },
);

test('protection that cannot be written is shown, and written as soon as it can be', async () => {
  let broken = false;
  const rig = await rolling({
    devices: ({ sql }) => ({
      sql: {
        ...sql,
        exec: (text) => (broken ? Promise.reject(new Error('I/O error')) : sql.exec(text)),
      },
    }),
  });
  await rig.clock.advance(70);
  broken = true;
  await rig.recording.protect();
  expect(noticesOf(rig)).toContain('Protection is not saved yet, so keep the app open.');
  expect(rig.flashes).toEqual([]);
  broken = false;
  await rig.clock.advance(3);
  expect([await flagsOf(rig), noticesOf(rig)]).toEqual(['11', []]);
});
