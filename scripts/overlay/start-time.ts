import { statSync } from 'node:fs';
import { z } from 'zod/mini';

import type { Start } from '@/features/export/loose-files';

import { desktopFfmpeg } from './desktop-ffmpeg';

/** Reads a time such as 2027-01-04T09:00:00+01:00. */
export function parseStart(text: string): Start {
  const epochMs = Date.parse(text);
  if (!z.iso.datetime({ offset: true }).safeParse(text).success || epochMs < 0) {
    throw new Error(`--start needs a time such as 2027-01-04T09:00:00+01:00, not "${text}"`);
  }
  const wallMs = Date.parse(text.replace(/[+-]\d\d:\d\d$/, 'Z'));
  return { startedAt: new Date(epochMs).toISOString(), utcOffsetMin: (wallMs - epochMs) / 60_000 };
}

/** A drive has no date, so the video's own tag gives it, or else the file's; in UTC. */
export async function startOfFile(path: string): Promise<Start> {
  const query = ['-show_entries', 'format_tags=creation_time', '-of', 'default=nw=1:nk=1'];
  const { output } = await desktopFfmpeg.probe(['-v', 'quiet', ...query, '-i', path]);
  const taggedMs = Date.parse(output.trim());
  const epochMs = taggedMs > 0 ? taggedMs : statSync(path).mtimeMs;
  return { startedAt: new Date(epochMs - (epochMs % 1000)).toISOString(), utcOffsetMin: 0 };
}
