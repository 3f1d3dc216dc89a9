import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {updateCachedItem} from '../../api/cacheUpdates';
import type {PostResponse} from '../../api/generated';
import {getPostOptions} from '../../api/generated/@tanstack/react-query.gen';

const POLL_INTERVAL_MS = 2000;

/** Polls `post` while it is processing, and writes the result to every cached copy. */
export function useProcessingUpdates(post: PostResponse): void {
  const queryClient = useQueryClient();
  const isProcessing = post.status === 'processing';
  const {data: latestPost} = useQuery({
    ...getPostOptions({path: {postId: post.id}}),
    enabled: isProcessing,
    refetchInterval: POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (isProcessing && latestPost && latestPost.status !== 'processing') {
      updateCachedItem(queryClient, latestPost.id, latestPost);
    }
  }, [isProcessing, latestPost, queryClient]);
}
