import { statSync } from 'node:fs';

import { readSignsAsync } from '@/device/signs/sign-pipeline';
import type { RgbImage } from '@/device/signs/sign-resample';
import { SIGN_CLASSES, SIGN_TENSORS } from '@/device/signs/sign-tensors';

import { drawRoad, SIGNS } from './drawn-road';
import { toFrame } from './frames';
import { loadSignModels, modelPath } from './node-models';

async function limitsIn(image: RgbImage): Promise<string[]> {
  const readings = await readSignsAsync(toFrame(image), await loadSignModels());
  return readings
    .filter((reading) => reading.confidence >= 0.8)
    .map((reading) => `${reading.shape} ${reading.value}`)
    .sort();
}

const roadside = (face: string, width = 56) => drawRoad([{ face, x: 1010, y: 290, width }]);

test('the models take at most 1.5 MB together', () => {
  const sizes = Object.keys(SIGN_TENSORS).map((name) => statSync(modelPath(name)).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(1_500_000);
});

test.each(SIGN_CLASSES.filter((sign) => sign !== null))(
  'reads a $shape $value',
  async ({ shape, value }) => {
    expect(await limitsIn(roadside(SIGNS[shape](value)))).toEqual([`${shape} ${value}`]);
  },
);

test.each([26, 40, 120, 200])('reads a sign %i pixels wide, once', async (width) => {
  expect(await limitsIn(roadside(SIGNS.round(60), width))).toEqual(['round 60']);
});

test('reads a Nordic sign with a yellow ground', async () => {
  expect(await limitsIn(roadside(SIGNS.round(90, '#fc0')))).toEqual(['round 90']);
});

test.each([
  [650, 60],
  [650, 280],
  [70, 950],
])('reads a sign at %i, %i in a portrait picture', async (x, y) => {
  const portrait = drawRoad([{ face: SIGNS.round(50), x, y, width: 60 }], 720, 1280);
  expect(await limitsIn(portrait)).toEqual(['round 50']);
});

test('reads a sign low in the picture of a camera that is tilted up', async () => {
  const road = drawRoad([{ face: SIGNS.round(80), x: 900, y: 610, width: 44 }]);
  expect(await limitsIn(road)).toEqual(['round 80']);
});

test('gives a reading for each sign, stacked ones too', async () => {
  const road = drawRoad([
    { face: SIGNS.round(100), x: 200, y: 300, width: 50 },
    { face: SIGNS.round(100), x: 1000, y: 246, width: 50 },
    { face: SIGNS.round(80), x: 1000, y: 300, width: 50 },
  ]);
  expect(await limitsIn(road)).toEqual(['round 100', 'round 100', 'round 80']);
});

test.each([0, 4, 9, 14])(
  'does not read 20 from a 120 that the edge cuts, centred %i pixels in',
  async (x) => {
    const signs = [{ face: SIGNS.round(120), x, y: 300, width: 70 }];
    expect(await limitsIn(drawRoad(signs))).not.toContain('round 20');
    expect(await limitsIn(drawRoad(signs, 720, 1280))).not.toContain('round 20');
  },
);

test.each([
  ['Germany', SIGNS.endOfLimit(60)],
  ['Britain', SIGNS.endOfAllLimits(45)],
  ['Italy', SIGNS.endOfAllLimits(20)],
])('reads no limit from the end of one as %s posts it', async (_, face) => {
  for (const width of [32, 56, 110]) expect(await limitsIn(roadside(face, width))).toEqual([]);
});

test.each(
  [5, 10, 20, 30, 40, 50].flatMap((number) => [
    { number, unit: 't', unitShare: 0.5 },
    { number, unit: 't', unitShare: 0.8 },
    { number, unit: 'T', unitShare: 0.4, raised: true },
    { number, unit: 'm', unitShare: 0.7 },
  ]),
)('reads no limit from $number $unit at $unitShare of its size', async (sign) => {
  const face = SIGNS.measure(sign.number, sign.unit, sign.unitShare, sign.raised);
  for (const width of [32, 56, 110]) expect(await limitsIn(roadside(face, width))).toEqual([]);
});

test.each([
  ['an empty roadside', ''],
  ['a weight limit of 5 t', SIGNS.weightLimit(5)],
  ['a weight limit of 7.5 t', SIGNS.weightLimit(7.5)],
  ['a weight limit of 30 t', SIGNS.weightLimit(30)],
  ['a height limit of 3.5 m', SIGNS.heightLimit(3.5)],
  ['a minimum speed of 60', SIGNS.minimumSpeed(60)],
  ['a ban on parking', SIGNS.noParking()],
  ['the shield of route 50', SIGNS.routeShield(50)],
])('reads no limit from %s', async (_, face) => {
  expect(await limitsIn(roadside(face))).toEqual([]);
});
