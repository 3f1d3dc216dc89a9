import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ConversationSummaryResponse} from '../../api/generated';
import {CountBadge} from '../../components/ui/CountBadge';
import {Icon} from '../../components/ui/Icon';
import {Text, type TextProps} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {useDraftText, useUnsentMessages} from '../../stores/chatDraftStore';
import {useTypingUserId} from '../../stores/typingStore';
import {formatListTime} from '../../utils/dates';
import {ConversationAvatar} from './ConversationAvatar';
import {useSendingKeys} from './messageSending';
import {getMessagePreview} from './messageTexts';

interface ConversationRowProps {
  conversation: ConversationSummaryResponse;
}

export function ConversationRow({conversation}: ConversationRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const previewProps = usePreviewProps(conversation);
  const {id: conversationId, isMuted, unreadCount, lastMessage} = conversation;

  return (
    <Touchable
      accessibilityHint={isMuted ? t('messages.muted') : undefined}
      onPress={() => navigation.navigate('Conversation', {conversationId})}
      style={tw`flex-row items-center gap-3 p-3`}>
      <ConversationAvatar conversation={conversation} size={50} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-center gap-2`}>
          <Text variant="name" numberOfLines={1} style={tw`flex-1`}>
            {conversation.title}
          </Text>
          {lastMessage && (
            <Text variant="caption" color="muted">
              {formatListTime(lastMessage.createdAt)}
            </Text>
          )}
        </View>
        <View style={tw`min-h-5 flex-row items-center gap-2`}>
          <Text variant="secondary" numberOfLines={1} style={tw`flex-1`} {...previewProps} />
          {isMuted && <Icon icon={BellOff} size={14} color="muted" />}
          <CountBadge
            variant={isMuted ? 'muted' : 'accent'}
            count={unreadCount}
            label={t('messages.unreadCount', {total: unreadCount})}
          />
        </View>
      </View>
    </Touchable>
  );
}

function usePreviewProps(conversation: ConversationSummaryResponse): TextProps {
  const {t} = useTranslation();
  const {id, isGroup, unreadCount, lastMessage} = conversation;
  const scope = {userId: useAccount().id, conversationId: id};
  const isTyping = useTypingUserId(id) !== undefined;
  const draftText = useDraftText(scope).trim();
  const sendingKeys = useSendingKeys();
  const hasFailedMessage = useUnsentMessages(scope).some(
    ({idempotencyKey}) =>
      !sendingKeys.includes(idempotencyKey) && idempotencyKey !== lastMessage?.idempotencyKey,
  );
  const preview = lastMessage && getMessagePreview(lastMessage, isGroup);

  if (isTyping) {
    return {color: 'accent', children: t('messages.typing')};
  }
  if (hasFailedMessage) {
    return {color: 'danger', children: t('messages.failedPreview')};
  }
  if (unreadCount > 0) {
    return {variant: 'secondaryStrong', children: preview};
  }
  return {color: 'muted', children: draftText ? t('messages.draft', {text: draftText}) : preview};
}
