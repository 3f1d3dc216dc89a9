import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createGroup, type UserSummaryResponse} from '../../../api/generated';
import {Screen} from '../../../components/layout/Screen';
import {Button} from '../../../components/ui/Button';
import {useTheme} from '../../../context/ThemeContext';
import {useAccount} from '../../../hooks/useAccount';
import {useEditorExit} from '../../../hooks/useEditorExit';
import {useIdempotentBody} from '../../../hooks/useIdempotentBody';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {RootScreenProps} from '../../../navigation/types';
import {setCachedConversation} from '../messageCache';
import {GroupNameField, useGroupNameError} from './GroupNameField';
import {MemberPicker} from './MemberPicker';

export function NewGroupScreen({navigation}: RootScreenProps<'NewGroup'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const queryClient = useQueryClient();
  const userId = useAccount().id;
  const isOnline = useIsOnline();
  const addIdempotencyKey = useIdempotentBody();
  const [name, setName] = useState('');
  const [selectedUsers, setSelectedUsers] = useState<UserSummaryResponse[]>([]);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = useGroupNameError(name);

  const createMutation = useMutation({
    mutationFn: () =>
      createGroup({body: addIdempotencyKey({name, memberIds: selectedUsers.map(({id}) => id)})}),
    onSuccess: ({data}) => setCachedConversation(queryClient, data),
  });
  const group = createMutation.data?.data;
  useEditorExit({
    hasChanges: name !== '' || selectedUsers.length > 0,
    isSaved: group !== undefined,
    openResult: group && (() => navigation.replace('Conversation', {conversationId: group.id})),
  });

  function submitGroup() {
    setHasSubmitted(true);
    if (!nameError) {
      createMutation.mutate();
    }
  }

  return (
    <Screen
      title={t('groups.new')}
      offlineMessage={t('common.formOffline')}
      bottomBar={
        <Button
          label={t(selectedUsers.length > 0 ? 'groups.create' : 'groups.chooseMembers')}
          isBusy={createMutation.isPending}
          disabled={!isOnline || selectedUsers.length === 0}
          onPress={submitGroup}
        />
      }>
      <View style={tw`px-4 pt-4`}>
        <GroupNameField
          value={name}
          error={hasSubmitted ? nameError : undefined}
          onChangeText={setName}
        />
      </View>
      <MemberPicker
        memberIds={[userId]}
        selectedUsers={selectedUsers}
        onChange={setSelectedUsers}
      />
    </Screen>
  );
}
