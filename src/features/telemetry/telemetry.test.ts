import { crash, fixAt, noticesOf, rolling, rowsOf } from '#test/rig';
import { trackPoints } from '@/db/schema';

async function play(rig, count, change = () => ({})) {
  for (let index = 0; index < count; index++) {
    await rig.clock.advance(1);
    const nowSec = rig.clock.nowSec();
    rig.fixes.emit(fixAt(nowSec, change(nowSec)));
  }
}

test('the driver is told once of a clock that is years off, until it is put right', async () => {
  const rig = await rolling();
  await play(rig, 10, (nowSec) => ({ atSec: nowSec + 7 * 365 * 86_400 }));
  expect(noticesOf(rig)).toEqual([expect.stringMatching(/clock is 7 years behind GPS time/)]);
  await play(rig, 3);
  expect(noticesOf(rig)).toEqual([]);
  await rig.recording.stop();
  expect(await rowsOf(rig, trackPoints)).toHaveLength(13);
});

test('an impossible fix never becomes the position', async () => {
  const rig = await rolling();
  const positions = [];
  rig.core.telemetry.position.subscribe((fix) => positions.push(fix.atSec));
  await play(rig, 10, (nowSec) => ({ 7: { speedMps: 31 }, 9: { lon: 9.01 } })[nowSec]);
  expect(positions).toEqual([1, 2, 3, 4, 5, 6, 8, 10]);
});

test.each([
  ['at an impact', crash, 1.5],
  ['after a minute without another', () => {}, 62],
])('first fixes that still wait for a verdict are stored %s', async (_, happen, afterSec) => {
  const rig = await rolling();
  await play(rig, 2);
  happen(rig);
  await rig.clock.advance(afterSec);
  expect(await rowsOf(rig, trackPoints)).toMatchObject([
    { impossible: false },
    { impossible: false },
  ]);
});
