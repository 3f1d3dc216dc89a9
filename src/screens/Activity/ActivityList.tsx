import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {
  getUnreadActivityCountQueryKey,
  listActivityInfiniteOptions,
  markActivityReadMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {ActivityRow} from './ActivityRow';

/** Clears the badge once the member can see the list. The rows stay highlighted until it reloads. */
function useMarkReadWhileVisible(newestUnreadTime: string | undefined): void {
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const {mutate: markRead} = useMutation({
    ...markActivityReadMutation(),
    onSuccess: unreadCount =>
      queryClient.setQueryData(getUnreadActivityCountQueryKey(), unreadCount),
  });

  useEffect(() => {
    if (newestUnreadTime && isVisible && isOnline) {
      markRead({body: {until: newestUnreadTime}});
    }
  }, [newestUnreadTime, isVisible, isOnline, markRead]);
}

export function ActivityList() {
  const {t} = useTranslation();
  const activity = usePaginatedQuery({...listActivityInfiniteOptions(), staleTime: 0});
  useMarkReadWhileVisible(activity.items.find(item => !item.isRead)?.createdAt);

  return (
    <PaginatedList
      source={activity}
      renderItem={item => <ActivityRow item={item} />}
      skeleton={<RowListSkeleton />}
      emptyState={
        <EmptyState
          emoji="🔔"
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
        />
      }
    />
  );
}
