import fc from 'fast-check';

import { mean, measure, rmsError, withAdded, within } from '#test/drives/measure';
import { during, inMount, simulate } from '#test/drives/synthetic';

const kinds = (drive) => measure(drive).events.map((event) => event.kind);
const meanOf = (readings, axis, fromSec, toSec) =>
  mean(within(readings, fromSec, toSec).map((reading) => reading[axis]));
const both = (one, other) => (sec) => one(sec) + other(sec);
const withoutGps = ({ samples }) => ({ samples });

describe('readings', () => {
  test('a brake and a right turn read alike in any mount, at any rate, with or without GPS', () => {
    const setups = fc.record({
      rollDeg: fc.oneof(fc.constantFrom(0, 90, 180, 270), fc.integer({ min: 0, max: 359 })),
      tiltDeg: fc.integer({ min: -60, max: 60 }),
      hz: fc.constantFrom(5, 10, 17, 26, 50, 100),
      gps: fc.boolean(),
      seed: fc.nat(),
    });
    const property = fc.property(setups, ({ rollDeg, tiltDeg, hz, gps, seed }) => {
      const drive = simulate({
        seconds: 30,
        longG: during(10, 2, -0.6),
        latG: during(18, 8, 0.5),
        mount: () => ({ rollDeg, tiltDeg }),
        hz,
        seed,
      });
      const { readings, events } = measure(gps ? drive : withoutGps(drive));
      expect(events).toEqual([
        expect.objectContaining({ kind: 'hardBrake', peakG: expect.closeTo(0.6, 1) }),
      ]);
      expect(Math.abs(events[0].atSec - 10.3)).toBeLessThan(0.35);
      expect(meanOf(readings, 'latG', 19, 25)).toBeCloseTo(0.5, 1);
      expect(meanOf(readings, 'longG', 19, 25)).toBeCloseTo(0, 1);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test.each([5, 17, 100])('%d samples a second give ten readings a second', (hz) => {
    const { readings } = measure(simulate({ seconds: 10, hz }));
    expect(readings.map(({ atSec }) => atSec)).toEqual(
      Array.from({ length: 100 }, (_, i) => i / 10),
    );
  });

  test('a phone that lies flat takes its top edge for forward', () => {
    const mount = () => ({ tiltDeg: 90 });
    expect(kinds(simulate({ seconds: 10, longG: during(5, 2, -0.6), mount }))).toEqual([
      'hardBrake',
    ]);
  });

  test.each([0, 0.5, 1, 2])('hills and bends stay within the RMS targets, GPS %d s late', (lag) => {
    const drive = simulate({
      seconds: 300,
      longG: (sec) => 0.15 * Math.sin(sec / 3) ** 3,
      latG: (sec) => 0.3 * Math.sin(sec / 4) ** 3,
      slope: (sec) => 0.08 * Math.sin(sec / 20),
      gpsLagSec: lag,
      shakeG: 0.1,
    });
    const { readings } = measure(drive);
    expect(rmsError(readings, drive.truth, 'longG')).toBeLessThan(0.055);
    expect(rmsError(readings, drive.truth, 'latG')).toBeLessThan(0.045);
  });

  test('a long descent stops reading as braking', () => {
    const { readings } = measure(simulate({ seconds: 60, slope: during(20, 60, -0.11) }));
    expect(Math.abs(meanOf(readings, 'longG', 40, 60))).toBeLessThan(0.01);
  });

  test.each([true, false])('a 25 s corner is not taken for gravity (GPS: %s)', (gps) => {
    const drive = simulate({ seconds: 50, latG: during(20, 25, -0.6) });
    const { readings, events } = measure(gps ? drive : withoutGps(drive));
    expect(meanOf(readings, 'latG', 42, 44)).toBeCloseTo(-0.6, 1);
    expect(events).toEqual([]);
  });

  test('a silence is left empty, and what came before it is not lost', () => {
    const { samples } = simulate({ seconds: 20 });
    const { readings } = measure({
      samples: samples.filter(({ atSec }) => atSec <= 5 || atSec >= 15),
    });
    expect(within(readings, 5, 14.9)).toEqual([]);
    expect(readings).toHaveLength(100);
  });

  test('samples that are broken, repeated or out of order change nothing', () => {
    const { samples } = simulate({ seconds: 5 });
    const spoiled = samples.flatMap((sample) => [
      sample,
      sample,
      { ...sample, atSec: sample.atSec - 1 },
      { ...sample, atSec: sample.atSec + 0.001, x: NaN },
    ]);
    expect(measure({ samples: spoiled })).toEqual(measure({ samples }));
  });
});

describe('finding gravity', () => {
  test.each([true, false])('a start in mid-acceleration is put right (GPS: %s)', (gps) => {
    const longG = both(during(-1, 7, 0.3), during(20, 3, -0.3));
    const drive = simulate({ seconds: 30, startMps: 0, longG });
    const { readings, events } = measure(gps ? drive : withoutGps(drive));
    expect(meanOf(readings, 'longG', 21, 22)).toBeCloseTo(-0.3, 1);
    expect(events).toEqual([]);
  });

  test('a start in mid-brake gives no acceleration event when the brake ends', () => {
    expect(kinds(simulate({ seconds: 15, longG: during(-1, 3, -0.55) }))).not.toContain(
      'hardAccel',
    );
  });

  const moves = [
    { rollDeg: 90 },
    { rollDeg: 180 },
    { tiltDeg: 15 },
    { tiltDeg: 35 },
    { tiltDeg: -50 },
  ];
  test.each(
    moves.flatMap((move) => [
      [move, true],
      [move, false],
    ]),
  )('a phone re-seated by %j raises no event, and reads the next brake (GPS: %s)', (move, gps) => {
    const mount = (sec) => (sec < 40 ? {} : move);
    const drive = simulate({ seconds: 55, longG: during(50, 2, -0.6), mount, shakeG: 0.01 });
    expect(measure(gps ? drive : withoutGps(drive)).events).toEqual([
      expect.objectContaining({ kind: 'hardBrake', peakG: expect.closeTo(0.6, 1) }),
    ]);
  });

  test('a phone moved while the sensor was off starts level', () => {
    const { samples } = simulate({ seconds: 30, mount: (sec) => ({ tiltDeg: sec < 15 ? 0 : 30 }) });
    const { readings } = measure({
      samples: samples.filter(({ atSec }) => atSec < 10 || atSec > 20),
    });
    expect(Math.max(...readings.map(({ longG }) => Math.abs(longG)))).toBeLessThan(0.05);
  });
});

describe('hard brakes and accelerations', () => {
  const pull = (longG) => simulate({ seconds: 25, startMps: 40, longG, shakeG: 0 });

  test.each([
    [-0.44, []],
    [-0.46, ['hardBrake']],
    [0.44, []],
    [0.46, ['hardAccel']],
  ])('%d g gives %j', (sizeG, expected) => {
    expect(kinds(withoutGps(pull(during(10, 1.5, sizeG))))).toEqual(expected);
  });

  test('a long brake is one event, with the peak of the readings', () => {
    const { events, readings } = measure(pull(both(during(10, 6, -0.5), during(13, 1.5, -0.3))));
    expect(events).toHaveLength(1);
    expect(events[0].peakG).toBe(Math.max(...readings.map(({ longG }) => -longG)));
    expect(events[0].peakG).toBeCloseTo(0.8, 1);
  });

  test('two brakes are two events', () => {
    const longG = both(during(10, 1.5, -0.6), during(12.5, 1.5, -0.6));
    expect(kinds(pull(longG))).toEqual(['hardBrake', 'hardBrake']);
  });

  /** The phone nods by `degPerG` under a pull, as the car pitches and the mount gives. */
  function inLooseMount(longG, degPerG, seed) {
    const mount = (sec) => ({ tiltDeg: degPerG * longG(sec) });
    return simulate({
      seconds: 30,
      startMps: 25,
      longG,
      mount,
      shakeG: 0.05,
      gpsLagSec: 0.8,
      seed,
    });
  }
  const easedIn = (sizeG) => (sec) => sizeG * Math.max(0, Math.min(1, (sec - 15) / 2, 21 - sec));

  test.each([0.24, -0.24])('%d g that a nodding mount doubles raises no event', (sizeG) => {
    for (let seed = 1; seed <= 10; seed++) {
      const drive = inLooseMount(easedIn(sizeG), -58, seed);
      expect(kinds(withoutGps(drive))).toHaveLength(1);
      const { events, readings } = measure(drive);
      expect(events).toEqual([]);
      expect(Math.abs(meanOf(readings, 'longG', 18.5, 19.5))).toBeLessThan(0.35);
    }
  });

  test('a real brake in a nodding mount is caught', () => {
    for (let seed = 1; seed <= 10; seed++)
      expect(kinds(inLooseMount(during(15, 2, -0.5), -30, seed))).toEqual(['hardBrake']);
  });

  test('an hour in a shaking mount raises no event, and 95% of added brakes are caught', () => {
    const drive = simulate({ seconds: 3600, hz: 5, shakeG: 0.25 });
    expect(kinds(drive)).toEqual([]);
    const samples = withAdded(drive.samples, [0, 0, 1], (sec) =>
      sec % 36 >= 30 && sec % 36 < 32 ? 0.6 : 0,
    );
    const caught = new Set(
      measure({ ...drive, samples }).events.map(({ atSec }) => Math.floor(atSec / 36)),
    );
    expect(caught.size).toBeGreaterThanOrEqual(95);
  });
});

describe('impacts', () => {
  const withBlow = (index, pull, mount = {}) => ({
    samples: Array.from({ length: 200 }, (_, at) => ({
      atSec: at / 50,
      ...inMount(at === index ? pull : {}, mount),
    })),
  });
  const blows = [{ longG: -3 }, { longG: 3 }, { latG: 3 }, { upG: 3 }, { upG: -3 }];

  test.each([0, 1, 2, 7, 100, 199])('3 g in sample %d is one impact, from any side', (index) => {
    for (const blow of blows) {
      const { events } = measure(withBlow(index, blow, { rollDeg: 90, tiltDeg: 20 }));
      expect(events).toEqual([expect.objectContaining({ kind: 'impact', atSec: index / 50 })]);
      // Nothing shows that the very first sample's blow is upwards, so gravity stays in its peak.
      expect(events[0].peakG).toBe(index === 0 && blow.upG === 3 ? 3.873 : 3);
    }
  });

  test('2.5 g is an impact, and 2.49 g is not, whatever gravity adds', () => {
    expect(kinds(withBlow(100, { upG: -2.5 }))).toEqual(['impact']);
    expect(kinds(withBlow(100, { upG: 2.49 }))).toEqual([]);
  });

  test('an 80 ms pulse of 4 g is one impact at any phase', () => {
    const { samples } = simulate({ seconds: 4, hz: 50, shakeG: 0.1 });
    for (let fromSec = 2; fromSec < 2.1; fromSec += 0.003) {
      const pulse = (sec) =>
        sec > fromSec && sec < fromSec + 0.08
          ? 4 * Math.sin((Math.PI * (sec - fromSec)) / 0.08)
          : 0;
      expect(kinds({ samples: withAdded(samples, [0, 0, 1], pulse) })).toEqual(['impact']);
    }
  });

  test('a rattle is cut into events, and a harder blow in it has its own time and peak', () => {
    const { samples } = simulate({ seconds: 200, shakeG: 0 });
    const crash = { 9107: 3.5, 9108: 5, 9109: 7, 9110: 12, 9111: 6 };
    const sizeG = (index) => crash[index] ?? (index >= 100 && index % 15 === 0 ? 2.7 : 0);
    const { events } = measure({
      samples: withAdded(samples, [1, 0, 0], (sec) => sizeG(Math.round(sec * 50))),
    });
    expect(events.filter(({ peakG }) => peakG > 4)).toMatchObject([{ atSec: 182.16, peakG: 12 }]);
    const apartSecs = events.slice(1).map(({ atSec }, index) => atSec - events[index].atSec);
    expect(Math.max(...apartSecs)).toBeLessThan(5.4);
    expect(events.length).toBeLessThan(42);
  });

  test('a crash that rings is one impact with its peak, and a second blow is another', () => {
    const { samples } = simulate({ seconds: 5, shakeG: 0 });
    const sizes = { 100: 3, 105: -6, 115: 2.8, 200: 4 };
    const { events } = measure({
      samples: withAdded(samples, [1, 0, 0], (sec) => sizes[Math.round(sec * 50)] ?? 0),
    });
    expect(events.map(({ atSec, peakG }) => [atSec, peakG])).toEqual([
      [2, 6],
      [4, 4],
    ]);
  });
});
