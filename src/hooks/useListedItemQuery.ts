import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useLayoutEffect} from 'react';

import {findListedItem} from '../api/cacheUpdates';
import type {PostResponse} from '../api/generated';
import {getPostOptions} from '../api/generated/@tanstack/react-query.gen';

/** Starts from the post's copy in any cached list, so it opens at once and while offline. */
export function usePostQuery(postId: string) {
  const queryClient = useQueryClient();

  // Not `initialData`, which a reset would restore after the post is deleted or its author is blocked.
  useLayoutEffect(() => {
    const {queryKey} = getPostOptions({path: {postId}});
    queryClient.setQueryData(
      queryKey,
      post => post ?? findListedItem<PostResponse>(queryClient, postId),
      {updatedAt: 0},
    );
  }, [postId, queryClient]);

  return useQuery(getPostOptions({path: {postId}}));
}
