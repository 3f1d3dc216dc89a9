import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {listCommentsInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {type CommentFocus, CommentList} from '../../components/comment/CommentList';
import type {CommentSubject} from '../../components/comment/commentSubject';
import {PostCard} from '../../components/post/PostCard';
import {Button} from '../../components/ui/Button';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useStackNavigation} from '../../hooks/useStackNavigation';

interface PostWithCommentsProps extends CommentFocus {
  post: PostResponse;
  subject: CommentSubject;
}

export function PostWithComments({post, ...listProps}: PostWithCommentsProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isPublished = post.status === 'published';
  const comments = usePaginatedQuery({
    ...listCommentsInfiniteOptions({path: {postId: post.id}}),
    enabled: isPublished,
    staleTime: 0,
  });
  const [postHeight, setPostHeight] = useState(0);
  const [isPostVisible, setIsPostVisible] = useState(true);

  return (
    <CommentList
      {...listProps}
      comments={comments}
      onScroll={({nativeEvent}) => setIsPostVisible(nativeEvent.contentOffset.y < postHeight / 2)}
      header={
        <>
          <View onLayout={event => setPostHeight(event.nativeEvent.layout.height)}>
            <PostCard
              post={post}
              canPlayVideo={isPostVisible}
              detail={{
                onCommentPress: () => listProps.inputRef.current?.focusInput(),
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
    />
  );
}
