import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type ConversationResponse, renameGroup} from '../../../api/generated';
import {FormSheet} from '../../../components/ui/FormSheet';
import {setCachedConversation} from '../messageCache';
import {GroupNameField, useGroupNameError} from './GroupNameField';

interface RenameGroupSheetProps {
  group: ConversationResponse;
  isVisible: boolean;
  onClose: () => void;
}

export function RenameGroupSheet({group, isVisible, onClose}: RenameGroupSheetProps) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const [editedName, setEditedName] = useState<string>();
  const name = editedName ?? group.title;
  const nameError = useGroupNameError(name);
  const renameMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: () => renameGroup({path: {conversationId: group.id}, body: {name}}),
    onSuccess: ({data}) => {
      setCachedConversation(queryClient, data);
      onClose();
    },
  });

  return (
    <FormSheet
      isVisible={isVisible}
      title={t('groups.rename')}
      submitLabel={t('common.save')}
      mutation={renameMutation}
      disabled={nameError !== undefined}
      onSubmit={renameMutation.mutate}
      onClose={onClose}
      onHidden={() => setEditedName(undefined)}>
      <GroupNameField value={name} error={nameError} onChangeText={setEditedName} />
    </FormSheet>
  );
}
