import type {QueryClient} from '@tanstack/react-query';

import {getOperationKey, reloadQueries} from '../../api/cacheUpdates';

const PROJECT_OPERATIONS = [
  'getProject',
  'listUserProjects',
  'listProjectPosts',
  'listCommunityPosts',
] as const;

export function reloadProjects(queryClient: QueryClient): void {
  reloadQueries(queryClient, PROJECT_OPERATIONS.map(getOperationKey));
}
