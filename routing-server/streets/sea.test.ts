import { winding } from '@/features/regions/tile-format';

import { joinLines } from './join-lines';
import { seaRings } from './sea';

const FRAME = { left: 0, top: 0, right: 10, bottom: 10 };
const line = (...numbers) =>
  numbers.flatMap((x, at) => (at % 2 ? [] : [{ x, y: numbers[at + 1] }]));

/** The middle of each quarter: north-west, north-east, south-west, south-east. */
function wetQuarters(coastlines, roads) {
  const rings = seaRings(coastlines, FRAME, roads);
  return line(2.5, 2.5, 7.5, 2.5, 2.5, 7.5, 7.5, 7.5)
    .map((at) =>
      rings.reduce(
        (sum, { points, hole }) => sum + Math.abs(winding(points, at)) * (hole ? -1 : 1),
        0,
      ),
    )
    .join('');
}

test.each([
  ['no coast', [], [1, 1], '0000'],
  ['a south coast, in two ways', [line(5, 5, 12, 5), line(-2, 5, 5, 5)], [1, 1], '0011'],
  ['a north coast', [line(12, 5, -2, 5)], [1, 9], '1100'],
  ['a coast that the extract cut short', [line(1, 5, 9, 5)], [1, 1], '0011'],
  ['a cape', [line(-1, 5, 5, 5, 5, -1)], [1, 1], '0111'],
  ['an island', [line(1, 1, 1, 4, 4, 4, 4, 1, 1, 1)], [2, 2], '0111'],
  [
    'an island off a coast',
    [line(-2, 5, 12, 5), line(6, 6, 6, 9, 9, 9, 9, 6, 6, 6)],
    [1, 1],
    '0010',
  ],
  ['a strait', [line(-1, 1, 11, 1), line(11, 5, -1, 5)], [1, 9], '1100'],
  ['a broken coast, which would flood the roads', [line(12, 5, -2, 5)], [1, 1], '0000'],
])('%s', (_, coastlines, road, wet) => {
  expect(wetQuarters(coastlines, line(...road))).toBe(wet);
});

test('ways are joined whichever way they run, unless their direction matters', () => {
  const ways = [line(1, 0, 2, 0), line(3, 0, 2, 0), line(0, 0, 1, 0)];
  expect(joinLines(ways)).toEqual([line(0, 0, 1, 0, 2, 0, 3, 0)]);
  expect(joinLines(ways, { directed: true })).toEqual([line(0, 0, 1, 0, 2, 0), line(3, 0, 2, 0)]);
});
