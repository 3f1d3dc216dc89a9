import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {getTrendingOptions} from '../../api/generated/@tanstack/react-query.gen';
import {EmptyState} from '../../components/states/EmptyState';
import {CreatorRow} from '../../components/trending/CreatorRow';
import {HashtagSection} from '../../components/trending/HashtagSection';
import {useAccount} from '../../hooks/useAccount';
import {clearRecentSearches, useRecentSearchStore} from '../../stores/recentSearchStore';
import {RecentSearches} from './RecentSearches';

/** What Search shows while its field is empty. */
export function SearchSuggestions({onSelect}: {onSelect: (text: string) => void}) {
  const {t} = useTranslation();
  const userId = useAccount().id;
  const searches = useRecentSearchStore(state => state.searchesByUserId[userId]) ?? [];
  const hashtags = useQuery(getTrendingOptions()).data?.hashtags ?? [];

  return (
    <>
      {searches.length === 0 && hashtags.length === 0 && (
        <EmptyState emoji="🔍" title={t('search.startTitle')} message={t('search.startMessage')} />
      )}
      {searches.length > 0 && (
        <RecentSearches
          searches={searches}
          onSelect={onSelect}
          onClear={() => clearRecentSearches(userId)}
        />
      )}
      <HashtagSection trends={hashtags} rowCount={2} />
      <CreatorRow />
    </>
  );
}
