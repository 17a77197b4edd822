import { findClip } from '@/db/clips';
import type { Clip, Snapshot } from '@/db/schema';
import { readTripClips } from '@/db/timeline';
import type { Album } from '@/device/album/album.types';
import type { ExportKit } from '@/device/export/export-kit.types';
import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';
import type { StreetMap } from '@/features/regions/street-map';
import { OUTBOX_FOLDER, WORK_FOLDER } from '@/features/storage/media-paths';
import { limitsOf } from '@/features/storage/recycling-plan';
import { clockAt } from '@/features/timeline/clip-time';
import { loadTimeline } from '@/features/timeline/timeline';
import { createTrip, positionAt, type Span, spanOf, type Trip } from '@/features/timeline/trip';
import { PlainError } from '@/utils/errors';
import { bytesText } from '@/utils/format';
import { BYTES_PER_MB } from '@/utils/units';

import type { ExportOrder, NamedFile } from './export-queue.types';
import { clipsIn, overlapOf } from './export-span';
import { datedName, extensionOf } from './file-names';
import { makePackage, snapshotsIn } from './incident-package';
import { makePlainVideo, makeStampedVideo, saveFrame, type Steering } from './make-video';
import type { Subject } from './overlay-plan';
import { loadReel, type Reel } from './reel';
import { doubtsOf } from './report-findings';
import { resultBytes } from './video-size';

/** For the drawings, and so that the database can still be written. */
const SPARE_BYTES = 50 * BYTES_PER_MB;
/** The share of an incident's progress that is left for its ZIP file. */
const ZIP_SHARE = 0.05;
const MISSING = 'The recorded file is missing.';

/** What it takes to make an export's file. */
export type FileDeps = Pick<Core, 'database' | 'files'> & {
  settings: Pick<Core['settings'], 'get'>;
  recording: Pick<Recording, 'busy'>;
  kit: ExportKit;
  streets(): Promise<StreetMap>;
};

export type ExportDeps = FileDeps &
  Pick<Core, 'clock' | 'library' | 'newId' | 'notices' | 'holdAwake'> & {
    system: Pick<Core['system'], 'foreground' | 'withBackgroundTime'>;
    album: Album;
  };

type JobSteering = Steering & { hold(clipId: string): void };

async function sizeOf({ files }: FileDeps, path: string): Promise<number> {
  const bytes = await files.size(path);
  if (bytes === null) throw new PlainError(MISSING);
  return bytes;
}

/** An export must not be what stops a recording. */
function reserveBytes({ recording, settings }: FileDeps): number {
  if (!recording.busy.get()) return SPARE_BYTES;
  return limitsOf(settings.get()).minFreeBytes;
}

/** The album, or the ZIP file, takes a copy of all that is made. */
async function requireRoom(deps: FileDeps, madeBytes: number): Promise<void> {
  const bytes = 2 * madeBytes;
  const neededBytes = bytes + reserveBytes(deps);
  const freeBytes = await deps.files.freeBytes();
  if (freeBytes === null || freeBytes >= neededBytes) return;
  const advice =
    freeBytes >= bytes + SPARE_BYTES
      ? 'It fits once the recording is stopped.'
      : 'Delete some clips or other files.';
  throw new PlainError(
    `Not enough storage: this needs ${bytesText(neededBytes)} and ${bytesText(freeBytes)} is free. ${advice}`,
  );
}

/** A phone's album keeps a file's own name, so it is given a copy with the right one. */
async function namedCopy(
  deps: FileDeps,
  path: string,
  stem: string,
  folder: string,
): Promise<NamedFile> {
  await requireRoom(deps, await sizeOf(deps, path));
  const name = stem + extensionOf(path);
  await deps.kit.copy(path, `${folder}/${name}`);
  return { path: `${folder}/${name}`, name };
}

/**
 * As it is now. A clip of the span whose file is gone counts as missing footage, which a report
 * can tell of anywhere, but a video only between two clips.
 */
async function currentTrip(
  { database, files }: FileDeps,
  { clip: { tripId }, kind }: ExportOrder,
  span: Span,
): Promise<Trip> {
  const rows = await readTripClips(database, tripId);
  const whole = createTrip(tripId, rows);
  const wanted = whole ? clipsIn(whole, span) : [];
  const sizes = await Promise.all(wanted.map(({ filePath }) => files.size(filePath)));
  const gone = wanted.filter((_, index) => sizes[index] === null);
  const trip = createTrip(
    tripId,
    rows.filter((row) => !gone.includes(row)),
  );
  if (!trip || (gone.length && gone.length === wanted.length)) throw new PlainError(MISSING);
  const atEnd = gone.find((clip) => clip === wanted[0] || clip === wanted.at(-1));
  if (atEnd && kind !== 'package') {
    const time = clockAt(atEnd, 0).format('HH:mm:ss');
    throw new PlainError(`The recorded file from ${time} is missing. Choose a stretch without it.`);
  }
  return trip;
}

async function loadSubject(deps: FileDeps, trip: Trip, span: Span): Promise<Subject> {
  return {
    timeline: await loadTimeline(deps.database, trip, overlapOf(trip, span)),
    units: deps.settings.get().units,
    streets: await deps.streets(),
  };
}

