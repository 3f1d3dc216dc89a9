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
  rowCount: number;
}

export function HashtagSection({trends, rowCount}: HashtagSectionProps) {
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
  const rows = Array.from({length: Math.min(rowCount, chips.length)}, (_, rowIndex) => (
    <View key={rowIndex} style={tw`flex-row gap-2`}>
      {chips.filter((_chip, index) => index % rowCount === rowIndex)}
    </View>
  ));

  return (
    <View style={tw`mb-4`}>
      <SectionHeader
        title={t(trends[0].growthRatio ? 'trending.risingHashtags' : 'trending.activeHashtags')}
      />
      <HorizontalScroll>
        <View style={tw`gap-2`}>{rows}</View>
      </HorizontalScroll>
    </View>
  );
}
