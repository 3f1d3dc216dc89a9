import {t} from 'i18next';

import type {ActivityItemResponse} from '../../api/generated';
import {isolateDirection} from '../../i18n/direction';
import {formatTokens} from '../../utils/tokens';

/** Returns the name that starts the item's sentence. */
export function getActivityTitle({type, actor, order}: ActivityItemResponse): string {
  if (type === 'moderation') {
    return t('activity.moderator');
  }
  return order ? t('orders.numbered', {number: order.number}) : isolateDirection(actor.displayName);
}

/** Returns the words that follow the title. */
export function describeActivity({
  type,
  order,
  otherActorCount,
  tokenCount,
}: ActivityItemResponse): string {
  if (type === 'order') {
    return order ? t(`activity.orderActions.${order.action}`) : '';
  }
  return otherActorCount > 0
    ? t('activity.groupedLikes', {count: otherActorCount})
    : t(`activity.types.${type}`, {tokens: formatTokens(tokenCount ?? 0)});
}

/** Returns the deep link path of the item's subject. */
export function getActivityPath(item: ActivityItemResponse): string {
  const {actor, order, productId, postId, threadId, commentId} = item;
  if (order) {
    return `orders/${order.id}`;
  }
  if (item.type === 'moderation') {
    return 'account/status';
  }
  if (item.type === 'transfer') {
    return 'wallet';
  }
  if (item.type === 'content_update') {
    return `library/${productId}`;
  }
  if (item.type === 'project_listing') {
    return `products/${productId}`;
  }
  if (productId) {
    return item.type === 'review' ? 'seller?segment=reviews' : `products/${productId}/reviews`;
  }
  const query = commentId ? `?commentId=${commentId}` : '';
  if (threadId) {
    return `threads/${threadId}${query}`;
  }
  return postId ? `posts/${postId}${query}` : `users/${actor.id}`;
}
