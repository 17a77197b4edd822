import { MUSEUM } from '#test/fixed-routing';
import { guided, launch } from '#test/guidance-rig';
import { mapPoint, planOf } from '#test/guided-drive';
import { listDestinations } from '@/db/destinations';
import { loadRoute } from '@/db/routes';
import { clips, trackPoints } from '@/db/schema';
import { isVisible } from '@/db/visible-clips';
import { RoutingError } from '@/features/routing/routing-error';

const northFrom = (from) => planOf([{ through: [[0, 3000]] }], from);

test('a drive is spoken, shown and ended, and holds the screen awake only until it arrives', async () => {
  const app = await guided();
  expect(app.awake.held.get()).toBe(true);
  await app.drive([0, 0], [0, 300]);
  expect(app.directions()).toMatchObject({ status: 'onRoute', title: 'Turn right onto Road 1' });
  expect(app.directions().distanceM).toBeCloseTo(300, -1);
  expect(app.directions().remainingSec).toBeCloseTo(1500 / 12, -1);

  await app.drive([0, 300], [0, 600], [600, 600], [600, 1200]);
  expect(app.speech.said).toEqual([
    'Drive on Road 0.',
    'In 250 meters, turn right onto Road 1.',
    'Turn right onto Road 1.',
    'In 250 meters, turn left onto Road 2.',
    'Turn left onto Road 2.',
    'In 250 meters, you will arrive at your destination.',
    'You have arrived at Museum.',
  ]);
  expect(app.directions().status).toBe('arrived');
  expect(app.awake.held.get()).toBe(false);
  expect(await loadRoute(app.core.database)).toBeUndefined();
  await app.clock.advance(20);
  expect([app.directions(), app.guidance.route.get(), app.flashes]).toEqual([null, null, []]);
});

describe('choosing a place', () => {
  test('fails without a position, and asks the server nothing', async () => {
    const app = await launch();
    const failure = expect(app.guidance.goTo(MUSEUM)).rejects.toThrow('no GPS position');
    await app.clock.advance(8);
    await failure;
    expect(app.routing.requests).toEqual([]);
  });

  test('sends no position once it is given up while waiting for one', async () => {
    const app = await launch();
    const choice = new AbortController();
    const going = app.guidance.goTo(MUSEUM, { signal: choice.signal });
    choice.abort();
    await Promise.all([going, app.stand(1, 0, 0)]);
    expect(app.routing.requests).toEqual([]);
  });

  test('fails at once when location is denied', async () => {
    const app = await launch();
    app.permissions.set({ ...app.permissions.get(), location: 'denied' });
    await expect(app.guidance.goTo(MUSEUM)).rejects.toThrow('Navigation needs your location');
  });

  test('needs consent for a route that ends far short', async () => {
    const app = await launch();
    const hut = { ...MUSEUM, name: 'Hut', ...mapPoint(600, 8200) };
    await expect(app.go(hut)).rejects.toThrow('The route ends 7.0 km short of Hut.');
    expect(app.directions()).toBeNull();
    await app.go(hut, { acceptShort: true });
    expect(app.directions().course.destName).toBe('Hut');
  });

  test('refuses a route that starts far from the car', async () => {
    const app = await launch();
    app.routing.plan = () => northFrom(mapPoint(9000, 0));
    await expect(app.go()).rejects.toThrow('no road where you are');
  });

  test('leaves the present route alone when it fails or is given up', async () => {
    const app = await guided();
    await app.go({ ...MUSEUM, name: 'Other' }, { signal: AbortSignal.abort() });
    app.routing.reachable = false;
    await expect(app.go()).rejects.toThrow('Navigation needs a connection; recording continues.');
    expect(app.guidance.route.get().id).toBe('route-1');
  });

  test('keeps the last twelve, each once and the newest first', async () => {
    const app = await launch();
    for (const n of [...Array(14).keys(), 5]) {
      await app.go({ ...MUSEUM, name: `${n}`, ...mapPoint(600 + n, 1200) });
    }
    const names = (await listDestinations(app.core.database)).map((place) => place.name);
    expect(names.join(' ')).toBe('5 13 12 11 10 9 8 7 6 4 3 2');
  });
});

