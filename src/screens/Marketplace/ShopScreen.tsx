import {useQuery} from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {ShopResponse} from '../../api/generated';
import {
  getShopOptions,
  listShopProductsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {CartButton} from '../../components/layout/TabHeaderActions';
import {ProductGrid, ProductGridSkeleton} from '../../components/product/ProductGrid';
import {ShopReviewList} from '../../components/product/ReviewList';
import {ShopPolicies} from '../../components/product/ShopPolicies';
import {EmptyState} from '../../components/states/EmptyState';
import {getAvailableData, QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Card} from '../../components/ui/Card';
import {IconButton} from '../../components/ui/IconButton';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useSharePublicPage} from '../../hooks/usePublicPages';
import type {RootScreenProps} from '../../navigation/types';
import {ShopPanel} from './ShopPanel';

const SEGMENTS = ['products', 'reviews', 'policies'] as const;

export function ShopScreen({route}: RootScreenProps<'Shop'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const sharePublicPage = useSharePublicPage();
  const shopQuery = useQuery(getShopOptions({path: route.params}));

  return (
    <Screen
      title={t('shop.title')}
      headerEnd={
        <View style={tw`me-2 flex-row`}>
          {getAvailableData(shopQuery) && (
            <IconButton
              icon={Share}
              label={t('post.share')}
              onPress={() => sharePublicPage(`shops/${route.params.shopId}`)}
            />
          )}
          <CartButton />
        </View>
      }>
      <QueryView
        query={shopQuery}
        skeleton={
          <View style={tw`gap-1 pt-3`}>
            <RowListSkeleton rowCount={1} />
            <ProductGridSkeleton />
          </View>
        }>
        {shop => <ShopContent shop={shop} />}
      </QueryView>
    </Screen>
  );
}

function ShopContent({shop}: {shop: ShopResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('products');
  const products = usePaginatedQuery(listShopProductsInfiniteOptions({path: {shopId: shop.id}}));

  const header = (
    <View style={tw`gap-3 px-4 pb-3`}>
      <ShopPanel shop={shop} />
      <SegmentedControl
        label={shop.name}
        options={SEGMENTS.map(value => ({value, label: t(`shop.segments.${value}`)}))}
        selectedValue={segment}
        onSelect={setSegment}
      />
    </View>
  );

  switch (segment) {
    case 'products':
      return (
        <ProductGrid
          source={products}
          ListHeaderComponent={header}
          emptyState={
            <EmptyState emoji="🧺" title={t('shop.emptyTitle')} message={t('shop.emptyMessage')} />
          }
        />
      );
    case 'reviews':
      return <ShopReviewList shopId={shop.id} header={header} />;
    case 'policies':
      return (
        <ScrollView contentContainerStyle={tw`py-3`}>
          {header}
          <Card style={tw`mx-4 p-4`}>
            <ShopPolicies shop={shop} />
          </Card>
        </ScrollView>
      );
  }
}
