import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppParts } from '@/state/app-parts';
import type { ActivityPage, ActivityQuery } from '@common/api/activity.api';

export type ActivityListQuery = Partial<Omit<ActivityQuery, 'cursor' | 'limit'>>;

type ActivityPages = {
  pagesQuery: UseInfiniteQueryResult<InfiniteData<ActivityPage>>;
  requestNextPage(): void;
};

export function useActivityPages(query: ActivityListQuery): ActivityPages {
  const { backend } = useAppParts();
  const pagesQuery = useInfiniteQuery({
    queryKey: ['GET /activity', 'pages', query],
    queryFn: ({ pageParam, signal }) =>
      backend.sendRequest('GET /activity', { query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const { data, isFetching, isError, fetchNextPage } = pagesQuery;
  const nextCursor = data?.pages.at(-1)?.nextCursor ?? null;

  // A refresh and `fetchNextPage` cancel each other, so the request is kept until its page arrives.
  const [requestedCursor, setRequestedCursor] = useState<string | null>(null);
  const isNextPageDue = nextCursor !== null && nextCursor === requestedCursor;
  useEffect(() => {
    if (isNextPageDue && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [isNextPageDue, isFetching, isError, fetchNextPage]);

  return { pagesQuery, requestNextPage: () => setRequestedCursor(nextCursor) };
}
