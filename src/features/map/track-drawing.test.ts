import { eastwardTrack, withHole } from '#test/tracks';
import { timelineOf } from '@/features/timeline/lone-track';

import { bandOf } from './speed-bands';
import { speedLines, strokesOf } from './track-drawing';
import { fitView, isInView, metresPerPx, panned, toPixel, toPlace, zoomed } from './viewport';

const SIZE = { width: 300, height: 200 };
const linesOf = (track) => {
  const timeline = timelineOf(track);
  return speedLines(timeline.path(timeline), 'kmh');
};

test.each([
  ['kmh', 3.6, [49.9, 50, 90, 90.1]],
  ['mph', 3.6 / 1.609344, [29.9, 30, 55, 55.1]],
])('the bands in %s include both limits in the middle one', (units, perMps, speeds) => {
  const bands = speeds.map((speed) => bandOf(units, speed / perMps));
  expect(bands).toEqual(['slow', 'medium', 'medium', 'fast']);
});

test('each run of a band is one line, and runs meet halfway between fixes', () => {
  const track = eastwardTrack(7, { speedAt: (tSec) => [10, 20, 30, null][tSec >> 1] });
  const lines = linesOf(track);
  expect(lines.map(({ color }) => color)).toEqual(['green', 'yellow', 'accent', 'textSecondary']);
  expect(lines[0].points.at(-1)).toEqual(lines[1].points[0]);
  expect(lines[1].points[0].lon).toBeCloseTo((track[1].lon + track[2].lon) / 2, 9);
});

test('a straight drive is simplified to its ends, and broken at a hole', () => {
  const track = eastwardTrack(100);
  expect(strokesOf(linesOf(withHole(track, 40, 60)), fitView(track, SIZE, 0))).toEqual([
    { color: 'green', d: 'M0.0 100.0L120.0 100.0M180.0 100.0L300.0 100.0' },
  ]);
});

test('a path over the 180th meridian is drawn as any other', () => {
  const [plain, crossing] = [0, 179.996].map((startLon) => {
    const track = eastwardTrack(100, { startLon });
    return strokesOf(linesOf(track), fitView(track, SIZE, 20));
  });
  expect(crossing).toEqual(plain);
});

test('one point is a dot in the middle of a street-sized view', () => {
  const track = eastwardTrack(0);
  const viewport = fitView(track, SIZE, 20);
  expect(metresPerPx(viewport)).toBeCloseTo(1);
  expect(strokesOf(linesOf(track), viewport)[0].d).toBe('M150.0 100.0L150.0 100.0');
});

test('what lies far outside the view is not drawn', () => {
  const track = eastwardTrack(1000);
  const viewport = zoomed(fitView(track, SIZE, 0), 50);
  const xs = strokesOf(linesOf(track), viewport)[0].d.match(/[ML]\S+/g);
  expect(xs.map((x) => Math.abs(Number(x.slice(1)) - 150) < 200)).toEqual([true, true]);
  expect(strokesOf(linesOf(track), panned(viewport, 0, 500))).toEqual([]);
});

test('a fitted view holds every place, and zooming keeps the place under the fingers', () => {
  const places = [
    { lat: 60, lon: 10 },
    { lat: 60.2, lon: 10.1 },
    { lat: 59.9, lon: 9.7 },
  ];
  const viewport = fitView(places, SIZE, 20);
  expect(places.every((place) => isInView(viewport, place, 19.9))).toBe(true);
  const focus = { x: 40, y: 170 };
  const after = toPixel(zoomed(viewport, 3, focus), toPlace(viewport, focus));
  expect([after.x, after.y]).toEqual([expect.closeTo(40), expect.closeTo(170)]);
});
