import type {UserCardResponse} from '../../api/generated';
import {PaginatedList, type PaginatedListProps} from '../states/PaginatedList';
import {RowListSkeleton} from '../states/RowListSkeleton';
import {UserRow} from './UserRow';

export function UserList(
  props: Pick<PaginatedListProps<UserCardResponse>, 'source' | 'emptyState'>,
) {
  return (
    <PaginatedList
      {...props}
      renderItem={user => <UserRow user={user} />}
      skeleton={<RowListSkeleton />}
    />
  );
}
