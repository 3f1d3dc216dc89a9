import {Image} from 'expo-image';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View} from 'react-native';
import {clamp} from 'react-native-reanimated';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useColumnWidth} from '../../hooks/useColumnWidth';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {OverlayLabel} from '../ui/OverlayLabel';
import {InlineVideo, MuteButton} from './InlineVideo';
import {MediaGestures} from './MediaGestures';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 1.91;
const CARD_BORDER_WIDTH = 1;
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface PostMediaProps {
  post: PostResponse;
  canPlayVideo: boolean;
  onLike: () => void;
}

/** A post's photos or video. The first item sets the height, so the layout is final before it loads. */
export function PostMedia({post, canPlayVideo, onLike}: PostMediaProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const width = useColumnWidth() - 2 * CARD_BORDER_WIDTH;
  const [currentIndex, setCurrentIndex] = useState(0);

  const total = post.media.length;
  const {image: firstImage, video} = post.media[0] ?? {};
  if (!firstImage) {
    return null;
  }
  const height =
    width / clamp(firstImage.width / firstImage.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  function handleScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    setCurrentIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, total - 1));
  }

  function openViewer() {
    navigation.navigate('MediaViewer', {postId: post.id, index: currentIndex});
  }

  return (
    <View style={[tw`bg-fill`, {height}]}>
      <MediaGestures canLike={post.status === 'published'} onLike={onLike} onOpen={openViewer}>
        <ScrollView
          horizontal
          pagingEnabled
          scrollEnabled={total > 1}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={handleScroll}>
          {post.media.map(({key, altText, image}, index) => (
            <View
              key={key}
              accessible
              role="img"
              aria-label={altText || t('post.defaultAltText', {name: post.author.displayName})}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={openViewer}>
              <Image
                aria-hidden
                // A photo is downloaded when it is one swipe away.
                source={index <= currentIndex + 1 ? image?.mediumUrl : null}
                placeholder={image && {thumbhash: image.thumbhash}}
                placeholderContentFit="cover"
                transition={150}
                style={{width, height}}
              />
            </View>
          ))}
        </ScrollView>
        {video && <InlineVideo video={video} canPlay={canPlayVideo} />}
      </MediaGestures>
      {video && canPlayVideo && <MuteButton />}
      {total > 1 && (
        <OverlayLabel
          text={t('post.photoCounter', {position: currentIndex + 1, total})}
          style={tw`end-3 top-3`}
        />
      )}
    </View>
  );
}
