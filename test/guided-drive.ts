import { courseOf } from '@/features/guidance/course';
import { follow, followBlind, startFollowing } from '@/features/guidance/follow';
import { isTrusted } from '@/utils/geo';
import { atOnce } from '@/utils/pacing';

import { madeUpAnswer, mapPoint, routeOf } from '../scripts/bench/guidance/made-up-route';
import { driveAlong } from '../scripts/bench/guidance/simulated-drive';

export { madeUpAnswer, mapPoint, routeOf };

export const planOf = (steps, origin?) => routeOf(madeUpAnswer(steps, origin));

export const prepared = (route) => atOnce(courseOf(route));

/** The rules alone, one entry a fix: quick enough for hundreds of drives. */
export function guideAlong(route, fixes) {
  const course = prepared(route);
  let state = startFollowing(course);
  return fixes.map((fix) => {
    state = isTrusted(fix.accuracyM)
      ? follow(course, state, fix, 'kmh')
      : followBlind(course, state, fix.atSec, 'kmh');
    const { status, progressM } = state.progress;
    return { tSec: fix.atSec, status, progressM, spoken: state.spoken };
  });
}

/** North 600 m, right for 600 m, left for 600 m. */
export const TWO_TURNS = [
  { through: [[0, 600]] },
  { through: [[600, 600]], modifier: 'right' },
  { through: [[600, 1200]], modifier: 'left' },
];

/** Fixes from a car that drives through points given in metres; by default exact, at 10 m/s. */
export const driveThrough = (points, options = {}) =>
  driveAlong(
    points.map(([eastM, northM]) => mapPoint(eastM, northM)),
    { speedMps: 10, noiseM: 0, ...options },
  );

export const fixAt = (atSec, eastM, northM, rest = {}) => ({
  ...mapPoint(eastM, northM),
  atSec,
  speedMps: 0,
  headingDeg: null,
  accuracyM: 5,
  ...rest,
});
