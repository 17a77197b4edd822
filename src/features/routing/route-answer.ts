import polyline from '@mapbox/polyline';
import { z } from 'zod/mini';

import { haversineM, type LatLon, turnDeg } from '@/utils/geo';

import { badAnswer, checkedAnswer } from './checked-answer';
import { routeRefusal } from './route-refusal';
import { RoutingError } from './routing-error';
import type { Route, RouteInstruction } from './routing.types';

export const MAX_ANSWER_MB = 20;
const MAX_POINTS = 200_000;
const POLYLINE_DIGITS = 6;
const MOST_CHARACTERS_A_POINT = 12;
const WHAT = 'a Valhalla route';

const stepSchema = z.object({
  geometry: z.string().check(z.regex(/^[?-~]+$/)),
  duration: z.number().check(z.gte(0)),
  driving_side: z.optional(z.string()),
  maneuver: z.object({
    type: z.string(),
    instruction: z.string(),
    modifier: z.optional(z.string()),
    exit: z.optional(z.int()),
    bearing_before: z.optional(z.number()),
    bearing_after: z.optional(z.number()),
  }),
});

type Step = z.infer<typeof stepSchema>;

const some = <T>(item: z.ZodMiniType<T>) => z.array(item).check(z.minLength(1));

const answerSchema = z.object({
  routes: some(z.object({ legs: some(z.object({ steps: some(stepSchema) })) })),
});

const BENDS_DEG = new Map([
  ['slight right', 45],
  ['right', 90],
  ['sharp right', 135],
  ['slight left', -45],
  ['left', -90],
  ['sharp left', -135],
]);

/** Any other type, known or not, is drawn and timed as a turn. */
const MANEUVERS = new Map([
  ['depart', 'depart'],
  ['arrive', 'arrive'],
  ['fork', 'fork'],
  ['off ramp', 'fork'],
  ['roundabout', 'roundabout'],
  ['rotary', 'roundabout'],
  ['roundabout turn', 'roundabout'],
  ['exit roundabout', 'roundaboutExit'],
  ['exit rotary', 'roundaboutExit'],
]);

const kindOf = (step: Step | undefined): string =>
  MANEUVERS.get(step?.maneuver.type ?? '') ?? 'turn';

function instructionAt(steps: Step[], index: number, offsetM: number): RouteInstruction {
  const step = steps[index];
  const { instruction, modifier = '', exit } = step.maneuver;
  const leftHandTraffic = step.driving_side === 'left';
  const uTurnDeg = leftHandTraffic ? 180 : -180;
  const plain = {
    offsetM,
    text: instruction,
    maneuver: kindOf(step),
    durationSec: step.duration,
    bendDeg: modifier === 'uturn' ? uTurnDeg : (BENDS_DEG.get(modifier) ?? 0),
    exit,
    leftHandTraffic,
  };
  // A roundabout's two steps share one picture and one exit number.
  const first = plain.maneuver === 'roundaboutExit' ? index - 1 : index;
  const [entry, leaving] = [steps[first], steps[first + 1]];
  if (kindOf(entry) !== 'roundabout' || kindOf(leaving) !== 'roundaboutExit') return plain;
  return {
    ...plain,
    exit: entry.maneuver.exit,
    bendDeg: turnDeg(entry.maneuver.bearing_before ?? 0, leaving.maneuver.bearing_after ?? 0),
  };
}

const tooManyPoints = (): RoutingError =>
  new RoutingError(
    'tooLarge',
    'The route has more than 200,000 points. Choose a place on the way.',
  );

export type RoutePlan = Pick<Route, 'points' | 'instructions' | 'totalM' | 'etaSec'>;

/**
 * Reads Valhalla's OSRM format. The line is joined from the steps' own geometry and measured here,
 * because the distances that the steps state are rounded and drift.
 */
export function readRouteAnswer(answer: unknown): RoutePlan {
  const refusal = routeRefusal(answer);
  if (refusal) throw refusal;
  const steps = checkedAnswer(answerSchema, answer, WHAT).routes[0].legs.flatMap(
    (leg) => leg.steps,
  );
  if (steps.length < 2 || kindOf(steps.at(-1)) !== 'arrive') {
    throw badAnswer(WHAT, 'It does not run from a departure to an arrival.');
  }

  const points: LatLon[] = [];
  let totalM = 0;
  const instructions = steps.map((step, index) => {
    const instruction = instructionAt(steps, index, totalM);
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
    }
    return instruction;
  });
  const etaSec = steps.reduce((sum, step) => sum + step.duration, 0);
  return { points, instructions, totalM, etaSec };
}
