import {useEffect, useState} from 'react';

import type {PaginatedQuery} from './usePaginatedQuery';

/** Returns a list's `onEndReached`. A list reports its end once, so a request during a refetch waits for it. */
export function useLoadNextPage(query: PaginatedQuery<unknown>['query']): () => void {
  const {hasNextPage, fetchStatus, isFetchingNextPage, fetchNextPage} = query;
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested && fetchStatus === 'idle') {
      setIsRequested(false);
      fetchNextPage();
    }
  }, [fetchNextPage, fetchStatus, isRequested]);

  return () => setIsRequested(hasNextPage && !isFetchingNextPage);
}
