import { z } from 'zod/mini';

import { turnDeg } from '@/utils/geo';

import type { Lane, RouteInstruction } from './routing.types';

const laneSchema = z.object({
  indications: z.array(z.string()),
  valid: z.boolean(),
  valid_indication: z.optional(z.string()),
});

/** One step of Valhalla's OSRM format. Its maneuver is at its start, and at its first intersection. */
export const stepSchema = z.object({
  geometry: z.string().check(z.regex(/^[?-~]+$/)),
  duration: z.number().check(z.gte(0)),
  name: z.optional(z.string()),
  mode: z.optional(z.string()),
  driving_side: z.optional(z.string()),
  intersections: z.optional(z.array(z.unknown())),
  maneuver: z.object({
    type: z.string(),
    instruction: z.string(),
    modifier: z.optional(z.string()),
    exit: z.optional(z.int()),
    bearing_before: z.optional(z.number()),
    bearing_after: z.optional(z.number()),
  }),
});

const junctionSchema = z.object({ lanes: z.array(laneSchema).check(z.minLength(2)) });

export type Step = z.infer<typeof stepSchema>;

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

export const maneuverOf = (step: Step | undefined): string =>
  MANEUVERS.get(step?.maneuver.type ?? '') ?? 'turn';

function bendOf(way: string, leftHandTraffic: boolean): number {
  if (way === 'uturn') return leftHandTraffic ? 180 : -180;
  return BENDS_DEG.get(way) ?? 0;
}

function lanesOf({ intersections, maneuver }: Step, leftHandTraffic: boolean): Lane[] | undefined {
  const lanes = junctionSchema.safeParse(intersections?.[0]).data?.lanes;
  if (!lanes?.some((lane) => lane.valid)) return undefined;
  return lanes.map(({ indications, valid, valid_indication }) => {
    const ways = indications.length > 0 ? indications : ['none'];
    const taken = valid_indication ?? ways.find((way) => way === maneuver.modifier) ?? ways[0];
    return {
      bendsDeg: ways.map((way) => bendOf(way, leftHandTraffic)),
      takeDeg: valid ? bendOf(taken, leftHandTraffic) : undefined,
    };
  });
}

export function instructionAt(steps: Step[], index: number, offsetM: number): RouteInstruction {
  const step = steps[index];
  const { instruction, modifier = '', exit } = step.maneuver;
  const leftHandTraffic = step.driving_side === 'left';
  const plain = {
    offsetM,
    text: instruction,
    maneuver: maneuverOf(step),
    durationSec: step.duration,
    bendDeg: bendOf(modifier, leftHandTraffic),
    exit,
    leftHandTraffic,
    road: step.name || undefined,
    ferry: step.mode === 'ferry' || undefined,
    lanes: lanesOf(step, leftHandTraffic),
  };
  // A roundabout's two steps share one picture and one exit number.
  const first = plain.maneuver === 'roundaboutExit' ? index - 1 : index;
  const [entry, leaving] = [steps[first], steps[first + 1]];
  if (maneuverOf(entry) !== 'roundabout' || maneuverOf(leaving) !== 'roundaboutExit') return plain;
  return {
    ...plain,
    exit: entry.maneuver.exit,
    bendDeg: turnDeg(entry.maneuver.bearing_before ?? 0, leaving.maneuver.bearing_after ?? 0),
  };
}
