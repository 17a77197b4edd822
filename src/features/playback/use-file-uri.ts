import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCore } from '@/features/use-core';
import { STORED_QUERY } from '@/features/use-stored';

/** Fails when the file is missing. An empty path gives neither an address nor a failure. */
export function useFileUri(path: string): UseQueryResult<string> {
  const { files } = useCore();
  return useQuery({
    ...STORED_QUERY,
    queryKey: ['file', path],
    queryFn: path ? () => files.uri(path) : skipToken,
  });
}
