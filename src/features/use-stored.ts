import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Subject } from '@/db/database';

/**
 * Options for any React Query over the database. Boot invalidates a key that starts with a subject
 * whenever that subject changes.
 */
export const STORED_QUERY = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
} as const;

/** A database read that stays current. */
export function useStored<T>(
  key: readonly [Subject, ...unknown[]],
  read: () => Promise<T>,
): UseQueryResult<T> {
  return useQuery({ ...STORED_QUERY, queryKey: key, queryFn: read });
}
