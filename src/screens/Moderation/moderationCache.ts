import type {QueryClient} from '@tanstack/react-query';

import {getOperationKey, reloadQueries} from '../../api/cacheUpdates';

const MODERATION_OPERATIONS = [
  'listCases',
  'getCase',
  'getQueueCounts',
  'listModerationLog',
] as const;

/** Cases quote other members' private messages, so the device keeps them for 24 hours. */
export const MODERATION_QUERY_OPTIONS = {
  staleTime: 0,
  meta: {maxPersistedAgeMs: 24 * 60 * 60 * 1000},
};

export function reloadModeration(queryClient: QueryClient): void {
  // A decision can hide or restore an item in any other query.
  queryClient.invalidateQueries({refetchType: 'none'});
  reloadQueries(queryClient, MODERATION_OPERATIONS.map(getOperationKey));
}

/** A reported photo can be illegal to possess, so a case keeps it out of the phone's disk cache. */
export const EVIDENCE_CACHE_POLICY = 'memory';
