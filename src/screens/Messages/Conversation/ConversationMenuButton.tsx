import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';

import type {ConversationResponse} from '../../../api/generated';
import {MenuButton} from '../../../components/ui/MenuButton';
import {useBlockAction} from '../../../hooks/useBlockAction';
import {useSendTokensAction} from '../../../hooks/useSendTokensAction';
import type {MenuAction} from '../../../stores/dialogStore';
import {createReportAction} from '../../../stores/reportStore';
import {useMuteConversation} from '../useMuteConversation';
import {useOpenDetails} from './ConversationHeader';

export function ConversationMenuButton({conversation}: {conversation: ConversationResponse}) {
  const {t} = useTranslation();
  const openDetails = useOpenDetails(conversation);
  const muteMutation = useMuteConversation(conversation.id);
  const createSendTokensAction = useSendTokensAction();
  const createBlockAction = useBlockAction();
  const {isGroup, isMuted, canSend} = conversation;
  const [otherMember] = conversation.previewMembers;

  const actions: MenuAction[] = [
    {
      icon: isMuted ? Bell : BellOff,
      label: t(isMuted ? 'messages.unmute' : 'messages.mute'),
      onPress: () => muteMutation.mutate(!isMuted),
    },
  ];
  if (isGroup) {
    actions.push({icon: UsersRound, label: t('groups.info'), onPress: openDetails});
  } else if (canSend && otherMember) {
    actions.push(
      {icon: UserRound, label: t('profile.view'), onPress: openDetails},
      createSendTokensAction(otherMember.id),
      createReportAction('user', otherMember.id),
      createBlockAction(otherMember),
    );
  }
  return <MenuButton label={t('messages.options')} actions={actions} />;
}
