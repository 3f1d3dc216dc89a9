import {memo} from 'react';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {Card} from '../ui/Card';
import {DoubleTapToLike} from './DoubleTapToLike';
import {LikeButton} from './LikeButton';
import {MediaCarousel} from './MediaCarousel';
import {PostCaption} from './PostCaption';
import {PostHeader} from './PostHeader';
import {PostStatusNotice} from './PostStatusNotice';
import {useSetLiked} from './useSetLiked';

export const PostCard = memo(({post}: {post: PostResponse}) => {
  const {tw} = useTheme();
  const setLiked = useSetLiked(post);
  const isPublished = post.status === 'published';

  return (
    <Card role="article" style={tw`mb-3 pt-3`}>
      <PostHeader post={post} />
      {/* The list recycles cards; the key resets the expanded caption and the carousel's index. */}
      <View key={post.id} style={tw`mt-2.5 gap-3`}>
        {post.caption !== '' && <PostCaption caption={post.caption} />}
        {post.media.some(item => item.image) && (
          <DoubleTapToLike isEnabled={isPublished} onLike={() => setLiked(true)}>
            <MediaCarousel post={post} />
          </DoubleTapToLike>
        )}
      </View>
      {isPublished ? (
        <View style={tw`flex-row py-0.5`}>
          <LikeButton post={post} onChange={setLiked} />
        </View>
      ) : (
        <View style={tw`p-3`}>
          <PostStatusNotice post={post} />
        </View>
      )}
    </Card>
  );
});
