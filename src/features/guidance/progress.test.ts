import { faultsOnDrive, RECEIVERS } from '#test/drive-score';
import { driveThrough, fixAt, guideAlong, planOf, TWO_TURNS } from '#test/guided-drive';
import { seededRandom } from '@/dev/seeded-random';

import { moved, windingSteps } from '../../../scripts/bench/guidance/made-up-route';
import { driveAlong } from '../../../scripts/bench/guidance/simulated-drive';

const path = (...through) => planOf([{ through }]);
const firstWith = (entries, status) => entries.find((entry) => entry.status === status)?.tSec;
const worstErrorM = (entries, fixes) =>
  Math.max(...entries.map((entry, i) => Math.abs(entry.progressM - fixes[i].trueM)));

// prettier-ignore
const HAIRPINS = [[0, 300], [20, 300], [20, 0], [40, 0], [40, 300], [60, 300], [60, 0], [80, 0], [80, 300]];
// prettier-ignore
const SHAPES = {
  'doubles back': path([0, 1500], [0, 0]),
  'crosses itself': path([0, 600], [200, 600], [200, 400], [-600, 400]),
  'is a loop': path([0, 400], [400, 400], [400, 0], [10, 0]),
  'runs the same lap twice': path([0, 400], [400, 400], [400, 0], [0, 0], [0, 400], [400, 400], [900, 400]),
  'climbs in hairpins': path(...HAIRPINS),
  'has close and zero-length steps': planOf(
    [[0, 400], [0, 400], [8, 400], [8, 410], [8, 410], [20, 410], [20, 900]].map((end) => ({ through: [end] })),
  ),
  'crosses the antimeridian': planOf([{ through: [[1500, 100]] }], { lat: -16.8, lon: 179.995 }),
};

describe.each(Object.entries(RECEIVERS))('fixes %s', (_, without) => {
  test.each(Object.keys(SHAPES))('hold on a route that %s', (shape) => {
    for (let seed = 1; seed <= 10; seed++) {
      expect([seed, faultsOnDrive(SHAPES[shape], { seed, without })]).toEqual([seed, []]);
    }
  });

  test('hold on winding routes at a varying speed', () => {
    for (let seed = 1; seed <= 20; seed++) {
      const route = planOf(windingSteps(3000, seededRandom(seed)));
      expect([seed, faultsOnDrive(route, { seed, without, speedMps: 'varying' })]).toEqual([
        seed,
        [],
      ]);
    }
  });

  test.each([9, 13, 17])('show a missed turn at %i m/s 5 to 7 s after passing 50 m', (speedMps) => {
    const entries = guideAlong(
      planOf(TWO_TURNS),
      driveThrough(
        [
          [0, 0],
          [0, 1200],
        ],
        { speedMps, without },
      ),
    );
    const delaySec = firstWith(entries, 'offRoute') - 650 / speedMps;
    expect(delaySec).toBeGreaterThanOrEqual(5);
    expect(delaySec).toBeLessThanOrEqual(7);
    expect(entries.at(-1).status).toBe('offRoute');
    expect(Math.abs(entries.at(-1).progressM - 600)).toBeLessThan(30);
  });

  test.each([3, 12])('show driving back along the route at %i m/s as off it', (speedMps) => {
    const fixes = driveThrough(
      [
        [0, 0],
        [0, 400],
        [0, 100],
      ],
      { speedMps, without, noiseM: 3 },
    );
    const entries = guideAlong(planOf(TWO_TURNS), fixes);
    const backM = firstWith(entries, 'offRoute') * speedMps - 400;
    expect(backM).toBeGreaterThan(50);
    expect(backM).toBeLessThan(80 + 7 * speedMps);
    expect(entries.at(-1).status).toBe('offRoute');
    expect(Math.max(...entries.map((entry) => entry.progressM))).toBeLessThan(440);
  });

  test('pick the route up again further on', () => {
    const fixes = driveThrough(
      [
        [0, 0],
        [0, 200],
        [600, 200],
        [600, 1200],
      ],
      { without, noiseM: 5 },
    );
    const entries = guideAlong(planOf(TWO_TURNS), fixes);
    expect(entries[60].status).toBe('offRoute');
    expect(entries[128].status).toBe('onRoute');
    expect(Math.abs(entries[128].progressM - 1280)).toBeLessThan(20);
    expect(entries.at(-1).status).toBe('arrived');
  });

  test('take an early U-turn for the way back, on a route that doubles back', () => {
    const fixes = driveThrough(
      [
        [0, 0],
        [0, 600],
        [0, 0],
      ],
      { without, noiseM: 5 },
    );
    const entries = guideAlong(SHAPES['doubles back'], fixes);
    expect(entries[110].status).toBe('onRoute');
    expect(Math.abs(entries[110].progressM - 2900)).toBeLessThan(20);
    expect(entries.at(-1).status).toBe('arrived');
  });

  test.each(['crosses itself', 'climbs in hairpins'])(
    'hold with the receiver pulled 30 m sideways on a route that %s',
    (shape) => {
      const fixes = driveAlong(SHAPES[shape].points, { without, noiseM: 2 }).map((fix) => ({
        ...fix,
        ...moved(fix, Math.min(30, 2 * fix.atSec), 0),
      }));
      const entries = guideAlong(SHAPES[shape], fixes);
      expect(firstWith(entries, 'offRoute')).toBeUndefined();
      expect(worstErrorM(entries, fixes)).toBeLessThan(60);
    },
  );
});

