import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { callCommand, expectRefusal, spawnCommand, writeDrive } from '#test/commands';
import { eastwardTrack } from '#test/tracks';
import { frameAt, frameTimes, makeVideo, readStamp, stamp } from '#test/video';

import { stampVideo } from './overlay/stamp-video';

const VIDEO = `-my "clip", it's 100%d.mp4`;

let folder;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'overlay '));
  makeVideo(join(folder, VIDEO), {
    size: '800x600',
    fps: 2,
    args: ['-metadata', 'creation_time=2026-05-01T10:20:30Z'],
  });
  writeDrive(folder, eastwardTrack(30, { startLon: 9 }));
});

afterEach(() => rmSync(folder, { recursive: true }));

const overlay = (...args) => callCommand(stampVideo, folder, args);

test.each([
  [[], ['36 km/h', '2026-05-01 10:20:31 UTC+00:00']],
  [
    ['--encoder', 'mpeg4', '--units', 'mph', '--start', '2027-01-04T09:00:00+05:45'],
    ['22 mph', '2027-01-04 09:00:01 UTC+05:45'],
  ],
])('with %j it stamps %j, and leaves the result alone', async (options, lines) => {
  const { stdout, stderr } = await overlay(`./${VIDEO}`, 'drive', 'out/a b.mp4', ...options);

  expect(stderr).toBe('');
  const output = join(folder, 'out/a b.mp4');
  expect(JSON.parse(stdout)).toMatchObject({ output, durationSec: 2, fixes: 3 });
  expect(readStamp(frameAt(output, 1.5)).slice(0, 2)).toEqual(stamp(...lines));
  expect(frameTimes(output)).toHaveLength(4);
  expect(readdirSync(join(folder, 'out'))).toEqual(['a b.mp4']);
});

test.each([
  ['there is no file', ['none.mp4', 'drive', 'out.mp4']],
  ['gps.csv: The video cannot be read', ['drive/gps.csv', 'drive', 'out.mp4']],
  ['it has no gps.csv', [`./${VIDEO}`, '.', 'out.mp4']],
  ['is the video itself', [`./${VIDEO}`, 'drive', `./${VIDEO}`]],
  ['no video encoder "nope"', [`./${VIDEO}`, 'drive', 'out.mp4', '--encoder', 'nope']],
  ['could not be encoded (gif: ', [`./${VIDEO}`, 'drive', 'out.mp4', '--encoder', 'gif']],
  ['--start needs a time', [`./${VIDEO}`, 'drive', 'out.mp4', '--start', 'noon']],
])('bad input gets the one line "%s", and changes nothing', async (cause, args) => {
  const before = readFileSync(join(folder, VIDEO));
  expectRefusal(await overlay(...args), cause);

  expect(readdirSync(folder).sort()).toEqual([VIDEO, 'drive']);
  expect(readFileSync(join(folder, VIDEO)).equals(before)).toBe(true);
});

test('the script runs the command', () => {
  expectRefusal(
    spawnCommand('scripts/overlay.ts', folder, []),
    'overlay: usage: npm run -s overlay',
  );
});
