import {type QueryKey, useQuery, useQueryClient, type UseQueryOptions} from '@tanstack/react-query';
import {useEffect} from 'react';

import {updateCachedItem} from '../../api/cacheUpdates';
import type {PostResponse} from '../../api/generated';

const POLL_INTERVAL_MS = 2000;

/** A post, or the opening post of a thread. */
export type Publishable = Pick<PostResponse, 'id' | 'status' | 'moderationState' | 'media'>;

/** Polls `queryOptions` while `post` is processing, and writes the result to every cached copy. */
export function useProcessingUpdates<Item extends Publishable, Failure, Key extends QueryKey>(
  post: Item,
  queryOptions: UseQueryOptions<Item, Failure, Item, Key>,
): void {
  const queryClient = useQueryClient();
  const isProcessing = post.status === 'processing';
  const {data: latestPost} = useQuery({
    ...queryOptions,
    enabled: isProcessing,
    refetchInterval: POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (isProcessing && latestPost && latestPost.status !== 'processing') {
      updateCachedItem(queryClient, latestPost.id, latestPost);
    }
  }, [isProcessing, latestPost, queryClient]);
}
