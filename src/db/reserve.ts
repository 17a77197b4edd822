import type { MediaFiles } from '@/device/files/files.types';
import type { Clock } from '@/utils/clock';

const FOLDER = 'reserve';

/** In pieces, as whatever filled the disk soon takes what is given up. */
const PIECES = 8;
const PIECE_BYTES = 2 ** 20;
const FILLED_ABOVE_FREE_BYTES = 4 * PIECES * PIECE_BYTES;
const REFILL_EVERY_SEC = 60;

export type ReserveNeeds = {
  files: Pick<MediaFiles, 'list' | 'size' | 'write' | 'remove' | 'freeBytes'>;
  clock: Pick<Clock, 'after'>;
  onError(error: unknown): void;
};

/**
 * Keeps a few megabytes of the disk for the database, so that with no byte free the app still
 * starts, deletes and protects. The result gives a piece up, and is false when none is left.
 */
export function keepReserve({ files, clock, onError }: ReserveNeeds): () => Promise<boolean> {
  let refillIsDue = false;

  async function fill(): Promise<void> {
    for (let piece = 0; piece < PIECES; piece++) {
      const path = `${FOLDER}/${piece}`;
      if ((await files.size(path)) === PIECE_BYTES) continue;
      if (((await files.freeBytes()) ?? Infinity) < FILLED_ABOVE_FREE_BYTES) return refillLater();
      await files.write(path, new Uint8Array(PIECE_BYTES));
    }
  }

  function refillLater(): void {
    if (refillIsDue) return;
    refillIsDue = true;
    clock.after(REFILL_EVERY_SEC, () => {
      refillIsDue = false;
      fill().catch(onError);
    });
  }

  fill().catch(onError);
  return async () => {
    const [piece] = await files.list(FOLDER);
    if (piece === undefined) return false;
    await files.remove(`${FOLDER}/${piece}`);
    refillLater();
    return true;
  };
}