test('a road 45 m beside the route is still the route, and one 60 m beside it is not', () => {
  const beside = (eastM) =>
    guideAlong(
      path([0, 2000]),
      driveThrough([
        [0, 0],
        [0, 200],
        [eastM, 300],
        [eastM, 1500],
      ]),
    );
  expect(firstWith(beside(45), 'offRoute')).toBeUndefined();
  expect(Math.abs(beside(45).at(-1).progressM - 1500)).toBeLessThan(20);
  expect(beside(60).at(-1).status).toBe('offRoute');
});

test('driving back on the opposite carriageway, 30 m from the line, is off the route', () => {
  const entries = guideAlong(
    path([0, 2000]),
    driveThrough([
      [0, 0],
      [0, 900],
      [-30, 900],
      [-30, 100],
    ]),
  );
  expect(firstWith(entries, 'offRoute')).toBeLessThan(135);
  expect(entries.at(-1).status).toBe('offRoute');
});

test('four wild fixes that claim to be accurate neither stop progress nor leave the route', () => {
  const fixes = driveThrough(
    [
      [0, 0],
      [0, 550],
    ],
    { speedMps: 17 },
  ).map((fix) => (fix.atSec >= 10 && fix.atSec < 14 ? { ...fix, ...moved(fix, -300, 0) } : fix));
  const entries = guideAlong(planOf(TWO_TURNS), fixes);
  expect(firstWith(entries, 'offRoute')).toBeUndefined();
  expect(worstErrorM(entries, fixes)).toBeLessThan(10);
});

test('a wild fix on the destination does not arrive', () => {
  const fixes = driveThrough([
    [0, 0],
    [0, 550],
  ]);
  fixes[20] = { ...fixes[20], ...fixAt(20, 600, 1200, { speedMps: 10, headingDeg: 0 }) };
  const entries = guideAlong(planOf(TWO_TURNS), fixes);
  expect(new Set(entries.map((entry) => entry.status))).toEqual(new Set(['onRoute']));
  expect(worstErrorM(entries, fixes)).toBeLessThan(10);
});

test('fixes worse than 50 m never put the car off the route', () => {
  const fixes = Array.from({ length: 60 }, (_, sec) => fixAt(sec, 500, 0, { accuracyM: 51 }));
  expect(firstWith(guideAlong(planOf(TWO_TURNS), fixes), 'offRoute')).toBeUndefined();
});

test('a moving phone that reports its speed and heading as 0 is followed', () => {
  const fixes = driveAlong(planOf(TWO_TURNS).points).map((fix) => ({
    ...fix,
    speedMps: 0,
    headingDeg: 0,
  }));
  const entries = guideAlong(planOf(TWO_TURNS), fixes);
  expect(worstErrorM(entries, fixes)).toBeLessThan(40);
  expect(entries.at(-1).status).toBe('arrived');
});

test('a drive that starts in the middle of the route is found within five fixes', () => {
  const entries = guideAlong(
    planOf(TWO_TURNS),
    driveThrough([
      [200, 600],
      [500, 600],
    ]),
  );
  expect(firstWith(entries, 'offRoute')).toBeUndefined();
  expect(Math.abs(entries[4].progressM - 840)).toBeLessThan(10);
});

describe('arrival', () => {
  test('does not come while the car stands at the start of a loop, even nearer its end', () => {
    for (const eastM of [0, 12, 60]) {
      const fixes = Array.from({ length: 120 }, (_, sec) => fixAt(sec, eastM, -3));
      expect(firstWith(guideAlong(SHAPES['is a loop'], fixes), 'arrived')).toBeUndefined();
    }
  });

  test('comes at once on a route of no length', () => {
    expect(guideAlong(path([0, 0]), [fixAt(0, 3, 4)])).toMatchObject([{ status: 'arrived' }]);
  });

  test('comes once and lasts, though the car drives on', () => {
    const entries = guideAlong(
      path([0, 500]),
      driveThrough([
        [0, 0],
        [0, 1000],
      ]),
    );
    const first = firstWith(entries, 'arrived');
    expect(first).toBe(47);
    expect(entries.slice(first).every((entry) => entry.status === 'arrived')).toBe(true);
    expect(entries.filter((entry) => /have arrived/.test(entry.spoken))).toHaveLength(1);
  });

  test('comes when the car reaches the end by another road and stops', () => {
    const there = driveThrough([
      [0, 0],
      [0, 100],
      [-300, 100],
      [-300, 1200],
      [590, 1200],
    ]);
    const parked = Array.from({ length: 10 }, (_, i) => fixAt(there.length + i, 590, 1200));
    expect(guideAlong(planOf(TWO_TURNS), [...there, ...parked]).at(-1).status).toBe('arrived');
  });
});
