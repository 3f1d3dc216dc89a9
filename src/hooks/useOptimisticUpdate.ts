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

/** While updates of a scope are pending, the fields that the server last confirmed. */
const confirmedFieldsByScopeId = new Map<string, object>();

/**
 * Returns a function that changes every cached copy of an item at once, and rolls the change back
 * if its request fails. Updates with the same `scopeId` are sent one at a time, in order.
 */
export function useOptimisticUpdate<Item extends Identifiable>(
  scopeId: string,
  onSuccess?: () => void,
): (update: OptimisticUpdate<Item>) => void {
  const queryClient = useQueryClient();
  const isOnlyPendingUpdate = () => queryClient.isMutating({mutationKey: [scopeId]}) === 1;

  const {mutate} = useMutation({
    mutationKey: [scopeId],
    scope: {id: scopeId},
    mutationFn: (update: OptimisticUpdate<Item>) => update.sendRequest(),
    onMutate: update => {
      if (isOnlyPendingUpdate()) {
        confirmedFieldsByScopeId.set(scopeId, update.previousFields);
      }
      updateCachedItem(queryClient, update.id, update.expectedFields);
    },
    onSuccess: response => {
      confirmedFieldsByScopeId.set(scopeId, response.data);
      onSuccess?.();
    },
    onSettled: (_response, _error, update) => {
      if (isOnlyPendingUpdate()) {
        updateCachedItem(queryClient, update.id, {...confirmedFieldsByScopeId.get(scopeId)});
        confirmedFieldsByScopeId.delete(scopeId);
      }
    },
  });
  return mutate;
}
