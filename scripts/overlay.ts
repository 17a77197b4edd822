import { parseArgs } from 'node:util';

import { clips } from '@/db/schema';
import { startRig } from '@/dev/virtual/rig';
import { readVideoFacts } from '@/device/ffmpeg/ffmpeg-probe';
import { renderOverlay } from '@/features/export/render-overlay';
import { loadTimeline, type Timeline } from '@/features/timeline/timeline';
import { loadTrip } from '@/features/timeline/trip';

import { runCommand } from './lib/command';
import { checkPaths, writeWhole } from './lib/output-file';
import { userPath } from './lib/paths';
import { desktopEncoder, desktopTools } from './overlay/desktop-tools';
import { parseStart, startOfFile } from './overlay/start-time';
import { type Drive, readDrive } from './replay/drive';
import { playDrive } from './replay/record-drive';

const USAGE =
  'usage: npm run -s overlay -- VIDEO DRIVE OUT.mp4 [--encoder NAME] [--units kmh|mph] [--start TIME]';

/** The timeline that the app has after recording the drive's first `sec` seconds. */
async function recordTimeline(drive: Drive, sec: number): Promise<Timeline> {
  const isWithin = ({ atSec }: { atSec: number }): boolean => atSec <= sec;
  const rig = await startRig({ settings: { clipMinutes: 60 } });
  await playDrive(rig, {
    ...drive,
    fixes: drive.fixes.filter(isWithin),
    samples: drive.samples.filter(isWithin),
    durationSec: sec,
  });
  const { database } = rig.core;
  const [clip] = await database.db.select().from(clips).limit(1);
  const trip = clip && (await loadTrip(database, clip.tripId));
  if (!trip) throw new Error('the video is too short to record a drive for');
  return loadTimeline(database, trip);
}

runCommand('overlay', async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      encoder: { type: 'string' },
      units: { type: 'string', default: 'kmh' },
      start: { type: 'string' },
    },
  });
  if (positionals.length !== 3) throw new Error(USAGE);
  const [videoPath, drivePath, outPath] = positionals.map(userPath);
  const { units } = values;
  if (units !== 'kmh' && units !== 'mph') throw new Error(`--units is kmh or mph, not "${units}"`);
  checkPaths(videoPath, outPath);

  const encoder = desktopEncoder(values.encoder);
  const tools = desktopTools([encoder]);
  const video = await readVideoFacts(tools.ffmpeg, videoPath).catch((error: Error) => {
    throw new Error(`${videoPath}: ${error.message}`);
  });
  const start =
    values.start === undefined ? await startOfFile(videoPath) : parseStart(values.start);
  const timeline = await recordTimeline(readDrive(drivePath), video.durationSec);

  await writeWhole(outPath, (folder, signal) =>
    renderOverlay(tools, {
      subject: { ...start, units, timeline },
      videoPath,
      video,
      folder,
      fileName: 'result.mp4',
      signal,
    }),
  );
  const { durationSec } = video;
  return {
    output: outPath,
    encoder: encoder.name,
    ...start,
    durationSec,
    fixes: timeline.fixes.length,
  };
});
