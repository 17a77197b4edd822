import { z } from 'zod/mini';

import { quoted, routeRefusal } from './route-refusal';
import { type RoutingError, unreachable } from './routing-error';

const saidSchema = z.object({ message: z.optional(z.string()), error: z.optional(z.string()) });

function adviceFor(status: number): string {
  if (status === 401 || status === 403) {
    return 'The server does not let this phone in. Ask whoever runs it, or change its address in Settings.';
  }
  if (status === 429 || status >= 500)
    return 'The server is busy or in trouble. Try again in a moment.';
  if (status === 404 || status === 405) {
    return 'The server does not offer this. Check its address in Settings; search may need one of its own.';
  }
  return 'The server did not understand the request. Check its address in Settings.';
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // A proxy refuses with a web page, which holds nothing to pass on.
    return null;
  }
}

/** Why a server gave this status, what to do about it, and the server's own advice if it has any. */
export function serverRefusal(status: number, body: string): RoutingError {
  const answer = jsonIn(body);
  const { message, error } = saidSchema.safeParse(answer).data ?? {};
  const detail = [adviceFor(status), quoted(message ?? error)].filter(Boolean).join(' ');
  return routeRefusal(answer) ?? unreachable(detail, `HTTP ${status}`);
}
