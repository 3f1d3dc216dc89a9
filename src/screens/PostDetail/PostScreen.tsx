import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/errors';
import {Screen} from '../../components/layout/Screen';
import {PostListSkeleton} from '../../components/post/PostListSkeleton';
import {QueryView} from '../../components/states/QueryView';
import {usePostQuery} from '../../hooks/usePostQuery';
import type {RootScreenProps} from '../../navigation/types';
import {CommentInputBar} from './CommentInputBar';
import {PostWithComments} from './PostWithComments';
import {useCommentInput} from './useCommentInput';

export function PostScreen({route}: RootScreenProps<'Post'>) {
  const {t} = useTranslation();
  const {postId, commentId, section} = route.params;
  const postQuery = usePostQuery(postId);
  const input = useCommentInput(postId);
  const canComment =
    postQuery.data?.status === 'published' && getErrorCode(postQuery.error) !== 'not_found';

  return (
    <Screen
      title={t('post.title')}
      offlineMessage={t('comments.offline')}
      bottomBar={canComment && <CommentInputBar input={input} />}>
      <QueryView query={postQuery} skeleton={<PostListSkeleton />}>
        {post => (
          <PostWithComments
            post={post}
            input={input}
            linkedCommentId={commentId}
            startsAtComments={section === 'comments' || commentId !== undefined}
          />
        )}
      </QueryView>
    </Screen>
  );
}
