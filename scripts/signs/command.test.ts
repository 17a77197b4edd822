import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

import { drawRoad, SIGNS } from './drawn-road';
import { runSigns } from './run-signs';

let folder: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'signs-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

const pictureOf = ({ pixels, width, height }) =>
  sharp(pixels, { raw: { width, height, channels: 3 } });

test('prints only JSON, with an entry for each JPEG of any size, turn and colour', async () => {
  const road = () =>
    pictureOf(drawRoad([{ face: SIGNS.round(70), x: 500, y: 150, width: 40 }], 640, 360));
  await road().toFile(join(folder, 'sign.JPG'));
  await road().rotate(270).withMetadata({ orientation: 6 }).toFile(join(folder, 'turned.jpg'));
  await pictureOf(drawRoad([], 360, 640))
    .toColourspace('b-w')
    .toFile(join(folder, 'empty road.jpeg'));
  await pictureOf(drawRoad([], 1, 1)).toFile(join(folder, 'dot.jpg'));
  writeFileSync(join(folder, 'notes.txt'), 'not a picture');

  const { status, stdout, stderr } = runSigns(folder);

  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  expect(JSON.parse(stdout)).toEqual({
    'sign.JPG': [{ value: 70, shape: 'round', confidence: expect.any(Number) }],
    'turned.jpg': [{ value: 70, shape: 'round', confidence: expect.any(Number) }],
    'empty road.jpeg': [],
    'dot.jpg': [],
  });
});

function expectRefusal(args: string[], reason: RegExp) {
  const { status, stdout, stderr } = runSigns(...args);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(/^signs: .+\n$/);
  expect(stderr).toMatch(reason);
}

test('refuses a call without a folder', () => expectRefusal([], /name one folder/));

test('refuses a missing folder', () => expectRefusal([join(folder, 'gone')], /is not a folder/));

test('refuses a folder without JPEGs', () => expectRefusal([folder], /holds no \.jpg/));

test('names a JPEG that cannot be decoded', () => {
  writeFileSync(join(folder, 'broken.jpg'), 'not a picture');
  expectRefusal([folder], /cannot read .*broken\.jpg as a JPEG/);
});
