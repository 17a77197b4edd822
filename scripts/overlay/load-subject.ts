import { clips } from '@/db/schema';
import { startRig } from '@/dev/virtual/rig';
import type { VideoEditor } from '@/device/export/export-kit.types';
import { filmedBy, type Start } from '@/features/export/loose-files';
import type { Subject } from '@/features/export/overlay-plan';
import { loadReel, type Reel } from '@/features/export/reel';
import type { Quality } from '@/features/export/video-size';
import { createStreetMap } from '@/features/regions/street-map';
import { loadTimeline, type Timeline } from '@/features/timeline/timeline';
import { loadTrip, type Span } from '@/features/timeline/trip';

import { type MeasuredVideo, statedSpan } from './measure-video';
import { parseStart, startOfFile } from './start-time';
import { openRegionFile } from '../lib/node-regions';
import { userPath } from '../lib/paths';
import { type Drive, readDrive } from '../replay/drive';
import { playDrive } from '../replay/record-drive';

/** The last figures of a span depend on the samples just after it. */
const RECORDED_BEYOND_SEC = 20;

/** What `overlay` and `incident` both take. */
export const EXPORT_OPTIONS = {
  encoder: { type: 'string' },
  region: { type: 'string' },
  units: { type: 'string', default: 'kmh' },
  start: { type: 'string' },
  small: { type: 'boolean' },
} as const;

type ExportOptions = { units: string; region?: string; start?: string; small?: boolean };

export const EXPORT_USAGE =
  '[--region FILE] [--encoder NAME] [--units kmh|mph] [--start TIME] [--small]';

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

/**
 * Reads the drive beside the videos, which were recorded back to back from its start. `span` lies
 * within them.
 */
export async function loadSubject(
  kit: VideoEditor,
  { units, region, start: startText, small }: ExportOptions,
  drivePath: string,
  videos: MeasuredVideo[],
  span: Span,
): Promise<{ subject: Subject; reel: Reel; quality: Quality; start: Start }> {
  if (units !== 'kmh' && units !== 'mph') throw new Error(`--units is kmh or mph, not "${units}"`);
  const start = startText === undefined ? await startOfFile(videos[0].name) : parseStart(startText);
  const streets =
    region === undefined
      ? createStreetMap([])
      : (await openRegionFile(userPath(region))).streets.get();
  const drive = await recordTimeline(
    readDrive(drivePath),
    Math.min(statedSpan(videos).toSec, span.toSec + RECORDED_BEYOND_SEC),
  );
  const timeline = filmedBy(drive, videos, start, span);
  const facts = async (path: string) => videos.find(({ filePath }) => filePath === path)!.facts;
  return {
    subject: { timeline, units, streets },
    reel: await loadReel({ ...kit, facts }, timeline.trip, span),
    quality: small ? 'small' : 'full',
    start,
  };
}
