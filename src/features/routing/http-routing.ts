import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { Core } from '@/features/core';
import { paced } from '@/utils/pacing';

import { answerIn } from './checked-answer';
import { guardedFetch } from './guarded-fetch';
import { PLACE_ANSWER, readPlaceAnswer } from './place-answer';
import { noServer, RoutingError, unreachable } from './routing-error';
import type { RoutingService } from './routing.types';
import { readServerAddress } from './server-address';
import { serverRefusal } from './server-refusal';
import type { Servers } from './servers';
import { createValhallaRouter } from './valhalla-router';

const TIMEOUT_SEC = 8;
const MAX_RESULTS = 12;
/** Search only ranks by nearness, so it is told the position to about a kilometre. */
const NEAR_DIGITS = 2;

const TRANSPORT: AxiosRequestConfig = {
  adapter: 'fetch',
  env: { fetch: guardedFetch },
  responseType: 'text',
  validateStatus: null,
};

const NO_ANSWER =
  'Check the phone’s connection, that the server is running, and its address in Settings.';
/** A result lies within the answer. */
const RESULT_DEPTH = 2;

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
  async function ask(request: AxiosRequestConfig, signal?: AbortSignal): Promise<string> {
    const controller = new AbortController();
    signal?.addEventListener('abort', () => controller.abort());
    const { status, data } = await new Promise<AxiosResponse<string>>((resolve, reject) => {
      // Aborting is not enough: on iOS, a body that was cut off after its headers never ends.
      const cancelTimer = clock.after(TIMEOUT_SEC, () => {
        reject(unreachable(`The server did not answer within ${TIMEOUT_SEC} s. ${NO_ANSWER}`));
        controller.abort();
      });
      axios
        .request<string>({ ...request, ...TRANSPORT, signal: controller.signal })
        .then(resolve, (error) =>
          reject(
            error.cause instanceof RoutingError
              ? error.cause
              : unreachable(`The server could not be reached. ${NO_ANSWER}`, error),
          ),
        )
        .finally(cancelTimer);
    });
    if (status === 200) return data;
    throw serverRefusal(status, data);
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
      const answer = await ask({ url, params }, signal);
      return readPlaceAnswer(await paced(answerIn(answer, PLACE_ANSWER, RESULT_DEPTH)));
    },

    route: createValhallaRouter({ newId }, async (data) =>
      ask({
        method: 'POST',
        url: `${baseUrl(servers().routingUrl)}/route`,
        // Valhalla reads any body as JSON, and a browser sends plain text without a preflight.
        headers: { 'Content-Type': 'text/plain' },
        data,
      }),
    ),
  };
}
