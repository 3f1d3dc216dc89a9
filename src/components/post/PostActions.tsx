import {useQueryClient} from '@tanstack/react-query';
import type {LucideIcon} from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {bookmarkPost, type PostResponse, unbookmarkPost} from '../../api/generated';
import {listBookmarkedPostsQueryKey} from '../../api/generated/@tanstack/react-query.gen';
import {useTheme} from '../../context/ThemeContext';
import {useOptimisticUpdate} from '../../hooks/useOptimisticUpdate';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {ColorName} from '../../theme/colors';
import {formatCompactCount} from '../../utils/numbers';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface PostActionsProps {
  post: PostResponse;
  onLikeChange: (isLiked: boolean) => void;
  onCommentPress: () => void;
}

export function PostActions({post, onLikeChange, onCommentPress}: PostActionsProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const applyBookmarkUpdate = useOptimisticUpdate<PostResponse>(`bookmark:${post.id}`, () =>
    // An open Saved screen keeps the post, so that a mistaken tap can be undone.
    queryClient.invalidateQueries({queryKey: listBookmarkedPostsQueryKey(), refetchType: 'none'}),
  );

  function toggleBookmark() {
    const {id, isBookmarked} = post;
    applyBookmarkUpdate({
      id,
      previousFields: {isBookmarked},
      expectedFields: {isBookmarked: !isBookmarked},
      sendRequest: () => (isBookmarked ? unbookmarkPost : bookmarkPost)({path: {postId: id}}),
    });
  }

  return (
    <View style={tw`flex-row p-0.5`}>
      <ActionButton
        icon={Heart}
        label={t(post.isLiked ? 'post.unlike' : 'post.like', {count: post.likeCount})}
        count={post.likeCount}
        fillColor={post.isLiked ? 'danger' : undefined}
        onPress={() => onLikeChange(!post.isLiked)}
      />
      <ActionButton
        icon={MessageCircle}
        label={t('post.comment', {count: post.commentCount})}
        count={post.commentCount}
        onPress={onCommentPress}
      />
      <ActionButton
        icon={Send}
        label={t('post.share')}
        onPress={() => navigation.navigate('Share', {type: 'posts', id: post.id})}
      />
      <View style={tw`flex-1`} />
      <ActionButton
        icon={Bookmark}
        label={t(post.isBookmarked ? 'post.unsave' : 'post.save')}
        fillColor={post.isBookmarked ? 'accent' : undefined}
        onPress={toggleBookmark}
      />
    </View>
  );
}

interface ActionButtonProps {
  icon: LucideIcon;
  label: string;
  count?: number;
  fillColor?: ColorName;
  onPress: () => void;
}

function ActionButton({icon, label, count = 0, fillColor, onPress}: ActionButtonProps) {
  const {tw} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw`min-h-11 min-w-11 flex-row items-center gap-1.5 px-2.5`}>
      <Icon icon={icon} size={23} color={fillColor} isFilled={fillColor !== undefined} />
      {count > 0 && <Text variant="secondaryStrong">{formatCompactCount(count)}</Text>}
    </Touchable>
  );
}
