import type {QueryClient} from '@tanstack/react-query';

import {reloadQueries} from '../../api/cacheUpdates';
import {
  listJoinedChannelsQueryKey,
  listThreadsQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';

/** A thread decides the order of its channel's list, and the preview on the Channels tab. */
export function reloadThreadLists(queryClient: QueryClient, channelId: string): void {
  reloadQueries(queryClient, [
    listThreadsQueryKey({path: {channelId}}),
    listJoinedChannelsQueryKey(),
  ]);
}
