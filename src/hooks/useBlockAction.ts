import {hashKey, type QueryClient, useMutation, useQueryClient} from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';

import {blockUser, type UserSummaryResponse} from '../api/generated';
import {getAccountQueryKey} from '../api/generated/@tanstack/react-query.gen';
import {type MenuAction, showConfirmation} from '../stores/dialogStore';
import {showToast} from '../stores/toastStore';

/** A block changes what every query may show, so none of their cached data is kept. */
export function resetVisibleContent(queryClient: QueryClient): void {
  queryClient.resetQueries({predicate: query => query.queryHash !== hashKey(getAccountQueryKey())});
}

/** Returns a function that creates the menu action which blocks a member, after a confirmation. */
export function useBlockAction(onBlocked?: () => void): (user: UserSummaryResponse) => MenuAction {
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

  return user => ({
    icon: Ban,
    label: t('profile.blockHandle', {handle: `@${user.handle}`}),
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: t('profile.blockTitle', {name: user.displayName}),
        message: t('profile.blockMessage'),
        actions: [{label: t('profile.block'), isDestructive: true, onPress: () => mutate(user)}],
      }),
  });
}
