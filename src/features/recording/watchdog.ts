import type { Take } from '@/device/camera/camera.types';
import type { Clock } from '@/utils/clock';
import type { Cancel } from '@/utils/observable';

const STALL_SEC = 5;

/** Calls `onStall` once the take has recorded nothing in five looks, a second apart. */
export function watchProgress(clock: Clock, take: Take, onStall: (cause: Error) => void): Cancel {
  let mostSec = 0;
  let stillLooks = 0;
  return clock.every(1, () => {
    const recordedSec = take.recordedSec();
    stillLooks = recordedSec > mostSec ? 0 : stillLooks + 1;
    mostSec = Math.max(mostSec, recordedSec);
    if (stillLooks >= STALL_SEC) onStall(new Error('the video stopped growing'));
  });
}
