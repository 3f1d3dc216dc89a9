import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import type {ContentResponse} from '../../api/generated';
import {getContentUrlOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Button} from '../../components/ui/Button';
import {Text} from '../../components/ui/Text';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useLessonProgress} from './useLessonProgress';

interface LessonViewProps {
  productId: string;
  lesson: ContentResponse;
  onEnd: () => void;
}

export function LessonView({productId, lesson, onEnd}: LessonViewProps) {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const {LessonPlayer} = useServices();
  // Not the app's state: Android reports the background while the player is in fullscreen.
  const isFocused = useIsFocused();
  const [hasPlaybackError, setHasPlaybackError] = useState(false);
  const saveProgress = useLessonProgress(productId, lesson.id);
  // A new URL would restart the player, and a cached one may have expired.
  const urlQuery = useQuery({
    ...getContentUrlOptions({path: {contentId: lesson.id}}),
    staleTime: Infinity,
    gcTime: 0,
    networkMode: 'always',
    meta: {skipPersistence: true},
  });

  function completeLesson() {
    saveProgress({positionSec: 0, isCompleted: true});
    saveProgress.flush();
    onEnd();
  }

  function retryPlayback() {
    setHasPlaybackError(false);
    urlQuery.refetch();
  }

  function renderContent() {
    if (urlQuery.isFetching) {
      return <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.onScrim} />;
    }
    if (!urlQuery.isSuccess || hasPlaybackError) {
      return (
        <>
          <Text color="onScrim">{t('library.playbackFailed')}</Text>
          <Button isCompact label={t('common.retry')} onPress={retryPlayback} />
        </>
      );
    }
    return (
      <LessonPlayer
        uri={urlQuery.data.url}
        startSeconds={lesson.positionSec}
        isSuspended={!isFocused}
        onProgress={seconds => saveProgress({positionSec: Math.floor(seconds), isCompleted: false})}
        onPause={saveProgress.flush}
        onEnd={completeLesson}
        onError={() => setHasPlaybackError(true)}
        style={tw`size-full`}
      />
    );
  }

  return (
    <View style={tw`aspect-video items-center justify-center gap-2 overflow-hidden bg-black`}>
      {renderContent()}
    </View>
  );
}
