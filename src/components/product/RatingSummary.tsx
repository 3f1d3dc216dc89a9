import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {RATINGS, summarizeRatings} from '../../utils/ratings';
import {RowCard} from '../ui/RowCard';
import {Text} from '../ui/Text';
import {Stars} from './Stars';

export function RatingSummary({ratingCounts}: {ratingCounts: number[]}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const summary = summarizeRatings(ratingCounts);

  if (!summary) {
    return null;
  }
  return (
    <RowCard style={tw`gap-5 p-4`}>
      <View accessible style={tw`items-center gap-1`}>
        <Text variant="display">{summary.averageText}</Text>
        <Stars rating={Math.round(summary.average)} />
        <Text variant="secondary" color="muted">
          {t('reviews.count', {count: summary.reviewCount})}
        </Text>
      </View>
      <View style={tw`flex-1 flex-col-reverse gap-0.5`}>
        {RATINGS.map((rating, index) => {
          const count = ratingCounts[index] ?? 0;
          return (
            <View
              key={rating}
              accessible
              aria-label={`${t('reviews.starCount', {count: rating})}, ${t('reviews.count', {count})}`}
              style={tw`flex-row items-center gap-2`}>
              <Text variant="caption" color="muted" style={tw`min-w-2.5`}>
                {rating}
              </Text>
              <View style={tw`h-1.5 flex-1 flex-row overflow-hidden rounded-full bg-fill`}>
                <View
                  style={[
                    tw`rounded-full bg-star`,
                    {width: `${(100 * count) / summary.reviewCount}%`},
                  ]}
                />
              </View>
            </View>
          );
        })}
      </View>
    </RowCard>
  );
}
