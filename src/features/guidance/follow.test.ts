import fc from 'fast-check';

import { driveThrough, fixAt, planOf, prepared, TWO_TURNS } from '#test/guided-drive';

import { follow, followBlind, startFollowing } from './follow';

describe('without fixes', () => {
  const course = prepared(planOf(TWO_TURNS));
  const after = (fixes) =>
    fixes.reduce((state, fix) => follow(course, state, fix, 'kmh'), startFollowing(course));

  test('progress goes on by the last speed, as an estimate that never arrives', () => {
    const state = after(
      driveThrough([
        [0, 0],
        [0, 200],
      ]),
    );
    const { progress } = followBlind(course, state, 50, 'kmh');
    expect(progress.basis).toBe('estimate');
    expect(progress.progressM).toBeCloseTo(500, -1);
    expect(followBlind(course, state, 900, 'kmh').progress).toMatchObject({
      status: 'onRoute',
      progressM: course.totalM,
    });
  });

  test('a car that had stopped stays where it is', () => {
    const state = after([
      ...driveThrough(
        [
          [0, 0],
          [0, 200],
        ],
        { speedMps: 4 },
      ),
      fixAt(52, 0, 202),
    ]);
    expect(followBlind(course, state, 200, 'kmh').progress.progressM).toBeCloseTo(202, -1);
  });

  test('an estimate that ran ahead gives way to the next fix', () => {
    const blind = followBlind(
      course,
      after(
        driveThrough([
          [0, 0],
          [0, 200],
        ]),
      ),
      80,
      'kmh',
    );
    const { progress } = follow(course, blind, fixAt(81, 0, 300), 'kmh');
    expect(progress.basis).toBe('fix');
    expect(progress.progressM).toBeCloseTo(300, -1);
  });
});

test('any fixes leave progress on the line, and the state before them untouched', () => {
  const course = prepared(
    planOf([
      {
        through: [
          [0, 600],
          [200, 600],
          [200, 400],
          [-600, 400],
        ],
      },
    ]),
  );
  const metres = fc.integer({ min: -700, max: 700 });
  const maybe = (max) => fc.option(fc.integer({ min: 0, max }));
  const readings = fc.record({ speedMps: maybe(90), headingDeg: maybe(360), accuracyM: maybe(80) });
  const steps = fc.array(
    fc.tuple(fc.constantFrom(-1, 0, 0.2, 1, 1, 40, 9000), metres, metres, readings),
  );
  fc.assert(
    fc.property(steps, (drive) => {
      let [state, atSec] = [startFollowing(course), 0];
      for (const [sec, eastM, northM, rest] of drive) {
        const before = JSON.stringify(state);
        const next = follow(course, state, fixAt((atSec += sec), eastM, northM, rest), 'mph');
        expect(JSON.stringify(state)).toBe(before);
        expect(next.progress.progressM).toBeGreaterThanOrEqual(0);
        expect(next.progress.progressM).toBeLessThanOrEqual(course.totalM + 1e-6);
        state = next;
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});
