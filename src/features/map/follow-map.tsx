import type { RawFix } from '@/device/location.types';
import type { LatLon } from '@/utils/geo';

export function FollowMap(_props: { position: RawFix | null; route: LatLon[] | null }): null {
  return null;
}
