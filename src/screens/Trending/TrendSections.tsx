import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {TrendingResponse} from '../../api/generated';
import {HobbyChipsSkeleton} from '../../components/hobby/HobbyChips';
import {EmptyState} from '../../components/states/EmptyState';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {HashtagSection} from '../../components/trending/HashtagSection';
import {Button} from '../../components/ui/Button';
import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {HobbyTrendCard} from './HobbyTrendCard';

export function TrendSections({trending: {hobbies, hashtags}}: {trending: TrendingResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  if (hobbies.length === 0) {
    return (
      <EmptyState
        emoji="🌱"
        title={t('trending.emptyTitle')}
        message={t('trending.emptyMessage')}
        action={
          <Button
            label={t('feed.emptyHobbyAction')}
            onPress={() => navigation.navigate('Composer')}
          />
        }
      />
    );
  }
  return (
    <View style={tw`mt-1.5 gap-3`}>
      <View>
        <SectionHeader
          title={t(hobbies[0]?.growthRatio ? 'trending.risingHobbies' : 'trending.activeHobbies')}
        />
        <HorizontalScroll>
          {hobbies.map(trend => (
            <HobbyTrendCard key={trend.hobby.id} trend={trend} />
          ))}
        </HorizontalScroll>
      </View>
      <HashtagSection trends={hashtags} rowCount={2} />
    </View>
  );
}

export function TrendSectionsSkeleton() {
  const {tw} = useTheme();
  return (
    <>
      <Skeleton style={tw`gap-4 overflow-hidden p-4`}>
        <SkeletonBlock style={tw`h-5 w-32 bg-border`} />
        <View style={tw`flex-row gap-2`}>
          {[1, 2, 3].map(key => (
            <SkeletonBlock key={key} style={tw`h-43 w-35 rounded-2xl bg-border`} />
          ))}
        </View>
        <SkeletonBlock style={tw`mt-2 h-5 w-48 bg-border`} />
      </Skeleton>
      <HobbyChipsSkeleton />
    </>
  );
}
