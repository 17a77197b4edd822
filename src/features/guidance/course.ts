import type { Route, RouteInstruction } from '@/features/routing/routing.types';
import { haversineM, type LatLon } from '@/utils/geo';
import type { Pausable } from '@/utils/pacing';

import { indexAt, measureLine, type RouteLine } from './route-line';

/** A turn this soon after another is announced with it. */
const CLOSE_SEC = 12;
const CLOSE_M = 80;

/** A stretch by ferry. */
export type Crossing = { fromM: number; toM: number; sec: number };

/** A route prepared for following. */
export type Course = RouteLine & {
  instructions: RouteInstruction[];
  instructionOffsetsM: number[];
  /** The engine's driving time from each instruction to the end. */
  remainingSec: number[];
  crossings: Crossing[];
  /** The place that was asked for, and its distance from the end of the line. */
  pin: LatLon;
  shortM: number;
  destName: string;
};

export function* courseOf(route: Omit<Route, 'id'>): Pausable<Course> {
  const { points, instructions, totalM, etaSec, destName } = route;
  const remainingSec = instructions.map(() => 0);
  const crossings: Crossing[] = [];
  for (let i = instructions.length - 2; i >= 0; i--) {
    const [fromM, toM] = [instructions[i].offsetM, instructions[i + 1].offsetM];
    const sec = instructions[i].durationSec ?? (etaSec * (toM - fromM)) / (totalM || 1);
    remainingSec[i] = remainingSec[i + 1] + sec;
    if (instructions[i].ferry) crossings.push({ fromM, toM, sec });
  }
  const pin = { lat: route.destLat, lon: route.destLon };
  return {
    ...(yield* measureLine(points)),
    instructions,
    instructionOffsetsM: instructions.map((instruction) => instruction.offsetM),
    remainingSec,
    crossings,
    pin,
    shortM: haversineM(points[points.length - 1], pin),
    destName,
  };
}

/** The index of the first maneuver that has not been passed. The arrival is never passed. */
export function upcomingIndex(course: Course, progressM: number): number {
  const passed = indexAt(course.instructionOffsetsM, progressM);
  return Math.min(passed + 1, course.instructions.length - 1);
}

/** The maneuver after `index`, when it follows closely. A roundabout counts from its exit. */
export function closeFollower(course: Course, index: number, speedMps: number): number | null {
  const { instructions } = course;
  const leaves =
    instructions[index].maneuver === 'roundabout' &&
    instructions[index + 1].maneuver === 'roundaboutExit';
  const from = leaves ? index + 1 : index;
  if (from + 1 >= instructions.length) return null;
  const gapM = instructions[from + 1].offsetM - instructions[from].offsetM;
  return gapM <= Math.max(CLOSE_M, CLOSE_SEC * speedMps) ? from + 1 : null;
}

export function secondsLeft(course: Course, progressM: number): number {
  const next = upcomingIndex(course, progressM);
  const { instructionOffsetsM: offsetsM, remainingSec } = course;
  const share =
    Math.max(0, offsetsM[next] - progressM) / (offsetsM[next] - offsetsM[next - 1] || 1);
  return remainingSec[next] + share * (remainingSec[next - 1] - remainingSec[next]);
}
