import type { Clip } from '@/db/schema';
import type { FootageReader } from '@/device/footage/footage.types';
import type { Core } from '@/features/core';
import { within } from '@/utils/clock';

import { thumbnailPath } from './media-paths';

const READ_TIMEOUT_SEC = 60;

export type FootageNeeds = Pick<Core, 'clock' | 'files'> & { footage: FootageReader };

export type Inspection = {
  plays: boolean;
  facts: Pick<Clip, 'durationSec' | 'endedAt' | 'sizeBytes' | 'thumbPath'>;
  /** Why it does not play; or, if it does, why its length or thumbnail is missing. */
  fault?: unknown;
};

/**
 * Reads a closed file's length and size and writes its thumbnail. It plays if either of the two
 * readers can open it, so that one broken reader condemns no footage.
 */
export async function inspectFootage(
  { clock, files, footage }: FootageNeeds,
  clip: Pick<Clip, 'filePath' | 'startedAt' | 'durationSec'>,
): Promise<Inspection> {
  const read = <T>(work: Promise<T>) =>
    Promise.allSettled([within(clock, READ_TIMEOUT_SEC, 'reading the file took too long', work)]);
  const thumbPath = thumbnailPath(clip.filePath);
  const [length] = await read(footage.durationSec(clip.filePath));
  const [thumbnail] = await read(footage.writeThumbnail(clip.filePath, thumbPath));
  const faults = [length, thumbnail].flatMap((result) =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  const durationSec = length.status === 'fulfilled' ? length.value : clip.durationSec;
  return {
    plays: faults.length < 2,
    fault: faults[0],
    facts: {
      durationSec,
      endedAt: new Date(Date.parse(clip.startedAt) + durationSec * 1000).toISOString(),
      sizeBytes: (await files.size(clip.filePath)) ?? 0,
      thumbPath: thumbnail.status === 'fulfilled' ? thumbPath : '',
    },
  };
}
