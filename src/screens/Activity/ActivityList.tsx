import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {
  getUnreadActivityCountQueryKey,
  listActivityInfiniteOptions,
  markActivityReadMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {ActivityRow} from './ActivityRow';
import {NotificationPrompt} from './NotificationPrompt';

/** Clears the badge once the member can see the list. The rows stay highlighted until it reloads. */
function useMarkReadWhileVisible(newestUnreadTime: string | undefined): void {
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const {mutate: markRead} = useMutation({
    ...markActivityReadMutation(),
    onSuccess: unreadCount =>
      queryClient.setQueryData(getUnreadActivityCountQueryKey(), unreadCount),
  });

  useEffect(() => {
    if (newestUnreadTime && isScreenFocused && isAppActive && isOnline) {
      markRead({body: {until: newestUnreadTime}});
    }
  }, [newestUnreadTime, isScreenFocused, isAppActive, isOnline, markRead]);
}

export function ActivityScreen() {
  const {t} = useTranslation();
  const activity = usePaginatedQuery({...listActivityInfiniteOptions(), staleTime: 0});
  useMarkReadWhileVisible(activity.items.find(item => !item.isRead)?.createdAt);

  return (
    <Screen title={t('activity.title')}>
      <PaginatedList
        source={activity}
        ListHeaderComponent={NotificationPrompt}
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
    </Screen>
  );
}
