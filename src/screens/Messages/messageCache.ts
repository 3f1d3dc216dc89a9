import type {QueryClient} from '@tanstack/react-query';

import {applyLiveUpdate, reloadQueries} from '../../api/cacheUpdates';
import type {
  ConversationReadEvent,
  ConversationResponse,
  MessageResponse,
} from '../../api/generated';
import {
  getConversationQueryKey,
  getUnreadMessageCountQueryKey,
  listConversationsQueryKey,
  listMessagesInfiniteQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import type {PaginatedData} from '../../api/pagination';

type History = PaginatedData<MessageResponse>;

/** Adds `message` to the newest page, unless it is loaded already or belongs to an older page. */
function insertMessage(history: History, message: MessageResponse): History {
  const [firstPage, ...olderPages] = history.pages;
  const oldestSequence = firstPage?.nextCursor ? (firstPage.items.at(-1)?.sequence ?? 0) : 0;
  if (
    !firstPage ||
    message.sequence < oldestSequence ||
    firstPage.items.some(({id}) => id === message.id)
  ) {
    return history;
  }
  const items = [message, ...firstPage.items].sort(
    (first, second) => second.sequence - first.sequence,
  );
  return {...history, pages: [{...firstPage, items}, ...olderPages]};
}

function replaceMessage(history: History, message: MessageResponse): History {
  const pages = history.pages.map(page => ({
    ...page,
    items: page.items.map(item => (item.id === message.id ? message : item)),
  }));
  return {...history, pages};
}

function getHistoryKey({conversationId}: MessageResponse) {
  return listMessagesInfiniteQueryKey({path: {conversationId}});
}

/** A new message arrives twice for its sender, as an event and as an acknowledgement. */
export function addCachedMessage(queryClient: QueryClient, message: MessageResponse): void {
  applyLiveUpdate<History>(queryClient, getHistoryKey(message), history =>
    insertMessage(history, message),
  );
}

/** An update comes from another server process, so it can arrive before the message itself. */
export function updateCachedMessage(queryClient: QueryClient, message: MessageResponse): void {
  applyLiveUpdate<History>(queryClient, getHistoryKey(message), history =>
    insertMessage(replaceMessage(history, message), message),
  );
}

export function updateCachedReadSequence(
  queryClient: QueryClient,
  {conversationId, userId, sequence}: ConversationReadEvent,
): void {
  const queryKey = getConversationQueryKey({path: {conversationId}});
  applyLiveUpdate<ConversationResponse>(queryClient, queryKey, conversation => ({
    ...conversation,
    members: conversation.members.map(member =>
      member.id === userId
        ? {...member, readSequence: Math.max(sequence, member.readSequence ?? 0)}
        : member,
    ),
  }));
}

export function setCachedConversation(
  queryClient: QueryClient,
  conversation: ConversationResponse,
): void {
  const queryKey = getConversationQueryKey({path: {conversationId: conversation.id}});
  queryClient.setQueryData(queryKey, conversation);
  reloadInbox(queryClient);
}

export function reloadConversation(queryClient: QueryClient, conversationId: string): void {
  reloadQueries(queryClient, [getConversationQueryKey({path: {conversationId}})]);
}

export function reloadInbox(queryClient: QueryClient): void {
  reloadQueries(queryClient, [listConversationsQueryKey(), getUnreadMessageCountQueryKey()]);
}
