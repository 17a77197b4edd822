import { fixAt, noticesOf } from '#test/rig';
import { startRig } from '@/dev/virtual/rig';

import { remindToRecord } from './recording-reminder';

const REMINDER = 'This drive is not being recorded.';

async function setUp() {
  const rig = await startRig({ settings: { recycleAnswered: true } });
  rig.core.telemetry.hold('display');
  remindToRecord(rig.core, rig.recording);
  let lat = 47;
  async function go(sec, kmh) {
    for (let second = 0; second < sec; second++) {
      await rig.clock.advance(1);
      lat += kmh / 3.6 / 111_195;
      rig.fixes.emit(fixAt(rig.clock.nowSec(), { lat, speedMps: kmh / 3.6 }));
    }
  }
  return { rig, go };
}

test('a drive without recording gets one reminder that is heard, however many its stops', async () => {
  const { rig, go } = await setUp();
  await go(30, 15);
  expect(rig.alarms).toEqual([]);
  await go(10, 48);
  expect([rig.alarms, noticesOf(rig)]).toEqual([['warning'], [REMINDER]]);
  await go(90, 0);
  await go(400, 48);
  expect([rig.alarms, noticesOf(rig)]).toEqual([['warning'], []]);
});

test('its button starts the recording, which ends it', async () => {
  const { rig, go } = await setUp();
  await go(10, 48);
  rig.core.notices.standing.get()[0].action.run();
  await go(2, 48);
  expect([rig.recording.status.get().kind, noticesOf(rig)]).toEqual(['recording', []]);
});

test('a driver who stopped on purpose hears none until the car has been parked', async () => {
  const { rig, go } = await setUp();
  await rig.recording.start();
  await go(20, 48);
  await Promise.all([rig.recording.stop(), go(400, 48)]);
  expect(rig.alarms).toEqual([]);
  await go(200, 0);
  await go(10, 48);
  expect(noticesOf(rig)).toEqual([REMINDER]);
});
