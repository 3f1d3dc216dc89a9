import type {FlashListRef} from '@shopify/flash-list';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CommentResponse, PostResponse} from '../../api/generated';
import {
  getCommentOptions,
  listCommentsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {PostCard} from '../../components/post/PostCard';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {type PaginatedQuery, usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {CommentThread} from './CommentThread';
import type {CommentInput} from './useCommentInput';

// When the list scrolls to the comments, this much of the post stays visible above them.
const VISIBLE_POST_HEIGHT = 120;

interface PostWithCommentsProps {
  post: PostResponse;
  input: CommentInput;
  /** A top-level comment to show first, with its replies. */
  linkedCommentId: string | undefined;
  startsAtComments: boolean;
}

function useComments(post: PostResponse, linkedCommentId = ''): PaginatedQuery<CommentResponse> {
  const comments = usePaginatedQuery({
    ...listCommentsInfiniteOptions({path: {postId: post.id}}),
    enabled: post.status === 'published',
    staleTime: 0,
  });
  const linkedQuery = useQuery({
    ...getCommentOptions({path: {commentId: linkedCommentId}}),
    enabled: linkedCommentId !== '',
    staleTime: 0,
  });

  if (!linkedQuery.isSuccess) {
    return comments;
  }
  return {
    ...comments,
    items: [linkedQuery.data, ...comments.items.filter(({id}) => id !== linkedCommentId)],
  };
}

export function PostWithComments({
  post,
  input,
  linkedCommentId,
  startsAtComments,
}: PostWithCommentsProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const comments = useComments(post, linkedCommentId);
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const [postHeight, setPostHeight] = useState(0);
  const [isPostVisible, setIsPostVisible] = useState(true);

  const scrollToComments = useEffectEvent(() =>
    listRef.current?.scrollToOffset({offset: postHeight - VISIBLE_POST_HEIGHT, animated: true}),
  );
  const {newestOwnComment} = input;
  const canScroll = comments.items.length > 0 && postHeight > 0;
  useEffect(() => {
    const shouldScroll = newestOwnComment ? newestOwnComment.parentId === null : startsAtComments;
    if (shouldScroll && canScroll) {
      scrollToComments();
    }
  }, [canScroll, newestOwnComment, startsAtComments]);

  const isPublished = post.status === 'published';
  return (
    <PaginatedList
      ref={listRef}
      source={comments}
      keyboardDismissMode="interactive"
      onScroll={({nativeEvent}) => setIsPostVisible(nativeEvent.contentOffset.y < postHeight / 2)}
      ListHeaderComponent={
        <>
          <View onLayout={event => setPostHeight(event.nativeEvent.layout.height)}>
            <PostCard
              post={post}
              canPlayVideo={isPostVisible}
              detail={{onCommentPress: input.focusInput, onRemoved: navigation.goBack}}
            />
          </View>
          {isPublished && (
            <SectionHeader
              title={t('comments.heading', {count: post.commentCount})}
              action={
                post.likeCount > 0 && (
                  <Button
                    isCompact
                    variant="plain"
                    label={t('post.likeCount', {count: post.likeCount})}
                    onPress={() => navigation.push('Likers', {postId: post.id})}
                  />
                )
              }
            />
          )}
        </>
      }
      renderItem={comment => (
        <CommentThread
          key={comment.id}
          comment={comment}
          post={post}
          input={input}
          isExpanded={comment.id === linkedCommentId || input.expandedIds.includes(comment.id)}
        />
      )}
      skeleton={isPublished && <RowListSkeleton rowCount={3} />}
      emptyState={
        <Text color="muted" style={tw`px-4 pb-8`}>
          {t('comments.empty')}
        </Text>
      }
    />
  );
}
