import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProductCardResponse} from '../../api/generated';
import {listProductsInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {TabScreen} from '../../components/layout/TabScreen';
import {ProductGrid} from '../../components/product/ProductGrid';
import {ShoppingTiles} from '../../components/product/ShoppingTiles';
import {EmptyState} from '../../components/states/EmptyState';
import {Button} from '../../components/ui/Button';
import {useTheme} from '../../context/ThemeContext';
import {useActiveTabPress} from '../../hooks/useActiveTabPress';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {convertToQuery, DEFAULT_FILTERS, MarketplaceFilters} from './MarketplaceFilters';

export function MarketplaceScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const listRef = useRef<FlashListRef<ProductCardResponse>>(null);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const products = usePaginatedQuery(listProductsInfiniteOptions({query: convertToQuery(filters)}));
  const isFiltered = filters.hobby !== 'all' || filters.type !== 'all';

  useActiveTabPress(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: true});
    products.refresh();
  });

  const emptyState = isFiltered ? (
    <EmptyState
      emoji="🧺"
      title={t('marketplace.noMatchesTitle')}
      message={t('marketplace.noMatchesMessage')}
      action={
        <Button label={t('marketplace.clearFilters')} onPress={() => setFilters(DEFAULT_FILTERS)} />
      }
    />
  ) : (
    <EmptyState
      emoji="🏪"
      title={t('marketplace.emptyTitle')}
      message={t('marketplace.emptyMessage')}
      action={
        <Button
          label={t('marketplace.startSelling')}
          onPress={() => navigation.navigate('SellerDashboard')}
        />
      }
    />
  );

  return (
    <TabScreen title={t('marketplace.title')} offlineMessage={t('marketplace.offline')}>
      {scrollProps => (
        <ProductGrid
          {...scrollProps}
          ref={listRef}
          source={products}
          ListHeaderComponent={
            <View style={tw`gap-3 py-3`}>
              <ShoppingTiles savedSegment="products" style={tw`px-4`} />
              <MarketplaceFilters filters={filters} onChange={setFilters} />
            </View>
          }
          emptyState={emptyState}
        />
      )}
    </TabScreen>
  );
}
