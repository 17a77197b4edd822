import { skipToken, useQuery } from '@tanstack/react-query';

import { loadAllSamples, loadOpeningSamples, type Samples } from '@/features/timeline/samples';
import { useCore } from '@/features/use-core';
import { STORED_QUERY } from '@/features/use-stored';

/** A saved clip's samples never change, and comparing an hour of them would be wasted. */
const FIXED = { ...STORED_QUERY, structuralSharing: false };

/** The opening seconds first, then all of the clip. Null until the first have come. */
export function useSamples(clipId: string): { samples: Samples | null; error: Error | null } {
  const { database } = useCore();
  const opening = useQuery({
    ...FIXED,
    queryKey: ['opening samples', clipId],
    queryFn: () => loadOpeningSamples(database, clipId),
  });
  const first = opening.data;
  const all = useQuery({
    ...FIXED,
    queryKey: ['all samples', clipId],
    queryFn: first ? () => loadAllSamples(database, clipId, first) : skipToken,
  });
  return { samples: all.data ?? first ?? null, error: opening.error ?? all.error };
}
