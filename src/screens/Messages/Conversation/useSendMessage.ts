import {useQueryClient} from '@tanstack/react-query';

import {useServices} from '../../../context/ServicesContext';
import {useAccount} from '../../../hooks/useAccount';
import type {ChatScope, UnsentMessage} from '../../../stores/chatDraftStore';
import {sendUnsentMessage} from '../messageSending';

export function useChatScope(conversationId: string): ChatScope {
  return {userId: useAccount().id, conversationId};
}

export function useSendMessage(scope: ChatScope): (message: UnsentMessage) => void {
  const queryClient = useQueryClient();
  const {fileUploader} = useServices();
  return message => sendUnsentMessage({scope, queryClient, fileUploader}, message);
}
