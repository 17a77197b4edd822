import type { TrackPoint } from '@/db/schema';
import type { VideoEditor } from '@/device/export/export-kit.types';
import type { Core } from '@/features/core';
import { createStreetMap } from '@/features/regions/street-map';
import { timelineOf } from '@/features/timeline/lone-track';

import { filmedBy } from './loose-files';
import { makeStampedVideo } from './make-video';
import { loadReel } from './reel';

/** Stamps a media file that is no clip, as an export would. Resolves with the result's path. */
export type OverlaySample = (order: {
  videoPath: string;
  startedAt: string;
  fixes: Omit<TrackPoint, 'clipId'>[];
  /** Takes the drawings and the result. The caller removes them. */
  folder: string;
  signal: AbortSignal;
}) => Promise<string>;

export function createOverlaySample(
  { clock, files, settings }: Pick<Core, 'clock' | 'files' | 'settings'>,
  kit: VideoEditor,
): OverlaySample {
  return async ({ videoPath, startedAt, fixes, folder, signal }) => {
    const file = { filePath: videoPath, durationSec: (await kit.facts(videoPath)).pictureSec };
    const timeline = filmedBy(timelineOf(fixes), [file], {
      startedAt,
      utcOffsetMin: clock.utcOffsetMin(),
    });
    const subject = { timeline, units: settings.get().units, streets: createStreetMap([]) };
    const outPath = `${folder}/overlay.mp4`;
    const reel = await loadReel(kit, timeline.trip, timeline);
    await makeStampedVideo({ kit, files }, reel, {
      subject,
      quality: 'full',
      folder,
      outPath,
      signal,
    });
    return outPath;
  };
}
