import type {ProductCardResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {CardGridSkeleton} from '../states/CardGridSkeleton';
import {PaginatedList, type PaginatedListProps} from '../states/PaginatedList';
import {PRODUCT_COVER_ASPECT_RATIO, ProductCard} from './ProductCard';

export function ProductGrid(
  props: Omit<PaginatedListProps<ProductCardResponse>, 'renderItem' | 'skeleton'>,
) {
  const {tw} = useTheme();
  return (
    <PaginatedList
      {...props}
      numColumns={2}
      renderItem={(product, index) => (
        <ProductCard
          product={product}
          // FlashList positions its columns with `left`, so these margins are mirrored whenever it is.
          style={tw.style('mb-3 grow', index % 2 === 0 ? 'ml-4 mr-1.5' : 'ml-1.5 mr-4')}
        />
      )}
      skeleton={<ProductGridSkeleton />}
    />
  );
}

export function ProductGridSkeleton() {
  return <CardGridSkeleton imageAspectRatio={PRODUCT_COVER_ASPECT_RATIO} />;
}
