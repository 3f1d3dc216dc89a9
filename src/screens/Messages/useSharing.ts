import {useMutation} from '@tanstack/react-query';
import {nanoid} from 'nanoid/non-secure';
import {useState} from 'react';

import {
  type ConversationSummaryResponse,
  openDirectConversation,
  type SendMessageRequest,
  type UserSummaryResponse,
} from '../../api/generated';
import {emitEvent} from '../../api/socket';

/** A group, or a member with whom there may be no conversation yet. `id` is the ID of either. */
export type ShareTarget = Pick<
  ConversationSummaryResponse,
  'id' | 'isGroup' | 'title' | 'previewMembers'
>;

export type Sharing = ReturnType<typeof useSharing>;

export function createUserTarget(user: UserSummaryResponse): ShareTarget {
  return {id: user.id, isGroup: false, title: user.displayName, previewMembers: [user]};
}

export function createConversationTarget(conversation: ConversationSummaryResponse): ShareTarget {
  const [otherMember] = conversation.previewMembers;
  return !conversation.isGroup && otherMember ? createUserTarget(otherMember) : conversation;
}

/** Sends `content` to any number of targets, once each. */
export function useSharing(content: Omit<SendMessageRequest, 'conversationId' | 'idempotencyKey'>) {
  const [keyPrefix] = useState(nanoid);
  const [statusByTargetId, setStatusByTargetId] = useState<
    Record<string, 'sending' | 'sent' | undefined>
  >({});

  const {mutate: sendToTarget} = useMutation({
    mutationFn: async ({id, isGroup}: ShareTarget) =>
      emitEvent('message:send', {
        ...content,
        conversationId: isGroup ? id : (await openDirectConversation({path: {userId: id}})).data.id,
        idempotencyKey: `${keyPrefix}-${id}`,
      }),
    onMutate: ({id}) => setStatusByTargetId(statuses => ({...statuses, [id]: 'sending'})),
    onSettled: (message, _error, {id}) =>
      setStatusByTargetId(statuses => ({...statuses, [id]: message && 'sent'})),
  });

  return {statusByTargetId, sendToTarget};
}
