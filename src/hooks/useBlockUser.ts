import {hashKey, type QueryClient, useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {blockUser, type UserSummaryResponse} from '../api/generated';
import {getAccountQueryKey} from '../api/generated/@tanstack/react-query.gen';
import {showConfirmation} from '../stores/dialogStore';
import {showToast} from '../stores/toastStore';

/** A block changes what every query may show, so none of their cached data is kept. */
export function resetVisibleContent(queryClient: QueryClient): void {
  queryClient.resetQueries({predicate: query => query.queryHash !== hashKey(getAccountQueryKey())});
}

/** Returns a function that asks for confirmation, then blocks a member. */
export function useBlockUser(onBlocked?: () => void): (user: UserSummaryResponse) => void {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {mutate} = useMutation({
    mutationFn: (user: UserSummaryResponse) => blockUser({path: {userId: user.id}}),
    onSuccess: (_response, user) => {
      onBlocked?.();
      resetVisibleContent(queryClient);
      showToast(t('profile.blocked', {name: user.displayName}));
    },
  });

  return user =>
    showConfirmation({
      title: t('profile.blockTitle', {name: user.displayName}),
      message: t('profile.blockMessage'),
      actions: [{label: t('profile.block'), isDestructive: true, onPress: () => mutate(user)}],
    });
}
