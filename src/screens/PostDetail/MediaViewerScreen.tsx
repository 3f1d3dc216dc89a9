import {Image} from 'expo-image';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {fitContainer, Gallery} from 'react-native-zoom-toolkit';

import type {MediaItemResponse} from '../../api/generated';
import {Screen} from '../../components/layout/Screen';
import {PostListSkeleton} from '../../components/post/PostListSkeleton';
import {NotFoundState, QueryView} from '../../components/states/QueryView';
import {IconButton} from '../../components/ui/IconButton';
import {OverlayLabel} from '../../components/ui/OverlayLabel';
import {Text} from '../../components/ui/Text';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {usePostQuery} from '../../hooks/usePostQuery';
import type {RootScreenProps} from '../../navigation/types';

export function MediaViewerScreen({navigation, route}: RootScreenProps<'MediaViewer'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {VideoPlayer} = useServices();
  const postQuery = usePostQuery(route.params.postId);
  const [currentIndex, setCurrentIndex] = useState(route.params.index);
  const media = postQuery.data?.media ?? [];
  const currentItem = media[currentIndex];

  if (!currentItem) {
    return (
      <Screen>
        <QueryView query={postQuery} skeleton={<PostListSkeleton />}>
          {() => <NotFoundState />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <SafeAreaView style={tw`flex-1 bg-black`}>
      <StatusBar barStyle="light-content" />
      <View style={tw`flex-1`}>
        {currentItem.video ? (
          <VideoPlayer
            uri={currentItem.video.url}
            isMuted={false}
            hasControls
            style={tw`mt-14 min-h-0 w-full flex-1`}
          />
        ) : (
          <Gallery
            data={media}
            initialIndex={route.params.index}
            keyExtractor={item => item.key}
            renderItem={item => <FittedPhoto item={item} />}
            onIndexChange={setCurrentIndex}
            onSwipe={direction => direction === 'down' && navigation.goBack()}
          />
        )}
        <IconButton
          icon={X}
          variant="largeOverlay"
          label={t('common.close')}
          onPress={navigation.goBack}
          style={tw`absolute start-2 top-2`}
        />
        {media.length > 1 && (
          <OverlayLabel
            text={t('post.photoCounter', {position: currentIndex + 1, total: media.length})}
            style={tw`end-3 top-5`}
          />
        )}
        {!currentItem.video && currentItem.altText !== '' && (
          <Text
            aria-hidden
            variant="secondary"
            color="onScrim"
            numberOfLines={3}
            style={tw`pointer-events-none absolute inset-x-0 bottom-0 bg-scrim p-4 text-center`}>
            {currentItem.altText}
          </Text>
        )}
      </View>
    </SafeAreaView>
  );
}

function FittedPhoto({item: {image, altText}}: {item: MediaItemResponse}) {
  const windowSize = useWindowDimensions();
  return (
    image && (
      <Image
        accessible
        accessibilityLabel={altText}
        source={image.largeUrl}
        placeholder={image.mediumUrl}
        placeholderContentFit="contain"
        allowDownscaling={false}
        style={fitContainer(image.width / image.height, windowSize)}
      />
    )
  );
}
