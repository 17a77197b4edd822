import polyline from '@mapbox/polyline';
import { z } from 'zod/mini';

import { haversineM, type LatLon } from '@/utils/geo';
import type { Pausable } from '@/utils/pacing';

import { answerIn, badAnswer, checkedAnswer } from './checked-answer';
import { routeRefusal } from './route-refusal';
import { instructionAt, maneuverOf, type Step, stepSchema } from './route-steps';
import { RoutingError } from './routing-error';
import type { Route, RouteInstruction } from './routing.types';

export const MAX_ANSWER_MB = 20;
const MAX_POINTS = 200_000;
const POLYLINE_DIGITS = 6;
const MOST_CHARACTERS_A_POINT = 12;
const WHAT = 'a Valhalla route';
/** A step lies within a leg, a route and the answer. */
const STEP_DEPTH = 4;
const STEPS_A_SLICE = 40;
const POINTS_A_SLICE = 500;

const some = <T>(item: z.ZodMiniType<T>) => z.array(item).check(z.minLength(1));

const answerSchema = z.object({
  routes: some(z.object({ legs: some(z.object({ steps: some(z.unknown()) })) })),
});

const tooManyPoints = (): RoutingError =>
  new RoutingError(
    'tooLarge',
    'The route has more than 200,000 points. Choose a place on the way.',
  );

export type RoutePlan = Pick<Route, 'points' | 'instructions' | 'totalM' | 'etaSec'>;

function* stepsIn(text: string): Pausable<Step[]> {
  const answer = yield* answerIn(text, WHAT, STEP_DEPTH);
  const refusal = routeRefusal(answer);
  if (refusal) throw refusal;
  const steps: Step[] = [];
  for (const leg of checkedAnswer(answerSchema, answer, WHAT).routes[0].legs) {
    for (const step of leg.steps) {
      if (steps.push(checkedAnswer(stepSchema, step, WHAT)) % STEPS_A_SLICE === 0) yield;
    }
  }
  if (steps.length < 2 || maneuverOf(steps.at(-1)) !== 'arrive') {
    throw badAnswer(WHAT, 'It does not run from a departure to an arrival.');
  }
  return steps;
}

/**
 * Reads the text of Valhalla's OSRM format. The line is joined from the steps' own geometry and
 * measured here, because the distances that the steps state are rounded and drift.
 */
export function* readRouteAnswer(text: string): Pausable<RoutePlan> {
  const steps = yield* stepsIn(text);
  const points: LatLon[] = [];
  const instructions: RouteInstruction[] = [];
  let totalM = 0;
  for (const [index, step] of steps.entries()) {
    instructions.push(instructionAt(steps, index, totalM));
    // Decoded, 20 MB of line would be millions of arrays.
    if (step.geometry.length > MAX_POINTS * MOST_CHARACTERS_A_POINT) throw tooManyPoints();
    for (const [lat, lon] of polyline.decode(step.geometry, POLYLINE_DIGITS)) {
      if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
        throw badAnswer(WHAT, 'Its line leaves the globe.');
      }
      const last = points.at(-1);
      if (last?.lat === lat && last.lon === lon) continue;
      if (last) totalM += haversineM(last, { lat, lon });
      if (points.push({ lat, lon }) > MAX_POINTS) throw tooManyPoints();
      if (points.length % POINTS_A_SLICE === 0) yield;
    }
  }
  const etaSec = steps.reduce((sum, step) => sum + step.duration, 0);
  return { points, instructions, totalM, etaSec };
}
