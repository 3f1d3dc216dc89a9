import {Image, type ImageProps} from 'expo-image';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, useWindowDimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {fitContainer, Gallery} from 'react-native-zoom-toolkit';

import type {MediaItemResponse} from '../../api/generated';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {createImageSource} from '../../utils/imageSources';
import {IconButton} from '../ui/IconButton';
import {OverlayLabel} from '../ui/OverlayLabel';
import {Text} from '../ui/Text';

type GalleryItem = Pick<MediaItemResponse, 'key' | 'altText' | 'image' | 'video'>;

type CacheProps = Pick<ImageProps, 'cachePolicy'>;

interface MediaGalleryProps extends CacheProps {
  media: GalleryItem[];
  initialIndex: number;
  onClose: () => void;
}

/** Fills the screen with a video, or with photos that swipe and zoom. */
export function MediaGallery({media, initialIndex, cachePolicy, onClose}: MediaGalleryProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {VideoPlayer} = useServices();
  const insets = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const {video, altText} = media[currentIndex] ?? {};

  return (
    <View style={[tw`flex-1 bg-black`, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <StatusBar barStyle="light-content" />
      <View style={tw`flex-1`}>
        {video ? (
          <VideoPlayer
            uri={video.url}
            isMuted={false}
            hasControls
            style={tw`mt-14 min-h-0 w-full flex-1`}
          />
        ) : (
          <View style={tw`direction-ltr flex-1`}>
            <Gallery
              data={media}
              initialIndex={initialIndex}
              keyExtractor={item => item.key}
              renderItem={item => <FittedPhoto item={item} cachePolicy={cachePolicy} />}
              onIndexChange={setCurrentIndex}
              onSwipe={direction => direction === 'down' && onClose()}
            />
          </View>
        )}
        <IconButton
          icon={X}
          variant="largeOverlay"
          label={t('common.close')}
          onPress={onClose}
          style={tw`absolute start-2 top-2`}
        />
        {media.length > 1 && (
          <OverlayLabel
            text={t('post.photoCounter', {position: currentIndex + 1, total: media.length})}
            style={tw`end-3 top-5`}
          />
        )}
        {!video && altText ? (
          <Text
            aria-hidden
            variant="secondary"
            color="onScrim"
            numberOfLines={3}
            style={tw`pointer-events-none absolute inset-x-0 bottom-0 bg-scrim p-4 text-center`}>
            {altText}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** The gallery above the current screen, for media that has no link of its own. */
export function MediaGalleryModal(props: MediaGalleryProps) {
  return (
    <Modal animationType="fade" onRequestClose={props.onClose}>
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <MediaGallery {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function FittedPhoto({item: {image, altText}, cachePolicy}: CacheProps & {item: GalleryItem}) {
  const windowSize = useWindowDimensions();
  return (
    image && (
      <Image
        accessible
        accessibilityLabel={altText}
        source={createImageSource(image.largeUrl)}
        cachePolicy={cachePolicy}
        // A placeholder is always cached on disk.
        placeholder={cachePolicy === 'memory' ? null : createImageSource(image.mediumUrl)}
        placeholderContentFit="contain"
        allowDownscaling={false}
        style={fitContainer(image.width / image.height, windowSize)}
      />
    )
  );
}
