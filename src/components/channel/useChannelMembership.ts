import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {reloadQueries} from '../../api/cacheUpdates';
import {type ChannelResponse, joinChannel, leaveChannel} from '../../api/generated';
import {
  getChannelQueryKey,
  listJoinedChannelsQueryKey,
  listThreadsQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import {useAccount} from '../../hooks/useAccount';
import {useOptimisticUpdate} from '../../hooks/useOptimisticUpdate';
import {showConfirmation} from '../../stores/dialogStore';

export function useChannelMembership({id, name, ownerId, memberCount}: ChannelResponse) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const isOwner = useAccount().id === ownerId;
  const path = {channelId: id};

  const applyUpdate = useOptimisticUpdate<ChannelResponse>(`membership:${id}`, () =>
    reloadQueries(queryClient, [
      listJoinedChannelsQueryKey(),
      ...(isOwner ? [getChannelQueryKey({path}), listThreadsQueryKey({path})] : []),
    ]),
  );

  function setJoined(isJoined: boolean) {
    const expectedFields = {isJoined, memberCount: memberCount + (isJoined ? 1 : -1)};
    applyUpdate({
      id,
      previousFields: {isJoined: !isJoined, memberCount},
      expectedFields,
      sendRequest: async () => {
        await (isJoined ? joinChannel : leaveChannel)({path});
        return {data: expectedFields};
      },
    });
  }

  function getLeaveMessage() {
    if (!isOwner) {
      return t('channels.leaveMessage');
    }
    return t(memberCount > 1 ? 'channels.leaveAsOwnerMessage' : 'channels.leaveAsLastMessage');
  }

  return {
    joinChannel: () => setJoined(true),
    confirmLeave: () =>
      showConfirmation({
        title: t('channels.leaveTitle', {name}),
        message: getLeaveMessage(),
        actions: [
          {label: t('channels.leave'), isDestructive: true, onPress: () => setJoined(false)},
        ],
      }),
  };
}
