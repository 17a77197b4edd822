import { cpSync } from 'node:fs';

import { regionRig } from '#test/region-rig';
import { inTown } from '#test/regions';
import { noServer, OFFLINE_MESSAGE, unreachable } from '@/features/routing/routing-error';
import { systemClock } from '@/utils/clock';

import { createRegionRouting } from './region-routing';

const HOME = inTown(100, 183);
const CAPE = { name: 'Cape', ...inTown(1490, 300) };
const PARIS = { name: 'Paris', address: '', lat: 48.85, lon: 2.35 };
/** In one of the region's cells, but far from its roads. */
const OFFSHORE = { name: 'Offshore', ...inTown(2500, 300) };

function routingOf(rig, { answer = () => Promise.reject(noServer()), foreground = true } = {}) {
  const server = { search: jest.fn(answer), route: jest.fn(answer) };
  const needs = { clock: systemClock, newId: () => 'id', regions: rig.regions, server };
  return { ...createRegionRouting({ ...needs, foreground: { get: () => foreground } }), server };
}

async function withTown(options) {
  const rig = await regionRig(options);
  await rig.install();
  return rig;
}

test('inside a region, search and routes need no server and tell it nothing', async () => {
  const { search, route, answersOffline, server } = routingOf(await withTown());
  const [place] = await search('harbor museum', { near: HOME });
  expect(place.name).toBe('Harbour Museum');
  expect(answersOffline(HOME, place)).toBe(true);
  const { instructions } = await route({ ...HOME, headingDeg: 90 }, place);
  expect(instructions.map(({ text }) => text).join()).toMatch(/Market Circle.*Harbour Road/);
  expect([server.search.mock.calls, server.route.mock.calls]).toEqual([[], []]);
});

test('inside a region, a search that finds nothing has no word of being offline', async () => {
  const { search } = routingOf(await withTown(), { answer: () => Promise.reject(unreachable('')) });
  expect(await search('eiffel tower', { near: HOME })).toEqual([]);
});

test('what the regions lack comes from the server', async () => {
  const rig = await withTown();
  const { search } = routingOf(rig, { answer: async () => [PARIS] });
  expect(await search('eiffel tower', { near: HOME })).toEqual([PARIS]);
  expect(await search('library', { near: PARIS })).toMatchObject([{ name: 'Library' }, PARIS]);
  const { route, answersOffline } = routingOf(rig, { answer: async () => 'the server’s' });
  expect([answersOffline(HOME, PARIS), await route(HOME, PARIS)]).toEqual([false, 'the server’s']);
});

test('acceptance 11 holds outside every region', async () => {
  const { search, route } = routingOf(await withTown());
  const offline = {
    message: OFFLINE_MESSAGE,
    detail: expect.stringContaining('outside your regions'),
  };
  await expect(search('eiffel tower', { near: PARIS })).rejects.toMatchObject(offline);
  await expect(route(HOME, PARIS)).rejects.toMatchObject(offline);
});

test('a route that the region cannot finish goes to the server, but never in the background', async () => {
  const rig = await withTown();
  const answer = async () => 'the server’s';
  expect(await routingOf(rig, { answer }).route(HOME, OFFSHORE)).toBe('the server’s');
  const behind = routingOf(rig, { answer, foreground: false });
  expect(await behind.route(HOME, OFFSHORE)).toMatchObject({ destName: 'Offshore' });
  expect(behind.server.route).not.toHaveBeenCalled();
});

test('without the engine, the app says that it needs a server', async () => {
  const { search, answersOffline } = routingOf(await withTown({ engine: null }));
  expect(answersOffline(HOME, CAPE)).toBe(false);
  await expect(search('library', { near: HOME })).rejects.toMatchObject({
    detail: expect.stringContaining('needs a routing server'),
  });
});

test('an engine that ended the app is not asked again until the driver says so', async () => {
  const [rig, next] = [await withTown(), await regionRig()];
  const { route } = rig.device.engine;
  rig.device.engine.route = (...args) => {
    cpSync(rig.root, next.root, { recursive: true });
    return route(...args);
  };
  await routingOf(rig).route(HOME, CAPE);
  expect((await rig.launch()).regions.installed.get()).toMatchObject([{ routesOff: false }]);

  await next.launch();
  expect(next.notices.standing.get()[0].text).toContain('directions from Larkmoor are off');
  await next.launch();
  expect(next.notices.standing.get()).toEqual([]);
  expect(routingOf(next).answersOffline(HOME, CAPE)).toBe(false);
  await next.regions.turnRoutesOn(next.regions.installed.get()[0]);
  expect((await routingOf(await next.launch()).route(HOME, CAPE)).totalM).toBeGreaterThan(1400);
});

test('an engine that fails gives a plain error', async () => {
  const rig = await withTown();
  rig.device.engine.route = () => Promise.reject(new Error('std::bad_alloc'));
  await expect(routingOf(rig).route(HOME, CAPE)).rejects.toThrow(
    'Larkmoor could not plan a route.',
  );
});
