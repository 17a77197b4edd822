import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { makeStampedVideo } from '@/features/export/make-video';
import { loadReel } from '@/features/export/reel';
import { createStreetMap } from '@/features/regions/street-map';

import { desktopFfmpeg } from '../scripts/overlay/desktop-ffmpeg';
import { desktopEncoders, desktopTools } from '../scripts/overlay/desktop-tools';

/** Threads cost more than they save on videos this small. */
function run(args, watch) {
  const single = args.flatMap((arg) => (arg === '-i' ? ['-threads', '1', arg] : [arg]));
  single.splice(-1, 0, '-threads', '1', '-filter_complex_threads', '1');
  return desktopFfmpeg.run(single, watch);
}

const encoders = desktopEncoders();

/** With the named encoder, or else with those that the commands try. */
export const toolsWith = (name) =>
  desktopTools(name ? [{ name }] : encoders, { ...desktopFfmpeg, run });

export const tools = toolsWith();
export const { signal } = new AbortController();

let folder;

beforeEach(() => (folder = mkdtempSync(join(tmpdir(), `it's a "clip", 100%d #? [é]; `))));
afterEach(() => rmSync(folder, { recursive: true }));

/** Each test has a folder of its own, whose name FFmpeg could misread. */
export const inFolder = (name = '') => join(folder, name);

/** Stamps the timeline's span, and resolves with the result's path. */
export async function stampTimeline(
  timeline,
  { using = tools, units = 'kmh', streets = createStreetMap([]), ...order } = {},
) {
  const outPath = inFolder('stamped.mp4');
  await makeStampedVideo(using, await loadReel(using.kit, timeline.trip, timeline), {
    subject: { timeline, units, streets },
    quality: 'full',
    signal,
    folder,
    outPath,
    ...order,
  });
  return outPath;
}
