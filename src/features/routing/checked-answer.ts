import type { z } from 'zod/mini';

import { RoutingError } from './routing-error';

export function badAnswer(what: string, detail: string): RoutingError {
  return new RoutingError('badAnswer', `The server’s answer is not ${what}.`, detail);
}

export function checkedAnswer<T>(schema: z.ZodMiniType<T>, answer: unknown, what: string): T {
  const result = schema.safeParse(answer);
  if (result.success) return result.data;
  const field = result.error.issues[0].path.join('.');
  throw badAnswer(what, field ? `“${field}” is missing or wrong.` : 'It is not a JSON object.');
}
