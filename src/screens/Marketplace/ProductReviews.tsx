import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProductResponse} from '../../api/generated';
import {
  getProductOptions,
  listProductReviewsInfiniteOptions,
  listProductReviewsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {ReviewContent} from '../../components/product/ReviewContent';
import {ReviewList} from '../../components/product/ReviewList';
import {Button} from '../../components/ui/Button';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {joinDetails} from '../../utils/details';
import {summarizeRatings} from '../../utils/ratings';

const PREVIEW_REVIEW_COUNT = 2;

export function ProductReviewsSection({product}: {product: ProductResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const path = {productId: product.id};
  const rating = summarizeRatings(product.ratingCounts);
  const {data: page} = useQuery({
    ...listProductReviewsOptions({path, query: {limit: PREVIEW_REVIEW_COUNT}}),
    enabled: rating !== null,
  });

  if (!rating) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={joinDetails(t('reviews.title'), rating.averageText)}
        action={
          <Button
            isCompact
            variant="plain"
            label={t('reviews.seeAll', {total: rating.reviewCount})}
            onPress={() => navigation.push('ProductReviews', path)}
          />
        }
      />
      {page?.items.map(review => (
        <View key={review.id} style={tw`mx-4 mb-3 border-b border-border pb-3`}>
          <ReviewContent review={review} showsProduct={false} />
        </View>
      ))}
    </>
  );
}

export function ProductReviewsScreen({route}: RootScreenProps<'ProductReviews'>) {
  const {t} = useTranslation();
  const path = route.params;
  const reviews = usePaginatedQuery(listProductReviewsInfiniteOptions({path}));
  const ratingCounts = useQuery(getProductOptions({path})).data?.ratingCounts;

  return (
    <Screen title={t('reviews.title')}>
      <ReviewList source={reviews} ratingCounts={ratingCounts} showsProducts={false} />
    </Screen>
  );
}
