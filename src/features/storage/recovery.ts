import { changeClip, putClip } from '@/db/clip-writes';
import { clipsMarkedForDeletion, deleteClipRow } from '@/db/clips';
import { allVideoPaths, corruptClipsWithFootage, moveToRecoveredClip } from '@/db/recovery';
import type { Clip } from '@/db/schema';
import type { Core } from '@/features/core';
import { messageOf } from '@/utils/errors';
import { countText } from '@/utils/format';

import { type FootageNeeds, inspectFootage } from './inspect-footage';
import { finishDeletion } from './library';
import { startMsOf, VIDEO_FOLDER } from './media-paths';

export type RecoveryNeeds = FootageNeeds & Pick<Core, 'database' | 'newId' | 'notices'>;

const VIDEO_NAME = /\.(mov|mp4)$/i;

/** Probes a corrupt clip's file. True when its footage now lives in a new, protected clip. */
async function salvage(needs: RecoveryNeeds, clip: Clip): Promise<boolean> {
  const { database, files, newId } = needs;
  if (clip.pending && !(await files.size(clip.filePath))) {
    // The take was prepared and never began.
    await files.remove(clip.filePath);
    await deleteClipRow(database, clip.id);
    return false;
  }
  const { plays, facts } = await inspectFootage(needs, clip);
  if (plays) {
    const recovered = {
      ...clip,
      ...facts,
      id: newId(),
      pending: false,
      protected: true,
      recovered: true,
    };
    return moveToRecoveredClip(database, clip.id, { ...recovered, state: 'saved' });
  }
  await changeClip(database.db, clip.id, { sizeBytes: facts.sizeBytes, pending: false });
  database.changes.emit('clips');
  return false;
}

/** Gives a corrupt row to each video file that has none, so that it is probed like the others. */
async function adoptStrayVideos({ clock, database, files, newId }: RecoveryNeeds): Promise<void> {
  // Listed first: a file made after this has had its row written before it.
  const names = await files.list(VIDEO_FOLDER);
  const known = await allVideoPaths(database);
  for (const name of names) {
    const filePath = `${VIDEO_FOLDER}/${name}`;
    if (known.has(filePath) || !VIDEO_NAME.test(name)) continue;
    const startedAt = new Date(startMsOf(filePath) ?? clock.epochMs()).toISOString();
    await putClip(database.db, {
      id: newId(),
      tripId: newId(),
      filePath,
      startedAt,
      endedAt: startedAt,
      utcOffsetMin: clock.utcOffsetMin(),
      resolution: 'medium',
      state: 'corrupt',
      interruptedBy: 'shutdown',
      pending: true,
    });
  }
}

/**
 * Finishes the deletions and rescues the footage that a kill left behind. Every step can be cut
 * short and run again, and one that fails does not hold up the rest.
 */
export async function recoverFootage(needs: RecoveryNeeds): Promise<void> {
  const { database, notices } = needs;
  const report = (error: unknown): void =>
    notices.post({
      id: 'recovery-fault',
      tone: 'error',
      text: `Checking the stored clips failed: ${messageOf(error)}. The next launch tries again.`,
    });

  try {
    for (const clip of await clipsMarkedForDeletion(database))
      await finishDeletion(needs, clip).catch(report);
    await adoptStrayVideos(needs).catch(report);
    let rescued = 0;
    for (const clip of await corruptClipsWithFootage(database)) {
      if (await salvage(needs, clip).catch(report)) rescued++;
    }
    if (rescued === 0) return;
    notices.post({
      id: 'recovered',
      tone: 'success',
      text: `Recording was cut off, but the footage is safe: ${countText(rescued, 'clip')} recovered and protected in History.`,
    });
  } catch (error) {
    report(error);
  }
}
