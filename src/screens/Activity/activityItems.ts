import {t} from 'i18next';

import type {ActivityItemResponse} from '../../api/generated';

/** Returns the words that follow the actor's name. */
export function describeActivity({type, otherActorCount}: ActivityItemResponse): string {
  return otherActorCount > 0
    ? t('activity.groupedLikes', {count: otherActorCount})
    : t(`activity.types.${type}`);
}

/** Returns the deep link path of the item's subject. */
export function getActivityPath({actor, postId, commentId}: ActivityItemResponse): string {
  if (postId === null) {
    return `users/${actor.id}`;
  }
  return commentId ? `posts/${postId}?commentId=${commentId}` : `posts/${postId}`;
}
