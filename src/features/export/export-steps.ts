import type { ExportMode } from '@/db/export-jobs';
import type { Clip, Snapshot } from '@/db/schema';
import type { Album } from '@/device/album/album.types';
import { readVideoFacts } from '@/device/ffmpeg/ffmpeg-probe';
import type { OverlayKit } from '@/device/overlay/overlay-kit.types';
import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';
import { WORK_FOLDER } from '@/features/storage/media-paths';
import { limitsOf } from '@/features/storage/recycling-plan';
import { loadTimeline } from '@/features/timeline/timeline';
import { loadTrip, spanOf } from '@/features/timeline/trip';
import { bytesText, wallTime } from '@/utils/format';
import { BYTES_PER_MB } from '@/utils/units';

import { bitRateFor } from './encoding';
import { type OverlayOrder, renderOverlay } from './render-overlay';

export const NEEDS_PHONE = 'Export with overlay needs the phone app';

/** For the drawings, and so that the database can still be written. */
const SPARE_BYTES = 50 * BYTES_PER_MB;
/** Encoders overshoot their bit rate. */
const OVERSHOOT = 1.15;

export type ExportDeps = Pick<
  Core,
  'database' | 'files' | 'library' | 'notices' | 'settings' | 'holdAwake'
> & {
  system: Pick<Core['system'], 'foreground' | 'withBackgroundTime'>;
  recording: Pick<Recording, 'busy'>;
  album: Album;
  /** Null where there is no FFmpeg. */
  kit: OverlayKit | null;
};

type Steering = Pick<OverlayOrder, 'signal' | 'onProgress' | 'mayFallBack'>;

const extensionOf = (path: string): string => path.slice(path.lastIndexOf('.'));

function nameOf(clip: Clip): string {
  return `dashcam-${wallTime(Date.parse(clip.startedAt), clip.utcOffsetMin).format('YYYY-MM-DD-HHmmss')}`;
}

async function sizeOf({ files }: ExportDeps, path: string): Promise<number> {
  const bytes = await files.size(path);
  if (bytes === null) throw new Error('The recorded file is missing');
  return bytes;
}

/** An export must not be what stops a recording. */
function reserveBytes({ recording, settings }: ExportDeps): number {
  if (!recording.busy.get()) return SPARE_BYTES;
  return limitsOf(settings.get()).minFreeBytes;
}

async function requireRoom(deps: ExportDeps, bytes: number): Promise<void> {
  const neededBytes = bytes + reserveBytes(deps);
  const freeBytes = await deps.files.freeBytes();
  if (freeBytes === null || freeBytes >= neededBytes) return;
  const advice = freeBytes >= bytes + SPARE_BYTES ? '. It fits once the recording is stopped.' : '';
  throw new Error(
    `Not enough storage: this needs ${bytesText(neededBytes)} and ${bytesText(freeBytes)} is free${advice}`,
  );
}

/** A media file, and the name to offer it under. */
export type AlbumFile = { path: string; name: string };

/** Checks that there is room for the export, and makes its file if it is a new one. */
export async function prepareFile(
  deps: ExportDeps,
  clip: Clip,
  mode: ExportMode,
  steering: Steering,
): Promise<AlbumFile> {
  const { kit, files, database, settings } = deps;
  const bytes = await sizeOf(deps, clip.filePath);
  if (mode === 'plain') {
    await requireRoom(deps, bytes);
    return { path: clip.filePath, name: nameOf(clip) + extensionOf(clip.filePath) };
  }

  if (!kit) throw new Error(NEEDS_PHONE);
  const videoPath = kit.nativePath(clip.filePath);
  const video = await readVideoFacts(kit.ffmpeg, videoPath);
  const resultBytes = (OVERSHOOT * bitRateFor(video) * video.durationSec) / 8;
  // The album takes a copy of the result.
  await requireRoom(deps, 2 * resultBytes);

  const trip = await loadTrip(database, clip.tripId);
  if (!trip) throw new Error('The clip is gone');
  const timeline = await loadTimeline(database, trip, spanOf(clip));
  const subject = { ...clip, timeline, units: settings.get().units };
  const name = `${nameOf(clip)}-overlay.mp4`;
  const path = await renderOverlay(
    { ...kit, write: files.write },
    { ...steering, subject, videoPath, video, folder: WORK_FOLDER, fileName: name },
  );
  return { path, name };
}

export function addToAlbum({ album, files, system }: ExportDeps, file: AlbumFile): Promise<void> {
  return system.withBackgroundTime(async () => album.save(await files.uri(file.path), file.name));
}

/** False when access to the album is denied. */
export async function saveSnapshot(deps: ExportDeps, { id, filePath }: Snapshot): Promise<boolean> {
  if (!(await deps.album.requestAccess())) return false;
  await requireRoom(deps, await sizeOf(deps, filePath));
  await addToAlbum(deps, { path: filePath, name: `dashcam-${id}${extensionOf(filePath)}` });
  return true;
}
