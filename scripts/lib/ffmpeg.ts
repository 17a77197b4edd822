import { spawnSync } from 'node:child_process';
import { delimiter, dirname, join } from 'node:path';

import { cachePath } from './paths';

/** The phone's version. Earlier ones lack `-display_rotation`. */
const OLDEST_MAJOR = 6;

/** libavformat's major version in FFmpeg 6. Builds from Git carry no release number, but carry this. */
const OLDEST_FORMAT_LIBRARY = 60;

export const FFMPEG_PREFIX = cachePath('ffmpeg');
export const FFMPEG_PACKAGE = 'ffmpeg=6.0=lgpl*';

const ADVICE =
  `Install it with: micromamba create -y -p .cache/ffmpeg -c conda-forge "${FFMPEG_PACKAGE}" ` +
  '(or: brew install ffmpeg), or set FFMPEG_PATH to the program.';

function isRecent(program: string): boolean {
  const { stdout } = spawnSync(program, ['-version'], { encoding: 'utf8' });
  return Number(/^libavformat\s+(\d+)/m.exec(stdout ?? '')?.[1]) >= OLDEST_FORMAT_LIBRARY;
}

let found: string | undefined;

/** `FFMPEG_PATH` where it is set; otherwise the first recent one in the project's cache or on PATH. */
export function ffmpegPath(): string {
  const named = process.env.FFMPEG_PATH;
  const folders = [join(FFMPEG_PREFIX, 'bin'), ...(process.env.PATH ?? '').split(delimiter)];
  found ??= (named ? [named] : folders.map((folder) => join(folder, 'ffmpeg'))).find(isRecent);
  if (found) return found;
  const wanted = `FFmpeg ${OLDEST_MAJOR} or later`;
  throw new Error(
    named ? `FFMPEG_PATH is not ${wanted}: ${named}` : `${wanted} was not found. ${ADVICE}`,
  );
}

/** The one beside `ffmpegPath()`. */
export function ffprobePath(): string {
  return join(dirname(ffmpegPath()), 'ffprobe');
}
