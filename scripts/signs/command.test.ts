import { encode } from 'jpeg-js';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { RgbImage } from '@/device/signs/sign-resample';

import { drawRoad, SIGNS } from './drawn-road';
import { runSigns } from './run-signs';

let folder: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'signs-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function saveJpeg(name: string, { pixels, width, height }: RgbImage) {
  const data = Buffer.alloc(width * height * 4);
  pixels.forEach((value, index) => (data[index + ((index / 3) | 0)] = value));
  writeFileSync(join(folder, name), encode({ data, width, height }, 85).data);
}

test('prints only JSON, with an entry for each JPEG of any size', () => {
  saveJpeg('sign.JPG', drawRoad([{ face: SIGNS.round(70), x: 500, y: 150, width: 40 }], 640, 360));
  saveJpeg('empty road.jpeg', drawRoad([], 360, 640));
  saveJpeg('dot.jpg', drawRoad([], 1, 1));
  writeFileSync(join(folder, 'notes.txt'), 'not a picture');

  const { status, stdout, stderr } = runSigns(folder);

  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  expect(JSON.parse(stdout)).toEqual({
    'sign.JPG': [{ value: 70, shape: 'round', confidence: expect.any(Number) }],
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
