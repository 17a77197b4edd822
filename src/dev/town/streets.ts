import { curve, type Point, type Pose, turned } from './plane';
import { type Junction, JUNCTIONS, type Setting, type Spot, STREETS } from './town';

export const LANE_WIDTH_M = 3.5;
/** Lanes and markings end this far short of a junction's centre. */
export const JUNCTION_REACH_M = 10;
/** Far enough past a junction for the sign to be seen head-on. */
export const SIGN_AT_M = 60;

/** One street, in one direction, from a junction to the next. */
export type Leg = {
  name: string;
  limitKmh: number;
  setting: Setting;
  from: Junction;
  to: Junction;
  /** The middle of the road, a pose a metre. */
  line: Pose[];
};

const pointOf = ([x, y]: Spot): Point => ({ x, y });

/** Each street once. */
export const ROADS: Leg[] = STREETS.map(([name, limitKmh, setting, from, first, second, to]) => ({
  name,
  limitKmh,
  setting,
  from,
  to,
  line: curve(pointOf(JUNCTIONS[from]), pointOf(first), pointOf(second), pointOf(JUNCTIONS[to])),
}));

export const LEGS: Leg[] = ROADS.flatMap((road) => {
  if (road.setting === 'ring') return [road];
  const line = road.line.map((pose) => turned(pose, Math.PI)).reverse();
  return [road, { ...road, from: road.to, to: road.from, line }];
});

export function legBetween(from: Junction, to: Junction): Leg {
  const leg = LEGS.find((candidate) => candidate.from === from && candidate.to === to);
  if (!leg) throw new Error(`No street leads from ${from} to ${to}.`);
  return leg;
}

export function legsThrough(junctions: Junction[]): Leg[] {
  return junctions.slice(1).map((to, index) => legBetween(junctions[index], to));
}

/** Where a car can go on to, without turning round. */
export function legsAfter(leg: Leg): Leg[] {
  return LEGS.filter((next) => next.from === leg.to && next.to !== leg.from);
}

/** The line's poses at most `stepM` apart, ends included. */
export function coarseLine({ line }: Leg, stepM: number): Pose[] {
  const pieces = Math.ceil((line.length - 1) / stepM);
  return Array.from(
    { length: pieces + 1 },
    (_, piece) => line[Math.round((piece / pieces) * (line.length - 1))],
  );
}
