import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {removeCachedItem} from '../../../api/cacheUpdates';
import {type ConversationResponse, removeGroupMember} from '../../../api/generated';
import {getConversationOptions} from '../../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../../components/layout/Screen';
import {QueryView} from '../../../components/states/QueryView';
import {RowListSkeleton} from '../../../components/states/RowListSkeleton';
import {ListGroup, ListRow} from '../../../components/ui/ListRow';
import {SwitchRow} from '../../../components/ui/SwitchRow';
import {Text} from '../../../components/ui/Text';
import {useTheme} from '../../../context/ThemeContext';
import {useAccount} from '../../../hooks/useAccount';
import {useSheet} from '../../../hooks/useSheet';
import {useStackNavigation} from '../../../hooks/useStackNavigation';
import type {RootScreenProps} from '../../../navigation/types';
import {showConfirmation} from '../../../stores/dialogStore';
import {formatMemberCount} from '../../../utils/numbers';
import {ConversationAvatar} from '../ConversationAvatar';
import {useMuteConversation} from '../useMuteConversation';
import {GroupMemberRow} from './GroupMemberRow';
import {RenameGroupSheet} from './RenameGroupSheet';

export function GroupInfoScreen({route}: RootScreenProps<'GroupInfo'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {conversationId} = route.params;
  const groupQuery = useQuery(getConversationOptions({path: {conversationId}}));

  return (
    <Screen title={t('groups.info')}>
      <QueryView
        query={groupQuery}
        skeleton={
          <View style={tw`pt-4`}>
            <RowListSkeleton />
          </View>
        }>
        {group => <GroupInfo group={group} />}
      </QueryView>
    </Screen>
  );
}

function GroupInfo({group}: {group: ConversationResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const userId = useAccount().id;
  const conversationId = group.id;
  const [openRenameSheet, renameSheetState] = useSheet();
  const muteMutation = useMuteConversation(conversationId);
  const leaveMutation = useMutation({
    mutationFn: () => removeGroupMember({path: {conversationId, userId}}),
    onSuccess: () => {
      // Closes the conversation beneath this screen too.
      navigation.pop(2);
      removeCachedItem(queryClient, conversationId);
    },
  });

  function confirmLeave() {
    showConfirmation({
      title: t('channels.leaveTitle', {name: group.title}),
      message: t('groups.leaveMessage'),
      actions: [{label: t('groups.leave'), isDestructive: true, onPress: leaveMutation.mutate}],
    });
  }

  return (
    <>
      <ScrollView contentContainerStyle={tw`gap-4 p-4`}>
        <View style={tw`items-center pt-2`}>
          <ConversationAvatar conversation={group} size={88} />
          <Text role="heading" variant="profileName" style={tw`mt-3 text-center`}>
            {group.title}
          </Text>
          <Text color="muted">{formatMemberCount(group.members.length)}</Text>
        </View>
        <ListGroup>
          <ListRow icon={Pencil} label={t('groups.rename')} onPress={openRenameSheet} />
          <ListRow
            icon={UserRoundPlus}
            label={t('groups.addMembers')}
            onPress={() => navigation.navigate('AddGroupMembers', {conversationId})}
          />
          <SwitchRow
            icon={BellOff}
            label={t('messages.mute')}
            isOn={muteMutation.isPending ? muteMutation.variables : group.isMuted}
            disabled={muteMutation.isPending}
            onChange={muteMutation.mutate}
          />
        </ListGroup>
        <ListGroup>
          {group.members.map(member => (
            <GroupMemberRow key={member.id} group={group} member={member} />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={LogOut}
            label={t('groups.leave')}
            isDestructive
            hasChevron={false}
            disabled={leaveMutation.isPending}
            onPress={confirmLeave}
          />
        </ListGroup>
      </ScrollView>
      <RenameGroupSheet group={group} {...renameSheetState} />
    </>
  );
}
