import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {getPostOptions} from '../../api/generated/@tanstack/react-query.gen';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {MediaCarousel} from '../media/MediaCarousel';
import {Card} from '../ui/Card';
import {PostActions} from './PostActions';
import {PostCaption} from './PostCaption';
import {PostHeader} from './PostHeader';
import {PostProductLink, PostProjectLink} from './PostLinks';
import {PostStatusNotice} from './PostStatusNotice';
import {useSetLiked} from './useSetLiked';

interface PostCardProps {
  post: PostResponse;
  /** Whether this is the one card on its screen whose video may play. */
  canPlayVideo: boolean;
  /** Given on the post's own screen, where the caption is not truncated. */
  detail?: {onCommentPress: () => void; onRemoved: () => void};
}

export const PostCard = memo(({post, canPlayVideo, detail}: PostCardProps) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const setLiked = useSetLiked(post);
  const openComments = () => navigation.push('Post', {postId: post.id, section: 'comments'});

  return (
    <Card role="article" style={tw`mb-3 pt-3`}>
      <PostHeader post={post} onRemoved={detail?.onRemoved} />
      {/* The list recycles cards; the key resets the expanded caption and the carousel's index. */}
      <View key={post.id} style={tw`mt-2.5 gap-3`}>
        {post.caption !== '' && (
          <PostCaption post={post} isInitiallyExpanded={detail !== undefined} />
        )}
        {post.project && <PostProjectLink project={post.project} />}
        <MediaCarousel
          media={post.media}
          defaultAltText={t('post.defaultAltText', {name: post.author.displayName})}
          canPlayVideo={canPlayVideo}
          onOpen={index => navigation.navigate('MediaViewer', {postId: post.id, index})}
          onLike={post.status === 'published' ? () => setLiked(true) : undefined}
        />
      </View>
      {post.product && (
        <View style={post.media.length === 0 && tw`mt-3`}>
          <PostProductLink postId={post.id} product={post.product} />
        </View>
      )}
      {post.status === 'published' ? (
        <PostActions
          post={post}
          onLikeChange={setLiked}
          onCommentPress={detail?.onCommentPress ?? openComments}
        />
      ) : (
        <View style={tw`p-3`}>
          <PostStatusNotice post={post} queryOptions={getPostOptions({path: {postId: post.id}})} />
        </View>
      )}
    </Card>
  );
});