describe('rerouting', () => {
  const reroutes = (app) => app.routing.requests.slice(1);

  test('starts 5 s after passing 50 m, with the heading, and guides along the new route', async () => {
    const app = await guided();
    app.routing.plan = northFrom;
    await app.drive([0, 0], [0, 690]);
    expect(reroutes(app)).toEqual([]);
    await app.drive([0, 690], [0, 730]);
    expect(reroutes(app)).toMatchObject([{ from: { headingDeg: 0 } }]);
    expect(app.directions()).toMatchObject({ status: 'onRoute', course: { destName: 'Museum' } });
    expect((await loadRoute(app.core.database)).route.id).toBe('route-2');
  });

  test('makes one request at a time, and drops an answer that comes after the car is back', async () => {
    const app = await guided();
    Object.assign(app.routing, { plan: northFrom, delaySec: 40 });
    await app.drive([0, 0], [0, 750], [100, 750]);
    expect(app.directions()).toMatchObject({ status: 'offRoute', rerouting: 'asking' });
    await app.drive([100, 750], [100, 600], [500, 600]);
    expect(reroutes(app)).toHaveLength(1);
    expect(app.guidance.route.get().id).toBe('route-1');
    expect(app.directions().status).toBe('onRoute');
  });

  test('drops an answer that comes after the route was ended', async () => {
    const app = await guided();
    app.routing.delaySec = 5;
    await app.drive([0, 0], [0, 730]);
    await app.guidance.end();
    await app.stand(10, 0, 730);
    expect(reroutes(app)).toHaveLength(1);
    expect([app.directions(), await loadRoute(app.core.database)]).toEqual([null, undefined]);
  });

  test('asks once for a car that stands off the road, and about once a minute for one that circles', async () => {
    const app = await guided();
    await app.stand(300, -100, 0);
    expect(reroutes(app)).toHaveLength(1);
    expect(reroutes(app)[0].from).not.toHaveProperty('headingDeg');
    for (let lap = 0; lap < 15; lap++) {
      await app.drive([-100, 0], [-200, 0], [-200, 100], [-100, 100], [-100, 0]);
    }
    expect(reroutes(app).length).toBeGreaterThan(5);
    expect(reroutes(app).length).toBeLessThanOrEqual(13);
  });

  test('waits while the phone is offline, and asks as soon as it is not', async () => {
    const app = await guided();
    app.routing.plan = northFrom;
    app.online.set(false);
    await app.drive([0, 0], [0, 1100]);
    expect(app.speech.said).toContain('Turn right onto Road 1.');
    expect(app.directions()).toMatchObject({ status: 'offRoute', rerouting: 'offline' });
    expect(reroutes(app)).toEqual([]);
    expect(app.speech.said.filter((text) => text.startsWith('Off route'))).toHaveLength(1);
    app.online.set(true);
    await app.drive([0, 1100], [0, 1110]);
    expect(app.directions().status).toBe('onRoute');
  });

  test('tries a silent server again after growing pauses', async () => {
    const app = await guided();
    app.routing.reachable = false;
    await app.drive([0, 0], [0, 2700]);
    const times = reroutes(app).map((request) => request.atSec);
    expect(times.slice(1).map((sec, i) => sec - times[i])).toEqual([10, 20, 40, 60, 60]);
    expect(app.flashes).toEqual([]);
  });

  test('says once why the server gives no route', async () => {
    const app = await guided();
    app.routing.plan = () => {
      throw new RoutingError('noRoad', 'No road leads there.');
    };
    await app.drive([0, 0], [0, 1500]);
    expect(reroutes(app).length).toBeGreaterThan(1);
    expect(app.flashes).toMatchObject([{ text: 'No new route. No road leads there.' }]);
    expect(app.speech.said.filter((text) => text.startsWith('Off route'))).toEqual([
      'Off route. There is no new route from here. Return to the route.',
    ]);
  });

  test('does not blame the connection for a departure after it has come back', async () => {
    const app = await guided();
    app.online.set(false);
    await app.drive([0, 0], [0, 100], [150, 100], [150, 200], [0, 200], [0, 400]);
    expect(app.directions().status).toBe('onRoute');
    app.online.set(true);
    app.foreground.set(false);
    await app.drive([0, 400], [0, 900]);
    expect(app.directions()).toMatchObject({ status: 'offRoute', rerouting: 'pausing' });
    expect(app.speech.said.filter((text) => text.includes('connection'))).toHaveLength(1);
  });

  test('needs neither the network nor the foreground where the phone itself routes', async () => {
    const app = await guided();
    Object.assign(app.routing, { plan: northFrom, answersOffline: () => true });
    app.online.set(false);
    app.foreground.set(false);
    await app.drive([0, 0], [0, 730]);
    expect([reroutes(app).length, app.directions().status]).toEqual([1, 'onRoute']);
  });

  test('waits for the foreground', async () => {
    const app = await guided();
    app.foreground.set(false);
    await app.drive([0, 0], [0, 900]);
    expect(reroutes(app)).toEqual([]);
    app.foreground.set(true);
    await app.drive([0, 900], [0, 910]);
    expect(reroutes(app)).toHaveLength(1);
  });
});

