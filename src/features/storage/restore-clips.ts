import { putClip } from '@/db/clip-writes';
import { clipIdsByVideo } from '@/db/recovery';
import type { NewClip } from '@/db/schema';
import { addSidecarChanges, dropOrphanRows, restoreSidecar, type Sidecar } from '@/db/sidecars';
import type { Core } from '@/features/core';
import { countText } from '@/utils/format';

import { sidecarPath, startMsOf, VIDEO_FOLDER } from './media-paths';
import { videosLaidAside } from './repair-clip';
import { readSidecar } from './sidecars';

const VIDEO_NAME = /\.(mov|mp4)$/i;
const CLIPS_AT_A_TIME = 100;

type Needs = Pick<Core, 'clock' | 'database' | 'files' | 'newId' | 'notices'>;

async function inBatches<T>(items: T[], work: (batch: T[]) => Promise<unknown>): Promise<void> {
  for (let first = 0; first < items.length; first += CLIPS_AT_A_TIME)
    await work(items.slice(first, first + CLIPS_AT_A_TIME));
}

/** A video that a repair has laid aside counts as there. */
async function pathsIn({ files }: Needs): Promise<string[]> {
  const inPlace = (await files.list(VIDEO_FOLDER)).map((name) => `${VIDEO_FOLDER}/${name}`);
  return [...new Set([...inPlace, ...(await videosLaidAside(files))])].sort();
}

/** `ids` has the clips that own videos already; a sidecar of any other clip is passed over. */
async function restoreFromSidecars(
  needs: Needs,
  videos: string[],
  ids: Map<string, string>,
): Promise<void> {
  await inBatches(videos, async (batch) => {
    const sidecars: Sidecar[] = [];
    for (const video of batch) {
      const sidecar = await readSidecar(needs, video);
      if (sidecar && (ids.get(video) ?? sidecar.clip.id) === sidecar.clip.id)
        sidecars.push(sidecar);
    }
    await needs.database.transaction(async (tx) => {
      for (const sidecar of sidecars) await restoreSidecar(tx, sidecar);
    });
  });
}

/** Hidden until its file has been probed. Nothing says that it was unprotected. */
function unknownClip({ clock, newId }: Needs, filePath: string): NewClip {
  const startedAt = new Date(startMsOf(filePath) ?? clock.epochMs()).toISOString();
  return {
    id: newId(),
    tripId: newId(),
    filePath,
    startedAt,
    endedAt: startedAt,
    utcOffsetMin: clock.utcOffsetMin(),
    resolution: 'medium',
    state: 'corrupt',
    recovered: true,
    pending: true,
  };
}

/** After the database was replaced: every sidecar adds what was lost of its clip. */
export async function restoreAfterDamage(needs: Needs, cause: unknown): Promise<void> {
  const { database, notices } = needs;
  const videos = (await pathsIn(needs)).filter((path) => VIDEO_NAME.test(path));
  await restoreFromSidecars(needs, videos, await clipIdsByVideo(database));
  await dropOrphanRows(database);
  database.changes.emit('clips');
  notices.post({
    id: 'database',
    tone: 'warning',
    text: 'The list of clips was damaged and has been rebuilt. Your videos are all there; some may have lost GPS and G-force.',
    cause,
    action: { label: 'Open History', href: '/history' },
  });
}

/**
 * Gives every video a row and a sidecar, and removes the sidecars of videos that have gone. It runs
 * before anything can record, so a video without a row is never one that is still growing.
 */
export async function matchClipsToFiles(needs: Needs): Promise<void> {
  const { database, files, notices } = needs;
  const paths = await pathsIn(needs);
  if (paths.length === 0) return;
  const videos = paths.filter((path) => VIDEO_NAME.test(path));
  let ids = await clipIdsByVideo(database);
  const known = ids.size;
  const rowless = videos.filter((video) => !ids.has(video));
  if (rowless.length > 0) {
    await restoreFromSidecars(needs, rowless, ids);
    ids = await clipIdsByVideo(database);
  }
  if (ids.size > known) {
    notices.post({
      id: 'database',
      tone: 'warning',
      text: `${countText(ids.size - known, 'clip')} had gone from the list and came back from the videos, without GPS and G-force.`,
      action: { label: 'Open History', href: '/history' },
    });
  }

  const sidecars = new Set(paths.filter((path) => path.endsWith('.json')));
  const unwritten: { clipId: string; filePath: string }[] = [];
  for (const filePath of videos) {
    const clipId = ids.get(filePath);
    const hasSidecar = sidecars.delete(sidecarPath(filePath));
    if (!clipId) await putClip(database.db, unknownClip(needs, filePath));
    else if (!hasSidecar) unwritten.push({ clipId, filePath });
  }
  await inBatches(unwritten, (batch) => addSidecarChanges(database, batch));
  for (const path of sidecars) await files.remove(path);
}
