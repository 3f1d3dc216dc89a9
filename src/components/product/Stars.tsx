import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {RATINGS} from '../../utils/ratings';
import {Icon} from '../ui/Icon';

export function Stars({rating}: {rating: number}) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.starCount', {count: rating})}
      style={tw`flex-row gap-px`}>
      {RATINGS.map(value => (
        <Icon
          key={value}
          icon={Star}
          size={14}
          color={value <= rating ? 'star' : 'border'}
          isFilled
        />
      ))}
    </View>
  );
}
