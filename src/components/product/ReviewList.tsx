import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ReviewResponse} from '../../api/generated';
import {
  getShopRatingOptions,
  listShopReviewsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {useTheme} from '../../context/ThemeContext';
import {type PaginatedQuery, usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {EmptyState} from '../states/EmptyState';
import {PaginatedList} from '../states/PaginatedList';
import {RowListSkeleton} from '../states/RowListSkeleton';
import {Card} from '../ui/Card';
import {RatingSummary} from './RatingSummary';
import {ReviewContent} from './ReviewContent';

interface ReviewListExtras {
  header?: ReactNode;
  renderAction?: (review: ReviewResponse) => ReactNode;
}

interface ReviewListProps extends ReviewListExtras {
  source: PaginatedQuery<ReviewResponse>;
  ratingCounts: number[] | undefined;
  showsProducts: boolean;
}

export function ReviewList({
  source,
  ratingCounts = [],
  showsProducts,
  header,
  renderAction,
}: ReviewListProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    <PaginatedList
      source={source}
      ListHeaderComponent={
        <>
          {header}
          <RatingSummary ratingCounts={ratingCounts} />
        </>
      }
      renderItem={review => (
        <Card style={tw`mx-4 mb-2 gap-2 p-4`}>
          <ReviewContent review={review} showsProduct={showsProducts} />
          {renderAction?.(review)}
        </Card>
      )}
      skeleton={<RowListSkeleton rowCount={4} />}
      emptyState={
        <EmptyState
          emoji="⭐"
          title={t('reviews.emptyTitle')}
          message={t('reviews.emptyMessage')}
        />
      }
    />
  );
}

export function ShopReviewList({shopId, ...extras}: ReviewListExtras & {shopId: string}) {
  const path = {shopId};
  const reviews = usePaginatedQuery(listShopReviewsInfiniteOptions({path}));
  const ratingCounts = useQuery(getShopRatingOptions({path})).data?.ratingCounts;

  return <ReviewList {...extras} source={reviews} ratingCounts={ratingCounts} showsProducts />;
}
