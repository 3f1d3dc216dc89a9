import {Image} from 'expo-image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ThreadResponse} from '../../api/generated';
import {ThreadPills} from '../../components/channel/ThreadPills';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {Avatar} from '../../components/ui/Avatar';
import {Card} from '../../components/ui/Card';
import {Icon} from '../../components/ui/Icon';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatAge} from '../../utils/dates';
import {joinDetails} from '../../utils/details';
import {getShortName} from '../../utils/names';
import {formatCompactCount} from '../../utils/numbers';

export function ThreadCard({thread}: {thread: ThreadResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const cover = thread.media[0]?.image;

  return (
    <Touchable
      onPress={() => navigation.push('Thread', {threadId: thread.id})}
      style={tw`mx-4 mb-3`}>
      <Card style={tw`gap-2 p-3`}>
        <ThreadPills thread={thread} />
        <View style={tw`flex-row gap-3`}>
          <View style={tw`flex-1 gap-1`}>
            <Text variant="button" numberOfLines={3}>
              {thread.title}
            </Text>
            {thread.body !== '' && (
              <Text variant="secondary" color="muted" numberOfLines={2}>
                {thread.body.replace(/\s+/g, ' ')}
              </Text>
            )}
          </View>
          {cover && (
            <Image
              aria-hidden
              source={cover.smallUrl}
              placeholder={{thumbhash: cover.thumbhash}}
              placeholderContentFit="cover"
              recyclingKey={thread.id}
              style={tw`size-16 rounded-xl bg-fill`}
            />
          )}
        </View>
        <View style={tw`flex-row items-center gap-1.5`}>
          <Avatar user={thread.author} size={20} />
          <Text variant="secondary" color="muted" numberOfLines={1} style={tw`flex-1`}>
            {joinDetails(getShortName(thread.author), formatAge(thread.lastActivityAt))}
          </Text>
          <Icon icon={MessageCircle} size={16} color="muted" />
          <Text
            aria-label={t('threads.replyCount', {count: thread.replyCount})}
            variant="secondary"
            color="muted">
            {formatCompactCount(thread.replyCount)}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export function ThreadListSkeleton() {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-4`}>
      {[0, 1, 2].map(index => (
        <Card key={index} style={tw`gap-3 p-3`}>
          <SkeletonBlock style={tw`h-4 w-2/3`} />
          <SkeletonBlock style={tw`h-3`} />
          <SkeletonBlock style={tw`h-3 w-5/6`} />
          <SkeletonBlock style={tw`h-4 w-28`} />
        </Card>
      ))}
    </Skeleton>
  );
}
