import { findClip } from '@/db/clips';
import {
  checkedSidecar,
  clearSidecarChanges,
  nextSidecarChanges,
  type Sidecar,
  type SidecarChange,
  sidecarOf,
} from '@/db/sidecars';
import type { Core } from '@/features/core';
import { failureMessage } from '@/utils/notices';

import { sidecarPath } from './media-paths';

const CHANGES_AT_A_TIME = 50;
const NOTICE_ID = 'sidecars';

type Needs = Pick<Core, 'database' | 'files'>;

/** Null when there is none, or what there is describes no clip. */
export async function readSidecar({ files }: Needs, video: string): Promise<Sidecar | null> {
  const text = await files.readText(sidecarPath(video));
  let sidecar: Sidecar | null;
  try {
    sidecar = checkedSidecar(JSON.parse(text ?? 'null'));
  } catch {
    // Torn by a power cut. The video is then probed, and protected to be safe.
    return null;
  }
  return sidecar && { ...sidecar, clip: { ...sidecar.clip, filePath: video } };
}

async function applyChange({ database, files }: Needs, change: SidecarChange): Promise<void> {
  const { clipId, filePath } = change;
  if (!filePath) return;
  const clip = await findClip(database, clipId);
  if (clip?.filePath === filePath && !clip.deleting)
    await files.write(sidecarPath(filePath), JSON.stringify(await sidecarOf(database, clip)));
  else if (!clip && (await files.size(filePath)) === null)
    await files.remove(sidecarPath(filePath));
}

/**
 * Brings the file beside each changed clip's video up to date, or removes it after its clip. The
 * database's triggers note the changes, and a note goes only once its file is written.
 */
export async function writeSidecars(needs: Needs & Pick<Core, 'notices'>): Promise<void> {
  const { database, notices } = needs;
  try {
    for (;;) {
      const changes = await nextSidecarChanges(database, CHANGES_AT_A_TIME);
      if (changes.length === 0) break;
      for (const change of new Map(changes.map((each) => [each.clipId, each])).values()) {
        await applyChange(needs, change);
      }
      await clearSidecarChanges(database, changes[changes.length - 1].id);
      if (changes.length < CHANGES_AT_A_TIME) break;
    }
    notices.withdraw(NOTICE_ID);
  } catch (error) {
    notices.post({
      id: NOTICE_ID,
      ...failureMessage('The spare copy of a clip’s details is not up to date', error, 'warning'),
    });
  }
}
