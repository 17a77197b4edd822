import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { type Cursor, type PageRequest, readClipPage } from '@/db/history';
import type { Scope } from '@/db/history-scope';
import { useCore } from '@/features/use-core';
import { STORED_QUERY } from '@/features/use-stored';

import { type ListItem, listItems } from './list-items';

type Side = 'older' | 'newer';

type ClipPages = {
  /** Undefined until the first page is read. */
  items: ListItem[] | undefined;
  error: Error | null;
  retry(): void;
  readOn(side: Side): void;
};

/** The clips around `start`, or the newest, and further pages on either side as they are wanted. */
export function useClipPages(scope: Scope, start: Cursor | undefined, isShown: boolean): ClipPages {
  const { database } = useCore();
  const first: PageRequest = start ? { side: 'around', of: start } : null;
  const { data, error, refetch, isFetching, fetchNextPage, fetchPreviousPage } = useInfiniteQuery({
    ...STORED_QUERY,
    // Out of sight, each split of a recording would read every loaded page again.
    enabled: isShown,
    queryKey: ['clips', 'pages', scope, first],
    queryFn: ({ pageParam }) => readClipPage(database, scope, pageParam.request),
    // Wrapped, since React Query takes a bare null for "no page".
    initialPageParam: { request: first },
    getNextPageParam: ({ older }) => older && { request: older },
    getPreviousPageParam: ({ newer }) => newer && { request: newer },
  });

  const pages = data?.pages ?? [];
  // A wish stands until another page has come, since a change of the clips cancels a read.
  const [wish, setWish] = useState<{ side: Side; pageCount: number } | null>(null);
  const edgeAt = (side: Side) => pages.at(side === 'older' ? -1 : 0);
  const isUnmet = wish?.pageCount === pages.length && edgeAt(wish.side)?.[wish.side];
  // Waits for a read that is under way: another page would cancel it and leave stale rows.
  const side = isUnmet && isShown && !isFetching && !error ? wish.side : null;
  useEffect(() => {
    if (side) void (side === 'older' ? fetchNextPage() : fetchPreviousPage());
  }, [side, pages.length, fetchNextPage, fetchPreviousPage]);

  const items = useMemo(() => data && listItems(data.pages), [data]);
  return {
    items,
    error,
    retry: () => void refetch(),
    readOn(toward) {
      if (edgeAt(toward)?.[toward]) setWish({ side: toward, pageCount: pages.length });
    },
  };
}
