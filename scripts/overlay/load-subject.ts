import { clips } from '@/db/schema';
import { startRig } from '@/dev/virtual/rig';
import type { VideoEditor } from '@/device/export/export-kit.types';
import type { VideoFacts } from '@/device/ffmpeg/ffmpeg.types';
import type { Start } from '@/features/export/loose-files';
import type { Subject } from '@/features/export/overlay-plan';
import { createStreetMap } from '@/features/regions/street-map';
import { loadTimeline, type Timeline } from '@/features/timeline/timeline';
import { loadTrip } from '@/features/timeline/trip';

import { parseStart, startOfFile } from './start-time';
import { openRegionFile } from '../lib/node-regions';
import { userPath } from '../lib/paths';
import type { Drive } from '../replay/drive';
import { playDrive } from '../replay/record-drive';

/** What `overlay` and `incident` both take. */
export const EXPORT_OPTIONS = {
  encoder: { type: 'string' },
  region: { type: 'string' },
  units: { type: 'string', default: 'kmh' },
  start: { type: 'string' },
  small: { type: 'boolean' },
} as const;

export const EXPORT_USAGE =
  '[--region FILE] [--encoder NAME] [--units kmh|mph] [--start TIME] [--small]';

/** The timeline that the app has after recording the drive's first `sec` seconds. */
export async function recordTimeline(drive: Drive, sec: number): Promise<Timeline> {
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

/** `name` is the user's for the file. */
export function factsOf(kit: VideoEditor, path: string, name = path): Promise<VideoFacts> {
  return kit.facts(path).catch((error: Error) => {
    throw new Error(`${name}: ${error.message}`);
  });
}

export async function readOptions(
  { units, region, start }: { units: string; region?: string; start?: string },
  firstVideo: string,
): Promise<Omit<Subject, 'timeline'> & { start: Start }> {
  if (units !== 'kmh' && units !== 'mph') throw new Error(`--units is kmh or mph, not "${units}"`);
  return {
    units,
    start: start === undefined ? await startOfFile(firstVideo) : parseStart(start),
    streets:
      region === undefined
        ? createStreetMap([])
        : (await openRegionFile(userPath(region))).streets.get(),
  };
}
