import { Resvg } from '@resvg/resvg-js';
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import type { Encoder } from '@/device/overlay/overlay-kit.types';
import type { OverlayTools } from '@/features/export/render-overlay';

import { desktopFfmpeg } from './desktop-ffmpeg';
import { ffmpegPath } from '../lib/ffmpeg';

/** H.264 where the build has it. Every build has the last. */
const PREFERRED_ENCODERS = ['libopenh264', 'libx264', 'h264_videotoolbox', 'mpeg4'];

/** The named video encoder, or the best of this FFmpeg. */
export function desktopEncoder(wanted?: string): Encoder {
  const listing = execFileSync(ffmpegPath(), ['-hide_banner', '-encoders'], { encoding: 'utf8' });
  const present = Array.from(listing.matchAll(/^ V\S+ (\w\S*)/gm), (match) => match[1]);
  const name = (wanted === undefined ? PREFERRED_ENCODERS : [wanted]).find((candidate) =>
    present.includes(candidate),
  );
  if (name) return { name };
  const usable = PREFERRED_ENCODERS.filter((candidate) => present.includes(candidate));
  throw new Error(`this FFmpeg has no video encoder "${wanted}"; try ${usable.join(' or ')}`);
}

export function desktopTools(encoders: Encoder[] = [desktopEncoder()]): OverlayTools {
  return {
    ffmpeg: desktopFfmpeg,
    encoders,
    toPng: async ({ xml }) => new Resvg(xml, { font: { loadSystemFonts: false } }).render().asPng(),
    nativePath: (path) => resolve(path),
    async write(path, bytes) {
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes);
    },
  };
}
