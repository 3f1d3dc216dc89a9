/** An unsent message is either being sent or has failed. Only the member's Retry sends it again. */
import {notifyManager, type QueryClient} from '@tanstack/react-query';
import {create} from 'zustand';

import {getErrorCode, getErrorMessage} from '../../api/errors';
import {emitEvent} from '../../api/socket';
import {uploadMedia} from '../../api/uploads';
import type {FileUploader} from '../../services/types';
import {
  type ChatScope,
  removeUnsentMessage,
  replaceUnsentMessage,
  type UnsentMessage,
} from '../../stores/chatDraftStore';
import {getSession} from '../../stores/sessionStore';
import {showToast} from '../../stores/toastStore';
import {addCachedMessage, reloadConversation} from './messageCache';

interface SendContext {
  scope: ChatScope;
  queryClient: QueryClient;
  fileUploader: FileUploader;
}

// Not persisted, so a message that was interrupted by a restart shows as failed.
const useSendingStore = create<{keys: string[]}>(() => ({keys: []}));

const lastSendByConversationId = new Map<string, Promise<void>>();
const localPhotoUriByKey = new Map<string, string>();

/** The idempotency keys of the messages that are being sent. */
export function useSendingKeys(): string[] {
  return useSendingStore(state => state.keys);
}

/** The sender sees the local file until the server has processed the photo. */
export function getLocalPhotoUri(idempotencyKey: string | null): string | undefined {
  return idempotencyKey ? localPhotoUriByKey.get(idempotencyKey) : undefined;
}

async function uploadPhoto(
  context: SendContext,
  message: UnsentMessage,
): Promise<string | undefined> {
  const {photo, idempotencyKey} = message;
  if (!photo) {
    return undefined;
  }
  localPhotoUriByKey.set(idempotencyKey, photo.uri);
  const mediaKey = photo.mediaKey ?? (await uploadMedia(context.fileUploader, 'image', photo));
  replaceUnsentMessage(context.scope, {...message, photo: {...photo, mediaKey}});
  return mediaKey;
}

function handleFailure({scope, queryClient}: SendContext, message: UnsentMessage, error: unknown) {
  const code = getErrorCode(error);
  if (code === 'blocked' || code === 'not_found') {
    reloadConversation(queryClient, scope.conversationId);
  } else if (code === 'upload_not_found' && message.photo) {
    replaceUnsentMessage(scope, {...message, photo: {...message.photo, mediaKey: undefined}});
  }
  // A toast would cover the message's Retry button, and the banner already reports the connection.
  if (code !== 'network_error') {
    showToast(getErrorMessage(error));
  }
}

async function transmitMessage(context: SendContext, message: UnsentMessage): Promise<void> {
  const {scope, queryClient} = context;
  const {idempotencyKey, text, productId} = message;

  try {
    const imageKey = await uploadPhoto(context, message);
    // Another account may have signed in during an upload.
    if (getSession()?.userId !== scope.userId) {
      return;
    }
    const sentMessage = await emitEvent('message:send', {
      conversationId: scope.conversationId,
      idempotencyKey,
      text,
      productId,
      imageKey,
    });
    addCachedMessage(queryClient, sentMessage);
    // The cache notifies its observers in a later task. Until then the unsent copy must stay.
    await new Promise<void>(resolve => notifyManager.schedule(resolve));
    removeUnsentMessage(scope, idempotencyKey);
  } catch (error) {
    handleFailure(context, message, error);
  } finally {
    useSendingStore.setState(({keys}) => ({keys: keys.filter(key => key !== idempotencyKey)}));
  }
}

/** A conversation's messages go out one at a time, so that text never overtakes an uploading photo. */
export function sendUnsentMessage(context: SendContext, message: UnsentMessage): void {
  const {conversationId} = context.scope;
  useSendingStore.setState(({keys}) => ({keys: [...keys, message.idempotencyKey]}));
  const previousSend = lastSendByConversationId.get(conversationId) ?? Promise.resolve();
  lastSendByConversationId.set(
    conversationId,
    previousSend.then(() => transmitMessage(context, message)),
  );
}
