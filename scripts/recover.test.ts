import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { encoded, samplesOf } from './recover/encoded';
import { writeKilled } from './recover/killed-recording';

const folder = mkdtempSync(join(tmpdir(), 'recover-'));
afterAll(() => rmSync(folder, { recursive: true }));
const [killed, out] = ['killed.mp4', 'out.mp4'].map((name) => join(folder, name));

const recover = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/recover.ts', ...args], {
    encoding: 'utf8',
  });

test('writes a whole file, prints its report, and leaves the input as it was', () => {
  const { video } = writeKilled(killed, encoded('test/videos/hevc.mp4'), { sec: 2.5 });
  const before = readFileSync(killed);
  const { stdout, stderr } = recover(killed, out);
  expect(stderr).toBe('');
  expect(JSON.parse(stdout)).toMatchObject({ output: out, cutOff: true, frames: video.length });
  expect(samplesOf(out).video).toHaveLength(video.length);
  expect(readFileSync(killed).equals(before)).toBe(true);
  expect(readdirSync(folder)).toEqual(['killed.mp4', 'out.mp4']);
});

test('copies a finished file', () => {
  expect(JSON.parse(recover('test/videos/b-frames.mp4', out).stdout).cutOff).toBe(false);
  expect(samplesOf(out).video).toHaveLength(60);
});

test.each([
  ['is not an MP4', [killed, out]],
  ['is the video itself', [killed, killed]],
  ['there is no file', [join(folder, 'absent.mp4'), out]],
])('says in one line that it %s, and writes nothing', (reason, args) => {
  writeFileSync(killed, 'Not a video at all');
  rmSync(out, { force: true });
  const { status, stdout, stderr } = recover(...args);
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(new RegExp(`^recover: .*${reason}.*\n$`));
  expect(readdirSync(folder)).toEqual(['killed.mp4']);
});
