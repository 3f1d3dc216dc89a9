import type {QueryClient} from '@tanstack/react-query';

import {
  findListedItem,
  prependCachedItem,
  removeCachedItem,
  updateCachedItem,
} from '../../api/cacheUpdates';
import type {CommentResponse, PostResponse, ThreadResponse} from '../../api/generated';
import {
  getCommentOptions,
  getPostOptions,
  getThreadOptions,
  listRepliesInfiniteQueryKey,
  listThreadsQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import {type CommentSubject, getCommentListKey} from './commentSubject';

function adjustCounts(
  queryClient: QueryClient,
  {postId, threadId, parentId, moderationState}: CommentResponse,
  delta: number,
): void {
  if (moderationState !== 'visible') {
    return;
  }
  const post = postId && queryClient.getQueryData(getPostOptions({path: {postId}}).queryKey);
  if (post) {
    updateCachedItem<PostResponse>(queryClient, postId, {commentCount: post.commentCount + delta});
  }

  const thread =
    threadId && queryClient.getQueryData(getThreadOptions({path: {threadId}}).queryKey);
  if (thread) {
    const {replyCount, channelId} = thread;
    updateCachedItem<ThreadResponse>(queryClient, threadId, {replyCount: replyCount + delta});
    queryClient.invalidateQueries({queryKey: listThreadsQueryKey({path: {channelId}})});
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

export function addCachedComment(
  queryClient: QueryClient,
  subject: CommentSubject,
  comment: CommentResponse,
): void {
  const queryKey = comment.parentId
    ? listRepliesInfiniteQueryKey({path: {commentId: comment.parentId}})
    : getCommentListKey(subject);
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

/** The member's own new comment is cached at the start of a list, even of one that is oldest first. */
export function sortOldestFirst(comments: CommentResponse[]): CommentResponse[] {
  return [...comments].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}
