import dayjs from 'dayjs';

import { limitsOf, type StorageSettings } from '@/features/storage/recycling-plan';
import { bytesText } from '@/utils/format';
import { BYTES_PER_GB } from '@/utils/units';

import type { RegionOffer } from './import-region';
import { installedBytes, type Manifest } from './region-format';

/** About half an hour of video. */
const LITTLE_ROOM_BYTES = 2 * BYTES_PER_GB;

export function regionSizeText(bytes: number): string {
  return bytesText(Math.max(bytes, 1e6));
}

/** "Map of 5 Mar 2016 · 7 MB". */
export function regionFacts(manifest: Manifest): string {
  const { mapDate, builtDate } = manifest;
  const day = dayjs(mapDate ?? builtDate).format('D MMM YYYY');
  return `${mapDate ? 'Map of' : 'Made on'} ${day} · ${regionSizeText(installedBytes(manifest))}`;
}

/** What installing will cost in clips or recording time, where it costs any. */
export function costWarning(offer: RegionOffer, settings: StorageSettings): string | null {
  const { manifest, replaces, freeAfterBytes } = offer;
  const growthBytes = installedBytes(manifest) - (replaces ? installedBytes(replaces) : 0);
  if (freeAfterBytes === null || growthBytes <= 0) return null;
  if (!settings.recycle) {
    return freeAfterBytes < LITTLE_ROOM_BYTES
      ? `It leaves only ${bytesText(freeAfterBytes)} free for recording.`
      : null;
  }
  const lostBytes = Math.min(growthBytes, limitsOf(settings).minFreeBytes - freeAfterBytes);
  return lostBytes > 0
    ? `To make room, about ${regionSizeText(lostBytes)} of your oldest unprotected clips will be recycled.`
    : null;
}
