import {useMutation, useQueryClient} from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {deleteMessage} from '../../../api/generated';
import {useCopyText} from '../../../hooks/useCopyText';
import {type MenuAction, showDeletionConfirmation, showMenu} from '../../../stores/dialogStore';
import {createReportAction} from '../../../stores/reportStore';
import {reloadInbox, updateCachedMessage} from '../messageCache';
import type {MessageRow} from './messageRows';

/** Returns the function that a long press on the message calls. */
export function useMessageMenu({message, mark}: MessageRow): () => void {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const copyText = useCopyText();
  const deleteMutation = useMutation({
    mutationFn: () => deleteMessage({path: {messageId: message.id}}),
    onSuccess: ({data}) => {
      updateCachedMessage(queryClient, data);
      reloadInbox(queryClient);
    },
  });

  function confirmDeletion() {
    showDeletionConfirmation(
      t('messages.deleteTitle'),
      t('post.deleteMessage'),
      deleteMutation.mutate,
    );
  }

  return () => {
    const actions: MenuAction[] = [];
    if (message.text !== '') {
      actions.push({icon: Copy, label: t('messages.copy'), onPress: () => copyText(message.text)});
    }
    if (mark === 'sent' || mark === 'read') {
      actions.push({
        icon: Trash,
        label: t('messages.delete'),
        isDestructive: true,
        onPress: confirmDeletion,
      });
    }
    if (!mark) {
      actions.push(createReportAction('message', message.id));
    }
    if (actions.length > 0) {
      showMenu(actions);
    }
  };
}
