import { useState } from 'react';

import { type ListedClip, readClipIds, type TripSummary } from '@/db/history';
import type { Scope } from '@/db/history-scope';
import { useCore } from '@/features/use-core';

export type Selection = {
  ids: string[];
  hasClip(clip: ListedClip): boolean;
  hasTrip(trip: TripSummary): boolean | 'mixed';
  toggleClip(clip: ListedClip): void;
  /** Takes the trip's clips in scope, also those that the list has not read. */
  toggleTrip(trip: TripSummary): void;
  toggleAll(): void;
  end(): void;
};

/** Each chosen clip's id, with its trip's id. */
type Chosen = ReadonlyMap<string, string>;

/** The selection, null while the driver is not selecting, and the way to begin one. */
export function useSelection(scope: Scope): [Selection | null, () => void] {
  const { database, notices } = useCore();
  const [chosen, setChosen] = useState<Chosen | null>(null);
  const begin = (): void => setChosen(new Map());
  if (!chosen) return [null, begin];

  const perTrip = new Map<string, number>();
  for (const tripId of chosen.values()) perTrip.set(tripId, (perTrip.get(tripId) ?? 0) + 1);

  const add = (pairs: [string, string][]): void =>
    setChosen((old) => old && new Map([...old, ...pairs]));
  const drop = (isDropped: (clipId: string, tripId: string) => boolean): void =>
    setChosen((old) => old && new Map([...old].filter((pair) => !isDropped(...pair))));
  const addInScope = (tripId?: string): void =>
    void readClipIds(database, scope, tripId)
      .then(add)
      .catch(notices.failure('The clips were not selected'));

  function hasTrip({ id, inScopeCount }: TripSummary): boolean | 'mixed' {
    const count = perTrip.get(id) ?? 0;
    return count > 0 && (count >= inScopeCount || 'mixed');
  }

  const selection: Selection = {
    ids: [...chosen.keys()],
    hasClip: ({ id }) => chosen.has(id),
    hasTrip,
    toggleClip: ({ id, tripId }) =>
      chosen.has(id) ? drop((clipId) => clipId === id) : add([[id, tripId]]),
    toggleTrip: (trip) =>
      hasTrip(trip) === true ? drop((_, tripId) => tripId === trip.id) : addInScope(trip.id),
    toggleAll: () => (chosen.size ? begin() : addInScope()),
    end: () => setChosen(null),
  };
  return [selection, begin];
}
