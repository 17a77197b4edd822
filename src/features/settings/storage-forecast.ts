import { type Resolution, VIDEO_FORMATS } from '@/constants/video';
import type { Settings } from '@/features/preferences/settings';
import type { StorageSummary } from '@/features/storage/library.types';
import { bytesPerSec } from '@/features/storage/recycling-plan';
import { deletionText, previewPlan } from '@/features/storage/recycling-question';
import { adviseOn } from '@/features/storage/storage-advice';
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

/** What a change would cost the driver: more clips deleted, or no room to record. Null if nothing. */
export function costOfChange(summary: StorageSummary, from: Settings, to: Settings): string | null {
  const [before, after] = [previewPlan(summary, from), previewPlan(summary, to)];
  const stopsRecording = after.level === 'full' && before.level !== 'full';
  return stopsRecording || after.remove.length > before.remove.length ? outlook(summary, to) : null;
}

/** What the next recording does to the stored clips under these settings. Null if nothing. */
export function outlook(summary: StorageSummary, settings: Settings): string | null {
  const plan = previewPlan(summary, settings);
  if (plan.level !== 'full') return deletionText(plan);
  const { cause } = adviseOn({ situation: { ...summary, clipLeftSec: null }, plan }, settings);
  return `There is no room to record. ${cause}`;
}
