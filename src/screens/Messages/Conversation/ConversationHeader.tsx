import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ConversationResponse} from '../../../api/generated';
import {Icon} from '../../../components/ui/Icon';
import {Text} from '../../../components/ui/Text';
import {Touchable} from '../../../components/ui/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {useStackNavigation} from '../../../hooks/useStackNavigation';
import {useTypingUserId} from '../../../stores/typingStore';
import {MAX_BAR_FONT_SCALE} from '../../../theme/dimensions';
import {formatHandle} from '../../../utils/names';
import {formatMemberCount} from '../../../utils/numbers';
import {ConversationAvatar} from '../ConversationAvatar';
import {getFirstName} from '../messageTexts';

/** Returns a function that opens the group's info, or the other member's profile. */
export function useOpenDetails({id, isGroup, previewMembers}: ConversationResponse): () => void {
  const navigation = useStackNavigation();
  const [otherMember] = previewMembers;

  return () =>
    !isGroup && otherMember
      ? navigation.push('Profile', {userId: otherMember.id})
      : navigation.navigate('GroupInfo', {conversationId: id});
}

export function ConversationHeader({conversation}: {conversation: ConversationResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const openDetails = useOpenDetails(conversation);
  const {isGroup, members, previewMembers} = conversation;
  const typingUserId = useTypingUserId(conversation.id);
  const typingMember = members.find(({id}) => id === typingUserId);

  function getSubtitle() {
    if (!typingMember) {
      return isGroup ? formatMemberCount(members.length) : formatHandle(previewMembers[0]);
    }
    const name = getFirstName(typingMember.displayName);
    return isGroup ? t('messages.memberTyping', {name}) : t('messages.typing');
  }

  return (
    <Touchable onPress={openDetails} style={tw`min-h-11 flex-1 flex-row items-center gap-2.5`}>
      <ConversationAvatar conversation={conversation} size={40} />
      <View style={tw`shrink`}>
        <Text
          role="heading"
          variant="name"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {conversation.title}
        </Text>
        <Text
          variant="caption"
          color={typingMember ? 'accent' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {getSubtitle()}
        </Text>
      </View>
      {conversation.isMuted && <Icon icon={BellOff} size={16} color="muted" />}
    </Touchable>
  );
}
