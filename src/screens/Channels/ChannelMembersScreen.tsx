import {useTranslation} from 'react-i18next';

import {listChannelMembersInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {UserRow} from '../../components/user/UserRow';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import type {RootScreenProps} from '../../navigation/types';

export function ChannelMembersScreen({route}: RootScreenProps<'ChannelMembers'>) {
  const {t} = useTranslation();
  const members = usePaginatedQuery({
    ...listChannelMembersInfiniteOptions({path: route.params}),
    staleTime: 0,
  });

  return (
    <Screen title={t('channels.members')}>
      <PaginatedList
        source={members}
        renderItem={member => (
          <UserRow
            user={member}
            roleLabel={member.role === 'owner' ? t('common.owner') : undefined}
          />
        )}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            emoji="👋"
            title={t('common.memberCount', {count: 0, total: 0})}
            message={t('channels.noMembersMessage')}
          />
        }
      />
    </Screen>
  );
}
