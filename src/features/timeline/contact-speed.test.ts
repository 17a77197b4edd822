import { clipRow, storeClip } from '#test/clips';
import { M_PER_DEG } from '#test/tracks';
import { clips } from '@/db/schema';
import { createCar, STEP_SEC } from '@/dev/drive/car';
import { roundThrough } from '@/dev/drive/itinerary';
import { createSensors } from '@/dev/drive/sensors';
import { TRIP_SCRIPTS } from '@/dev/samples/trip-scripts';
import { seededRandom } from '@/dev/seeded-random';
import { openNodeDatabase } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';
import { KMH_PER_MPS, MPS2_PER_G } from '@/utils/units';

import { isImpact, loadTimeline } from './timeline';
import { loadTrip } from './trip';
import { playDrive } from '../../../scripts/replay/record-drive';

/** Records a drive with the app's recorder, and gives what the timeline says of its first impact. */
async function impactOf(drive) {
  const rig = await startRig();
  await playDrive(rig, drive);
  const { database } = rig.core;
  const [{ tripId }] = await database.db.select().from(clips);
  const timeline = await loadTimeline(database, await loadTrip(database, tripId));
  const { tripSec } = timeline.events.find(isImpact);
  return { timeline, tripSec, kmh: timeline.motionAt(tripSec).speedMps * KMH_PER_MPS };
}

/** The demo's own car brakes and hits the one in front. */
function demoCrash(causeSec) {
  const [{ through, start }] = TRIP_SCRIPTS;
  const car = createCar(roundThrough(through), start);
  const sensors = createSensors(car, 7);
  const drive = { fixes: [], samples: [], durationSec: causeSec + 8 };
  sensors.location.watch({ background: false }, (fix) => drive.fixes.push(fix));
  sensors.motion.watch((sample) => drive.samples.push(sample));
  let contactMps;
  for (let step = 0; step * STEP_SEC < drive.durationSec; step++) {
    if (step === Math.round(causeSec / STEP_SEC)) car.cause('crash');
    const { speedMps } = car.state();
    sensors.step(step * STEP_SEC);
    if (car.state().longMps2 < -2.5 * MPS2_PER_G) contactMps ??= speedMps;
  }
  return { drive, trueKmh: contactMps * KMH_PER_MPS };
}

/** 72 km/h due east, then 0.7 g of braking for `brakeSec`, then a wall. GPS speed is `lagSec` old. */
function wallCrash({ contactSec, brakeSec, lagSec = 0, afterSec = 4 }) {
  const random = seededRandom(3);
  const noise = (size) => (random() - 0.5) * size;
  const contactMps = 20 - 0.7 * MPS2_PER_G * brakeSec;
  const speedAt = (sec) =>
    sec < contactSec
      ? Math.min(20, contactMps + 0.7 * MPS2_PER_G * (contactSec - sec))
      : Math.max(0, contactMps - 10 * MPS2_PER_G * (sec - contactSec));
  const drive = { fixes: [], samples: [], durationSec: contactSec + afterSec };
  let metres = 0;
  for (let step = 0; step / 50 < drive.durationSec; step++) {
    const atSec = step / 50;
    const longMps2 = (speedAt(atSec + 0.02) - speedAt(atSec)) * 50;
    drive.samples.push({
      atSec,
      x: noise(0.6),
      y: MPS2_PER_G + noise(1),
      z: noise(0.6) - longMps2,
    });
    if (step % 50 === 0) {
      const speedMps = Math.max(0, speedAt(atSec - lagSec) + noise(0.3));
      drive.fixes.push({
        atSec,
        lat: 0,
        lon: metres / M_PER_DEG,
        speedMps,
        headingDeg: 90,
        accuracyM: 5,
      });
    }
    metres += speedAt(atSec) / 50;
  }
  return { drive, trueKmh: contactMps * KMH_PER_MPS };
}

test.each([36, 36.2, 36.4, 36.6, 36.8])("the demo's crash, begun at %d s", async (causeSec) => {
  const { drive, trueKmh } = demoCrash(causeSec);
  const { kmh } = await impactOf(drive);
  expect(Math.abs(kmh - trueKmh)).toBeLessThan(5);
});

test.each([0, 0.3, 0.6, 2.4].flatMap((brakeSec) => [0, 1].map((lagSec) => [brakeSec, lagSec])))(
  'a crash after %d s of braking, with GPS speed %d s late, wherever it falls between two fixes',
  async (brakeSec, lagSec) => {
    for (const contactSec of [20.04, 20.5, 20.96]) {
      const { drive, trueKmh } = wallCrash({ contactSec, brakeSec, lagSec });
      const { kmh } = await impactOf(drive);
      expect(Math.abs(kmh - trueKmh)).toBeLessThan(5);
    }
  },
);

test('the frames around an impact show its speed and G, and nothing is blended across it', async () => {
  const { timeline, tripSec, kmh } = await impactOf(
    wallCrash({ contactSec: 20.5, brakeSec: 0 }).drive,
  );
  for (const offSec of [-1 / 15, 0, 1 / 15]) {
    const { motion, impact } = timeline.at(tripSec + offSec);
    expect([motion.speedMps * KMH_PER_MPS, impact.peakG]).toEqual([kmh, expect.closeTo(10, 0)]);
  }
  expect(timeline.at(20.3)).toMatchObject({
    impact: null,
    motion: { speedMps: expect.closeTo(20, 0) },
  });
  expect(timeline.at(20.7)).toMatchObject({
    impact: null,
    motion: { speedMps: expect.closeTo(0, 0) },
  });
  expect(timeline.motionAt(tripSec).lon * M_PER_DEG).toBeCloseTo(410, 0);
});

test('a phone that stops recording at the impact still has its speed and place', async () => {
  const { drive, trueKmh } = wallCrash({ contactSec: 20.8, brakeSec: 1, afterSec: 0.1 });
  const { timeline, tripSec, kmh } = await impactOf(drive);
  expect(Math.abs(kmh - trueKmh)).toBeLessThan(5);
  expect(Math.abs(timeline.motionAt(tripSec).lon * M_PER_DEG - 412.6)).toBeLessThan(1);
});

test('no speed is made up for a second blow, or for an impact after a hole', async () => {
  const database = await openNodeDatabase();
  const track = [0, 1, 2, 20, 21].map((tSec) => ({
    tSec,
    lat: 0,
    lon: 0,
    speedMps: tSec < 2 ? 9 : 0,
  }));
  const events = [1.2, 1.8, 19.8].map((tSec) => ({
    id: `${tSec}`,
    tSec,
    kind: 'impact',
    peakG: 3,
  }));
  await storeClip(database, clipRow('clip', { tripId: 'trip' }), { track, events });
  const { motionAt } = await loadTimeline(database, await loadTrip(database, 'trip'));
  expect(events.map(({ tSec }) => motionAt(tSec).speedMps)).toEqual([9, null, null]);
});
