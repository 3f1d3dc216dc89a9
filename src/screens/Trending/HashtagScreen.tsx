import {useTranslation} from 'react-i18next';

import {listHashtagPostsInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {PostList} from '../../components/post/PostList';
import {EmptyState} from '../../components/states/EmptyState';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import type {RootScreenProps} from '../../navigation/types';

export function HashtagScreen({route}: RootScreenProps<'Hashtag'>) {
  const {t} = useTranslation();
  const {name} = route.params;
  const posts = usePaginatedQuery(listHashtagPostsInfiniteOptions({query: {hashtag: name}}));

  return (
    <Screen title={`#${name}`}>
      <PostList
        source={posts}
        endMessage={t('feed.end')}
        emptyState={
          <EmptyState
            emoji="🏷️"
            title={t('profile.noPostsTitle')}
            message={t('trending.emptyHashtagMessage', {name: `#${name}`})}
          />
        }
      />
    </Screen>
  );
}
