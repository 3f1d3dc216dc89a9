import {useMutation, useQueryClient} from '@tanstack/react-query';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {removeCachedItem} from '../../api/cacheUpdates';
import type {PostResponse} from '../../api/generated';
import {
  deletePostMutation,
  getProfileQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import {useAccount} from '../../hooks/useAccount';
import {useBlockAction} from '../../hooks/useBlockAction';
import {useSendTokensAction} from '../../hooks/useSendTokensAction';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {type MenuAction, showDeletionConfirmation} from '../../stores/dialogStore';
import {createReportAction} from '../../stores/reportStore';
import {showToast} from '../../stores/toastStore';
import {reloadProjects} from '../project/projectCache';

/** `onRemoved` is called after the post is deleted or its author is blocked. */
export function usePostMenuActions(post: PostResponse, onRemoved?: () => void): MenuAction[] {
  const {t} = useTranslation();
  const account = useAccount();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const createSendTokensAction = useSendTokensAction();
  const createBlockAction = useBlockAction(onRemoved);
  const postId = post.id;
  const {mutate: deletePost} = useMutation({
    ...deletePostMutation(),
    onSuccess: (_result, {path}) => {
      onRemoved?.();
      removeCachedItem(queryClient, path.postId);
      queryClient.invalidateQueries({queryKey: getProfileQueryKey({path: {userId: account.id}})});
      reloadProjects(queryClient);
      showToast(t('post.deleted'));
    },
  });

  function confirmDeletion() {
    showDeletionConfirmation(t('post.deleteTitle'), t('post.deleteMessage'), () =>
      deletePost({path: {postId}}),
    );
  }

  const curatorActions = [
    {
      icon: LibraryBig,
      label: t('collections.addPost'),
      onPress: () => navigation.navigate('CollectionPicker', {postId}),
    },
  ];
  const authorActions = [
    {icon: Pencil, label: t('post.edit'), onPress: () => navigation.navigate('EditPost', {postId})},
    {icon: Trash, label: t('post.delete'), isDestructive: true, onPress: confirmDeletion},
  ];
  const authorLinks = [
    {
      icon: UserRound,
      label: t('profile.view'),
      onPress: () => navigation.push('Profile', {userId: post.author.id}),
    },
    createSendTokensAction(post.author.id),
  ];
  const reportAction = createReportAction('post', postId);
  const readerActions = post.author.isDeleted
    ? [reportAction]
    : [...authorLinks, reportAction, createBlockAction(post.author)];

  return [
    ...(account.role === 'moderator' && post.status === 'published' ? curatorActions : []),
    ...(post.author.id === account.id ? authorActions : readerActions),
  ];
}
