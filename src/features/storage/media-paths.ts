export const VIDEO_FOLDER = 'clips';

/** Holds the running export's temporary files, and nothing between exports. */
export const WORK_FOLDER = 'exports';

/** Holds what is being handed to the album or to another app. It is emptied at launch. */
export const OUTBOX_FOLDER = 'outbox';

/** Holds a running repair's result, and for a minute afterwards the file that it replaced. */
export const REPAIR_FOLDER = 'repairs';

/** The name carries the expected start, so a file that has lost its row can still be dated. */
export function videoPath(clipId: string, startMs: number, extension: string): string {
  return `${VIDEO_FOLDER}/${Math.round(startMs)}_${clipId}.${extension}`;
}

const stemOf = (path: string): string => path.replace(/^.*\/|\.[^.]*$/g, '');

export function startMsOf(video: string): number | null {
  const digits = /^(\d{12,14})_/.exec(stemOf(video));
  return digits ? Number(digits[1]) : null;
}

// These follow from the video's name, so deletion finds them even if no row came to name them.

export function thumbnailPath(video: string): string {
  return `thumbnails/${stemOf(video)}.jpg`;
}

export function snapshotFolder(video: string): string {
  return `snapshots/${stemOf(video)}`;
}

/** What brings the clip back as it was, should the database be lost. */
export function sidecarPath(video: string): string {
  return `${VIDEO_FOLDER}/${stemOf(video)}.json`;
}

/** Where a video that a repair has replaced lies, until the repair is safely on disk. */
export function originalPath(video: string): string {
  return `${REPAIR_FOLDER}/${video.replace(/^.*\//, '')}.original`;
}

/** For a name in the repair folder: the video that it is the original of, or null for a working file. */
export function videoOfOriginal(name: string): string | null {
  const video = /^(.*)\.original$/.exec(name)?.[1];
  return video ? `${VIDEO_FOLDER}/${video}` : null;
}
