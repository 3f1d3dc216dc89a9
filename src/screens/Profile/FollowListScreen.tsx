import {useTranslation} from 'react-i18next';

import {
  listFolloweesInfiniteOptions,
  listFollowersInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {UserList} from '../../components/user/UserList';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import type {RootScreenProps} from '../../navigation/types';

export function FollowListScreen({route}: RootScreenProps<'Followers' | 'Following'>) {
  const {t} = useTranslation();
  const isFollowerList = route.name === 'Followers';
  const getOptions = isFollowerList ? listFollowersInfiniteOptions : listFolloweesInfiniteOptions;
  const users = usePaginatedQuery(getOptions({path: route.params}));
  const texts = t(isFollowerList ? 'profile.followerList' : 'profile.followingList', {
    returnObjects: true,
  });

  return (
    <Screen title={texts.title}>
      <UserList
        source={users}
        emptyState={<EmptyState emoji="👋" title={texts.emptyTitle} message={texts.emptyMessage} />}
      />
    </Screen>
  );
}
