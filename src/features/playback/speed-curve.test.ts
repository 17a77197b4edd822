import { eastwardTrack, withHole } from '#test/tracks';
import { timelineOf } from '@/features/timeline/lone-track';

import { tripScale } from './scrubber-scale';
import { speedCurve } from './speed-curve';

function curveOf(track, durationSec) {
  const timeline = timelineOf(track, durationSec);
  return speedCurve(timeline, tripScale(timeline.trip, 100), 'kmh', 32);
}

const pointsOf = ({ line }) =>
  line.match(/[\d.]+ [\d.]+/g).map((pair) => pair.split(' ').map(Number));

test('one fast second in an hour still shows, in its band and at its time', () => {
  const track = eastwardTrack(3600, { speedAt: (tSec) => (tSec === 2710 ? 30 : 10) });
  const bands = curveOf(track, 3600);
  expect(bands.map(({ color }) => color)).toEqual(['green', 'accent']);
  const peak = pointsOf(bands[1]);
  expect(peak.map(([x]) => x)).toEqual([74, 75, 76]);
  expect(peak[1][1]).toBe(1);
});

test('the curve is blank in a hole', () => {
  const [band] = curveOf(withHole(eastwardTrack(100), 40, 60), 100);
  expect(pointsOf(band).filter(([x]) => x > 42 && x < 60)).toEqual([]);
  expect(band.line.match(/M/g)).toHaveLength(2);
});

test('no track draws nothing, and a clip of no length draws only numbers', () => {
  expect(curveOf([], 60)).toEqual([]);
  expect(curveOf(eastwardTrack(0), 0)[0].area).toMatch(/^[MLVHZ\d. ]+$/);
});
