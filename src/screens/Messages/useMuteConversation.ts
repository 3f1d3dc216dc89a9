import {useMutation, useQueryClient} from '@tanstack/react-query';

import {muteConversation} from '../../api/generated';
import {setCachedConversation} from './messageCache';

export function useMuteConversation(conversationId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isMuted: boolean) => muteConversation({path: {conversationId}, body: {isMuted}}),
    onSuccess: ({data}) => setCachedConversation(queryClient, data),
  });
}
