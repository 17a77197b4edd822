import { reasonOf } from '@/utils/errors';
import type { Message } from '@/utils/notices';

import { hasFault, RoutingError } from './routing-error';
import type { RoutingService } from './routing.types';

/** In the open sea, so the test gives away no position. "No road" is a working engine's answer. */
const NOWHERE = { name: '', address: '', lat: 0, lon: 0 };

function verdict(subject: string, result: PromiseSettledResult<unknown>): Message {
  if (result.status === 'fulfilled' || hasFault(result.reason, 'noRoad')) {
    return { tone: 'success', text: `${subject} works.` };
  }
  const { reason } = result;
  const why = hasFault(reason, 'unreachable', 'noServer') ? '' : reasonOf(reason);
  const detail = reason instanceof RoutingError ? reason.detail : '';
  return {
    tone: 'error',
    text: [`${subject} failed.`, why, detail].filter(Boolean).join(' '),
    cause: reason.cause,
  };
}

/** Tries both endpoints, and gives a verdict on each. */
export async function testConnection(routing: RoutingService): Promise<Message[]> {
  const [route, search] = await Promise.allSettled([
    routing.route(NOWHERE, NOWHERE),
    routing.search('station'),
  ]);
  return [verdict('Routing', route), verdict('Search', search)];
}
