import {useEffect, useMemo} from 'react';

import type {ConversationResponse, MessageResponse} from '../../../api/generated';
import {useAccount} from '../../../hooks/useAccount';
import {removeUnsentMessage, useUnsentMessages} from '../../../stores/chatDraftStore';
import {useSendingKeys} from '../messageSending';
import {buildMessageRows, type MessageRow} from './messageRows';

/** Merges the loaded `messages` with the member's unsent ones. */
export function useMessageRows(
  conversation: ConversationResponse,
  messages: MessageResponse[],
): MessageRow[] {
  const account = useAccount();
  const scope = useMemo(
    () => ({userId: account.id, conversationId: conversation.id}),
    [account.id, conversation.id],
  );
  const localMessages = useUnsentMessages(scope);
  const sendingKeys = useSendingKeys();
  const storedKeys = useMemo(() => new Set(messages.map(item => item.idempotencyKey)), [messages]);

  // A message whose acknowledgement was lost is in the history after reconnecting.
  useEffect(() => {
    for (const {idempotencyKey} of localMessages) {
      if (storedKeys.has(idempotencyKey)) {
        removeUnsentMessage(scope, idempotencyKey);
      }
    }
  }, [localMessages, scope, storedKeys]);

  return useMemo(() => {
    const unsentMessages = localMessages.filter(item => !storedKeys.has(item.idempotencyKey));
    return buildMessageRows({account, conversation, messages, unsentMessages, sendingKeys});
  }, [account, conversation, localMessages, messages, sendingKeys, storedKeys]);
}
