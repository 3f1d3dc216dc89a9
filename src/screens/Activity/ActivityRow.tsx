import {useLinkTo} from '@react-navigation/native';
import {Image} from 'expo-image';
import AtSign from 'lucide-react-native/icons/at-sign';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Package from 'lucide-react-native/icons/package';
import Reply from 'lucide-react-native/icons/reply';
import Shield from 'lucide-react-native/icons/shield';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ActivityItemResponse, NotificationType} from '../../api/generated';
import {Avatar} from '../../components/ui/Avatar';
import {Icon} from '../../components/ui/Icon';
import {Logo} from '../../components/ui/Logo';
import {RowCard} from '../../components/ui/RowCard';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {formatAge} from '../../utils/dates';
import {describeActivity, getActivityPath, getActivityTitle} from './activityItems';

const MARKER_BY_TYPE = {
  like: {icon: Heart, color: 'danger'},
  comment: {icon: MessageCircle, color: 'accent'},
  reply: {icon: Reply, color: 'accent'},
  thread_reply: {icon: MessagesSquare, color: 'accent'},
  mention: {icon: AtSign, color: 'warning'},
  follow: {icon: UserRound, color: 'success'},
  order: {icon: Package, color: 'success'},
  transfer: {icon: Gift, color: 'warning'},
  content_update: {icon: LibraryBig, color: 'accent'},
  project_update: {icon: Layers, color: 'accent'},
  project_listing: {icon: ShoppingBag, color: 'success'},
  moderation: {icon: Shield, color: 'accent'},
  review: {icon: Star, color: 'warning'},
  review_reply: {icon: Reply, color: 'warning'},
} as const satisfies Record<NotificationType, object>;

export function ActivityRow({item}: {item: ActivityItemResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const linkTo = useLinkTo();
  const marker = MARKER_BY_TYPE[item.type];

  return (
    <Touchable
      accessibilityHint={item.isRead ? undefined : t('activity.unread')}
      onPress={() => linkTo(`/${getActivityPath(item)}`)}>
      <RowCard style={!item.isRead && tw`bg-accentTint`}>
        <View style={tw`self-start`}>
          {item.type === 'moderation' ? <Logo size={44} /> : <Avatar user={item.actor} size={44} />}
          <View
            style={tw`absolute -bottom-1 end-0 -mx-1 rounded-full border-2 border-card p-[3px] bg-${marker.color}`}>
            <Icon icon={marker.icon} size={11} color="card" isFilled={item.type === 'like'} />
          </View>
        </View>
        <View style={tw`flex-1 gap-0.5`}>
          <Text>
            <Text variant="bodyStrong">{getActivityTitle(item)}</Text> {describeActivity(item)}{' '}
            <Text variant="secondary" color="muted">
              {formatAge(item.createdAt)}
            </Text>
          </Text>
          {item.excerpt !== '' && (
            <Text variant="secondary" color="muted" numberOfLines={item.type === 'like' ? 1 : 2}>
              {item.excerpt}
            </Text>
          )}
        </View>
        {item.thumbnailUrl !== null && (
          <Image
            aria-hidden
            source={item.thumbnailUrl}
            recyclingKey={item.id}
            style={tw`size-11 rounded-lg bg-fill`}
          />
        )}
      </RowCard>
    </Touchable>
  );
}
