import type {QueryClient} from '@tanstack/react-query';

import {getOperationKey, reloadQueries} from '../../api/cacheUpdates';
import {getConversation, getMessage, type MessageResponse} from '../../api/generated';
import type {ServerEventHandlers} from '../../api/socket';
import {LINK_PREFIX} from '../../config/links';
import type {Services} from '../../services/types';
import {getSession} from '../../stores/sessionStore';
import {clearTyping, showTyping} from '../../stores/typingStore';
import {shouldShowNotification} from '../../utils/backgroundNotifications';
import {
  addCachedMessage,
  reloadConversation,
  reloadInbox,
  updateCachedMessage,
  updateCachedReadSequence,
} from './messageCache';
import {getMessagePreview} from './messageTexts';

// A burst of events causes one reload of the conversation list and the badge.
const INBOX_RELOAD_DELAY_MS = 400;

export function refreshMessaging(queryClient: QueryClient): void {
  reloadInbox(queryClient);
  reloadQueries(queryClient, [getOperationKey('getConversation'), getOperationKey('listMessages')]);
}

/** Returns null if the request fails: the message then arrives with the next reconnection. */
export function loadPushedMessage(messageId: string): Promise<MessageResponse | null> {
  return getMessage({path: {messageId}}).then(
    response => response.data,
    () => null,
  );
}

async function showMessageNotification(services: Services, message: MessageResponse) {
  const {conversationId} = message;
  const response = await getConversation({path: {conversationId}}).catch(() => null);
  if (response && !response.data.isMuted) {
    // A conversation has one notification, which shows its latest message.
    await services.localNotifications.showNotification({
      id: conversationId,
      title: response.data.title,
      body: getMessagePreview(message, response.data.isGroup),
      url: `${LINK_PREFIX}conversations/${conversationId}`,
    });
  }
}

export function createMessagingHandlers(queryClient: QueryClient, services: Services) {
  const userId = getSession()?.userId;
  let isReloadScheduled = false;

  function scheduleInboxReload() {
    if (!isReloadScheduled) {
      isReloadScheduled = true;
      setTimeout(() => {
        isReloadScheduled = false;
        reloadInbox(queryClient);
      }, INBOX_RELOAD_DELAY_MS);
    }
  }

  return {
    'message:new': async message => {
      addCachedMessage(queryClient, message);
      clearTyping({conversationId: message.conversationId, userId: message.sender.id});
      scheduleInboxReload();
      if (
        message.type === 'content' &&
        message.sender.id !== userId &&
        (await shouldShowNotification(queryClient, services.permissions, 'messages'))
      ) {
        await showMessageNotification(services, message);
      }
    },
    'message:updated': message => {
      updateCachedMessage(queryClient, message);
      scheduleInboxReload();
      if (message.type === 'deleted') {
        services.localNotifications.cancelNotification(message.conversationId);
      }
    },
    'conversation:read': event => {
      updateCachedReadSequence(queryClient, event);
      if (event.userId === userId) {
        services.localNotifications.cancelNotification(event.conversationId);
        scheduleInboxReload();
      }
    },
    'conversation:updated': ({conversationId}) => {
      reloadConversation(queryClient, conversationId);
      scheduleInboxReload();
    },
    typing: showTyping,
  } satisfies Partial<ServerEventHandlers>;
}
