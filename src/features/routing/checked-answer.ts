import type { z } from 'zod/mini';

import type { Pausable } from '@/utils/pacing';

import { RoutingError } from './routing-error';
import { parseInSlices } from './sliced-json';

export function badAnswer(what: string, cause: unknown): RoutingError {
  const detail =
    'Its address may belong to something else, or this Wi-Fi may want a sign-in first.';
  return new RoutingError('badAnswer', `The server’s answer is not ${what}.`, detail, cause);
}

export function checkedAnswer<T>(schema: z.ZodMiniType<T>, answer: unknown, what: string): T {
  const result = schema.safeParse(answer);
  if (result.success) return result.data;
  const field = result.error.issues[0].path.join('.');
  throw badAnswer(what, field ? `“${field}” is missing or wrong.` : 'It is not a JSON object.');
}

/** Text that is no JSON is a wrong answer like any other. */
export function* answerIn(text: string, what: string, sliceDepth: number): Pausable<unknown> {
  try {
    return yield* parseInSlices(text, sliceDepth);
  } catch (error) {
    throw badAnswer(what, error);
  }
}
