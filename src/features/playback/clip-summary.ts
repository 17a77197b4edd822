import type { Clip } from '@/db/schema';
import { lengthText } from '@/features/timeline/clip-time';
import { NO_GPS } from '@/features/timeline/track';
import { distanceText, speedText } from '@/utils/format';
import type { Units } from '@/utils/units';

/** Length, distance and top speed, leaving out what is not known. */
export function clipSummary(clip: Clip, units: Units): string[] {
  const facts = [lengthText(clip.durationSec)];
  facts.push(clip.startLat === null ? NO_GPS : distanceText(units, clip.distanceM));
  // Zero is what a clip holds when no fix had a speed.
  if (clip.maxSpeedMps > 0) facts.push(`max ${speedText(units, clip.maxSpeedMps)}`);
  return facts;
}
