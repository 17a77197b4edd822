import { readRouteAnswer } from '@/features/routing/route-answer';

import { madeUpAnswer, mapPoint } from '../scripts/bench/guidance/made-up-route';
import { driveAlong } from '../scripts/bench/guidance/simulated-drive';

export { guideAlong } from '../scripts/replay/guidance';
export { madeUpAnswer, mapPoint };

export const planOf = (steps, origin?) => readRouteAnswer(madeUpAnswer(steps, origin));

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
