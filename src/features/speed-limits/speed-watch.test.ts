import { placeAt } from '#test/drives/synthetic';
import { clips, speedLimitEvents } from '@/db/schema';
import { isVisible } from '@/db/visible-clips';
import { startRig } from '@/dev/virtual/rig';
import { KM_PER_MILE } from '@/utils/units';

import { createSpeedWatch } from './speed-watch';

const round = (value, confidence = 0.9) => ({ value, shape: 'round', confidence });
const rectangular = (value) => ({ value, shape: 'rectangular', confidence: 0.9 });

async function setUp(settings = {}, region = 'DE') {
  const rig = await startRig({
    settings: { speedAlert: true, ...settings },
    devices: () => ({ region }),
  });
  const { clock, core, recording } = rig;
  let reader;
  const watch = createSpeedWatch(core, recording, (options) => (reader = options));
  await recording.start();
  await clock.advance(0);

  const frame = (...readings) => reader.onFrame({ atSec: clock.nowSec(), readings });
  return {
    ...rig,
    watch,
    reader,
    frame,
    value: () => watch.limit.get()?.value ?? null,
    async passSign(...readings) {
      frame(...readings);
      await clock.advance(0.25);
      frame(...readings);
    },
    /** One fix a second; n fixes span n - 1 seconds. */
    async drive(fixCount, kmh, more = {}) {
      for (let count = 0; count < fixCount; count++) {
        await clock.advance(1);
        const atSec = clock.nowSec();
        const speedMps = kmh === null ? null : kmh / 3.6;
        rig.fixes.emit({
          atSec,
          ...placeAt(atSec * 15),
          speedMps,
          headingDeg: 0,
          accuracyM: 5,
          ...more,
        });
      }
    },
    async stored() {
      await recording.stop();
      const { db } = core.database;
      const rows = await db.select().from(clips).where(isVisible).orderBy(clips.startedAt);
      return {
        counts: rows.map((clip) => clip.speedingCount),
        events: await db.select().from(speedLimitEvents),
      };
    },
  };
}

describe('accepting a sign', () => {
  test.each([
    ['two frames at 0.8', round(50, 0.8), 0.2, round(50, 0.8), 50],
    ['a first frame under 0.8', round(50, 0.799), 0.2, round(50), null],
    ['a second frame under 0.8', round(50), 0.2, round(50, 0.799), null],
    ['frames 1 s apart', round(50), 1, round(50), 50],
    ['frames over 1 s apart', round(50), 1.01, round(50), null],
    ['frames that differ in value', round(50), 0.2, round(30), null],
    ['frames that differ in shape', round(50), 0.2, rectangular(50), null],
  ])('%s', async (_, first, apartSec, second, expected) => {
    const { frame, clock, value } = await setUp();
    await clock.advance(0.1);
    frame(first);
    await clock.advance(apartSec);
    frame(second);
    expect(value()).toBe(expected);
  });

  test('a pair of signs in one frame is not two frames, and a missed frame between does no harm', async () => {
    const { frame, value } = await setUp();
    frame(round(50), round(50));
    frame();
    expect(value()).toBeNull();
    frame(round(50));
    expect(value()).toBe(50);
  });

  test('of signs posted together, the highest counts', async () => {
    const { passSign, value } = await setUp();
    await passSign(round(60), round(100), round(80));
    expect(value()).toBe(100);
  });

  test.each([
    ['DE', round(30), 30],
    [null, round(30), 30],
    [null, rectangular(30), 30 * KM_PER_MILE],
    ['US', rectangular(30), 30 * KM_PER_MILE],
    ['GB', round(30), 30 * KM_PER_MILE],
    ['CA', rectangular(30), 30],
  ])(
    'before a fix, on a phone from %s, %j is stored as %d km/h',
    async (region, sign, limitKmh) => {
      const { passSign, stored } = await setUp({}, region);
      await passSign(sign);
      expect((await stored()).events).toMatchObject([
        { limitKmh, confidence: 0.9, exceeded: false, tSec: 0.25 },
      ]);
    },
  );

  test.each([
    ['GB', 'Paris', { lat: 48.86, lon: 2.35 }, round(50), 'kmh'],
    ['FR', 'London', { lat: 51.5, lon: -0.12 }, round(50), 'mph'],
    ['IE', 'Derry', { lat: 55, lon: -7.31 }, round(50), 'mph'],
    ['GB', 'Gibraltar', { lat: 36.14, lon: -5.35 }, round(50), 'kmh'],
    ['US', 'Windsor, Ontario', { lat: 42.3, lon: -83.01 }, rectangular(50), 'kmh'],
    ['CA', 'Detroit', { lat: 42.35, lon: -83.06 }, rectangular(50), 'mph'],
    ['GB', 'no country', { lat: 30, lon: -40 }, round(50), 'mph'],
  ])('a phone from %s in %s', async (region, _, place, sign, units) => {
    const { passSign, drive, clock, watch } = await setUp({}, region);
    await drive(5, 0, place);
    // The country outlasts the signal, as in a tunnel.
    await clock.advance(60);
    await passSign(sign);
    expect(watch.limit.get()).toMatchObject({ value: 50, units });
  });

  test('fewer frames are read while the car stands, but not while its speed is unknown', async () => {
    const { drive, clock, reader } = await setUp();
    const here = { lat: 47, lon: 9 };
    const moving = reader.intervalSec.get();
    await drive(5, 0, here);
    expect(reader.intervalSec.get()).toBeGreaterThan(4 * moving);
    expect(reader.intervalSec.get()).toBeLessThan(0.95);
    await drive(1, 5, here);
    expect(reader.intervalSec.get()).toBe(moving);
    await drive(3, 0, here);
    await clock.advance(10);
    expect(reader.intervalSec.get()).toBe(moving);
  });

  test('a limit lasts 10 minutes from its last sighting, or until the next sign', async () => {
    const { passSign, clock, value } = await setUp();
    await passSign(round(50));
    await clock.advance(300);
    await passSign(round(30));
    await clock.advance(599.9);
    expect(value()).toBe(30);
    await clock.advance(0.2);
    expect(value()).toBeNull();
  });

  test.each([
    [400, 199.9, 50],
    [400, 200.1, null],
    [3600, 0, null],
    [-3600, 600.1, null],
  ])(
    'after a sleep of %d s, which stops timers, and %d s more, the limit is %s',
    async (sleptSec, awakeSec, expected) => {
      const { passSign, clock, foreground, value } = await setUp();
      await passSign(round(50));
      foreground.set(false);
      clock.setWallClock(clock.epochMs() + sleptSec * 1000);
      foreground.set(true);
      await clock.advance(awakeSec);
      expect(value()).toBe(expected);
    },
  );

  test('a sign that stays in view is stored once, and its like further on once more', async () => {
    const { passSign, clock, stored } = await setUp();
    for (let count = 0; count < 40; count++) await passSign(round(50));
    await clock.advance(20);
    await passSign(round(50));
    expect((await stored()).events).toHaveLength(2);
  });

  test('a cleared limit stays cleared while its sign is in view, and raises no alert', async () => {
    const { passSign, watch, drive, value, alarms } = await setUp();
    await passSign(round(30));
    watch.clearLimit();
    await passSign(round(30));
    await drive(10, 90);
    expect([value(), alarms]).toEqual([null, []]);
    await passSign(round(30));
    expect(value()).toBe(30);
  });
});

