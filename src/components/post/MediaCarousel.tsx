import {Image} from 'expo-image';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View} from 'react-native';
import {clamp} from 'react-native-reanimated';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useColumnWidth} from '../../hooks/useColumnWidth';
import {OverlayLabel} from '../ui/OverlayLabel';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 1.91;
const CARD_BORDER_WIDTH = 1;

/** A post's photos. The first one sets the height, so the layout is final before any has loaded. */
export function MediaCarousel({post}: {post: PostResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const width = useColumnWidth() - 2 * CARD_BORDER_WIDTH;
  const [currentIndex, setCurrentIndex] = useState(0);

  const photos = post.media.flatMap(({key, altText, image}) =>
    image ? [{key, altText, ...image}] : [],
  );
  const [firstPhoto] = photos;
  if (!firstPhoto) {
    return null;
  }
  const height =
    width / clamp(firstPhoto.width / firstPhoto.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  function handleScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    setCurrentIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, photos.length - 1));
  }

  return (
    <View style={[tw`bg-fill`, {height}]}>
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}>
        {photos.map((photo, index) => (
          <Image
            key={photo.key}
            accessible
            accessibilityLabel={
              photo.altText || t('post.defaultAltText', {name: post.author.displayName})
            }
            // A photo is downloaded when it is one swipe away.
            source={index <= currentIndex + 1 ? photo.mediumUrl : null}
            placeholder={{thumbhash: photo.thumbhash}}
            placeholderContentFit="cover"
            transition={150}
            style={{width, height}}
          />
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <OverlayLabel
          text={t('post.photoCounter', {position: currentIndex + 1, total: photos.length})}
          style={tw`end-3 top-3`}
        />
      )}
    </View>
  );
}
