import {useQuery, useQueryClient} from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';

import {bookmarkProduct, type ProductResponse, unbookmarkProduct} from '../../api/generated';
import {
  getProductOptions,
  listBookmarkedProductsQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {getAvailableData, QueryView} from '../../components/states/QueryView';
import {IconButton} from '../../components/ui/IconButton';
import {useOptimisticUpdate} from '../../hooks/useOptimisticUpdate';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {ProductAction} from './ProductAction';
import {ProductDetails, ProductSkeleton} from './ProductDetails';

export function ProductScreen({route}: RootScreenProps<'Product'>) {
  const {t} = useTranslation();
  const productQuery = useQuery({...getProductOptions({path: route.params}), staleTime: 0});
  const availableProduct = getAvailableData(productQuery);

  return (
    <Screen
      isHeaderFloating
      offlineMessage={t('marketplace.offline')}
      headerEnd={availableProduct && <ProductHeaderActions product={availableProduct} />}
      bottomBar={availableProduct && <ProductAction product={availableProduct} />}>
      <QueryView query={productQuery} skeleton={<ProductSkeleton />}>
        {product => <ProductDetails product={product} />}
      </QueryView>
    </Screen>
  );
}

function ProductHeaderActions({product: {id, isBookmarked, status}}: {product: ProductResponse}) {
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

  return status === 'draft' || status === 'archived' ? null : (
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
    </>
  );
}
