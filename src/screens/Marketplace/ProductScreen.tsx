import {useQuery, useQueryClient} from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Share from 'lucide-react-native/icons/share';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {
  bookmarkProduct,
  type ProductResponse,
  recordProductView,
  unbookmarkProduct,
} from '../../api/generated';
import {
  getProductOptions,
  listBookmarkedProductsQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {getAvailableData, QueryView} from '../../components/states/QueryView';
import {IconButton} from '../../components/ui/IconButton';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useOptimisticUpdate} from '../../hooks/useOptimisticUpdate';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {createReportAction} from '../../stores/reportStore';
import {UnlockSheet} from '../Library/UnlockSheet';
import {ProductAction} from './ProductAction';
import {ProductDetails, ProductSkeleton} from './ProductDetails';

// Less than the photo's height on the narrowest phone, so the bar appears before text reaches the buttons.
const HEADER_BAR_SCROLL_OFFSET = 240;

export function ProductScreen({navigation, route}: RootScreenProps<'Product'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [hasHeaderBar, setHasHeaderBar] = useState(false);
  const [isUnlocking, setIsUnlocking] = useState(false);
  const {productId, postId} = route.params;
  const productQuery = useQuery({...getProductOptions({path: {productId}}), staleTime: 0});
  const availableProduct = getAvailableData(productQuery);

  useEffect(() => {
    // A failure only leaves one view out of the seller's analytics.
    recordProductView({path: {productId}, query: {postId}}).catch(() => undefined);
  }, [productId, postId]);

  return (
    <Screen
      isHeaderFloating={Boolean(availableProduct) || productQuery.isLoading}
      title={hasHeaderBar ? availableProduct?.title : undefined}
      offlineMessage={t('marketplace.offline')}
      headerEnd={availableProduct && <ProductHeaderActions product={availableProduct} />}
      bottomBar={
        availableProduct && (
          <ProductAction product={availableProduct} onUnlock={() => setIsUnlocking(true)} />
        )
      }>
      <QueryView query={productQuery} skeleton={<ProductSkeleton />}>
        {product => (
          <ScrollView
            scrollEventThrottle={50}
            onScroll={({nativeEvent}) =>
              setHasHeaderBar(nativeEvent.contentOffset.y > HEADER_BAR_SCROLL_OFFSET)
            }
            style={tw`bg-card`}
            contentContainerStyle={tw`pb-6`}>
            <ProductDetails product={product} />
          </ScrollView>
        )}
      </QueryView>
      {availableProduct && (
        <UnlockSheet
          products={[availableProduct]}
          isVisible={isUnlocking && !availableProduct.isUnlocked}
          onClose={() => setIsUnlocking(false)}
          onUnlocked={() => navigation.navigate('Contents', {productId})}
        />
      )}
    </Screen>
  );
}

function ProductHeaderActions({
  product: {id, isBookmarked, status, shop, moderationState},
}: {
  product: ProductResponse;
}) {
  const isOwn = useAccount().id === shop.owner.id;
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const applyUpdate = useOptimisticUpdate<ProductResponse>(`bookmark:${id}`, () =>
    queryClient.invalidateQueries({queryKey: listBookmarkedProductsQueryKey()}),
  );

  function toggleBookmark() {
    applyUpdate({
      id,
      previousFields: {isBookmarked},
      expectedFields: {isBookmarked: !isBookmarked},
      sendRequest: () =>
        (isBookmarked ? unbookmarkProduct : bookmarkProduct)({path: {productId: id}}),
    });
  }

  return status === 'draft' || status === 'archived' || moderationState !== 'visible' ? null : (
    <>
      <IconButton
        icon={Bookmark}
        variant="filled"
        isActive={isBookmarked}
        label={t(isBookmarked ? 'post.unsave' : 'products.save')}
        onPress={toggleBookmark}
      />
      <IconButton
        icon={Share}
        variant="filled"
        label={t('post.share')}
        onPress={() => navigation.navigate('Share', {type: 'products', id})}
      />
      {!isOwn && <IconButton {...createReportAction('product', id)} variant="filled" />}
    </>
  );
}
