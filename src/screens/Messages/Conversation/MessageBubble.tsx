import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {LinkedSpans} from '../../../components/post/LinkedSpans';
import {Icon} from '../../../components/ui/Icon';
import {Text} from '../../../components/ui/Text';
import {useTheme} from '../../../context/ThemeContext';
import {formatClockTime} from '../../../utils/dates';
import {getLocalPhotoUri} from '../messageSending';
import {MessageImage} from './MessageImage';
import type {DeliveryMark, MessageRow} from './messageRows';
import {SharedPostCard, SharedProductCard} from './SharedCards';
import {useMessageMenu} from './useMessageMenu';

const MARKS = {
  sending: {icon: Clock, color: 'mutedOnOwnBubble'},
  sent: {icon: Check, color: 'mutedOnOwnBubble'},
  read: {icon: CheckCheck, color: 'accentOnOwnBubble'},
  failed: {icon: CircleAlert, color: 'badge'},
} as const satisfies Record<DeliveryMark, object>;

const OWN_APPEARANCE = {
  background: 'ownBubble',
  text: 'onOwnBubble',
  muted: 'mutedOnOwnBubble',
  link: 'accentOnOwnBubble',
  corner: {borderBottomEndRadius: 4},
} as const;
const OTHER_APPEARANCE = {
  background: 'card',
  text: 'text',
  muted: 'muted',
  link: 'accent',
  corner: {borderBottomStartRadius: 4},
} as const;

export function MessageBubble({row, showsSender}: {row: MessageRow; showsSender: boolean}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const openMenu = useMessageMenu(row);
  const {message, unsentMessage, mark} = row;
  const appearance = mark ? OWN_APPEARANCE : OTHER_APPEARANCE;
  const hasAttachment = Boolean(message.imageStatus ?? message.postId ?? message.productId);

  if (message.type === 'deleted' || message.isHidden) {
    return (
      <View role="group" style={tw`max-w-3/4 rounded-2xl border border-border px-3 py-2`}>
        <Text color="muted">{t(message.isHidden ? 'messages.hidden' : 'messages.deleted')}</Text>
      </View>
    );
  }
  return (
    <View
      role="group"
      style={[
        tw`max-w-3/4 rounded-2xl p-1 bg-${appearance.background}`,
        hasAttachment && tw`w-62`,
        appearance.corner,
      ]}>
      {showsSender && (
        <View style={tw.style('px-2 pt-1', hasAttachment ? 'pb-1' : '-mb-1')}>
          <Text variant="secondaryStrong" color="accent" numberOfLines={1}>
            {message.sender.displayName}
          </Text>
        </View>
      )}
      {message.imageStatus && (
        <MessageImage
          message={message}
          localUri={
            unsentMessage?.photo?.uri ??
            (mark ? getLocalPhotoUri(message.idempotencyKey) : undefined)
          }
          onLongPress={openMenu}
        />
      )}
      {message.postId && <SharedPostCard postId={message.postId} onLongPress={openMenu} />}
      {message.productId && (
        <SharedProductCard productId={message.productId} onLongPress={openMenu} />
      )}
      <Pressable
        accessibilityActions={[{name: 'longpress', label: t('messages.messageOptions')}]}
        onAccessibilityAction={openMenu}
        onLongPress={openMenu}
        style={tw`px-2 pb-0.5 pt-1`}>
        {message.text !== '' && (
          <Text color={appearance.text}>
            <LinkedSpans text={message.text} linkColor={appearance.link} onLongPress={openMenu} />
          </Text>
        )}
        <View style={tw`flex-row items-center justify-end gap-1`}>
          <Text variant="caption" color={appearance.muted} style={tw`text-[11px]`}>
            {formatClockTime(message.createdAt)}
          </Text>
          {mark && (
            <View role="img" aria-label={t(`messages.marks.${mark}`)}>
              <Icon {...MARKS[mark]} size={14} />
            </View>
          )}
        </View>
      </Pressable>
    </View>
  );
}
