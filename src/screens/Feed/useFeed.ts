import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {updateCachedItem} from '../../api/cacheUpdates';
import type {HobbyResponse, PostPageResponse, PostResponse} from '../../api/generated';
import {
  getFeedInfiniteOptions,
  getFeedOptions,
  getFollowingFeedInfiniteOptions,
  getFollowingFeedOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {type PaginatedQuery, usePaginatedQuery} from '../../hooks/usePaginatedQuery';

const NEW_POST_CHECK_INTERVAL_MS = 120_000;
const EMPTY_PAGE: PostPageResponse = {items: [], nextCursor: null};

export type FeedSelection = 'forYou' | 'following' | HobbyResponse['id'];

interface Feed extends PaginatedQuery<PostResponse> {
  hasNewPosts: boolean;
}

function getQueryOptions(selection: FeedSelection) {
  if (selection === 'following') {
    return {
      listOptions: getFollowingFeedInfiniteOptions(),
      firstPageOptions: getFollowingFeedOptions(),
    };
  }
  const request = selection === 'forYou' ? undefined : {query: {hobbyId: selection}};
  return {listOptions: getFeedInfiniteOptions(request), firstPageOptions: getFeedOptions(request)};
}

function getNewestTime(posts: PostResponse[]): number {
  return Math.max(...posts.map(post => Date.parse(post.createdAt)));
}

/** The list is never reordered while the member reads it; `hasNewPosts` offers a refresh instead. */
export function useFeed(selection: FeedSelection): Feed {
  const queryClient = useQueryClient();
  const {listOptions, firstPageOptions} = getQueryOptions(selection);
  const feed = usePaginatedQuery({
    ...listOptions,
    refetchOnWindowFocus: false,
    refetchOnReconnect: query => query.state.data === undefined,
  });

  const {data: latestPage} = useQuery({
    ...firstPageOptions,
    // The list's own request covers the first load.
    initialData: EMPTY_PAGE,
    refetchInterval: NEW_POST_CHECK_INTERVAL_MS,
    gcTime: 0,
    meta: {skipPersistence: true},
  });

  // Only the counts: the response can be older than the member's latest like or bookmark.
  useEffect(() => {
    for (const {id, likeCount, commentCount} of latestPage.items) {
      updateCachedItem<PostResponse>(queryClient, id, {likeCount, commentCount});
    }
  }, [latestPage, queryClient]);

  function refresh() {
    queryClient.setQueryData(firstPageOptions.queryKey, EMPTY_PAGE);
    return feed.refresh();
  }

  return {
    ...feed,
    refresh,
    hasNewPosts: getNewestTime(latestPage.items) > getNewestTime(feed.items),
  };
}
