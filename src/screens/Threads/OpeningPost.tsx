import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ThreadResponse} from '../../api/generated';
import {getThreadOptions} from '../../api/generated/@tanstack/react-query.gen';
import {ThreadPills} from '../../components/channel/ThreadPills';
import {PhotoCarousel} from '../../components/media/PhotoCarousel';
import {LinkedSpans} from '../../components/post/LinkedSpans';
import {PostStatusNotice} from '../../components/post/PostStatusNotice';
import {Card} from '../../components/ui/Card';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {AuthorLine} from '../../components/user/AuthorLine';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';

// Lower than in the feed, so that the replies start on the first screen.
const PHOTO_ASPECT_RATIO = 3 / 2;

export function OpeningPost({thread}: {thread: ThreadResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {id: threadId, channelId, author, body} = thread;

  return (
    <Card role="article" style={tw`mb-3`}>
      <View style={tw`gap-3 p-4`}>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
          <Touchable
            role="link"
            hitSlop={13}
            onPress={() => navigation.navigate('Channel', {channelId}, {pop: true})}
            style={tw`shrink`}>
            <Text variant="secondaryStrong" color="accent" numberOfLines={1}>
              {thread.channelName}
            </Text>
          </Touchable>
          <ThreadPills thread={thread} />
        </View>
        <Text role="heading" variant="profileName" style={tw`-mt-1`}>
          {thread.title}
        </Text>
        <View style={tw`flex-row`}>
          <AuthorLine author={author} createdAt={thread.createdAt} />
        </View>
        {body !== '' && (
          <Text selectable variant="input">
            <LinkedSpans text={body} mentions={thread.mentions} />
          </Text>
        )}
        {thread.isEdited && (
          <Text variant="secondary" color="muted">
            {t('post.edited')}
          </Text>
        )}
        {thread.status !== 'published' && (
          <PostStatusNotice post={thread} queryOptions={getThreadOptions({path: {threadId}})} />
        )}
      </View>
      <PhotoCarousel
        media={thread.media}
        aspectRatio={PHOTO_ASPECT_RATIO}
        defaultAltText={t('post.defaultAltText', {name: author.displayName})}
      />
    </Card>
  );
}
