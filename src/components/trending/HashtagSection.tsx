import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {HashtagTrendResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatCompactCount} from '../../utils/numbers';
import {Chip} from '../ui/Chip';
import {HorizontalScroll} from '../ui/HorizontalScroll';
import {SectionHeader} from '../ui/SectionHeader';

interface HashtagSectionProps {
  trends: HashtagTrendResponse[];
  layout: 'row' | 'wrap';
}

export function HashtagSection({trends, layout}: HashtagSectionProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  if (!trends[0]) {
    return null;
  }
  const chips = trends.map(({name, postCount}) => (
    <Chip
      key={name}
      label={`#${name}`}
      detail={formatCompactCount(postCount)}
      onPress={() => navigation.push('Hashtag', {name})}
    />
  ));
  return (
    <View style={tw`mb-4`}>
      <SectionHeader
        title={t(trends[0].growthRatio ? 'trending.risingHashtags' : 'trending.activeHashtags')}
      />
      {layout === 'row' ? (
        <HorizontalScroll>{chips}</HorizontalScroll>
      ) : (
        <View style={tw`flex-row flex-wrap gap-2 px-4`}>{chips}</View>
      )}
    </View>
  );
}
