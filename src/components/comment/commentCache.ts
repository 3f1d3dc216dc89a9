import type {QueryClient} from '@tanstack/react-query';

import {
  findListedItem,
  prependCachedItem,
  removeCachedItem,
  updateCachedItem,
} from '../../api/cacheUpdates';
import type {CommentResponse, PostResponse} from '../../api/generated';
import {
  getCommentOptions,
  getPostOptions,
  listCommentsInfiniteQueryKey,
  listRepliesInfiniteQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';

function adjustCounts(
  queryClient: QueryClient,
  {postId, parentId}: CommentResponse,
  delta: number,
): void {
  const post = queryClient.getQueryData(getPostOptions({path: {postId}}).queryKey);
  if (post) {
    updateCachedItem<PostResponse>(queryClient, postId, {commentCount: post.commentCount + delta});
  }
  const parent =
    parentId &&
    (findListedItem<CommentResponse>(queryClient, parentId) ??
      queryClient.getQueryData(getCommentOptions({path: {commentId: parentId}}).queryKey));
  if (parent) {
    updateCachedItem<CommentResponse>(queryClient, parent.id, {
      replyCount: parent.replyCount + delta,
    });
  }
}

export function addCachedComment(queryClient: QueryClient, comment: CommentResponse): void {
  const queryKey = comment.parentId
    ? listRepliesInfiniteQueryKey({path: {commentId: comment.parentId}})
    : listCommentsInfiniteQueryKey({path: {postId: comment.postId}});
  prependCachedItem(queryClient, queryKey, comment);
  adjustCounts(queryClient, comment, 1);
}

export function removeCachedComment(queryClient: QueryClient, comment: CommentResponse): void {
  if (comment.replyCount > 0) {
    updateCachedItem<CommentResponse>(queryClient, comment.id, {author: null, body: ''});
  } else {
    removeCachedItem(queryClient, comment.id);
  }
  adjustCounts(queryClient, comment, -1);
}
