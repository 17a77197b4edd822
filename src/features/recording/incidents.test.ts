import { clipsOf, crash, noticesOf, rolling, rowsOf } from '#test/rig';
import { gEvents } from '@/db/schema';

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
      action: { href: `/clip/${clip.id}?t=12` },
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

test('the impact is the first statement after a crash and its protection the second, in no transaction', async () => {
  const statements = [];
  const noting = (call) => (text, params) => (statements.push(text), call(text, params));
  const rig = await rolling({
    devices: ({ sql }) => ({ sql: { ...sql, query: noting(sql.query), exec: noting(sql.exec) } }),
  });
  await rig.clock.advance(70.5);
  statements.length = 0;
  crash(rig);
  await rig.clock.advance(0);
  expect(statements.slice(0, 2)).toEqual([
    expect.stringMatching(/^insert into "g_events"/),
    expect.stringMatching(/^update "clips" set "protected"/),
  ]);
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
