import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {CommentResponse, PostResponse} from '../../api/generated';
import {CommentInputBar, type CommentInputHandle} from '../../components/comment/CommentInputBar';
import type {CommentSubject} from '../../components/comment/commentSubject';
import {Screen} from '../../components/layout/Screen';
import {PostListSkeleton} from '../../components/post/PostListSkeleton';
import {getAvailableData, QueryView} from '../../components/states/QueryView';
import {useAccount} from '../../hooks/useAccount';
import {usePostQuery} from '../../hooks/useListedItemQuery';
import type {RootScreenProps} from '../../navigation/types';
import {PostWithComments} from './PostWithComments';

export function PostScreen({route}: RootScreenProps<'Post'>) {
  const {t} = useTranslation();
  const {postId, commentId, section} = route.params;
  const postQuery = usePostQuery(postId);
  const inputRef = useRef<CommentInputHandle>(null);
  const [createdComment, setCreatedComment] = useState<CommentResponse>();
  const userId = useAccount().id;
  const availablePost = getAvailableData(postQuery);

  function getCommentSubject({id, author}: PostResponse): CommentSubject {
    return {
      type: 'post',
      id,
      authorId: author.id,
      canRemove: author.id === userId,
      isLocked: false,
    };
  }

  return (
    <Screen
      title={t('post.title')}
      offlineMessage={t('comments.offline')}
      bottomBar={
        availablePost?.status === 'published' && (
          <CommentInputBar
            ref={inputRef}
            subject={getCommentSubject(availablePost)}
            onCreated={setCreatedComment}
          />
        )
      }>
      <QueryView query={postQuery} skeleton={<PostListSkeleton />}>
        {post => (
          <PostWithComments
            post={post}
            subject={getCommentSubject(post)}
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
