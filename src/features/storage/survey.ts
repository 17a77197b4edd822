import { type StoredClip, storedClips } from '@/db/stored-clips';
import type { Core } from '@/features/core';

import { REPAIR_FOLDER, VIDEO_FOLDER, WORK_FOLDER } from './media-paths';

type Needs = Pick<Core, 'database' | 'files'>;

/** The finished clips, oldest first, and the room beside them; null where the system will not say. */
export type StorageSurvey = { clips: StoredClip[]; freeBytes: number | null };

export type ClipTotals = {
  clipCount: number;
  clipBytes: number;
  protectedCount: number;
  protectedBytes: number;
  /** Of the unprotected clips that do not play, which only the driver may delete. */
  corruptBytes: number;
};

async function bytesIn(files: Needs['files'], folder: string): Promise<number> {
  let bytes = 0;
  for (const name of await files.list(folder)) {
    const path = `${folder}/${name}`;
    bytes += (await files.size(path)) ?? (await bytesIn(files, path));
  }
  return bytes;
}

/** Temporary files count as free: a recording stops an export, and a repair is soon over. */
export async function usableBytes({ files }: Needs): Promise<number | null> {
  const freeBytes = await files.freeBytes();
  if (freeBytes === null) return null;
  return freeBytes + (await bytesIn(files, WORK_FOLDER)) + (await bytesIn(files, REPAIR_FOLDER));
}

/** A clip whose video is missing takes no room, whatever its row says. */
export async function surveyStorage(needs: Needs): Promise<StorageSurvey> {
  const clips = await storedClips(needs.database);
  const names = new Set(await needs.files.list(VIDEO_FOLDER));
  for (const clip of clips) {
    if (!names.has(clip.filePath.slice(VIDEO_FOLDER.length + 1))) clip.sizeBytes = 0;
  }
  return { clips, freeBytes: await usableBytes(needs) };
}

export function totalsOf(clips: StoredClip[]): ClipTotals {
  const totals = {
    clipCount: clips.length,
    clipBytes: 0,
    protectedCount: 0,
    protectedBytes: 0,
    corruptBytes: 0,
  };
  for (const clip of clips) {
    totals.clipBytes += clip.sizeBytes;
    if (clip.protected) {
      totals.protectedCount++;
      totals.protectedBytes += clip.sizeBytes;
    } else if (clip.corrupt) totals.corruptBytes += clip.sizeBytes;
  }
  return totals;
}
