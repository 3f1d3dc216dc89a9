import {useQuery} from '@tanstack/react-query';
import {Image} from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {ContentResponse, ProductContentsResponse} from '../../api/generated';
import {getProductContentsOptions} from '../../api/generated/@tanstack/react-query.gen';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {Screen} from '../../components/layout/Screen';
import {getAvailableData} from '../../components/states/QueryView';
import {SummarySkeleton} from '../../components/states/SummarySkeleton';
import {Button} from '../../components/ui/Button';
import {ListGroup} from '../../components/ui/ListRow';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {ContentRow} from './ContentRow';
import {ContentsHeading} from './ContentsHeading';
import {FileRow} from './FileRow';
import {findNextLesson, findResumeLesson, listPlayableLessons} from './lessons';
import {LessonView} from './LessonView';
import {UnlockSheet} from './UnlockSheet';

/** The files of a download, or the player and lessons of a course. */
export function ContentsScreen({route}: RootScreenProps<'Contents'>) {
  const {t} = useTranslation();
  const {productId, lessonId} = route.params;
  const query = useQuery({...getProductContentsOptions({path: {productId}}), staleTime: 0});
  const details = getAvailableData(query);

  return details ? (
    <Contents details={details} initialLessonId={lessonId} />
  ) : (
    <LoadingScreen title={t('library.title')} query={query} skeleton={<SummarySkeleton />} />
  );
}

function Contents({
  details,
  initialLessonId,
}: {
  details: ProductContentsResponse;
  initialLessonId?: string;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const [lessonId, setLessonId] = useState(initialLessonId);
  const [isUnlocking, setIsUnlocking] = useState(false);
  const {product, contents, hasAccess, lastPlayedId} = details;
  const playingLesson = listPlayableLessons(details).find(({id}) => id === lessonId);

  function renderRow(content: ContentResponse, index: number) {
    return product.type === 'course' ? (
      <ContentRow
        key={content.id}
        content={content}
        lessonNumber={index + 1}
        hasAccess={hasAccess}
        isPlaying={content === playingLesson}
        disabled={!isOnline}
        onPress={() =>
          hasAccess || content.isPreview ? setLessonId(content.id) : setIsUnlocking(true)
        }
      />
    ) : (
      <FileRow
        key={content.id}
        content={content}
        hasAccess={hasAccess}
        onPressLocked={() => setIsUnlocking(true)}
      />
    );
  }

  function renderMainButton() {
    if (!hasAccess) {
      return (
        <Button
          label={t('library.unlockFor', {count: product.priceMinor})}
          disabled={!isOnline}
          onPress={() => setIsUnlocking(true)}
        />
      );
    }
    const lesson = playingLesson ? undefined : findResumeLesson(details);
    return (
      lesson && (
        <Button
          icon={Play}
          label={t(lastPlayedId ? 'library.continue' : 'library.start')}
          disabled={!isOnline}
          onPress={() => setLessonId(lesson.id)}
        />
      )
    );
  }

  return (
    <Screen
      title={t(`products.types.${product.type}`)}
      offlineMessage={t('library.offline')}
      bottomBar={renderMainButton()}>
      {playingLesson && (
        <LessonView
          key={playingLesson.id}
          productId={product.id}
          lesson={playingLesson}
          onEnd={() => setLessonId(findNextLesson(details, playingLesson.id)?.id)}
        />
      )}
      <ScrollView>
        {!playingLesson && (
          <Image aria-hidden source={product.cover?.mediumUrl} style={tw`aspect-video bg-fill`} />
        )}
        <View style={tw`gap-3 p-4`}>
          <ContentsHeading details={details} />
          <ListGroup>{contents.map(renderRow)}</ListGroup>
        </View>
      </ScrollView>
      <UnlockSheet
        products={[product]}
        isVisible={isUnlocking && !hasAccess}
        onClose={() => setIsUnlocking(false)}
      />
    </Screen>
  );
}
