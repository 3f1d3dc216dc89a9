import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {addGroupMembers, type UserSummaryResponse} from '../../../api/generated';
import {getConversationOptions} from '../../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../../components/layout/Screen';
import {QueryView} from '../../../components/states/QueryView';
import {RowListSkeleton} from '../../../components/states/RowListSkeleton';
import {Button} from '../../../components/ui/Button';
import {useEditorExit} from '../../../hooks/useEditorExit';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {RootScreenProps} from '../../../navigation/types';
import {setCachedConversation} from '../messageCache';
import {MemberPicker} from './MemberPicker';

export function AddGroupMembersScreen({route}: RootScreenProps<'AddGroupMembers'>) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const path = {conversationId: route.params.conversationId};
  const groupQuery = useQuery(getConversationOptions({path}));
  const [selectedUsers, setSelectedUsers] = useState<UserSummaryResponse[]>([]);

  const addMutation = useMutation({
    mutationFn: () => addGroupMembers({path, body: {memberIds: selectedUsers.map(({id}) => id)}}),
    onSuccess: ({data}) => setCachedConversation(queryClient, data),
  });
  useEditorExit({hasChanges: false, isSaved: addMutation.isSuccess});

  return (
    <Screen
      title={t('groups.addMembers')}
      offlineMessage={t('common.formOffline')}
      bottomBar={
        <Button
          label={
            selectedUsers.length > 0
              ? t('groups.addCount', {count: selectedUsers.length})
              : t('groups.chooseMembers')
          }
          isBusy={addMutation.isPending}
          disabled={!isOnline || selectedUsers.length === 0}
          onPress={addMutation.mutate}
        />
      }>
      <QueryView query={groupQuery} skeleton={<RowListSkeleton />}>
        {({members}) => (
          <MemberPicker
            memberIds={members.map(({id}) => id)}
            selectedUsers={selectedUsers}
            onChange={setSelectedUsers}
          />
        )}
      </QueryView>
    </Screen>
  );
}
