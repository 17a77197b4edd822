import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describeWithSharedData, sharedData } from '#test/shared-data';

import type { Readings } from './read-folder';
import { runSigns } from './run-signs';
import { MIN_CONFIDENCE, score } from './score';
import { ffmpegPath } from '../lib/ffmpeg';

const SLOW_MACHINE_MS = 600_000;

function readingsOf(folder: string): Readings {
  const { status, stdout, stderr } = runSigns(folder);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return JSON.parse(stdout);
}

describeWithSharedData('the bundled sign model on real roads', () => {
  let folder: string;
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'signs-'));
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  test.each([
    { set: 'dev-frames-de', precision: 0.99, recall: 0.97 },
    { set: 'dev-frames-us', precision: 0.99, recall: 0.95 },
  ])(
    '$set: precision $precision and recall $recall',
    ({ set, precision, recall }) => {
      execFileSync('tar', ['-xf', sharedData('signs', `${set}.tar`), '-C', folder]);
      const labels = readFileSync(sharedData('signs', `${set}.csv`), 'utf8');

      const result = score(labels, readingsOf(join(folder, set)));

      process.stderr.write(`${set}: ${JSON.stringify(result)}\n`);
      expect(result.precision).toBeGreaterThanOrEqual(precision);
      expect(result.recall).toBeGreaterThanOrEqual(recall);
    },
    SLOW_MACHINE_MS,
  );

  test(
    'no frame of a drive without limit signs gives a confident reading',
    () => {
      const video = sharedData('signs', 'dev-video-us-no-limit.mp4');
      const frames = join(folder, '%03d.jpg');
      execFileSync(ffmpegPath(), ['-v', 'error', '-i', video, '-q:v', '2', frames]);

      const readings = Object.values(readingsOf(folder));

      expect(readings.length).toBeGreaterThan(200);
      expect(readings.flat().filter((it) => it.confidence >= MIN_CONFIDENCE)).toEqual([]);
    },
    SLOW_MACHINE_MS,
  );
});
