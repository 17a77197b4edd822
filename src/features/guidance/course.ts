import type { RoutePlan } from '@/features/routing/route-answer';
import type { RouteInstruction } from '@/features/routing/routing.types';

import { indexAt, measureLine, type RouteLine } from './route-line';

/** A turn this soon after another is announced with it. */
const CLOSE_SEC = 12;
const CLOSE_M = 80;

/** A route prepared for following. */
export type Course = RouteLine & {
  instructions: RouteInstruction[];
  instructionOffsetsM: number[];
  /** The engine's driving time from each instruction to the end. */
  remainingSec: number[];
};

export function courseOf({ points, instructions, totalM, etaSec }: RoutePlan): Course {
  const remainingSec = instructions.map(() => 0);
  for (let i = instructions.length - 2; i >= 0; i--) {
    const share = (instructions[i + 1].offsetM - instructions[i].offsetM) / (totalM || 1);
    remainingSec[i] = remainingSec[i + 1] + (instructions[i].durationSec ?? etaSec * share);
  }
  const instructionOffsetsM = instructions.map((instruction) => instruction.offsetM);
  return { ...measureLine(points), instructions, instructionOffsetsM, remainingSec };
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
