import {useMutation, useQueryClient} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {removeCachedItem} from '../../api/cacheUpdates';
import type {PostResponse} from '../../api/generated';
import {deletePostMutation} from '../../api/generated/@tanstack/react-query.gen';
import {useAccount} from '../../hooks/useAccount';
import {type MenuAction, showConfirmation} from '../../stores/dialogStore';
import {showToast} from '../../stores/toastStore';

export function usePostMenuActions(post: PostResponse): MenuAction[] {
  const {t} = useTranslation();
  const account = useAccount();
  const queryClient = useQueryClient();
  const {mutate: deletePost} = useMutation({
    ...deletePostMutation(),
    onSuccess: (_result, {path}) => {
      removeCachedItem(queryClient, path.postId);
      showToast(t('post.deleted'));
    },
  });

  function confirmDeletion() {
    showConfirmation({
      title: t('post.deleteTitle'),
      message: t('post.deleteMessage'),
      actions: [
        {
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => deletePost({path: {postId: post.id}}),
        },
      ],
    });
  }

  return post.author.id === account.id
    ? [{icon: Trash, label: t('post.delete'), isDestructive: true, onPress: confirmDeletion}]
    : [];
}
