import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getTrendingOptions} from '../../api/generated/@tanstack/react-query.gen';
import {HashtagChip} from '../../components/trending/HashtagChip';
import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {useTheme} from '../../context/ThemeContext';

export function HashtagRow() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const hashtags = useQuery(getTrendingOptions()).data?.hashtags ?? [];

  if (!hashtags[0]) {
    return null;
  }
  return (
    <View style={tw`-mt-1 mb-4`}>
      <SectionHeader
        title={t(hashtags[0].growthRatio ? 'trending.risingHashtags' : 'trending.activeHashtags')}
      />
      <HorizontalScroll>
        {hashtags.map(trend => (
          <HashtagChip key={trend.name} trend={trend} />
        ))}
      </HorizontalScroll>
    </View>
  );
}
