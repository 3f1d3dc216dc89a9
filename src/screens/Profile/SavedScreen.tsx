import {useTranslation} from 'react-i18next';

import {listBookmarkedPostsInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {PostList} from '../../components/post/PostList';
import {EmptyState} from '../../components/states/EmptyState';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';

export function SavedScreen() {
  const {t} = useTranslation();
  const posts = usePaginatedQuery(listBookmarkedPostsInfiniteOptions());

  return (
    <Screen title={t('profile.savedTitle')}>
      <PostList
        source={posts}
        emptyState={
          <EmptyState
            emoji="🔖"
            title={t('profile.noSavedTitle')}
            message={t('profile.noSavedMessage')}
          />
        }
      />
    </Screen>
  );
}
