import type {QueryClient} from '@tanstack/react-query';

import {getOperationKey, reloadQueries} from '../../api/cacheUpdates';

const MODERATION_OPERATIONS = [
  'listCases',
  'getCase',
  'getQueueCounts',
  'listModerationLog',
] as const;

export function reloadModeration(queryClient: QueryClient): void {
  // A decision can hide or restore an item in any other query.
  queryClient.invalidateQueries({refetchType: 'none'});
  reloadQueries(queryClient, MODERATION_OPERATIONS.map(getOperationKey));
}
