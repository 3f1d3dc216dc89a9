import {createComment, type CreateCommentRequest, createThreadComment} from '../../api/generated';
import {
  listCommentsInfiniteQueryKey,
  listThreadCommentsInfiniteQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';

/** The post or thread that comments belong to. */
export interface CommentSubject {
  type: 'post' | 'thread';
  id: string;
  authorId: string;
  /** Whether the member may delete other members' comments. */
  canRemove: boolean;
  isLocked: boolean;
}

export function getCommentListKey({type, id}: CommentSubject) {
  return type === 'post'
    ? listCommentsInfiniteQueryKey({path: {postId: id}})
    : listThreadCommentsInfiniteQueryKey({path: {threadId: id}});
}

export function submitComment({type, id}: CommentSubject, body: CreateCommentRequest) {
  return type === 'post'
    ? createComment({path: {postId: id}, body})
    : createThreadComment({path: {threadId: id}, body});
}
