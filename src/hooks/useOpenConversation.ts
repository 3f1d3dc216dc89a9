import {useMutation, useQueryClient} from '@tanstack/react-query';

import {openDirectConversation} from '../api/generated';
import {getConversationQueryKey} from '../api/generated/@tanstack/react-query.gen';

/** A mutation that takes a user ID, and passes the ID of the direct conversation to `onOpened`. */
export function useOpenConversation(onOpened: (conversationId: string) => void) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (userId: string) => openDirectConversation({path: {userId}}),
    onSuccess: ({data}) => {
      queryClient.setQueryData(getConversationQueryKey({path: {conversationId: data.id}}), data);
      onOpened(data.id);
    },
  });
}
