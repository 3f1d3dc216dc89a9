import {useMutation, useQueryClient} from '@tanstack/react-query';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  type ConversationResponse,
  removeGroupMember,
  type UserSummaryResponse,
} from '../../../api/generated';
import {IconButton} from '../../../components/ui/IconButton';
import {Touchable} from '../../../components/ui/Touchable';
import {UserIdentity} from '../../../components/user/UserRow';
import {useTheme} from '../../../context/ThemeContext';
import {useAccount} from '../../../hooks/useAccount';
import {useStackNavigation} from '../../../hooks/useStackNavigation';
import {showConfirmation} from '../../../stores/dialogStore';
import {reloadConversation} from '../messageCache';

interface GroupMemberRowProps {
  group: ConversationResponse;
  member: UserSummaryResponse;
}

export function GroupMemberRow({group, member}: GroupMemberRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const isOwner = member.id === group.ownerId;
  const canRemove = useAccount().id === group.ownerId && !isOwner;
  const name = member.displayName;

  const removeMutation = useMutation({
    mutationFn: () => removeGroupMember({path: {conversationId: group.id, userId: member.id}}),
    onSuccess: () => reloadConversation(queryClient, group.id),
  });

  function confirmRemoval() {
    showConfirmation({
      title: t('groups.removeTitle', {name}),
      message: t('groups.removeMessage'),
      actions: [{label: t('groups.remove'), isDestructive: true, onPress: removeMutation.mutate}],
    });
  }

  return (
    <View style={tw`flex-row items-center pe-1`}>
      <Touchable
        onPress={() => navigation.push('Profile', {userId: member.id})}
        style={tw`flex-1 flex-row p-3`}>
        <UserIdentity user={member} roleLabel={isOwner ? t('common.owner') : undefined} />
      </Touchable>
      {canRemove && (
        <IconButton
          icon={UserRoundMinus}
          variant="muted"
          label={t('groups.removeName', {name})}
          disabled={removeMutation.isPending}
          onPress={confirmRemoval}
        />
      )}
    </View>
  );
}
