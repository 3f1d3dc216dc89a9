import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {listProductsOptions} from '../../api/generated/@tanstack/react-query.gen';
import {ProductCard} from '../../components/product/ProductCard';
import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {useTheme} from '../../context/ThemeContext';

const PRODUCT_COUNT = 10;

/** The row is optional, so it has no loading or error state. */
export function HobbyProducts({hobbyId}: {hobbyId: number}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const products =
    useQuery(listProductsOptions({query: {hobbyId, limit: PRODUCT_COUNT}})).data?.items ?? [];

  return products.length === 0 ? null : (
    <View style={tw`mb-3`}>
      <SectionHeader title={t('marketplace.forSale')} />
      <HorizontalScroll>
        {products.map(product => (
          <ProductCard key={product.id} product={product} style={tw`w-42`} />
        ))}
      </HorizontalScroll>
    </View>
  );
}