test('a tunnel is guided by an estimate, of which no track point is stored', async () => {
  const app = await guided();
  await app.recording.start();
  await app.drive([0, 0], [0, 200]);
  await app.clock.advance(20);
  expect(app.directions().estimated).toBe(true);
  expect(Math.abs(app.directions().distanceM - 200)).toBeLessThan(10);
  expect(app.speech.said.at(-1)).toBe('In about 250 meters, turn right onto Road 1.');
  await app.recording.stop();
  const stored = await app.core.database.db.select().from(trackPoints);
  expect(stored.length).toBeGreaterThan(15);
  expect(Math.max(...stored.map((point) => point.lat))).toBeLessThan(mapPoint(0, 201).lat);
});

test('the route goes on through clip splits and an interruption, and disturbs no clip', async () => {
  const app = await guided({ settings: { clipMinutes: 1 } });
  await app.recording.start();
  await app.drive([0, 0], [0, 600], [100, 600]);
  app.foreground.set(false);
  await app.drive([100, 600], [200, 600]);
  app.foreground.set(true);
  await app.drive([200, 600], [600, 600], [600, 900]);
  await app.recording.stop();
  expect(app.directions().remainingM).toBeCloseTo(300, -1);
  const saved = await app.core.database.db
    .select()
    .from(clips)
    .where(isVisible)
    .orderBy(clips.startedAt);
  expect(saved.map((clip) => clip.endReason)).toEqual(['length', 'interruption', 'length', 'stop']);
});

test.each([
  ['muted', (app, on) => app.core.settings.update({ voiceMuted: on })],
  ['in a call', (app, on) => app.inCall.set(on)],
])('the voice stops while %s, and does not catch up afterwards', async (_, silence) => {
  const app = await guided();
  await silence(app, true);
  expect(app.speech.stop).toHaveBeenCalled();
  await app.drive([0, 0], [0, 600], [100, 600]);
  await silence(app, false);
  await app.drive([100, 600], [400, 600]);
  expect(app.speech.said).toEqual(['Drive on Road 0.', 'In 250 meters, turn left onto Road 2.']);
});

test('a voice that fails is reported once', async () => {
  const app = await guided();
  app.speech.say = () => Promise.reject(new Error('no voice is working'));
  await app.drive([0, 0], [0, 600]);
  expect(app.flashes.map((flash) => flash.text)).toEqual(['Directions cannot be spoken.']);
});
