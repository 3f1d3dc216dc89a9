import {type StyleProp, View, type ViewStyle} from 'react-native';

import type {HobbyResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {Emoji} from '../ui/Emoji';
import {TINT_BY_CATEGORY} from './HobbyBadge';

interface HobbyIconProps {
  hobby: HobbyResponse;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function HobbyIcon({hobby, size, style}: HobbyIconProps) {
  const {tw} = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center rounded-xl bg-${TINT_BY_CATEGORY[hobby.categoryId]}`,
        {width: size, height: size},
        style,
      ]}>
      <Emoji symbol={hobby.emoji} size={size / 2} />
    </View>
  );
}
