import {t} from 'i18next';

import type {MessageResponse} from '../../api/generated';
import {getSession} from '../../stores/sessionStore';

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

function isOwnMessage(message: MessageResponse): boolean {
  return message.sender.id === getSession()?.userId;
}

/** Returns the sentence for a message that records a change of a group, and otherwise null. */
export function describeGroupChange(message: MessageResponse): string | null {
  const {type, sender, text, targetName} = message;
  if (type === 'content' || type === 'deleted') {
    return null;
  }
  return t(`groups.${isOwnMessage(message) ? 'ownChanges' : 'changes'}.${type}`, {
    name: sender.displayName,
    groupName: text,
    targetName: targetName ?? '',
  });
}

function describeContent({type, text, postId, productId, isHidden}: MessageResponse): string {
  if (type === 'deleted' || isHidden) {
    return t(isHidden ? 'messages.hidden' : 'messages.deleted');
  }
  if (text !== '') {
    return text.replace(/\s+/g, ' ');
  }
  if (productId) {
    return t('messages.sharedProduct');
  }
  return t(postId ? 'messages.sharedPost' : 'messages.photo');
}

/** Returns one line for a conversation's row or notification. */
export function getMessagePreview(message: MessageResponse, isGroup: boolean): string {
  const groupChange = describeGroupChange(message);
  if (groupChange) {
    return groupChange;
  }
  const text = describeContent(message);
  if (isOwnMessage(message)) {
    return t('messages.preview', {name: t('messages.you'), text});
  }
  return isGroup
    ? t('messages.preview', {name: getFirstName(message.sender.displayName), text})
    : text;
}
