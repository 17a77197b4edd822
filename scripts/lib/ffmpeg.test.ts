import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const mockRoot = mkdtempSync(join(tmpdir(), 'dashcam-ffmpeg-'));
afterAll(() => rmSync(mockRoot, { recursive: true }));

jest.mock('./paths', () => ({ cachePath: (name) => `${mockRoot}/cache/${name}` }));

/** A program that answers `-version` as FFmpeg does. */
function install(folder, release, formatLibrary) {
  mkdirSync(join(mockRoot, folder), { recursive: true });
  const path = join(mockRoot, folder, 'ffmpeg');
  const answer = `ffmpeg version ${release}\nlibavformat    ${formatLibrary}.  3.100`;
  writeFileSync(path, `#!/bin/sh\necho '${answer}'\n`, { mode: 0o755 });
  return path;
}

function load(folders, named) {
  const PATH = folders.map((folder) => join(mockRoot, folder)).join(delimiter);
  jest.replaceProperty(process, 'env', { PATH, FFMPEG_PATH: named });
  jest.resetModules();
  return jest.requireActual('./ffmpeg');
}

const old = install('old', '5.1.6', 59);
const nightly = install('nightly', 'N-118000-g1234abc', 61);

afterEach(() => jest.restoreAllMocks());

test('an old FFmpeg on PATH is passed over, and ffprobe comes from the same folder', () => {
  const { ffmpegPath, ffprobePath } = load(['absent', 'old', 'nightly']);
  expect([ffmpegPath(), ffprobePath()]).toEqual([nightly, join(mockRoot, 'nightly/ffprobe')]);
});

test('with none that will do, the error names the command that installs one', () => {
  expect(load(['old']).ffmpegPath).toThrow(/FFmpeg 6 or later was not found.*micromamba create/);
});

test('a setting that names an old one is refused, not replaced', () => {
  expect(load(['nightly'], old).ffmpegPath).toThrow(`FFMPEG_PATH is not FFmpeg 6 or later: ${old}`);
});

test('the project’s own copy comes before PATH, and the setting before both', () => {
  const cached = install('cache/ffmpeg/bin', '6.0', 60);
  expect(load(['nightly']).ffmpegPath()).toBe(cached);
  expect(load([], nightly).ffmpegPath()).toBe(nightly);
});
