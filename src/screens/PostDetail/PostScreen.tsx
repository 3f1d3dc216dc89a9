import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/errors';
import type {CommentResponse} from '../../api/generated';
import {Screen} from '../../components/layout/Screen';
import {PostListSkeleton} from '../../components/post/PostListSkeleton';
import {QueryView} from '../../components/states/QueryView';
import {usePostQuery} from '../../hooks/usePostQuery';
import type {RootScreenProps} from '../../navigation/types';
import {CommentInputBar, type CommentInputHandle} from './CommentInputBar';
import {PostWithComments} from './PostWithComments';

export function PostScreen({route}: RootScreenProps<'Post'>) {
  const {t} = useTranslation();
  const {postId, commentId, section} = route.params;
  const postQuery = usePostQuery(postId);
  const inputRef = useRef<CommentInputHandle>(null);
  const [createdComment, setCreatedComment] = useState<CommentResponse>();
  const canComment =
    postQuery.data?.status === 'published' && getErrorCode(postQuery.error) !== 'not_found';

  return (
    <Screen
      title={t('post.title')}
      offlineMessage={t('comments.offline')}
      bottomBar={
        canComment && (
          <CommentInputBar ref={inputRef} postId={postId} onCreated={setCreatedComment} />
        )
      }>
      <QueryView query={postQuery} skeleton={<PostListSkeleton />}>
        {post => (
          <PostWithComments
            post={post}
            inputRef={inputRef}
            createdComment={createdComment}
            linkedCommentId={commentId}
            startsAtComments={section === 'comments' || commentId !== undefined}
          />
        )}
      </QueryView>
    </Screen>
  );
}
