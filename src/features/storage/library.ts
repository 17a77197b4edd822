import {
  deleteClipRow,
  findClip,
  markForDeletion,
  setClipProtected,
  snapshotPaths,
  unmarkForDeletion,
} from '@/db/clips';
import type { Clip } from '@/db/schema';
import type { Core } from '@/features/core';
import { coalesce } from '@/utils/serial-queue';

import type { ClipLibrary } from './library.types';
import { snapshotFolder, thumbnailPath } from './media-paths';
import { surveyStorage, totalsOf } from './survey';

type Needs = Pick<Core, 'database' | 'files'>;

/** Removes a marked clip's files, then its row. Safe to run again after a kill. */
export async function finishDeletion({ database, files }: Needs, clip: Clip): Promise<void> {
  const derived = clip.filePath
    ? [thumbnailPath(clip.filePath), snapshotFolder(clip.filePath)]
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

  return {
    setProtected: (clipId, on) => setClipProtected(database, clipId, on),

    async remove(clipId) {
      if ([...holds].some((hold) => hold.clipId === clipId && hold.purpose === 'export'))
        return 'busy';
      const clip = await markForDeletion(database, clipId);
      if (!clip) {
        const kept = await findClip(database, clipId);
        return !kept ? 'deleted' : kept.protected ? 'protected' : 'busy';
      }
      try {
        await finishDeletion(needs, clip);
      } catch (error) {
        // The video goes first. While it is there nothing is lost, so the clip stays in History.
        if (clip.filePath && (await files.size(clip.filePath)) !== null)
          await unmarkForDeletion(database, clipId);
        throw error;
      }
      return 'deleted';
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
