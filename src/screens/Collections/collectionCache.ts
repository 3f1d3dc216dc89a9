import type {QueryClient} from '@tanstack/react-query';

import {
  getCollectionQueryKey,
  listCollectionPostsQueryKey,
  listCollectionsQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';

export async function invalidateCollection(
  queryClient: QueryClient,
  collectionId: string,
): Promise<void> {
  const path = {collectionId};
  const queryKeys = [
    listCollectionsQueryKey(),
    getCollectionQueryKey({path}),
    listCollectionPostsQueryKey({path}),
  ];
  await Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({queryKey})));
}
