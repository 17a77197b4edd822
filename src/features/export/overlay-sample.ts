import type { TrackPoint } from '@/db/schema';
import { readVideoFacts } from '@/device/ffmpeg/ffmpeg-probe';
import type { OverlayKit } from '@/device/overlay/overlay-kit.types';
import type { Core } from '@/features/core';
import { timelineOf } from '@/features/timeline/lone-track';

import { renderOverlay } from './render-overlay';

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
  kit: OverlayKit,
): OverlaySample {
  return async ({ videoPath, startedAt, fixes, folder, signal }) => {
    const nativePath = kit.nativePath(videoPath);
    const subject = {
      startedAt,
      utcOffsetMin: clock.utcOffsetMin(),
      timeline: timelineOf(fixes),
      units: settings.get().units,
    };
    const video = await readVideoFacts(kit.ffmpeg, nativePath);
    return renderOverlay(
      { ...kit, write: files.write },
      { subject, videoPath: nativePath, video, folder, fileName: 'overlay.mp4', signal },
    );
  };
}
