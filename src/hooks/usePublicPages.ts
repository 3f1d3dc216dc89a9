import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {setPublicPages} from '../api/generated';
import {getServerUrl} from '../api/httpClient';
import {useServices} from '../context/ServicesContext';
import {showConfirmation} from '../stores/dialogStore';
import {useAccount, useSetAccount} from './useAccount';

export function usePublicPagesMutation() {
  const setAccount = useSetAccount();
  return useMutation({
    mutationFn: (hasPublicPages: boolean) => setPublicPages({body: {hasPublicPages}}),
    onSuccess: ({data}) => setAccount(data),
  });
}

/**
 * Returns a function that shares the public page at `path`. If the member is `authorId` and keeps
 * their pages private, it first offers to change that.
 */
export function useSharePublicPage(): (path: string, authorId?: string) => void {
  const {t} = useTranslation();
  const {shareLink} = useServices();
  const account = useAccount();
  const publicPagesMutation = usePublicPagesMutation();
  const {mutate: sharePage} = useMutation({
    mutationFn: (path: string) =>
      shareLink(t('messages.shareMessage'), getServerUrl(`/open/${path}`)),
  });

  return (path, authorId) => {
    if (authorId !== account.id || account.hasPublicPages) {
      sharePage(path);
      return;
    }
    showConfirmation({
      title: t('publicPages.offerTitle'),
      message: t('publicPages.hint'),
      actions: [
        {
          label: t('publicPages.turnOnAndShare'),
          onPress: () => publicPagesMutation.mutate(true, {onSuccess: () => sharePage(path)}),
        },
        {label: t('publicPages.shareWithMembers'), onPress: () => sharePage(path)},
      ],
    });
  };
}
