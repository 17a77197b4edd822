import { measure, sum } from '#test/drives/measure';
import { placeAt, seededNoise, simulate } from '#test/drives/synthetic';
import { haversineM } from '@/utils/geo';

import { createFixCleaner } from './fix-cleaner';

const fixAt = (atSec, northM, more) => ({
  atSec,
  ...placeAt(northM),
  speedMps: 10,
  headingDeg: 0,
  accuracyM: 5,
  ...more,
});
const line = (count, more) => Array.from({ length: count }, (_, sec) => fixAt(sec, sec * 10, more));
const distanceOf = (fixes) => measure({ fixes }).distanceM;

/** What comes out when each fix arrives at its `nowSec`. */
function cleaned(arrivals) {
  const fixes = [];
  const cleaner = createFixCleaner({ onFix: (fix) => fixes.push(fix), onTrackFix() {} });
  for (const [fix, nowSec] of arrivals) cleaner.add(fix, nowSec);
  return fixes;
}
const timesOf = (fixes) => fixes.map(({ atSec }) => atSec);

describe('which fixes are kept', () => {
  test('a cached fix from before is dropped, however often it comes', () => {
    const cached = [100, 100, 101, 102].map((nowSec) => [fixAt(40, 0), nowSec]);
    expect(cleaned([...cached, [fixAt(102.8, 0), 103]])).toMatchObject([
      { atSec: 102.8, trusted: true, stepM: 0, clockErrorSec: 0 },
    ]);
  });

  test('repeated and late fixes are dropped', () => {
    const arrivals = [0, 0, 1, 1.002, 0.7, 2].map((atSec) => [fixAt(atSec, 0), 2]);
    expect(timesOf(cleaned(arrivals))).toEqual([0, 1, 2]);
  });

  test('a 10 Hz receiver is thinned to about 1 Hz, and a jittery 1 Hz one loses nothing', () => {
    const fast = Array.from({ length: 1000 }, (_, index) => fixAt(index / 10, index));
    expect(measure({ fixes: fast }).fixes.length).toBeLessThanOrEqual(107);
    expect(distanceOf(fast)).toBeGreaterThan(989);
    const jittery = line(100).map((fix, index) => ({
      ...fix,
      atSec: fix.atSec + (index % 2) * 0.4,
    }));
    expect(measure({ fixes: jittery }).fixes).toHaveLength(100);
  });

  const ahead = (errorSec) => (fix) => [{ ...fix, atSec: fix.atSec + errorSec }, fix.atSec];

  test.each([-40, 3600, 7 * 365 * 86_400])(
    'with GPS %d s ahead of the phone, every fix is kept and tells the error',
    (errorSec) => {
      const cached = [fixAt(errorSec - 500, -3000), 0];
      const fixes = cleaned([cached, ...line(5).map(ahead(errorSec))]);
      expect(timesOf(fixes)).toEqual([0, 1, 2, 3, 4]);
      expect(fixes.map((fix) => fix.clockErrorSec)).toEqual(Array(5).fill(errorSec));
    },
  );

  test('uneven deliveries to a wrong clock cost no fix', () => {
    const delays = [0.9, 0.1, 0.8, 0, 0.7, 0.1, 0.1, 0.1, 0.6];
    const arrivals = line(9).map((fix, sec) => [{ ...fix, atSec: sec + 9e7 }, sec + delays[sec]]);
    const fixes = cleaned(arrivals);
    expect(fixes).toHaveLength(9);
    expect(fixes[0].clockErrorSec).toBeCloseTo(9e7, 0);
  });

  test('a clock that steps and is put right costs no fix', () => {
    const errors = [0, 0, 90, 90, 90, 90, 0, 0, 0, 0];
    const fixes = cleaned(line(10).map((fix, sec) => ahead(errors[sec])(fix)));
    expect(timesOf(fixes)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
    expect(fixes.map((fix) => fix.clockErrorSec)).toEqual([0, 0, 90, 90, 90, 90, 90, 90, 0, 0]);
  });

  test("one fix stamped by the phone's own wrong clock does not hide the error", () => {
    const fixes = cleaned(line(8).map((fix, sec) => ahead(sec === 4 ? 0 : 9e7)(fix)));
    expect(fixes.map((fix) => fix.clockErrorSec)).toEqual(Array(8).fill(9e7));
  });

  test('a backlog of old fixes is not mistaken for a wrong clock', () => {
    expect(timesOf(cleaned(line(10).map((fix) => [fix, 9])))).toEqual([6, 7, 8, 9]);
  });

  test('a fix is never in the future, or off the earth', () => {
    const fixes = [fixAt(5, 0, { lat: NaN }), fixAt(5, 0, { lon: 181 }), fixAt(6, 0)];
    expect(timesOf(cleaned(fixes.map((fix) => [fix, 5])))).toEqual([5]);
  });

  test('a fix worse than 50 m is kept, but left out of the distance', () => {
    const { fixes } = measure({
      fixes: [
        fixAt(0, 0),
        fixAt(1, 900, { accuracyM: 50.1 }),
        fixAt(2, 20, { accuracyM: 50 }),
        fixAt(3, 30, { accuracyM: null }),
      ],
    });
    expect(fixes.map(({ trusted, stepM }) => [trusted, Math.round(stepM)])).toEqual([
      [true, 0],
      [false, 0],
      [true, 20],
      [true, 10],
    ]);
  });
});

describe('distance', () => {
  test('on a clean trace it is the plain haversine sum, within 2% of the odometer', () => {
    const { fixes, odometerM } = simulate({
      seconds: 300,
      hz: 1,
      longG: (sec) => 0.1 * Math.cos(sec / 10),
      latG: (sec) => 0.3 * Math.sin(sec / 7),
    });
    const plainM = sum(fixes.slice(1).map((fix, index) => haversineM(fixes[index], fix)));
    expect(distanceOf(fixes)).toBeCloseTo(plainM, 6);
    expect(Math.abs(plainM / odometerM - 1)).toBeLessThan(0.02);
  });

  test.each([0, 0.2, null])('standing with speed %s gathers under 1.5 m a minute', (speedMps) => {
    const noise = seededNoise(3);
    let [northM, eastM] = [0, 0];
    const fixes = Array.from({ length: 600 }, (_, atSec) => {
      [northM, eastM] = [0.95 * northM + 0.6 * noise(), 0.95 * eastM + 0.6 * noise()];
      const jumpM = atSec % 100 < 50 ? 0 : 20;
      return fixAt(atSec, 0, { ...placeAt(northM + jumpM, eastM), speedMps });
    });
    expect(distanceOf(fixes)).toBeLessThan(15);
    expect(measure({ fixes }).fixes.every((fix) => fix.speedMps === speedMps)).toBe(true);
  });

  test.each([0, null])(
    'a car that moves with speed %s counts, and its speed is unknown',
    (speedMps) => {
      const { fixes, distanceM } = measure({ fixes: line(60, { speedMps }) });
      expect(distanceM).toBeCloseTo(590, 3);
      expect(fixes.slice(2).map((fix) => fix.speedMps)).toEqual(Array(58).fill(null));
    },
  );

  test('a 0 in the midst of motorway speeds is unknown, and a 0 after slowing is a stop', () => {
    const speedsOf = (fixes) => measure({ fixes }).fixes.map((fix) => fix.speedMps);
    expect(speedsOf([fixAt(0, 0, { speedMps: 30 }), fixAt(1, 30, { speedMps: 0 })])).toEqual([
      30,
      null,
    ]);
    expect(speedsOf([fixAt(0, 0, { speedMps: 5 }), fixAt(1, 2.5, { speedMps: 0 })])).toEqual([
      5, 0,
    ]);
  });

  test.each([10, null])('a leap counts as the way driven meanwhile (speed %s)', (speedMps) => {
    const leaping = line(21, { speedMps }).map((fix, sec) =>
      sec < 10 ? fix : { ...fix, ...placeAt(800 + sec * 10) },
    );
    expect(distanceOf(leaping)).toBeCloseTo(200, 3);
  });

  test.each([25, 0, null])('a tunnel is bridged by a straight line (speed %s)', (speedMps) => {
    expect(distanceOf([fixAt(0, 0, { speedMps }), fixAt(60, 1500, { speedMps })])).toBeCloseTo(
      1500,
      3,
    );
  });
});
