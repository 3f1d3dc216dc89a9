import type {FlashListRef} from '@shopify/flash-list';
import {useQuery} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import type {CollectionResponse} from '../../api/generated';
import {
  getTrendingOptions,
  listCollectionsInfiniteOptions,
  listSuggestedCreatorsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {TabScreen} from '../../components/layout/TabScreen';
import {PaginatedList} from '../../components/states/PaginatedList';
import {QueryView} from '../../components/states/QueryView';
import {CreatorRow} from '../../components/trending/CreatorRow';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {useActiveTabPress} from '../../hooks/useActiveTabPress';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {CollectionCard} from './CollectionCard';
import {TrendSections, TrendSectionsSkeleton} from './TrendSections';

const COLLECTION_PAGE_SIZE = 5;

/** Trends and creators come first, because the list of collections has no end. */
export function TrendingScreen() {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<CollectionResponse>>(null);
  const trendingQuery = useQuery(getTrendingOptions());
  const creatorsQuery = useQuery(listSuggestedCreatorsOptions());
  const collections = usePaginatedQuery(
    listCollectionsInfiniteOptions({query: {limit: COLLECTION_PAGE_SIZE}}),
  );

  function refresh() {
    trendingQuery.refetch();
    creatorsQuery.refetch();
    return collections.refresh();
  }

  useActiveTabPress(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: true});
    refresh();
  });

  return (
    <TabScreen title={t('trending.title')}>
      {scrollProps => (
        <PaginatedList
          {...scrollProps}
          ref={listRef}
          source={{...collections, refresh}}
          ListHeaderComponent={
            <>
              <QueryView query={trendingQuery} skeleton={<TrendSectionsSkeleton />}>
                {trending => <TrendSections trending={trending} />}
              </QueryView>
              <CreatorRow />
              {collections.items.length > 0 && <SectionHeader title={t('collections.title')} />}
            </>
          }
          renderItem={collection => <CollectionCard collection={collection} />}
          skeleton={null}
          emptyState={null}
          // Until the trends have loaded, the header already shows the error or offline state.
          {...(trendingQuery.data === undefined && {ListEmptyComponent: null})}
        />
      )}
    </TabScreen>
  );
}
