import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { STORED_QUERY } from '@/features/use-stored';
import { serviceContext } from '@/hooks/service-context';
import { useObservable } from '@/hooks/use-observable';

import { nameOf, type PlaceName, type Position } from './place-names';
import type { Regions } from './regions';
import type { StreetMap } from './street-map';

export const [RegionsContext, useRegions] = serviceContext<Regions>('Regions');

/** About a metre. */
const POSITION_DIGITS = 5;

export function useStreetMap(): StreetMap {
  return useObservable(useRegions().streets);
}

/** Whether any region on the phone can search and route. */
export function useHasRegion(): boolean {
  const { installed, engine } = useRegions();
  return useObservable(installed).some(({ routesOff }) => !routesOff) && engine !== null;
}

/** Null with no position, and until the name is known. With `steady`, the last stands until then. */
export function usePlaceName(position: Position | null, { steady = false } = {}): PlaceName | null {
  const map = useStreetMap();
  const regionIds = useObservable(useRegions().installed).map(({ id }) => id);
  const at = position && map.covers(position) ? position : null;
  const { data } = useQuery({
    ...STORED_QUERY,
    queryKey: [
      'place name',
      regionIds,
      at?.lat.toFixed(POSITION_DIGITS),
      at?.lon.toFixed(POSITION_DIGITS),
    ],
    queryFn: () => at && nameOf(map, at),
    enabled: at !== null,
    placeholderData: steady ? keepPreviousData : undefined,
  });
  return (at && data) ?? null;
}
