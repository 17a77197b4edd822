import cors from '@fastify/cors';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';

import { osrmCode } from '@/features/routing/route-refusal';
import { createSerialQueue } from '@/utils/serial-queue';

import type { Engine } from './valhalla';
import { refusalOf } from './web-guard';
import type { PlaceSearch } from '../src/features/routing/place-search';

const MAX_BODY_BYTES = 16_384;
const MAX_SEARCH_CHARS = 200;
const MAX_WAITING_ROUTES = 32;
const REQUEST_TIMEOUT_MS = 10_000;

const SEARCH_QUERY = {
  type: 'object',
  required: ['q'],
  properties: {
    q: { type: 'string', maxLength: MAX_SEARCH_CHARS },
    limit: { type: 'integer', minimum: 1, maximum: 50, default: 15 },
    lat: { type: 'number', minimum: -90, maximum: 90 },
    lon: { type: 'number', minimum: -180, maximum: 180 },
  },
  dependencies: { lat: ['lon'], lon: ['lat'] },
};
type SearchQuery = { q: string; limit: number; lat?: number; lon?: number };

const ROUTE_BODY = { type: 'object', properties: { format: { enum: ['json', 'osrm'] } } };

/** Valhalla's `POST /route` and Photon's `GET /api`. No request is ever logged. */
export function createHttpApi(
  engine: Engine,
  search: PlaceSearch,
  allowedNames: string[],
): FastifyInstance {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
    routerOptions: { ignoreTrailingSlash: true },
  });

  app.addHook('onRequest', async (request, reply) => {
    const message = refusalOf(request.headers, allowedNames);
    if (message) return reply.code(403).send({ message });
  });
  app.register(cors, { origin: true, methods: ['GET', 'POST'], maxAge: 3600 });

  // Like Valhalla, take the body as JSON whatever its type: `curl -d` calls it a form.
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser('*', { parseAs: 'string' }, app.getDefaultJsonParser('error', 'error'));

  app.setErrorHandler<FastifyError>(({ statusCode = 500, message }, request, reply) => {
    if (statusCode >= 500) console.error(`${request.routeOptions.url} failed: ${message}`);
    return reply.code(statusCode).send({ message });
  });
  app.setNotFoundHandler((_, reply) =>
    reply.code(404).send({ message: 'This server answers POST /route and GET /api.' }),
  );

  app.get<{ Querystring: SearchQuery }>(
    '/api',
    { schema: { querystring: SEARCH_QUERY } },
    ({ query: { q, limit, lat, lon } }) =>
      search(q, { limit, near: lat === undefined ? undefined : { lat, lon: lon! } }),
  );

  // One engine object serves one request at a time.
  const inTurn = createSerialQueue();
  let waiting = 0;
  app.post<{ Body: { format?: string } }>(
    '/route',
    { schema: { body: ROUTE_BODY } },
    async ({ body }, reply) => {
      if (waiting === MAX_WAITING_ROUTES) {
        return reply.code(503).send({ message: 'Too many routes are waiting. Try again shortly.' });
      }
      waiting++;
      try {
        return await inTurn(() => engine.route(body));
      } catch (error) {
        const { code, message } = error as { code: unknown; message: string };
        if (typeof code !== 'number') throw error;
        return reply
          .code(400)
          .send(
            body.format === 'osrm'
              ? { code: osrmCode(code), message }
              : { error_code: code, error: message, status_code: 400, status: 'Bad Request' },
          );
      } finally {
        waiting--;
      }
    },
  );

  return app;
}
