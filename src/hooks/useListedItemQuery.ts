import {type QueryKey, useQuery, useQueryClient, type UseQueryOptions} from '@tanstack/react-query';
import {useEffectEvent, useLayoutEffect} from 'react';

import {findListedItem} from '../api/cacheUpdates';
import {getPostOptions} from '../api/generated/@tanstack/react-query.gen';
import type {Identifiable} from '../api/pagination';

/** Loads one item, starting from its copy in any cached list, so it opens at once and while offline. */
export function useListedItemQuery<Item extends Identifiable, Failure, Key extends QueryKey>(
  id: string,
  options: UseQueryOptions<Item, Failure, Item, Key>,
) {
  const queryClient = useQueryClient();

  // Not `initialData`, which a reset would restore after the item is deleted or its author is blocked.
  const copyFromList = useEffectEvent(() =>
    queryClient.setQueryData<Item>(
      options.queryKey,
      item => item ?? findListedItem<Item>(queryClient, id),
      {updatedAt: 0},
    ),
  );
  useLayoutEffect(() => {
    copyFromList();
  }, [id]);

  return useQuery(options);
}

export function usePostQuery(postId: string) {
  return useListedItemQuery(postId, getPostOptions({path: {postId}}));
}
