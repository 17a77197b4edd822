import { changeClip } from '@/db/clip-writes';
import { findClip } from '@/db/clips';
import { clipLike, clipWithVideo } from '@/db/recovery';
import type { Clip } from '@/db/schema';
import type { RepairedVideo } from '@/device/footage/footage.types';
import type { Core } from '@/features/core';
import { within } from '@/utils/clock';

import type { FootageNeeds } from './inspect-footage';
import { originalPath, REPAIR_FOLDER, videoOfOriginal } from './media-paths';
import { LEAST_FREE_BYTES } from './recycling-plan';

/** The phone offers no fsync for these files, and writes them out within about half this time. */
const ORIGINAL_KEPT_SEC = 60;
const READ_SEC = 60;

export type RepairNeeds = FootageNeeds & Pick<Core, 'database' | 'library' | 'notices'>;

export type RepairOutcome =
  | { kind: 'unneeded' }
  | ({ kind: 'repaired' } & RepairedVideo)
  | { kind: 'noRoom'; missingBytes: number }
  | { kind: 'failed'; cause: unknown };

async function removeWorkingFiles({ files }: RepairNeeds): Promise<void> {
  for (const name of await files.list(REPAIR_FOLDER))
    if (!videoOfOriginal(name)) await files.remove(`${REPAIR_FOLDER}/${name}`);
}

/** How much more the disk needs for a second copy, with room left over for a recording. */
async function bytesMissingForRepair({ files }: RepairNeeds, clip: Clip): Promise<number> {
  const needed = ((await files.size(clip.filePath)) ?? 0) + LEAST_FREE_BYTES;
  return Math.max(0, needed - ((await files.freeBytes()) ?? Infinity));
}

/** Puts the result in the video's place, unless the driver has deleted the clip meanwhile. */
async function swapIn(needs: RepairNeeds, clip: Clip, result: string): Promise<void> {
  const { database, files, library } = needs;
  const release = library.hold(clip.id, 'export');
  try {
    const current = await findClip(database, clip.id);
    if (!current || current.deleting) return;
    const original = originalPath(clip.filePath);
    await files.move(clip.filePath, original);
    await files.move(result, clip.filePath).catch(async (error) => {
      await files.move(original, clip.filePath);
      throw error;
    });
  } finally {
    release();
  }
}

/** Replaces a clip's video by its repair. The original lies aside until `dropOriginalSoon`. */
export async function repairClip(needs: RepairNeeds, clip: Clip): Promise<RepairOutcome> {
  const { database, files, footage } = needs;
  const missingBytes = await bytesMissingForRepair(needs, clip);
  if (missingBytes > 0) return { kind: 'noRoom', missingBytes };
  const result = `${REPAIR_FOLDER}/result${clip.filePath.slice(clip.filePath.lastIndexOf('.'))}`;
  try {
    const like = await clipLike(database, clip);
    const likePath = like && (await files.size(like.filePath)) ? like.filePath : undefined;
    const repair = await footage.repair(clip.filePath, result, likePath);
    if (!repair) return { kind: 'unneeded' };
    await swapIn(needs, clip, result);
    return { kind: 'repaired', ...repair };
  } catch (cause) {
    await removeWorkingFiles(needs);
    // Something else may have taken the room since.
    const missingBytes = await bytesMissingForRepair(needs, clip);
    return missingBytes > 0 ? { kind: 'noRoom', missingBytes } : { kind: 'failed', cause };
  } finally {
    await removeWorkingFiles(needs);
  }
}

/** Call it once the clip's row tells of the repair. */
export function dropOriginalSoon({ clock, files, notices }: RepairNeeds, video: string): void {
  clock.after(ORIGINAL_KEPT_SEC, () =>
    files.remove(originalPath(video)).catch(notices.failure('A spare video could not be removed')),
  );
}

/** The videos whose originals lie in the repair folder. */
export async function videosLaidAside(files: Core['files']): Promise<string[]> {
  return (await files.list(REPAIR_FOLDER)).flatMap((name) => videoOfOriginal(name) ?? []);
}

async function settleRepair(needs: RepairNeeds, clip: Clip): Promise<void> {
  const { clock, database, files, footage } = needs;
  const video = clip.filePath;
  if (clip.state === 'saved' && !clip.awaitsRepair) {
    const reading = within(clock, READ_SEC, 'reading took too long', footage.durationSec(video));
    if ((await Promise.allSettled([reading]))[0].status === 'fulfilled')
      return files.remove(originalPath(video));
    await changeClip(database.db, clip.id, { awaitsRepair: true });
  }
  await files.move(originalPath(video), video);
}

/**
 * A repair that a kill or a power cut interrupted is undone, so that it runs again. Call it once
 * every video has its row, as only that tells how far the repair had come.
 */
export async function settleEarlierRepairs(needs: RepairNeeds): Promise<void> {
  const { database, files, library } = needs;
  await removeWorkingFiles(needs);
  for (const video of await videosLaidAside(files)) {
    const clip = await clipWithVideo(database, video);
    if (!clip || clip.deleting) continue;
    const release = library.hold(clip.id, 'export');
    await settleRepair(needs, clip).finally(release);
  }
}
