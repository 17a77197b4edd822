import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { MUSEUM } from '#test/fixed-routing';
import { madeUpAnswer, TWO_TURNS } from '#test/guided-drive';
import { createManualClock } from '@/dev/virtual/manual-clock';

import { testConnection } from './connection-test';
import { createHttpRouting } from './http-routing';

const OFFLINE = 'Navigation needs a connection; recording continues.';
const HERE = { lat: 47.123456, lon: 9.543219 };

let server, url, requests, answer, clock, servers, routing;

const json =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status).end(JSON.stringify(body));

const feature = (properties, coordinates = [9.5, 47.1]) => ({
  geometry: { coordinates },
  properties,
});

beforeEach(async () => {
  requests = [];
  server = createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await text(request) });
    answer(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}`;
  clock = createManualClock();
  servers = { routingUrl: url, searchUrl: '' };
  routing = createHttpRouting({ clock, newId: () => 'id' }, () => servers);
});

afterEach(() => server.close().closeAllConnections());

test('a route is asked for in Valhalla’s terms, with a whole heading', async () => {
  answer = json(madeUpAnswer(TWO_TURNS));
  const route = await routing.route({ ...HERE, headingDeg: 359.7 }, MUSEUM);
  expect(requests).toMatchObject([{ method: 'POST', url: '/route' }]);
  expect(JSON.parse(requests[0].body)).toMatchObject({
    locations: [
      { ...HERE, heading: 0 },
      { lat: MUSEUM.lat, lon: MUSEUM.lon },
    ],
    costing: 'auto',
    format: 'osrm',
  });
  expect(route).toMatchObject({ id: 'id', destName: 'Museum', etaSec: expect.closeTo(150, 0) });
  expect(
    route.instructions.map(({ offsetM, maneuver }) => [Math.round(offsetM), maneuver]),
  ).toEqual([
    [0, 'depart'],
    [600, 'turn'],
    [1200, 'turn'],
    [1800, 'arrive'],
  ]);
});

test('a search goes to its own server, with the text as typed and a rough position', async () => {
  answer = json({ features: [] });
  servers.searchUrl = `${url}/photon`;
  const typed = 'Café "A&B" #1 OR 50%+*';
  await routing.search(typed, { near: HERE });
  const sent = new URL(requests[0].url, url);
  expect(sent.pathname).toBe('/photon/api');
  expect(Object.fromEntries(sent.searchParams)).toEqual({
    q: typed,
    limit: '12',
    lat: '47.12',
    lon: '9.54',
  });
});

test('results get a name and an address line, and near-duplicates are merged', async () => {
  const town = { city: 'Vaduz', postcode: '9490' };
  answer = json({
    features: [
      feature({ name: 'Museum', street: 'Städtle', housenumber: '32', ...town }),
      feature({ street: 'Main Street', housenumber: '7', city: 'Leeds', countrycode: 'GB' }),
      feature({ name: 'Au', ...town }),
      feature({ name: 'Au', ...town }, [9.501, 47.1]),
      feature({ name: 'Vaduz', city: 'Vaduz', country: 'Liechtenstein' }),
    ],
  });
  expect((await routing.search('a')).map(({ name, address }) => [name, address])).toEqual([
    ['Museum', 'Städtle 32, 9490 Vaduz'],
    ['7 Main Street', 'Leeds'],
    ['Au', '9490 Vaduz'],
    ['Vaduz', 'Liechtenstein'],
  ]);
});

test('a silent server is given up after 8 s', async () => {
  const asked = new Promise((resolve) => (answer = resolve));
  const failed = jest.fn();
  const search = routing.search('a').catch(failed);
  await asked;
  await clock.advance(7.9);
  expect(failed).not.toHaveBeenCalled();
  await clock.advance(0.1);
  await search;
  expect(failed.mock.calls[0][0]).toMatchObject({
    message: OFFLINE,
    detail: expect.stringContaining('8 s'),
  });
});

test('so is a body that never ends and cannot be aborted, as on iOS', async () => {
  const headersOnly = async () => new Response(new ReadableStream());
  const fetch = jest.spyOn(globalThis, 'fetch').mockImplementation(headersOnly);
  const failure = expect(routing.route(HERE, MUSEUM)).rejects.toMatchObject({
    fault: 'unreachable',
  });
  await clock.advance(0);
  await clock.advance(8);
  await failure;
  expect(fetch).toHaveBeenCalledTimes(1);
  fetch.mockRestore();
});

test.each([
  [
    json({ message: 'Start it with --allow x' }, 403),
    /Ask whoever runs it.*“Start it with --allow x”$/,
  ],
  [(response) => response.writeHead(502).end('<html>'), /Try again in a moment\.$/],
  [json({ code: 'NoSegment', message: 'Use --country.' }, 400), /“Use --country.”/],
  [(response) => response.destroy(), /Check the phone’s connection/],
])('trouble says what to do, in the server’s words too: %#', async (respond, advice) => {
  answer = respond;
  await expect(routing.route(HERE, MUSEUM)).rejects.toMatchObject({
    detail: expect.stringMatching(advice),
  });
});

test('lanes are read where the engine gives them', async () => {
  const lanes = [
    { indications: ['left', 'straight'], valid: false },
    { indications: ['straight', 'right'], valid: true, valid_indication: 'right' },
  ];
  answer = json(madeUpAnswer([TWO_TURNS[0], { ...TWO_TURNS[1], lanes }, TWO_TURNS[2]]));
  expect((await routing.route(HERE, MUSEUM)).instructions.map((each) => each.lanes)).toEqual([
    undefined,
    [{ bendsDeg: [-90, 0] }, { bendsDeg: [0, 90], takeDeg: 90 }],
    undefined,
    undefined,
  ]);
});

test('a search that is given up closes its connection', async () => {
  const controller = new AbortController();
  const asked = new Promise((resolve) => (answer = resolve));
  const search = expect(routing.search('a', { signal: controller.signal })).rejects.toThrow();
  const closed = once(await asked, 'close');
  controller.abort();
  await Promise.all([search, closed]);
});

const withSteps = (change) => {
  const body = madeUpAnswer(TWO_TURNS);
  change(body.routes[0].legs[0].steps);
  return json(body);
};

test.each([
  ['a broken connection', (response) => response.destroy(), OFFLINE],
  ['a refusal', json({}, 503), OFFLINE],
  ['no route', json({ code: 'NoRoute' }, 400), 'No road leads there.'],
  ['no road', json({ code: 'NoSegment' }, 400), 'has no road at that place'],
  ['too long a way', json({ code: 'DistanceExceeded' }, 400), 'too far away'],
  ['a hotspot’s login page', (response) => response.end('<html>'), 'not a Valhalla route'],
  ['an empty answer', json({ code: 'Ok', routes: [] }), 'not a Valhalla route'],
  ['a damaged line', withSteps((steps) => (steps[1].geometry = '1 2')), 'not a Valhalla route'],
  [
    'a line off the globe',
    withSteps((steps) => (steps[1].geometry = '~~~~~~A?')),
    'not a Valhalla route',
  ],
  ['no arrival', withSteps((steps) => steps.pop()), 'not a Valhalla route'],
  [
    'too many points',
    withSteps((steps) => (steps[1].geometry += 'AA'.repeat(200_000))),
    '200,000 points',
  ],
  [
    'a line too long to be worth decoding',
    withSteps((steps) => (steps[1].geometry += '??'.repeat(2_000_000))),
    '200,000 points',
  ],
])('%s gets its message', async (_, respond, message) => {
  answer = respond;
  await expect(routing.route(HERE, MUSEUM)).rejects.toThrow(message);
});

test.each([302, 307])('a redirect (%i) is not followed with the position', async (status) => {
  answer = (response, request) =>
    response.writeHead(status, { location: `/elsewhere${request.url}` }).end();
  const refusal = { message: OFFLINE, detail: expect.stringContaining('redirects') };
  await expect(routing.route(HERE, MUSEUM)).rejects.toMatchObject(refusal);
  await expect(routing.search('a', { near: HERE })).rejects.toMatchObject(refusal);
  expect(requests).toHaveLength(2);
});

test.each([
  ['states its size', { 'content-length': 20_000_001 }, 1],
  ['does not', {}, 20_000_001],
])('too large an answer that %s is cut off before its end', async (_, headers, bytes) => {
  const closed = new Promise((resolve) => {
    answer = (response) =>
      response.on('close', resolve).writeHead(200, headers).write(Buffer.alloc(bytes, ' '));
  });
  await expect(routing.route(HERE, MUSEUM)).rejects.toThrow('over 20 MB');
  await closed;
});

test('a maneuver of an unknown type is taken for a turn', async () => {
  answer = withSteps((steps) => (steps[1].maneuver.type = 'constructor'));
  const { instructions } = await routing.route(HERE, MUSEUM);
  expect(instructions[1]).toMatchObject({ maneuver: 'turn', bendDeg: 90 });
});

test('without a server, nothing is sent', async () => {
  servers.routingUrl = '';
  await expect(routing.search('a')).rejects.toMatchObject({ fault: 'noServer', message: OFFLINE });
  expect(requests).toEqual([]);
});

test('the connection test judges each endpoint, and sends no position', async () => {
  answer = (response, { method }) =>
    (method === 'POST' ? json({ code: 'NoSegment' }, 400) : json({}, 404))(response);
  expect(await testConnection(routing)).toEqual([
    { tone: 'success', text: 'Routing works.' },
    {
      tone: 'error',
      text: expect.stringMatching(/^Search failed.*Check its address/),
      cause: 'HTTP 404',
    },
  ]);
  expect(requests.find((request) => request.method === 'GET').url).not.toContain('lat');
  expect(requests.find((request) => request.method === 'POST').body).toContain(
    '[{"lat":0,"lon":0}',
  );
});
