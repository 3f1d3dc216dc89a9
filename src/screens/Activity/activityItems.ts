import {t} from 'i18next';

import type {ActivityItemResponse} from '../../api/generated';

/** Returns the words that follow the actor's name. */
export function describeActivity({type, otherActorCount}: ActivityItemResponse): string {
  return otherActorCount > 0
    ? t('activity.groupedLikes', {count: otherActorCount})
    : t(`activity.types.${type}`);
}

/** Returns the deep link path of the item's subject. */
export function getActivityPath({
  actor,
  postId,
  threadId,
  commentId,
}: ActivityItemResponse): string {
  const query = commentId ? `?commentId=${commentId}` : '';
  if (threadId) {
    return `threads/${threadId}${query}`;
  }
  return postId ? `posts/${postId}${query}` : `users/${actor.id}`;
}
