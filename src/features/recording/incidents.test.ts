import { clipsOf, crash, noticesOf, rolling, rowsOf } from '#test/rig';
import { gEvents } from '@/db/schema';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeSqlDriver } from '@/dev/virtual/node-database';

/** Level driving at 50 Hz, with `blowAt(sec)` g along the car. */
async function shake(rig, seconds, blowAt) {
  for (let second = 0; second < seconds; second++) {
    await rig.clock.advance(1);
    for (let tick = 49; tick >= 0; tick--) {
      const ticks = Math.round(rig.clock.nowSec() * 50) - tick;
      rig.accelerations.emit({ atSec: ticks / 50, x: 0, y: 9.81, z: 9.81 * blowAt(ticks) });
    }
  }
  await rig.clock.advance(0);
}

const impactsOf = async (rig) =>
  (await rowsOf(rig, gEvents)).filter(({ kind }) => kind === 'impact');

test('an impact is heard once, with its time and peak, and leads to its moment until the next trip', async () => {
  const rig = await rolling();
  await rig.clock.advance(70);
  await shake(rig, 5, (ticks) => ({ 3600: 2.8, 3601: 4.2, 3602: 3, 3700: 2.6 })[ticks] ?? 0);
  const [, clip] = await clipsOf(rig);
  expect(rig.alarms).toEqual(['impact']);
  await rig.recording.stop();
  expect(rig.core.notices.standing.get()).toMatchObject([
    {
      urgency: 'urgent',
      text: 'Impact detected: 4.2 g at 08:01:12. Its clips are protected.',
      action: { href: `/clip/${clip.id}?t=12&share=1` },
    },
  ]);
  await rig.recording.start();
  expect(noticesOf(rig)).toEqual([]);
});

test('a long rattle hides no later crash, which is stored, protected and told', async () => {
  const rig = await rolling();
  await shake(rig, 2, () => 0);
  await shake(rig, 190, (ticks) => (ticks === 185 * 50 + 2 ? 12 : ticks % 15 === 0 ? 2.7 : 0));
  await rig.clock.advance(200);
  const clips = await clipsOf(rig);
  expect((await impactsOf(rig)).filter(({ peakG }) => peakG > 11)).toMatchObject([
    { clipId: clips[3].id, tSec: expect.closeTo(5, 0) },
  ]);
  expect(clips.map((clip) => Number(clip.protected)).join('')).toBe('1111110');
  expect(noticesOf(rig)).toEqual([
    expect.stringMatching(/^Impact detected: 1[12]\.\d g at 08:03:05/),
  ]);
  expect(rig.alarms.length).toBeLessThanOrEqual(4);
});

test('an impact and its protection outlive a kill that a busy database never answered before', async () => {
  const sql = nodeSqlDriver();
  let busy = false;
  const unlessBusy = (call) => (text, params) =>
    busy ? new Promise(() => {}) : call(text, params);
  const dead = await rolling({
    devices: () => ({ sql: { ...sql, query: unlessBusy(sql.query), exec: unlessBusy(sql.exec) } }),
  });
  await dead.clock.advance(70.5);
  busy = true;
  await shake(dead, 2, (ticks) => ({ 3600: 2.8, 3601: 12 })[ticks] ?? 0);

  const clock = createManualClock(dead.clock.epochMs() + 5000);
  const rig = await rolling({ clock, disk: dead.disk, devices: () => ({ sql }) });
  await rig.recovered;
  const clips = (await clipsOf(rig)).filter((clip) => !clip.recoveredAs);
  expect(clips.map((clip) => clip.protected)).toEqual([true, true, true]);
  expect(await impactsOf(rig)).toMatchObject([
    { clipId: clips[1].id, tSec: 12, peakG: expect.closeTo(12, 1) },
  ]);
  expect(await rig.disk.size('incident.json')).toBeNull();
});

test.each([
  ['an equal crash is told', 4.2, ['impact', 'impact'], '08:01:02'],
  ['taking the phone down is not', 2.8, ['impact'], '08:00:02'],
])('a minute after a crash, %s', async (_, laterG, alarms, time) => {
  const rig = await rolling();
  await shake(rig, 65, (ticks) => ({ 100: 4.2, 3100: laterG })[ticks] ?? 0);
  expect([rig.alarms, noticesOf(rig)]).toEqual([alarms, [expect.stringContaining(time)]]);
});

test('a knock between trips, as from the mount, protects nothing and says nothing', async () => {
  const rig = await rolling();
  rig.core.telemetry.hold('display');
  await rig.clock.advance(10);
  await rig.recording.stop();
  await rig.clock.advance(5);
  crash(rig);
  await rig.clock.advance(5);
  await rig.recording.start();
  await rig.clock.advance(5);
  expect((await clipsOf(rig)).map((clip) => clip.protected)).toEqual([false, false]);
  expect([await impactsOf(rig), noticesOf(rig), rig.alarms]).toEqual([[], [], []]);
});
