import fc from 'fast-check';

import { eastwardTrack, M_PER_DEG, withHole } from '#test/tracks';
import { haversineM } from '@/utils/geo';

import { createTimeline, nearestG } from './timeline';

test('a moment between two fixes is interpolated, and names the nearer fix', () => {
  const track = eastwardTrack(10, { speedAt: (tSec) => 10 + tSec });
  const motion = createTimeline(track).at(4.75);
  expect(motion.speedMps).toBeCloseTo(14.75);
  expect(haversineM(track[4], motion)).toBeCloseTo(10.5, 2);
  expect(motion.nearest).toBe(track[5]);
});

test('three seconds are bridged, and a longer hole has no GPS', () => {
  const track = eastwardTrack(20);
  expect(createTimeline(withHole(track, 5, 8)).at(6.5).lon * M_PER_DEG).toBeCloseTo(65);
  const timeline = createTimeline(withHole(track, 5, 9));
  expect([5.6, 7, 8.4].map(timeline.at)).toEqual([null, null, null]);
  expect([5.4, 8.6].map((tSec) => timeline.at(tSec).lon)).toEqual([track[5].lon, track[9].lon]);
  expect(timeline.stretches.map((stretch) => stretch.length)).toEqual([6, 12]);
});

test('both ends of a clip hold the nearest fix, but not for long', () => {
  const track = eastwardTrack(10).slice(1);
  const timeline = createTimeline(track);
  expect(timeline.at(0).nearest.tSec).toBe(1);
  expect(timeline.at(11).nearest.tSec).toBe(10);
  expect(timeline.at(12)).toBeNull();
});

test('a fix worse than 50 m moves nothing', () => {
  const track = eastwardTrack(10);
  track[5] = { ...track[5], lat: 1, speedMps: 99, accuracyM: 51 };
  expect(createTimeline(track).at(5)).toMatchObject({ lat: 0, speedMps: 10 });
});

test('an unknown speed stays unknown', () => {
  const timeline = createTimeline(eastwardTrack(4, { speedAt: (tSec) => (tSec === 2 ? null : 8) }));
  expect([1.4, 1.6, 2.4].map((tSec) => timeline.at(tSec).speedMps)).toEqual([8, null, null]);
});

test('the heading turns the short way, comes from the path when unknown, and rests with the car', () => {
  const [first, second] = eastwardTrack(1);
  const turning = [
    { ...first, headingDeg: 350 },
    { ...second, headingDeg: 20 },
  ];
  expect(createTimeline(turning).at(0.5).headingDeg).toBeCloseTo(5);

  const stopping = eastwardTrack(6, { speedAt: (tSec) => (tSec < 3 ? 10 : 0) }).map((fix) => ({
    ...fix,
    headingDeg: fix.tSec < 3 ? null : 200,
  }));
  expect([1, 5].map((tSec) => createTimeline(stopping).at(tSec).headingDeg)).toEqual([90, 90]);
  expect(createTimeline(stopping.slice(3)).at(5).headingDeg).toBeNull();
});

test('no track and one point both answer', () => {
  expect(createTimeline([]).at(0)).toBeNull();
  const timeline = createTimeline(eastwardTrack(0));
  expect([timeline.at(0).speedMps, timeline.at(5)]).toEqual([10, null]);
});

test('a position is never further from its nearest fix than the car drove, over the 180th meridian too', () => {
  const track = eastwardTrack(60, { startLon: 179.997 });
  fc.assert(
    fc.property(fc.subarray(track), fc.double({ min: 0, max: 60, noNaN: true }), (kept, tSec) => {
      const motion = createTimeline(kept).at(tSec);
      const offSec = Math.min(...kept.map((fix) => Math.abs(fix.tSec - tSec)));
      if (!motion) return expect(offSec).toBeGreaterThan(0.5);
      expect(offSec).toBeLessThanOrEqual(1.5);
      expect(Math.abs(motion.lon)).toBeLessThanOrEqual(180);
      expect(haversineM(motion, motion.nearest)).toBeLessThanOrEqual(offSec * 10 + 0.01);
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('G comes from the nearest sample, and is unknown where the sensor was silent', () => {
  const samples = [
    [1, 0.1, 0],
    [1.1, 0.2, 0],
    [5, 0.3, 0],
  ];
  const found = [0.9, 1.04, 1.06, 3, 5.2, 6].map((tSec) => nearestG(samples, tSec)?.[1]);
  expect(found).toEqual([0.1, 0.1, 0.2, undefined, 0.3, undefined]);
  expect(nearestG([], 0)).toBeNull();
});