describe('speeding', () => {
  test.each([
    [round(50), 5, 55, 0],
    [round(50), 5, 55.1, 1],
    [round(50), 0, 50, 0],
    [round(50), 0, 50.1, 1],
    [round(50), 20, 70, 0],
    [round(50), 20, 70.1, 1],
    [rectangular(30), 5, 33 * KM_PER_MILE, 0],
    [rectangular(30), 5, 34 * KM_PER_MILE, 1],
  ])(
    '%j with a tolerance of %d at %d km/h gives %d alerts',
    async (sign, toleranceKmh, kmh, count) => {
      const region = sign.shape === 'round' ? 'DE' : 'US';
      const { passSign, drive, alarms } = await setUp({ toleranceKmh }, region);
      await passSign(sign);
      await drive(10, kmh);
      expect(alarms).toHaveLength(count);
    },
  );

  test('it takes 3 s without a break', async () => {
    const { passSign, drive, alarms, watch } = await setUp();
    await passSign(round(50));
    await drive(3, 60);
    await drive(1, 55);
    await drive(3, 60);
    expect([alarms, watch.alert.get()]).toEqual([[], null]);
    await drive(1, 60);
    expect([alarms, watch.alert.get().value]).toEqual([['speeding'], 50]);
    await drive(4, 60);
    expect(watch.alert.get()).toBeNull();
  });

  test('the alert ends as soon as the driver has slowed', async () => {
    const { passSign, drive, watch } = await setUp();
    await passSign(round(50));
    await drive(4, 60);
    await drive(1, 56);
    expect(watch.alert.get().value).toBe(50);
    await drive(1, 54);
    expect(watch.alert.get()).toBeNull();
  });

  test('the alert repeats every 30 s, across clips, within one episode', async () => {
    const { passSign, drive, alarms, stored } = await setUp({ clipMinutes: 1 });
    await passSign(round(50));
    await drive(33, 60);
    expect(alarms).toHaveLength(1);
    await drive(1, 60);
    expect(alarms).toHaveLength(2);
    await drive(29, 60);
    expect(alarms).toHaveLength(2);
    await drive(1, 60);
    expect(alarms).toHaveLength(3);
    expect((await stored()).counts).toEqual([1, 0]);
  });

  test('a second episode within 30 s is counted, but silent', async () => {
    const { passSign, drive, alarms, stored } = await setUp();
    await passSign(round(50));
    for (const kmh of [60, 50, 60]) await drive(5, kmh);
    const { counts, events } = await stored();
    expect([alarms, counts]).toEqual([['speeding'], [2]]);
    expect(events.map(({ exceeded }) => exceeded)).toEqual([false, true, true]);
  });

  test('with the alert off, the limit is shown and stored, but nothing is counted', async () => {
    const { passSign, drive, alarms, stored, value } = await setUp({ speedAlert: false });
    await passSign(round(50));
    await drive(10, 90);
    expect([value(), alarms]).toEqual([50, []]);
    expect(await stored()).toMatchObject({ counts: [0], events: [{ exceeded: false }] });
  });

  test('a poor fix, an unknown speed and a hole prove no speeding', async () => {
    const { passSign, drive, alarms } = await setUp();
    await passSign(round(50));
    await drive(1, 90);
    await drive(5, 90, { accuracyM: 51 });
    await drive(1, 90);
    await drive(5, null);
    await drive(3, 90);
    expect(alarms).toEqual([]);
  });
});

test('a failure stands as a notice until a frame is read again', async () => {
  const { reader, frame, core } = await setUp();
  reader.onError(new Error('Out of memory'));
  expect(core.notices.standing.get()).toMatchObject([
    { text: 'Sign reading is off.', cause: new Error('Out of memory') },
  ]);
  frame();
  expect(core.notices.standing.get()).toEqual([]);
});
