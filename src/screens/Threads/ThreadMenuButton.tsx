import {useMutation, useQueryClient} from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {removeCachedItem, updateCachedItem} from '../../api/cacheUpdates';
import {
  deleteThread,
  moderateThread,
  type ModerateThreadRequest,
  type ThreadResponse,
} from '../../api/generated';
import {MenuButton} from '../../components/ui/MenuButton';
import {useAccount} from '../../hooks/useAccount';
import {useBlockAction} from '../../hooks/useBlockAction';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {type MenuAction, showDeletionConfirmation} from '../../stores/dialogStore';
import {createReportAction} from '../../stores/reportStore';
import {showToast} from '../../stores/toastStore';
import {reloadThreadLists} from './threadCache';

export function ThreadMenuButton({thread}: {thread: ThreadResponse}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const isAuthor = useAccount().id === thread.author.id;
  const createBlockAction = useBlockAction(navigation.goBack);
  const {id: threadId, pinned, locked, canModerate, canRemove} = thread;

  const {mutate: setFlags} = useMutation({
    mutationFn: (body: ModerateThreadRequest) => moderateThread({path: {threadId}, body}),
    onSuccess: ({data}) => {
      updateCachedItem(queryClient, threadId, data);
      reloadThreadLists(queryClient, thread.channelId);
    },
  });
  const deleteMutation = useMutation({
    mutationFn: () => deleteThread({path: {threadId}}),
    onSuccess: () => {
      navigation.goBack();
      removeCachedItem(queryClient, threadId);
      reloadThreadLists(queryClient, thread.channelId);
      showToast(t('threads.deleted'));
    },
  });

  function confirmDeletion() {
    showDeletionConfirmation(
      t('threads.deleteTitle'),
      t('threads.deleteMessage'),
      deleteMutation.mutate,
    );
  }

  const actions: MenuAction[] = [];
  if (canModerate && thread.status === 'published') {
    actions.push(
      {
        icon: pinned ? PinOff : Pin,
        label: t(pinned ? 'threads.unpin' : 'threads.pin'),
        onPress: () => setFlags({pinned: !pinned}),
      },
      {
        icon: locked ? LockOpen : Lock,
        label: t(locked ? 'threads.unlock' : 'threads.lock'),
        onPress: () => setFlags({locked: !locked}),
      },
    );
  }
  if (isAuthor && !locked) {
    actions.push({
      icon: Pencil,
      label: t('threads.edit'),
      onPress: () => navigation.navigate('EditThread', {threadId}),
    });
  }
  if (isAuthor || canRemove) {
    actions.push({
      icon: Trash,
      label: t('threads.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    });
  }
  if (!isAuthor) {
    actions.push(createReportAction('thread', threadId));
  }
  if (!isAuthor && !thread.author.isDeleted) {
    actions.push(createBlockAction(thread.author));
  }
  return <MenuButton label={t('threads.options')} actions={actions} />;
}
