import type { Core } from '@/features/core';
import type { Cancel } from '@/utils/observable';

const STALL_SEC = 5;

/** Calls `onStall` once the file has not grown in five looks, a second apart. */
export function watchGrowth(
  { clock, files }: Pick<Core, 'clock' | 'files'>,
  path: string,
  onStall: (cause: unknown) => void,
): Cancel {
  let largest = 0;
  let stillLooks = 0;
  let watching = true;

  async function look(): Promise<void> {
    let cause: unknown = new Error('the video stopped growing');
    let size = 0;
    try {
      size = (await files.size(path)) ?? 0;
    } catch (error) {
      cause = error;
    }
    stillLooks = size > largest ? 0 : stillLooks + 1;
    largest = Math.max(largest, size);
    if (watching && stillLooks >= STALL_SEC) onStall(cause);
  }

  const cancel = clock.every(1, look);
  return () => {
    watching = false;
    cancel();
  };
}
