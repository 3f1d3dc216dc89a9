import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {updateCachedItem} from '../../api/cacheUpdates';
import type {PostPageResponse, PostResponse} from '../../api/generated';
import {
  getFeedInfiniteOptions,
  getFeedOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {type PaginatedQuery, usePaginatedQuery} from '../../hooks/usePaginatedQuery';

const NEW_POST_CHECK_INTERVAL_MS = 120_000;
const EMPTY_PAGE: PostPageResponse = {items: [], nextCursor: null};

interface Feed extends PaginatedQuery<PostResponse> {
  hasNewPosts: boolean;
}

function getNewestTime(posts: PostResponse[]): number {
  return Math.max(...posts.map(post => Date.parse(post.createdAt)));
}

/** The list is never reordered while the member reads it; `hasNewPosts` offers a refresh instead. */
export function useFeed(hobbyId: number | undefined): Feed {
  const queryClient = useQueryClient();
  const request = hobbyId === undefined ? undefined : {query: {hobbyId}};
  const feed = usePaginatedQuery({
    ...getFeedInfiniteOptions(request),
    refetchOnWindowFocus: false,
    refetchOnReconnect: query => query.state.data === undefined,
  });

  const {data: latestPage} = useQuery({
    ...getFeedOptions(request),
    // The list's own request covers the first load.
    initialData: EMPTY_PAGE,
    refetchInterval: NEW_POST_CHECK_INTERVAL_MS,
    gcTime: 0,
    meta: {skipPersistence: true},
  });

  useEffect(() => {
    latestPage.items.forEach(post => updateCachedItem(queryClient, post.id, post));
  }, [latestPage, queryClient]);

  function refresh() {
    queryClient.setQueryData(getFeedOptions(request).queryKey, EMPTY_PAGE);
    return feed.refresh();
  }

  return {
    ...feed,
    refresh,
    hasNewPosts: getNewestTime(latestPage.items) > getNewestTime(feed.items),
  };
}
