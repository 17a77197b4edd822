import {
  deleteClipRow,
  findClip,
  markForDeletion,
  setClipsProtected,
  snapshotPaths,
  unmarkForDeletion,
} from '@/db/clips';
import type { Clip } from '@/db/schema';
import type { Core } from '@/features/core';
import { coalesce } from '@/utils/serial-queue';

import type { ClipLibrary } from './library.types';
import { originalPath, sidecarPath, snapshotFolder, thumbnailPath } from './media-paths';
import { surveyStorage, totalsOf } from './survey';

/** Clips that leave History together. Their rows are built in one go on the JS thread. */
const DELETION_BATCH = 50;

type Needs = Pick<Core, 'database' | 'files'>;

/** Removes a marked clip's files, then its row. Safe to run again after a kill. */
export async function finishDeletion({ database, files }: Needs, clip: Clip): Promise<void> {
  const derived = clip.filePath
    ? [originalPath, sidecarPath, thumbnailPath, snapshotFolder].map((of) => of(clip.filePath))
    : [];
  const paths = new Set([
    clip.filePath,
    clip.thumbPath,
    ...derived,
    ...(await snapshotPaths(database, clip.id)),
  ]);
  for (const path of paths) if (path) await files.remove(path);
  await deleteClipRow(database, clip.id);
}

export function createLibrary(needs: Needs): ClipLibrary {
  const { database, files } = needs;
  const holds = new Set<{ clipId: string; purpose: string }>();

  async function finishOrRestore(clip: Clip): Promise<void> {
    try {
      await finishDeletion(needs, clip);
    } catch (error) {
      // The video goes first. While it is there nothing is lost, so the clip stays in History.
      if (clip.filePath && (await files.size(clip.filePath)) !== null)
        await unmarkForDeletion(database, clip.id);
      throw error;
    }
  }

  async function removeAll(clipIds: string[]): Promise<number> {
    let count = 0;
    for (let from = 0; from < clipIds.length; from += DELETION_BATCH) {
      const exporting = [...holds].flatMap((hold) =>
        hold.purpose === 'export' ? hold.clipId : [],
      );
      const batch = clipIds
        .slice(from, from + DELETION_BATCH)
        .filter((id) => !exporting.includes(id));
      const failures: unknown[] = [];
      const marked = await markForDeletion(database, batch);
      for (const clip of marked) await finishOrRestore(clip).catch((error) => failures.push(error));
      // The space is free only now.
      if (marked.length) database.changes.emit('clips');
      if (failures.length) throw failures[0];
      count += marked.length;
    }
    return count;
  }

  return {
    setProtected: (clipIds, on) => setClipsProtected(database, [clipIds].flat(), on),
    removeAll,

    async remove(clipId) {
      if (await removeAll([clipId])) return 'deleted';
      const kept = await findClip(database, clipId);
      return !kept ? 'deleted' : kept.protected ? 'protected' : 'busy';
    },

    hold(clipId, purpose) {
      const hold = { clipId, purpose };
      holds.add(hold);
      return () => void holds.delete(hold);
    },

    heldIds: () => [...holds].map((hold) => hold.clipId),

    summary: coalesce(async () => {
      const survey = await surveyStorage(needs);
      return { ...survey, ...totalsOf(survey.clips) };
    }),
  };
}
