import { renderAsync } from '@resvg/resvg-js';
import { execFileSync } from 'node:child_process';
import { copyFile, mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { createFfmpegEditor } from '@/device/export/ffmpeg-editor';
import type { Encoder } from '@/device/export/film.types';
import type { Ffmpeg } from '@/device/ffmpeg/ffmpeg.types';
import type { PackageTools } from '@/features/export/incident-package';

import { desktopFfmpeg } from './desktop-ffmpeg';
import { ffmpegPath } from '../lib/ffmpeg';

/** H.264 where the build has it. Every build has the last. */
const PREFERRED_ENCODERS = ['libopenh264', 'libx264', 'h264_videotoolbox', 'mpeg4'];

/** The named video encoder. Otherwise those of this FFmpeg, best first. */
export function desktopEncoders(wanted?: string): Encoder[] {
  const listing = execFileSync(ffmpegPath(), ['-hide_banner', '-encoders'], { encoding: 'utf8' });
  const present = Array.from(listing.matchAll(/^ V\S+ (\w\S*)/gm), (match) => match[1]);
  const usable = PREFERRED_ENCODERS.filter((candidate) => present.includes(candidate));
  if (wanted === undefined) return usable.map((name) => ({ name }));
  if (present.includes(wanted)) return [{ name: wanted }];
  throw new Error(`this FFmpeg has no video encoder "${wanted}"; try ${usable.join(' or ')}`);
}

async function withFolder(path: string): Promise<string> {
  await mkdir(dirname(path), { recursive: true });
  return path;
}

const files = {
  write: async (path: string, content: Uint8Array | string) =>
    writeFile(await withFolder(path), content),
  readText: (path: string) => readFile(path, 'utf8'),
  size: async (path: string) => (await stat(path)).size,
};

/** Node's files and FFmpeg's own programs, with resvg in place of react-native-svg. */
export function desktopTools(
  encoders = desktopEncoders(),
  ffmpeg: Ffmpeg = desktopFfmpeg,
): PackageTools {
  const editor = createFfmpegEditor({
    ffmpeg,
    encoders,
    files,
    nativePath: (path) => resolve(path),
    async writePng({ xml, width }, path) {
      // Only street names need a font.
      const font = { loadSystemFonts: xml.includes('<text') };
      const image = await renderAsync(xml, {
        font,
        fitTo: { mode: 'width', value: width },
        logLevel: 'off',
      });
      await files.write(path, image.asPng());
    },
  });
  return {
    files,
    kit: {
      ...editor,
      copy: async (from, to) => copyFile(from, await withFolder(to)),
      readBase64: (path) => readFile(path, 'base64'),
    },
  };
}
