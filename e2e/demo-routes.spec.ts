import { expect, test } from '@playwright/test';

import { createCar, STEP_SEC } from '@/dev/drive/car';
import { followRoutes } from '@/dev/drive/chauffeur';
import { roundThrough } from '@/dev/drive/itinerary';
import { createSensors } from '@/dev/drive/sensors';
import { apartM, toPoint } from '@/dev/town/plane';
import { LANDMARKS } from '@/dev/town/town';
import { startRig } from '@/dev/virtual/rig';
import { createGuidance } from '@/features/guidance/guidance';
import { createHttpRouting } from '@/features/routing/http-routing';
import { systemClock } from '@/utils/clock';
import { createObservable } from '@/utils/observable';

import { launchRouting } from '../routing-server/launch';
import { writeTownMap } from '../scripts/demo/town-map';

// The simulated car, the app's guidance and the real engine, on a virtual clock and without a page.

let server;
test.beforeAll(async () => {
  server = await launchRouting(await writeTownMap(), '--country', 'DE');
});
test.afterAll(() => server.stop());

async function setUp() {
  const car = createCar(roundThrough(), { atM: 10, speedMps: 0 });
  const sensors = createSensors(car, 1);
  const { core, clock } = await startRig({ devices: () => ({ location: sensors.location }) });
  const http = createHttpRouting({ ...core, clock: systemClock }, () => ({
    routingUrl: server.url,
    searchUrl: '',
  }));
  const requests = [];
  const guidance = await createGuidance({
    ...core,
    routing: { ...http, route: (...args) => (requests[requests.length] = http.route(...args)) },
    speech: { say: async () => {}, stop: async () => {} },
    online: createObservable(true),
  });
  core.telemetry.hold('display');
  followRoutes(car, guidance.route);

  async function driveSecond() {
    await clock.advance(1);
    for (let step = 0; step < 1 / STEP_SEC; step++) sensors.step(clock.nowSec());
    await requests.at(-1);
  }
  await driveSecond();

  /** Resolves to the number of routes that it took. */
  async function driveTo(name, onceUnderWay) {
    const before = requests.length;
    const [place] = await guidance.search(name);
    expect(place.name).toBe(name);
    await guidance.goTo(place);
    onceUnderWay?.();
    for (let sec = 0; sec < 600 && !car.state().parked; sec++) await driveSecond();
    await driveSecond();
    await driveSecond();
    expect(guidance.directions.get().status, name).toBe('arrived');
    expect(apartM(car.scene().pose, toPoint(place)), name).toBeLessThan(20);
    return requests.length - before;
  }
  return { car, guidance, driveTo };
}

test('the car drives from each place of the town to the next without leaving its route', async () => {
  const { driveTo } = await setUp();
  for (const { name } of [...LANDMARKS, ...LANDMARKS.slice(0, -1).reverse()]) {
    expect(await driveTo(name), name).toBe(1);
  }
});

test('a wrong turn leads to one new route, which the car follows', async () => {
  for (const name of ['Railway Station', 'Café Lärche', 'Harbour Museum', 'Cape Hotel']) {
    const { car, driveTo } = await setUp();
    expect(await driveTo(name, car.takeWrongTurn), name).toBe(2);
  }
});

test('the roundabout is counted for right-hand traffic, and addresses are found', async () => {
  const { guidance } = await setUp();
  await guidance.goTo((await guidance.search('railway'))[0]);
  expect(guidance.route.get().instructions.find(({ exit }) => exit).exit).toBe(3);
  expect((await guidance.search('market st 5'))[0].name).toMatch(/Market Street 5|5 Market Street/);
});
