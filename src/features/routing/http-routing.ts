import axios, { type AxiosRequestConfig } from 'axios';

import type { Core } from '@/features/core';
import { messageOf } from '@/utils/errors';

import { guardedFetch } from './guarded-fetch';
import { readPlaceAnswer } from './place-answer';
import { routeRefusal } from './route-refusal';
import { noServer, RoutingError, unreachable } from './routing-error';
import type { RoutingService } from './routing.types';
import { readServerAddress } from './server-address';
import type { Servers } from './servers';
import { createValhallaRouter } from './valhalla-router';

const TIMEOUT_SEC = 8;
const MAX_RESULTS = 12;
/** Search only ranks by nearness, so it is told the position to about a kilometre. */
const NEAR_DIGITS = 2;

const TRANSPORT: AxiosRequestConfig = { adapter: 'fetch', env: { fetch: guardedFetch } };

function baseUrl(typed: string): string {
  const { url, problem } = readServerAddress(typed);
  if (url) return url;
  throw noServer(problem);
}

/** Valhalla's `POST /route` and Photon's `GET /api`, on the servers that `servers` names. */
export function createHttpRouting(
  { clock, newId }: Pick<Core, 'clock' | 'newId'>,
  servers: () => Servers,
): RoutingService {
  async function ask(request: AxiosRequestConfig, signal?: AbortSignal): Promise<unknown> {
    const controller = new AbortController();
    let timedOut = false;
    signal?.addEventListener('abort', () => controller.abort());
    const cancelTimer = clock.after(TIMEOUT_SEC, () => {
      timedOut = true;
      controller.abort();
    });
    const { status, data } = await axios
      .request({ ...request, ...TRANSPORT, signal: controller.signal, validateStatus: null })
      .catch((error) => {
        if (timedOut) throw unreachable(`The server did not answer within ${TIMEOUT_SEC} s.`);
        if (error.cause instanceof RoutingError) throw error.cause;
        throw unreachable(`The server could not be reached (${messageOf(error)}).`);
      })
      .finally(cancelTimer);
    if (status === 200) return data;
    throw routeRefusal(data) ?? unreachable(`The server refused with HTTP ${status}.`);
  }

  return {
    async search(text, { near, signal } = {}) {
      const { routingUrl, searchUrl } = servers();
      const params = {
        q: text,
        limit: MAX_RESULTS,
        lat: near?.lat.toFixed(NEAR_DIGITS),
        lon: near?.lon.toFixed(NEAR_DIGITS),
      };
      const url = `${baseUrl(searchUrl || routingUrl)}/api`;
      return readPlaceAnswer(await ask({ url, params }, signal));
    },

    route: createValhallaRouter({ newId }, async (data) =>
      JSON.stringify(
        await ask({
          method: 'POST',
          url: `${baseUrl(servers().routingUrl)}/route`,
          // Valhalla reads any body as JSON, and a browser sends plain text without a preflight.
          headers: { 'Content-Type': 'text/plain' },
          data,
        }),
      ),
    ),
  };
}
