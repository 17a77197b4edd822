import { readFileSync } from 'node:fs';

import { describeWithSharedData, sharedData } from '#test/shared-data';

import { reservedSec } from './muxer-growth';

/** The second at which the size first stands still, and for how long. */
function firstFlat(sizes) {
  const from = sizes.findIndex((size, sec) => size === sizes[sec + 1]);
  return [from, sizes.lastIndexOf(sizes[from]) - from];
}

const modelled = (hasAudio) => Array.from({ length: 900 }, (_, sec) => reservedSec(sec, hasAudio));

test('the size stands still for about a minute with sound, and later and longer without', () => {
  expect([firstFlat(modelled(true)), firstFlat(modelled(false))]).toEqual([
    [266, 52],
    [666, 132],
  ]);
});

describeWithSharedData('against the sizes that Android’s muxer wrote', () => {
  test.each([
    ['2-sound-worst', true],
    ['3-silent-middle', false],
  ])('%s', (name, hasAudio) => {
    const lines = readFileSync(sharedData(`killed/${name}.sizes.csv`), 'utf8')
      .trim()
      .split('\n');
    const [realFrom, realSec] = firstFlat(lines.slice(1).map((line) => line.split(',')[1]));
    const [from, sec] = firstFlat(modelled(hasAudio));
    expect(Math.abs(from - realFrom)).toBeLessThanOrEqual(1);
    expect(Math.abs(sec / realSec - 1)).toBeLessThan(0.12);
  });
});
