import { driveThrough, guideAlong, planOf, prepared, TWO_TURNS } from '#test/guided-drive';

import { directionsOf } from './directions';
import { follow, startFollowing } from './follow';
import { durationText, headlineOf } from './headline';
import { shownDistance, spokenDistance } from './turn-distance';
import { driveAlong } from '../../../scripts/bench/guidance/simulated-drive';

/** What is said and shown at each fix of an exact drive. */
function tour(steps, speedMps = 10, units = 'kmh') {
  const course = prepared({ ...planOf(steps), destName: 'Home' });
  let state = startFollowing(course);
  return driveAlong(course.points, { speedMps, noiseM: 0 }).map((fix) => {
    state = follow(course, state, fix, units);
    const directions = directionsOf(course, state.progress, {
      rerouting: 'pausing',
      epochMs: 0,
    });
    return { atM: fix.trueM, spoken: state.spoken, directions };
  });
}

const said = (entries) => entries.flatMap((entry) => entry.spoken ?? []);

const ROUNDABOUT = [
  { through: [[0, 600]] },
  // prettier-ignore
  { through: [[20, 620], [0, 640], [-20, 620]], type: 'roundabout', exit: 3, instruction: 'Enter the roundabout and take the 3rd exit onto Lake Road.' },
  {
    through: [[-600, 620]],
    type: 'exit roundabout',
    instruction: 'Exit the roundabout onto Lake Road.',
  },
];

test.each([8, 14, 33])('at %i m/s a turn is announced about 25 s and 6 s before it', (speedMps) => {
  const entries = tour(
    [{ through: [[0, 5000]] }, { through: [[2000, 5000]], modifier: 'right' }],
    speedMps,
  );
  const leadsSec = entries
    .filter((entry) => /right/.test(entry.spoken))
    .map((entry) => Math.ceil((4999 - entry.atM) / speedMps));
  const wanted = speedMps > 20 ? [70, 25, 6] : [25, 6];
  expect(leadsSec).toHaveLength(wanted.length);
  leadsSec.forEach((sec, i) => expect(Math.abs(sec - wanted[i])).toBeLessThanOrEqual(1));
  expect(said(entries)[1]).toBe('Continue for 5 kilometers.');
});

test('distances are spoken in the chosen units', () => {
  expect(said(tour(TWO_TURNS, 10, 'mph'))[1]).toBe('In 800 feet, turn right onto Road 1.');
});

test('a close turn is named with the one before, and shown as "then"', () => {
  const entries = tour([
    TWO_TURNS[0],
    { through: [[60, 600]], modifier: 'right' },
    { through: [[60, 1200]], modifier: 'left' },
  ]);
  expect(said(entries).slice(2, 4)).toEqual([
    'Turn right onto Road 1. Then turn left onto Road 2.',
    'Turn left onto Road 2.',
  ]);
  expect(entries[50].directions.then.text).toBe('Turn left onto Road 2.');
  expect(entries[63].directions.then).toBeNull();
});

test('a run of like turns never sounds like a repeat', () => {
  const corners = [
    [-50, 600],
    [-50, 550],
    [-20, 550],
    [-20, 590],
    [-600, 590],
  ];
  const lefts = corners.map((end) => ({ through: [end], instruction: 'Turn left.' }));
  const spoken = said(tour([TWO_TURNS[0], ...lefts]));
  expect(spoken).toContain('Again, turn left. Then turn left.');
  expect(spoken.filter((text, i) => text === spoken[i - 1])).toEqual([]);
});

test('a roundabout keeps its exit number and its picture until it is left', () => {
  const entries = tour(ROUNDABOUT);
  const before = entries.filter((entry) => entry.atM < 680).map(({ directions }) => directions);
  expect(
    new Set(before.map(({ title, next, then }) => [title, next.exit, next.bendDeg, then].join())),
  ).toEqual(new Set(['Take the 3rd exit onto Lake Road,3,-90,']));
  expect(entries[70].directions.title).toBe('Arrive at Home');
  expect(said(entries).slice(2, 4)).toEqual([ROUNDABOUT[1].instruction, ROUNDABOUT[2].instruction]);
});

test('a destination on a roundabout is announced once the car is on it', () => {
  const { directions } = tour(ROUNDABOUT.slice(0, 2))[62];
  expect(directions.title).toBe('Arrive at Home');
});

test('a turn that was passed in a hole is not announced afterwards', () => {
  const fixes = driveAlong(planOf(TWO_TURNS).points, { speedMps: 10, noiseM: 0 });
  const spoken = said(guideAlong(planOf(TWO_TURNS), [...fixes.slice(0, 30), ...fixes.slice(70)]));
  expect(spoken.filter((text) => /Road 1/.test(text))).toEqual([]);
  expect(spoken).toContain('Turn left onto Road 2.');
});

test('nothing is said off the route, and a missed turn is said again on coming back', () => {
  const fixes = driveThrough([
    [0, 0],
    [0, 800],
    [-200, 800],
    [-200, 300],
    [0, 300],
    [0, 600],
  ]);
  const entries = guideAlong(planOf(TWO_TURNS), fixes);
  expect(said(entries.slice(57, 165))).toEqual([]);
  expect(said(entries.slice(165)).at(-1)).toBe('Turn right onto Road 1.');
});

test('the headline marks an estimate, and says "Now" at the turn', () => {
  const { directions } = tour(TWO_TURNS)[30];
  expect(headlineOf(directions, 'kmh')).toEqual({
    lead: '300 m',
    detail: 'Turn right onto Road 1',
  });
  expect(headlineOf({ ...directions, estimated: true }, 'mph').lead).toBe('≈ 0.2 mi');
  expect(headlineOf({ ...directions, distanceM: 3 }, 'kmh').lead).toBe('Now');
});

test.each([
  ['kmh', 44, '40 m', '40 meters'],
  ['kmh', 430, '450 m', '400 meters'],
  ['kmh', 990, '1.0 km', '1 kilometer'],
  ['kmh', 1620, '1.6 km', '1.5 kilometers'],
  ['kmh', 42_400, '42 km', '42 kilometers'],
  ['mph', 150, '500 ft', '500 feet'],
  ['mph', 330, '0.2 mi', 'a quarter mile'],
  ['mph', 800, '0.5 mi', 'half a mile'],
  ['mph', 1500, '0.9 mi', '1 mile'],
])('in %s, %i m is shown as "%s" and spoken as "%s"', (units, metres, shown, spoken) => {
  expect([shownDistance(units, metres), spokenDistance(units, metres)]).toEqual([shown, spoken]);
});

test('the time left is in hours and minutes', () => {
  expect([5, 250, 3600, 3900].map(durationText)).toEqual(['1 min', '4 min', '1 h', '1 h 5 min']);
});
