import {useQuery, useQueryClient} from '@tanstack/react-query';

import {findListedItem} from '../api/cacheUpdates';
import type {PostResponse} from '../api/generated';
import {getPostOptions} from '../api/generated/@tanstack/react-query.gen';

/** Starts from the post's copy in any cached list, so it opens at once and while offline. */
export function usePostQuery(postId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getPostOptions({path: {postId}}),
    initialData: () => findListedItem<PostResponse>(queryClient, postId),
    initialDataUpdatedAt: 0,
  });
}
