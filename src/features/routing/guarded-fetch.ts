import { BYTES_PER_MB } from '@/utils/units';

import { MAX_ANSWER_MB } from './route-answer';
import { RoutingError, unreachable } from './routing-error';

const REDIRECTS = [301, 302, 303, 307, 308];

function checkSize(bytes: number): void {
  if (bytes > MAX_ANSWER_MB * BYTES_PER_MB) {
    throw new RoutingError(
      'tooLarge',
      `The server’s answer is over ${MAX_ANSWER_MB} MB. Choose a place on the way.`,
    );
  }
}

async function textOf(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let bytes = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    checkSize((bytes += part.value.length));
    text += decoder.decode(part.value, { stream: true });
  }
  return text + decoder.decode();
}

/**
 * A fetch for axios that follows no redirect, which would carry the position to another server, and
 * stops reading at the size limit. On a phone, axios's XMLHttpRequest follows every redirect, and
 * its own fetch measures an answer only once it has all of it.
 */
export async function guardedFetch(
  request: string | URL | Request,
  options?: RequestInit,
): Promise<Response> {
  const connection = new AbortController();
  if (request instanceof Request)
    request.signal.addEventListener('abort', () => connection.abort());
  try {
    const { type, status, headers, body } = await fetch(request, {
      ...options,
      redirect: 'manual',
      signal: connection.signal,
    });
    if (type === 'opaqueredirect' || REDIRECTS.includes(status)) {
      throw unreachable('The server redirects elsewhere. Enter the final address in Settings.');
    }
    checkSize(Number(headers.get('content-length')));
    return new Response((body && (await textOf(body))) || null, { status });
  } catch (error) {
    connection.abort();
    throw error;
  }
}
