import {Image} from 'expo-image';
import type {LucideIcon} from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Skeleton, SkeletonBlock} from '../states/Skeleton';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

export const GRID_COLUMN_COUNT = 3;

function getMarkerIcon(post: PostResponse): LucideIcon | null {
  if (post.status !== 'published') {
    return EyeOff;
  }
  if (post.media[0]?.video) {
    return Play;
  }
  return post.media.length > 1 ? Images : null;
}

export function PostGridTile({post}: {post: PostResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const [cover] = post.media;
  const markerIcon = getMarkerIcon(post);

  return (
    <Touchable
      aria-label={
        post.caption || cover?.altText || t('post.defaultAltText', {name: post.author.displayName})
      }
      onPress={() => navigation.push('Post', {postId: post.id})}
      style={tw`m-px aspect-square justify-center overflow-hidden bg-card`}>
      {cover?.image ? (
        <Image
          aria-hidden
          source={cover.image.smallUrl}
          recyclingKey={cover.key}
          placeholder={{thumbhash: cover.image.thumbhash}}
          placeholderContentFit="cover"
          style={tw`absolute inset-0`}
        />
      ) : (
        <Text variant="handle" numberOfLines={5} style={tw`m-2.5`}>
          {post.caption}
        </Text>
      )}
      {markerIcon && (
        <View style={tw`absolute end-1.5 top-1.5 rounded-full bg-scrim p-1.5`}>
          <Icon icon={markerIcon} size={12} color="onScrim" />
        </View>
      )}
    </Touchable>
  );
}

export function PostGridSkeleton() {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`flex-row flex-wrap`}>
      {Array.from({length: GRID_COLUMN_COUNT * 2}, (_, index) => (
        <View key={index} style={tw`w-1/${GRID_COLUMN_COUNT} p-px`}>
          <SkeletonBlock style={tw`aspect-square rounded-none bg-border`} />
        </View>
      ))}
    </Skeleton>
  );
}
