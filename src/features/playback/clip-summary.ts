import type { Clip } from '@/db/schema';
import { NO_GPS } from '@/features/timeline/track';
import { distanceText, speedText } from '@/utils/format';
import type { Units } from '@/utils/units';

/** "42 s", "1 min 5 s", "47 min", "2 h 5 min": with units, so that it cannot pass for a time of day. */
export function durationText(durationSec: number): string {
  const sec = Math.round(durationSec);
  if (sec < 60) return `${sec} s`;
  const min = Math.round(sec / 60);
  const parts =
    sec < 600
      ? [`${Math.floor(sec / 60)} min`, `${sec % 60} s`]
      : [`${Math.floor(min / 60)} h`, `${min % 60} min`];
  return parts.filter((part) => !part.startsWith('0')).join(' ');
}

/** Length, distance and top speed, leaving out what is not known. */
export function clipSummary(clip: Clip, units: Units): string[] {
  const facts = [durationText(clip.durationSec)];
  facts.push(clip.startLat === null ? NO_GPS : distanceText(units, clip.distanceM));
  // Zero is what a clip holds when no fix had a speed.
  if (clip.maxSpeedMps > 0) facts.push(`max ${speedText(units, clip.maxSpeedMps)}`);
  return facts;
}
