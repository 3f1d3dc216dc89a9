import {useTranslation} from 'react-i18next';

import {listLikersInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {UserList} from '../../components/user/UserList';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import type {RootScreenProps} from '../../navigation/types';

export function LikersScreen({route}: RootScreenProps<'Likers'>) {
  const {t} = useTranslation();
  const likers = usePaginatedQuery({
    ...listLikersInfiniteOptions({path: route.params}),
    staleTime: 0,
  });

  return (
    <Screen title={t('post.likersTitle')}>
      <UserList
        source={likers}
        emptyState={
          <EmptyState
            emoji="❤️"
            title={t('post.noLikesTitle')}
            message={t('post.noLikesMessage')}
          />
        }
      />
    </Screen>
  );
}
