import { eastwardTrack, M_PER_DEG, withHole } from '#test/tracks';

import { follow } from './following';
import { scaleBar } from './map-scale';
import { routeNear } from './route-index';
import { isInView, viewAround } from './viewport';

const SIZE = { width: 200, height: 200 };
const drive = (track) =>
  track.reduce((before, fix) => follow(before, { ...fix, atSec: fix.tSec }), null);

test('the trail is short, gains nothing while standing, and starts again after a hole', () => {
  expect(drive(eastwardTrack(500)).trail).toHaveLength(60);
  expect(drive(eastwardTrack(500, { speedAt: (tSec) => (tSec < 10 ? 10 : 0) })).trail).toHaveLength(
    10,
  );
  expect(drive(withHole(eastwardTrack(50), 30, 46)).trail).toHaveLength(5);
});

test('a missing heading comes from the path, and a standing car keeps it', () => {
  const track = eastwardTrack(9, { speedAt: (tSec) => (tSec < 5 ? 10 : 0) });
  expect(
    drive(track.map((fix) => ({ ...fix, headingDeg: fix.tSec < 5 ? null : 13 }))).headingDeg,
  ).toBe(90);
});

test('the view widens with speed, closes in on a turn, and holds while the car stands', () => {
  const aheadM = (speedAt, turnInM) =>
    Math.round(
      eastwardTrack(30, { speedAt }).reduce(
        (before, fix) => follow(before, { ...fix, atSec: fix.tSec }, turnInM),
        null,
      ).aheadM,
    );
  expect([5, 14, 33, 60].map((speedMps) => aheadM(() => speedMps))).toEqual([250, 392, 924, 1200]);
  expect([2000, 200, 20].map((turnInM) => aheadM(() => 14, turnInM))).toEqual([392, 300, 168]);
  expect(aheadM((tSec) => (tSec < 10 ? 14 : 0))).toBe(392);
});

test.each([0, 170])(
  'a look-up on 200,000 points from longitude %d gives all in view, and little else',
  (startLon) => {
    const route = eastwardTrack(199_999, { startLon });
    const near = (viewport) => routeNear(route, viewport);
    for (const index of [0, 111_195, 199_999]) {
      const viewport = viewAround(route[index], SIZE, 500);
      const [part, ...others] = near(viewport);
      expect(others).toEqual([]);
      expect(part.length).toBeLessThan(250);
      expect(part).toEqual(
        expect.arrayContaining(route.filter((point) => isInView(viewport, point))),
      );
    }
    expect(near(viewAround({ lat: 1, lon: startLon }, SIZE, 500))).toEqual([]);
  },
);

test('a long straight edge is found from its middle, and an empty route has no parts', () => {
  const route = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 20_000 / M_PER_DEG },
  ];
  const viewport = viewAround({ lat: 0, lon: 10_000 / M_PER_DEG }, SIZE, 500);
  expect([routeNear(route, viewport), routeNear([], viewport)]).toEqual([[route], []]);
});

test.each([
  ['kmh', 500, '200 m', 80],
  ['kmh', 30_000, '10 km', 66.7],
  ['mph', 500, '500 ft', 61],
  ['mph', 30_000, '5 mi', 53.6],
])('the scale bar in %s across %d m is %s', (units, spanM, text, px) => {
  const bar = scaleBar(viewAround({ lat: 47, lon: 9 }, SIZE, spanM), units);
  expect(bar).toEqual({ text, px: expect.closeTo(px, 1) });
});

test('after the first, a look-up reads only the points near the view', () => {
  let reads = 0;
  const route = new Proxy(eastwardTrack(199_999), { get: (points, key) => (reads++, points[key]) });
  routeNear(route, viewAround(route[0], SIZE, 500));
  reads = 0;
  routeNear(route, viewAround(route[150_000], SIZE, 500));
  expect(reads).toBeLessThan(250);
});
