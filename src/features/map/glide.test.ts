import { M_PER_DEG } from '#test/tracks';
import { measureLine } from '@/features/guidance/route-line';
import { haversineM, turnDeg } from '@/utils/geo';
import { atOnce } from '@/utils/pacing';

import { follow } from './following';
import { glide, viewOf } from './glide';
import { poseAt, routeAhead } from './route-ahead';
import { toPixel, toPlace } from './viewport';

const SIZE = { width: 360, height: 600 };
const OPEN = { x: 0, y: 150, width: 360, height: 350 };
const FRAMES = 30;

const at = (eastM, northM, lon = 0) => ({
  lat: northM / M_PER_DEG,
  lon: turnDeg(0, lon + eastM / M_PER_DEG),
});
const courseThrough = (points, turnsM) => ({
  ...atOnce(measureLine(points)),
  instructionOffsetsM: [0, ...turnsM],
});
/** South for 200 m, then a right turn to the west. */
const cornerAt = (lon) =>
  courseThrough([at(0, 200, lon), at(0, 0, lon), at(-200, 0, lon)], [200, 400]);

/** Every frame of a drive along `course` at 10 m/s, whose fixes come late and 4 m to either side. */
function framesOf(course, guided) {
  const frames = [];
  let following = null;
  for (let sec = 0; sec < 35; sec++) {
    const { lat, lon, headingDeg } = poseAt(course, sec * 10);
    const error = at(sec % 2 ? 4 : -4, 0);
    const fix = { lat, lon: turnDeg(0, lon + error.lon), headingDeg, speedMps: 10, atSec: sec };
    following = follow(following, fix);
    const onRoute = guided ? { course, progressM: sec * 10 } : null;
    const shotAt = glide(frames.at(-1) ?? null, sec + 0.3, following, onRoute);
    for (let frame = 1; frame <= FRAMES; frame++) frames.push(shotAt(sec + 0.3 + frame / FRAMES));
  }
  return frames;
}

test.each([0, 90, 180, 300])(
  'heading %d is up, the car is low, and right is right',
  (headingDeg) => {
    const car = { lat: 47, lon: 9 };
    const view = viewOf({ ...car, headingDeg, aheadM: 400 }, SIZE, OPEN);
    expect(toPixel(view, car)).toEqual({ x: expect.closeTo(180), y: expect.closeTo(416) });
    const top = toPlace(view, { x: 180, y: OPEN.y });
    expect(haversineM(car, top)).toBeCloseTo(400, 0);

    const towards = (deg) => ({
      lat: 47 + 0.001 * Math.cos((deg * Math.PI) / 180),
      lon: 9 + (0.001 * Math.sin((deg * Math.PI) / 180)) / Math.cos((47 * Math.PI) / 180),
    });
    const [ahead, right] = [0, 90].map((deg) => toPixel(view, towards(headingDeg + deg)));
    expect([ahead.x, right.y]).toEqual([expect.closeTo(180, 1), expect.closeTo(416, 1)]);
    expect([ahead.y < 416, right.x > 180]).toEqual([true, true]);
  },
);

test.each([
  [true, 0],
  [false, 0],
  [false, -179.999],
])('guided %s, at longitude %d: no frame jumps, and the car never stops', (guided, lon) => {
  const frames = framesOf(cornerAt(lon), guided);
  for (const [index, shot] of frames.slice(1).entries()) {
    const stepM = haversineM(frames[index], shot);
    expect([stepM > 0.1, stepM < 0.8]).toEqual([true, true]);
    expect(Math.abs(turnDeg(frames[index].headingDeg, shot.headingDeg))).toBeLessThan(4);
  }
  expect(turnDeg(270, frames.at(-1).headingDeg)).toBeCloseTo(0);
});

test('on its route the car keeps to the road, and is where it is now, not where its fix was', () => {
  const course = cornerAt(0);
  const frames = framesOf(course, true);
  expect(haversineM(frames[10 * FRAMES - 1], poseAt(course, 103))).toBeLessThan(0.1);
});

test.each([
  ['25 m beside it', at(25, 100), 180],
  ['against it', at(5, 100), 0],
])('a car %s is not put on the route', (_, place, headingDeg) => {
  const following = follow(null, { ...place, headingDeg, speedMps: 10, atSec: 0 });
  const shot = glide(null, 0, following, { course: cornerAt(0), progressM: 100 })(0);
  expect([haversineM(shot, place), shot.headingDeg]).toEqual([expect.closeTo(0), headingDeg]);
});

test('without a new fix the car goes no further than two seconds', () => {
  const following = follow(null, { ...at(0, 0), headingDeg: 0, speedMps: 20, atSec: 0 });
  expect(haversineM(glide(null, 0, following, null)(60), at(0, 0))).toBeCloseTo(40, 1);
});

test('the line starts just before the last turn, and is short on a long route', () => {
  expect(
    routeAhead({ course: cornerAt(0), progressM: 250 }).map(({ lat }) => lat * M_PER_DEG),
  ).toEqual([expect.closeTo(30), 0, 0]);
  const points = Array.from({ length: 200_000 }, (_, index) => at(index * 10, 0));
  const course = courseThrough(points, [1_999_990]);
  const line = routeAhead({ course, progressM: 1_000_100 });
  expect(line.length).toBeLessThan(1000);
  expect(routeAhead({ course, progressM: 1_000_400 })).toEqual(line);
});
