import { useObservable } from '@/hooks/use-observable';
import type { LatLon } from '@/utils/geo';

import { useGuidance } from './use-guidance';

export function useRouteLine(): LatLon[] | null {
  return useObservable(useGuidance().route)?.points ?? null;
}
