import type { Clip } from '@/db/schema';
import { clockAt } from '@/features/timeline/clip-time';

/** "dashcam-2026-03-14-140300", by the clock in the car. */
export function datedName(clip: Pick<Clip, 'startedAt' | 'utcOffsetMin'>, tSec = 0): string {
  return `dashcam-${clockAt(clip, tSec).format('YYYY-MM-DD-HHmmss')}`;
}

/** With its dot. */
export const extensionOf = (path: string): string => /\.[^./]*$/.exec(path)?.[0] ?? '';
