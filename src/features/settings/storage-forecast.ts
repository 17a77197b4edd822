import { type Resolution, VIDEO_FORMATS } from '@/constants/video';
import type { Settings } from '@/features/preferences/settings';
import { bytesText } from '@/utils/format';
import { BYTES_PER_GB } from '@/utils/units';

/** With fewer, the run-up to an incident may be recycled before the driver can protect it. */
const FEWEST_CLIPS = 3;

const bytesPerMinute = (resolution: Resolution): number =>
  (VIDEO_FORMATS[resolution].bitsPerSec / 8) * 60;

/** At the target bit rate; real files vary with the camera. */
export function resolutionText(resolution: Resolution): string {
  const { shortPx } = VIDEO_FORMATS[resolution];
  return `${shortPx}p, about ${bytesText(bytesPerMinute(resolution) * 60)} an hour`;
}

/** How much driving fits under the cap. */
export function capDurationText({ capGB, resolution }: Settings): string {
  const minutes = (capGB * BYTES_PER_GB) / bytesPerMinute(resolution);
  const length =
    minutes < 90 ? `${Math.round(minutes)} min` : `${Number((minutes / 60).toFixed(1))} h`;
  return `About ${length} of video`;
}

/** Null when the cap is roomy enough. */
export function smallCapWarning({ capGB, resolution, clipMinutes }: Settings): string | null {
  const clipBytes = bytesPerMinute(resolution) * clipMinutes;
  const neededGB = Math.ceil((FEWEST_CLIPS * clipBytes) / BYTES_PER_GB);
  if (capGB >= neededGB) return null;
  return `The cap holds fewer than three clips of about ${bytesText(clipBytes)} each. Raise it to ${neededGB} GB, or choose shorter clips or a lower resolution.`;
}

/** Null unless the cap is about to cost the driver clips. */
export function overCapWarning({ recycle, capGB }: Settings, clipBytes: number): string | null {
  if (!recycle || clipBytes <= capGB * BYTES_PER_GB) return null;
  return 'Your clips already pass the cap. Recording will delete the oldest unprotected ones.';
}
