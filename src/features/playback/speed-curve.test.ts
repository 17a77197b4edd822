import { eastwardTrack, withHole } from '#test/tracks';
import { createTimeline } from '@/features/timeline/timeline';

import { speedCurve } from './speed-curve';

const SIZE = { width: 100, height: 32 };
const pointsOf = ({ line }) =>
  line.match(/[\d.]+ [\d.]+/g).map((pair) => pair.split(' ').map(Number));

test('one fast second in an hour still shows, in its band and at its time', () => {
  const track = eastwardTrack(3600, { speedAt: (tSec) => (tSec === 2710 ? 30 : 10) });
  const bands = speedCurve(createTimeline(track), 3600, 'kmh', SIZE);
  expect(bands.map(({ color }) => color)).toEqual(['green', 'accent']);
  const peak = pointsOf(bands[1]);
  expect(peak.map(([x]) => x)).toEqual([74, 75, 76]);
  expect(peak[1][1]).toBe(1);
});

test('the curve is blank in a hole', () => {
  const [band] = speedCurve(createTimeline(withHole(eastwardTrack(100), 40, 60)), 100, 'kmh', SIZE);
  expect(pointsOf(band).filter(([x]) => x > 42 && x < 60)).toEqual([]);
  expect(band.line.match(/M/g)).toHaveLength(2);
});

test('no track draws nothing, and a clip of no length draws only numbers', () => {
  expect(speedCurve(createTimeline([]), 60, 'kmh', SIZE)).toEqual([]);
  expect(speedCurve(createTimeline(eastwardTrack(0)), 0, 'kmh', SIZE)[0].area).toMatch(
    /^[MLVHZ\d. ]+$/,
  );
});
