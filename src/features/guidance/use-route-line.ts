import type { LatLon } from '@/utils/geo';

export function useRouteLine(): LatLon[] | null {
  return null;
}
