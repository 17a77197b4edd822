import axios from 'axios';

import { createHttpApi } from './http-api';

let app;
afterEach(() => app.close());

async function setUp(route = async () => ({ code: 'Ok' })) {
  const engine = { route: jest.fn(route) };
  app = createHttpApi(engine, async () => ({ features: [] }), ['maps.example.org']);
  const baseURL = await app.listen({ host: '127.0.0.1', port: 0 });
  const http = axios.create({ baseURL, adapter: 'http', proxy: false, validateStatus: null });
  const post = (headers = {}, body = { format: 'osrm' }) => http.post('/route', body, { headers });
  return { http, engine, post };
}

test.each([
  { host: '192.168.1.20:8002' },
  { host: '[fd00::1]:8002' },
  { host: 'laptop.local:8002' },
  { host: 'maps.example.org' },
  { host: '127.0.0.1:8002', origin: 'http://localhost:8081' },
  { host: '192.168.1.20:8002', origin: 'http://192.168.1.20:8081' },
  { host: '127.0.0.1:8002', origin: 'https://maps.example.org' },
])('answers a phone and the owner’s pages: %j', async (headers) => {
  const answer = await (await setUp()).post(headers);
  expect(answer.data).toEqual({ code: 'Ok' });
  expect(answer.headers['access-control-allow-origin']).toBe(headers.origin);
});

test.each([
  { host: '127.0.0.1:8002', origin: 'https://stray.example' },
  { host: '127.0.0.1:8002', origin: 'http://127.0.0.1.stray.example' },
  { host: '127.0.0.1:8002', origin: 'null' },
  { host: 'stray.example:8002' },
])('does no work for a stray page: %j', async (headers) => {
  const { post, engine } = await setUp();
  const answer = await post(headers);
  expect(answer.status).toBe(403);
  expect(answer.headers['access-control-allow-origin']).toBeUndefined();
  expect(engine.route).not.toHaveBeenCalled();
});

test('lets a browser ask before it posts', async () => {
  const answer = await (
    await setUp()
  ).http({
    method: 'OPTIONS',
    url: '/route',
    headers: {
      origin: 'http://127.0.0.1:8090',
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'content-type',
    },
  });
  expect(answer.status).toBe(204);
  expect(answer.headers['access-control-allow-headers']).toBe('content-type');
});

test('refuses a large or malformed body before the engine sees it', async () => {
  const { post, engine } = await setUp();
  expect((await post({}, { padding: 'x'.repeat(20_000) })).status).toBe(413);
  expect((await post({ 'content-type': 'text/plain' }, '{')).status).toBe(400);
  expect((await post({}, { format: 'pbf' })).status).toBe(400);
  expect(engine.route).not.toHaveBeenCalled();
});

test.each([
  ['/api', "required property 'q'"],
  [`/api?q=${'x'.repeat(201)}`, '200 characters'],
  ['/api?q=x&lat=91&lon=0', 'lat must be <= 90'],
  ['/api?q=x&lat=47', 'property lon'],
])('says what is wrong with %s', async (url, cause) => {
  const answer = await (await setUp()).http(url);
  expect(answer.status).toBe(400);
  expect(answer.data.message).toContain(cause);
});

test('routes one at a time, and turns away a flood', async () => {
  let running = 0;
  let mostAtOnce = 0;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const { post } = await setUp(async () => {
    mostAtOnce = Math.max(mostAtOnce, ++running);
    await held;
    running--;
    return {};
  });
  const answers = Array.from({ length: 33 }, () => post());
  expect((await Promise.race(answers)).status).toBe(503);
  release();
  expect((await Promise.all(answers)).filter((one) => one.status === 200)).toHaveLength(32);
  expect(mostAtOnce).toBe(1);
});
