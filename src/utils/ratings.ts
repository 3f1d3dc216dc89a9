import {t} from 'i18next';

export const RATINGS = [1, 2, 3, 4, 5] as const;

/** `ratingCounts` has the number of reviews with 1 to 5 stars. Returns null without a review. */
export function summarizeRatings(ratingCounts: number[]) {
  const reviewCount = ratingCounts.reduce((sum, count) => sum + count, 0);
  if (reviewCount === 0) {
    return null;
  }
  const average =
    ratingCounts.reduce((sum, count, index) => sum + count * (index + 1), 0) / reviewCount;
  return {reviewCount, average, averageText: t('reviews.average', {average})};
}
