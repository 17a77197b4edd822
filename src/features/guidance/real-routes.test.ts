import polyline from '@mapbox/polyline';
import { readdirSync, readFileSync } from 'node:fs';

import { departure, faultsOnDrive, promptFaults, RECEIVERS } from '#test/drive-score';
import { launchMap, MAPS, randomRoutes } from '#test/engine-routes';
import { routeOf } from '#test/guided-drive';
import { describeWithSharedData, sharedData } from '#test/shared-data';
import { testConnection } from '@/features/routing/connection-test';
import { createHttpRouting } from '@/features/routing/http-routing';
import { readPlaceAnswer } from '@/features/routing/place-answer';
import { systemClock } from '@/utils/clock';

const ROUTES_A_MAP = 100;

const read = (path) => JSON.parse(readFileSync(sharedData('routing', path), 'utf8'));

describeWithSharedData('recorded answers', () => {
  const files = readdirSync(sharedData('routing/routes')).filter((name) => /^\d/.test(name));

  describe.each(files)('%s', (file) => {
    const answer = read(`routes/${file}`);
    const route = routeOf(answer);

    test('is read as the engine drew it', () => {
      const drawn = polyline
        .decode(answer.routes[0].geometry, 6)
        .map(([lat, lon]) => ({ lat, lon }));
      const distinct = drawn.filter(
        ({ lat, lon }, i) => lat !== drawn[i - 1]?.lat || lon !== drawn[i - 1]?.lon,
      );
      expect(route.points).toEqual(distinct);
      expect(route.instructions.at(-1).offsetM).toBe(route.totalM);
    });

    test('is followed to its end by every kind of receiver', () => {
      const drives = [
        ...Object.values(RECEIVERS).map((without, seed) => ({ seed, without })),
        { speedMps: 'varying' },
      ];
      // The 413 km route gets only the hardest two.
      const chosen = route.totalM > 100_000 ? drives.slice(-2) : drives;
      expect(chosen.flatMap((drive) => faultsOnDrive(route, drive))).toEqual([]);
    });

    test('has every maneuver announced, in time and once', () => {
      expect(promptFaults(route, {})).toEqual([]);
    });
  });

  test('Photon’s own answers are read', () => {
    expect(readPlaceAnswer(read('geocoder/photon/address-without-name.json'))).toMatchObject([
      { name: '10 Avenue Gambetta', address: '75020 Paris, France' },
    ]);
    const streets = readPlaceAnswer(read('geocoder/photon/streets.json'));
    expect(streets.filter((place) => place.name === 'H Street Northwest')).toHaveLength(1);
    expect(readPlaceAnswer(read('geocoder/photon/empty.json'))).toEqual([]);
  });
});

describeWithSharedData('the real engine', () => {
  describe.each(Object.keys(MAPS))('on %s', (map) => {
    let server, routes, routing;
    beforeAll(async () => {
      server = await launchMap(map);
      routes = await randomRoutes(server.url, map, ROUTES_A_MAP, 1);
      routing = createHttpRouting({ clock: systemClock, newId: () => 'id' }, () => ({
        routingUrl: server.url,
        searchUrl: '',
      }));
    });
    afterAll(() => server?.stop());

    const faultsOfAll = (faultsOf) =>
      routes.flatMap((route, seed) =>
        faultsOf(route, seed).map((fault) => `route ${seed}: ${fault}`),
      );

    test.each(['with speed and heading', 'with neither'])(
      'random routes are followed %s',
      (receiver) => {
        const without = RECEIVERS[receiver];
        expect(faultsOfAll((route, seed) => faultsOnDrive(route, { seed, without }))).toEqual([]);
      },
    );

    test('every maneuver is announced, in time and once', () => {
      expect(faultsOfAll((route, seed) => promptFaults(route, { seed }))).toEqual([]);
    });

    test('a departure is noticed 5 to 7 s after the fixes pass 50 m', () => {
      const delays = routes.flatMap((route, seed) => departure(route, { seed })?.byFixesSec ?? []);
      expect(delays.length).toBeGreaterThan(ROUTES_A_MAP / 2);
      expect(delays.filter((sec) => !(sec >= 5 && sec <= 7))).toEqual([]);
    });

    test('the connection test passes', async () => {
      expect(await testConnection(routing)).toMatchObject([
        { tone: 'success' },
        { tone: 'success' },
      ]);
    });

    if (map !== 'liechtenstein') return;
    test.each([
      ['Kunstmus', 'Kunstmuseum Liechtenstein'],
      ['stadtle 32 vaduz', 'Städtle 32, 9490 Vaduz'],
      ['Landstraße 30, Schaan', 'Landstrasse 30'],
      ['"kunstmuseum* (vaduz)', 'Kunstmuseum Liechtenstein'],
    ])('the app finds %j and a route to it', async (text, words) => {
      const [place] = await routing.search(text);
      expect(`${place.name} ${place.address}`).toContain(words);
      const route = await routing.route({ lat: 47.2438, lon: 9.5434, headingDeg: 27 }, place);
      expect(route.totalM).toBeGreaterThan(8000);
    });
  });
});
