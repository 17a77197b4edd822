import { type Resolution, VIDEO_FORMATS } from '@/constants/video';
import type { Settings } from '@/features/preferences/settings';
import { bytesPerSec } from '@/features/storage/recycling-plan';
import { bytesText } from '@/utils/format';
import { BYTES_PER_GB } from '@/utils/units';

/** With fewer, the run-up to an incident may be recycled before the driver can protect it. */
const FEWEST_CLIPS = 3;

const bytesPerMinute = (resolution: Resolution): number => bytesPerSec({ resolution }) * 60;

/** At the target bit rate; real files vary with the camera. */
export function resolutionText(resolution: Resolution): string {
  const { shortPx } = VIDEO_FORMATS[resolution];
  return `${shortPx}p, about ${bytesText(bytesPerMinute(resolution) * 60)} an hour`;
}

/** Null when the cap is roomy enough. */
export function smallCapWarning({ capGB, resolution, clipMinutes }: Settings): string | null {
  const clipBytes = bytesPerMinute(resolution) * clipMinutes;
  const neededGB = Math.ceil((FEWEST_CLIPS * clipBytes) / BYTES_PER_GB);
  if (capGB >= neededGB) return null;
  return `The cap holds fewer than three clips of about ${bytesText(clipBytes)} each. Raise it to ${neededGB} GB, or choose shorter clips or a lower resolution.`;
}
