import {Image} from 'expo-image';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View} from 'react-native';
import {clamp} from 'react-native-reanimated';

import type {MediaItemResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useColumnWidth} from '../../hooks/useColumnWidth';
import {OverlayLabel} from '../ui/OverlayLabel';
import {InlineVideo, MuteButton} from './InlineVideo';
import {MediaGestures} from './MediaGestures';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 1.91;
const CARD_BORDER_WIDTH = 1;
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

export interface MediaCarouselProps {
  media: MediaItemResponse[];
  defaultAltText: string;
  /** Replaces the aspect ratio of the first item. */
  aspectRatio?: number;
  /** Outside a card, below a screen's floating buttons. */
  isFullBleed?: boolean;
  canPlayVideo?: boolean;
  onOpen: (index: number) => void;
  /** Called on a double tap. */
  onLike?: () => void;
}

/** Photos or a video. The first item sets the height, so the layout is final before it loads. */
export function MediaCarousel({
  media,
  defaultAltText,
  aspectRatio,
  isFullBleed = false,
  canPlayVideo = false,
  onOpen,
  onLike,
}: MediaCarouselProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const width = useColumnWidth() - (isFullBleed ? 0 : 2 * CARD_BORDER_WIDTH);
  const [currentIndex, setCurrentIndex] = useState(0);

  const total = media.length;
  const {image: firstImage, video} = media[0] ?? {};
  if (!firstImage) {
    return null;
  }
  const height =
    width /
    clamp(aspectRatio ?? firstImage.width / firstImage.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  function handleScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    setCurrentIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, total - 1));
  }

  const openViewer = () => onOpen(currentIndex);

  return (
    <View style={[tw`bg-fill`, {height}]}>
      <MediaGestures onLike={onLike} onOpen={openViewer}>
        <ScrollView
          horizontal
          pagingEnabled
          tabIndex={total > 1 ? 0 : -1}
          scrollEnabled={total > 1}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          // Platforms measure a right-to-left scroll offset differently.
          style={tw`direction-ltr`}
          onScroll={handleScroll}>
          {media.map(({key, altText, image}, index) => (
            <View
              key={key}
              accessible
              role="img"
              aria-label={altText || defaultAltText}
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
          style={tw.style('end-3', isFullBleed ? 'bottom-3' : 'top-3')}
        />
      )}
    </View>
  );
}
