import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import type {CommentResponse, PostResponse} from '../../api/generated';
import {listCommentsInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {PostCard} from '../../components/post/PostCard';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {CommentInputRef} from './CommentInputBar';
import {CommentThread} from './CommentThread';
import {useComment} from './useComment';

// When the list scrolls to the comments, this much of the post stays visible above them.
const VISIBLE_POST_HEIGHT = 120;

interface PostWithCommentsProps {
  post: PostResponse;
  inputRef: CommentInputRef;
  /** The last comment that the member sent from this screen. */
  createdComment: CommentResponse | undefined;
  /** A comment whose thread is shown first, with its replies. */
  linkedCommentId: string | undefined;
  startsAtComments: boolean;
}

export function PostWithComments({
  post,
  inputRef,
  createdComment,
  linkedCommentId,
  startsAtComments,
}: PostWithCommentsProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const isPublished = post.status === 'published';
  const comments = usePaginatedQuery({
    ...listCommentsInfiniteOptions({path: {postId: post.id}}),
    enabled: isPublished,
    staleTime: 0,
  });
  const linkedComment = useComment(linkedCommentId);
  const linkedThread = useComment(linkedComment?.parentId ?? linkedComment?.id);
  const threads = linkedThread
    ? [linkedThread, ...comments.items.filter(({id}) => id !== linkedThread.id)]
    : comments.items;
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const [postHeight, setPostHeight] = useState(0);
  const [isPostVisible, setIsPostVisible] = useState(true);

  const scrollToComments = useEffectEvent(() =>
    listRef.current?.scrollToOffset({offset: postHeight - VISIBLE_POST_HEIGHT, animated: true}),
  );
  const canScroll = comments.items.length > 0 && postHeight > 0;
  useEffect(() => {
    const shouldScroll = createdComment ? createdComment.parentId === null : startsAtComments;
    if (shouldScroll && canScroll) {
      scrollToComments();
    }
  }, [canScroll, createdComment, startsAtComments]);

  useEffect(() => {
    const parentId = createdComment?.parentId;
    if (parentId) {
      setExpandedIds(ids => [...ids, parentId]);
    }
  }, [createdComment]);

  return (
    <PaginatedList
      ref={listRef}
      source={{...comments, items: threads}}
      contentContainerStyle={tw.style('pt-3', {paddingBottom: keyboardHeight})}
      onScroll={({nativeEvent}) => setIsPostVisible(nativeEvent.contentOffset.y < postHeight / 2)}
      ListHeaderComponent={
        <>
          <View onLayout={event => setPostHeight(event.nativeEvent.layout.height)}>
            <PostCard
              post={post}
              canPlayVideo={isPostVisible}
              detail={{
                onCommentPress: () => inputRef.current?.focusInput(),
                onRemoved: navigation.goBack,
              }}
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
          inputRef={inputRef}
          focusedReplyId={createdComment?.parentId ? createdComment.id : linkedCommentId}
          isExpanded={comment.id === linkedThread?.id || expandedIds.includes(comment.id)}
          onExpand={() => setExpandedIds([...expandedIds, comment.id])}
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