const plainBytes = ({ parts, copyable }: Reel): number =>
  resultBytes(copyable ?? parts, copyable ? 'copy' : 'full');

async function pack(
  deps: FileDeps,
  order: ExportOrder & { kind: 'package'; span: Span },
  reel: Reel,
  steering: Steering,
): Promise<NamedFile> {
  const { database, files, kit } = deps;
  const { trip, span, focus, quality } = order;
  const subject = await loadSubject(deps, trip, span);
  const copied = [
    ...reel.parts.map(({ path }) => path),
    ...snapshotsIn(subject).map(({ filePath }) => filePath),
  ];
  const copiedBytes = (await Promise.all(copied.map(files.size))).reduce(
    (sum: number, bytes) => sum + (bytes ?? 0),
    0,
  );
  await requireRoom(deps, copiedBytes + plainBytes(reel) + resultBytes(reel.parts, quality));

  const doubts: string[] = [];
  for (const { clip } of reel.parts) {
    const row = await findClip(database, clip.id);
    if (row) doubts.push(...doubtsOf(row));
  }
  const outFolder = `${WORK_FOLDER}/package`;
  await makePackage(deps, reel, {
    ...steering,
    subject,
    focus,
    quality,
    outFolder,
    folder: WORK_FOLDER,
    wanted: span,
    doubts,
    nameOf: (clip) => datedName(clip) + extensionOf(clip.filePath),
    onProgress: (share) => steering.onProgress?.(share * (1 - ZIP_SHARE)),
  });
  const { clip, tSec } = positionAt(trip, focus.tripSec);
  const name = `${datedName(clip, tSec)}-incident.zip`;
  await kit.zip(outFolder, `${WORK_FOLDER}/${name}`, steering.signal);
  await files.move(`${WORK_FOLDER}/${name}`, `${OUTBOX_FOLDER}/${name}`);
  return { path: `${OUTBOX_FOLDER}/${name}`, name };
}

/** Checks that there is room for the export, and makes its file. */
export async function prepareFile(
  deps: FileDeps,
  order: ExportOrder,
  steering: JobSteering,
): Promise<NamedFile> {
  const { clip, quality } = order;
  if (order.kind === 'plain' && !order.span)
    return namedCopy(deps, clip.filePath, datedName(clip), WORK_FOLDER);

  const span = order.span ?? spanOf(clip);
  const trip = await currentTrip(deps, order, span);
  for (const { id } of clipsIn(trip, span)) steering.hold(id);
  const reel = await loadReel(deps.kit, trip, span);
  if (order.kind === 'package') return pack(deps, { ...order, trip, span }, reel, steering);

  const isPlain = order.kind === 'plain';
  const [first] = (isPlain && reel.copyable) || reel.parts;
  const name = `${datedName(first.clip, first.fromSec)}${isPlain ? '' : '-overlay'}.mp4`;
  const video = { ...steering, folder: WORK_FOLDER, outPath: `${WORK_FOLDER}/${name}` };
  await requireRoom(deps, isPlain ? plainBytes(reel) : resultBytes(reel.parts, quality));
  if (isPlain) await makePlainVideo(deps, reel, video);
  else
    await makeStampedVideo(deps, reel, {
      ...video,
      quality,
      subject: await loadSubject(deps, trip, span),
    });
  return { path: video.outPath, name };
}

export function addToAlbum({ album, files, system }: ExportDeps, file: NamedFile): Promise<void> {
  return system.withBackgroundTime(async () => album.save(await files.uri(file.path), file.name));
}

/** In a folder of its own, since a job may begin or end meanwhile. False when access is denied. */
async function savePicture(
  deps: ExportDeps,
  make: (folder: string) => Promise<NamedFile>,
): Promise<boolean> {
  if (!(await deps.album.requestAccess())) return false;
  const folder = `${OUTBOX_FOLDER}/${deps.newId()}`;
  try {
    await addToAlbum(deps, await make(folder));
    return true;
  } finally {
    await deps.files.remove(folder);
  }
}

export function saveSnapshot(
  deps: ExportDeps,
  { clipId, tSec, filePath }: Snapshot,
): Promise<boolean> {
  return savePicture(deps, async (folder) => {
    const clip = await findClip(deps.database, clipId);
    if (!clip) throw new PlainError('Its clip is gone.');
    return namedCopy(deps, filePath, datedName(clip, tSec), folder);
  });
}

export function saveFrameOf(deps: ExportDeps, clip: Clip, tSec: number): Promise<boolean> {
  return savePicture(deps, async (folder) => {
    await sizeOf(deps, clip.filePath);
    const name = `${datedName(clip, tSec)}-frame.jpg`;
    const footage = { path: clip.filePath, video: await deps.kit.facts(clip.filePath) };
    await saveFrame(deps.kit, footage, {
      tSec,
      outPath: `${folder}/${name}`,
      signal: new AbortController().signal,
    });
    return { path: `${folder}/${name}`, name };
  });
}
