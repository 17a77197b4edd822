import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { eastwardTrack } from '#test/tracks';
import { frameAt, frameTimes, makeVideo, readStamp, stamp } from '#test/video';

const VIDEO = `-my "clip", it's 100%d.mp4`;

let folder;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'overlay '));
  makeVideo(join(folder, VIDEO), { args: ['-metadata', 'creation_time=2026-05-01T10:20:30Z'] });
  const rows = eastwardTrack(30, { startLon: 9 }).map(
    ({ tSec, lon }) => `${tSec},0,${lon},10,90,5\n`,
  );
  mkdirSync(join(folder, 'drive'));
  const header = 't_s,lat,lon,speed_mps,heading_deg,accuracy_m\n';
  writeFileSync(join(folder, 'drive/gps.csv'), header + rows.join(''));
});

afterEach(() => rmSync(folder, { recursive: true }));

const overlay = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/overlay.ts', ...args], {
    env: { ...process.env, INIT_CWD: folder },
    encoding: 'utf8',
  });

test.each([
  [[], ['36 km/h', '2026-05-01 10:20:31 UTC+00:00']],
  [
    ['--encoder', 'mpeg4', '--units', 'mph', '--start', '2027-01-04T09:00:00+05:45'],
    ['22 mph', '2027-01-04 09:00:01 UTC+05:45'],
  ],
])('with %j it stamps %j, and leaves the result alone', (options, lines) => {
  const { stdout, stderr } = overlay(`./${VIDEO}`, 'drive', 'out/a b.mp4', ...options);

  expect(stderr).toBe('');
  const output = join(folder, 'out/a b.mp4');
  expect(JSON.parse(stdout)).toMatchObject({ output, durationSec: 2, fixes: 3 });
  expect(readStamp(frameAt(output, 1.5)).slice(0, 2)).toEqual(stamp(...lines));
  expect(frameTimes(output)).toHaveLength(20);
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
])('bad input gets the one line "%s", and changes nothing', (cause, args) => {
  const before = readFileSync(join(folder, VIDEO));
  const { status, stdout, stderr } = overlay(...args);

  expect([status, stdout]).toEqual([1, '']);
  expect(stderr.split('\n')).toEqual([expect.stringContaining(cause), '']);
  expect(readdirSync(folder).sort()).toEqual([VIDEO, 'drive']);
  expect(readFileSync(join(folder, VIDEO)).equals(before)).toBe(true);
});
