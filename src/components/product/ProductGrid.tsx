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
          style={tw.style('mb-3 grow', index % 2 === 0 ? 'me-1.5 ms-4' : 'me-4 ms-1.5')}
        />
      )}
      skeleton={<ProductGridSkeleton />}
    />
  );
}

export function ProductGridSkeleton() {
  return <CardGridSkeleton imageAspectRatio={PRODUCT_COVER_ASPECT_RATIO} />;
}
