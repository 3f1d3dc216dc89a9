import {useMutation, useQueryClient} from '@tanstack/react-query';

import {updateCachedItem} from '../api/cacheUpdates';
import type {Identifiable} from '../api/pagination';

interface OptimisticUpdate<Item> {
  id: string;
  previousFields: Partial<Item>;
  expectedFields: Partial<Item>;
  /** Resolves with the fields as the server has them. */
  sendRequest: () => Promise<{data: Partial<Item>}>;
}

/**
 * Returns a function that changes every cached copy of an item at once, and rolls the change back
 * if its request fails. Updates with the same `scopeId` are sent one at a time, in order.
 */
export function useOptimisticUpdate<Item extends Identifiable>(
  scopeId: string,
): (update: OptimisticUpdate<Item>) => void {
  const queryClient = useQueryClient();
  const {mutate} = useMutation({
    mutationKey: [scopeId],
    scope: {id: scopeId},
    mutationFn: (update: OptimisticUpdate<Item>) => update.sendRequest(),
    onMutate: update => updateCachedItem(queryClient, update.id, update.expectedFields),
    onSettled: (response, _error, update) => {
      const isLastUpdate = queryClient.isMutating({mutationKey: [scopeId]}) === 1;
      if (isLastUpdate) {
        updateCachedItem(queryClient, update.id, response?.data ?? update.previousFields);
      }
    },
  });
  return mutate;
}
