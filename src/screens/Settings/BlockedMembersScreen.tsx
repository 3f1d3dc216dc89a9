import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {unblockUser, type UserCardResponse} from '../../api/generated';
import {listBlockedUsersInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {RowCard} from '../../components/ui/RowCard';
import {UserIdentity} from '../../components/user/UserRow';
import {resetVisibleContent} from '../../hooks/useBlockAction';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {showToast} from '../../stores/toastStore';

export function BlockedMembersScreen() {
  const {t} = useTranslation();
  const users = usePaginatedQuery(listBlockedUsersInfiniteOptions());

  return (
    <Screen title={t('profile.blockedTitle')}>
      <PaginatedList
        source={users}
        renderItem={user => <BlockedMemberRow key={user.id} user={user} />}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            emoji="🕊️"
            title={t('profile.noBlocksTitle')}
            message={t('profile.noBlocksMessage')}
          />
        }
      />
    </Screen>
  );
}

function BlockedMemberRow({user}: {user: UserCardResponse}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const unblockMutation = useMutation({
    mutationFn: () => unblockUser({path: {userId: user.id}}),
    onSuccess: () => {
      resetVisibleContent(queryClient);
      showToast(t('profile.unblocked', {name: user.displayName}));
    },
  });

  return (
    <RowCard>
      <UserIdentity user={user} />
      <Button
        isCompact
        variant="secondary"
        label={t('profile.unblock')}
        isBusy={unblockMutation.isPending}
        onPress={unblockMutation.mutate}
      />
    </RowCard>
  );
}
