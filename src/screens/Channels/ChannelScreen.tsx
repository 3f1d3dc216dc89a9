import {useMutation, useQueryClient} from '@tanstack/react-query';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {updateCachedItem} from '../../api/cacheUpdates';
import {type ChannelResponse, markChannelRead} from '../../api/generated';
import {listThreadsInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {useChannelMembership} from '../../components/channel/useChannelMembership';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {getAvailableData, QueryView} from '../../components/states/QueryView';
import {Button} from '../../components/ui/Button';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {ChannelHeader, ChannelHeaderSkeleton} from './ChannelHeader';
import {ChannelMenuButton} from './ChannelMenuButton';
import {ThreadCard, ThreadListSkeleton} from './ThreadCard';
import {useChannelQuery} from './useChannelQuery';

function useMarkReadWhileVisible(channelId: string, hasNewThreads: boolean): void {
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const {mutate: markRead} = useMutation({
    mutationFn: () => markChannelRead({path: {channelId}}),
    onSuccess: () => updateCachedItem<ChannelResponse>(queryClient, channelId, {newThreadCount: 0}),
  });

  useEffect(() => {
    if (hasNewThreads && isVisible && isOnline) {
      markRead();
    }
  }, [hasNewThreads, isVisible, isOnline, markRead]);
}

export function ChannelScreen({route}: RootScreenProps<'Channel'>) {
  const {t} = useTranslation();
  const {channelId} = route.params;
  const channelQuery = useChannelQuery(channelId);
  const threads = usePaginatedQuery({
    ...listThreadsInfiniteOptions({path: {channelId}}),
    staleTime: 0,
  });
  const availableChannel = getAvailableData(channelQuery);
  useRefetchOnFocus(channelQuery);
  useRefetchOnFocus(threads.query);
  useMarkReadWhileVisible(channelId, Boolean(availableChannel?.newThreadCount));

  function refresh() {
    channelQuery.refetch();
    return threads.refresh();
  }

  return (
    <Screen
      title={t('channels.channel')}
      offlineMessage={t('channels.offline')}
      headerEnd={availableChannel && <ChannelMenuButton channel={availableChannel} />}
      bottomBar={availableChannel && <StartThreadButton channel={availableChannel} />}>
      <QueryView
        query={channelQuery}
        skeleton={
          <>
            <ChannelHeaderSkeleton />
            <ThreadListSkeleton />
          </>
        }>
        {channel => (
          <PaginatedList
            source={{...threads, refresh}}
            ListHeaderComponent={<ChannelHeader channel={channel} />}
            renderItem={thread => <ThreadCard thread={thread} />}
            skeleton={<ThreadListSkeleton />}
            emptyState={
              <EmptyState
                emoji="🧵"
                title={t('threads.emptyTitle')}
                message={t('threads.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function StartThreadButton({channel}: {channel: ChannelResponse}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const {joinChannel} = useChannelMembership(channel);

  return channel.isJoined ? (
    <Button
      icon={SquarePen}
      label={t('threads.start')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('NewThread', {channelId: channel.id})}
    />
  ) : (
    <Button label={t('channels.joinToPost')} disabled={!isOnline} onPress={joinChannel} />
  );
}
