import {View} from 'react-native';

import type {CategoryId, HobbyResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {MAX_BAR_FONT_SCALE} from '../../theme/dimensions';
import {Emoji} from '../ui/Emoji';
import {Text} from '../ui/Text';

export const TINT_BY_CATEGORY: Record<CategoryId, ColorName> = {
  crafts: 'dangerTint',
  arts: 'violetTint',
  collecting: 'warningTint',
  living: 'successTint',
  play: 'tealTint',
};

export function HobbyBadge({hobby}: {hobby: HobbyResponse}) {
  const {tw} = useTheme();
  return (
    <View
      style={tw`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 bg-${TINT_BY_CATEGORY[hobby.categoryId]}`}>
      <Emoji symbol={hobby.emoji} size={12} />
      <Text
        variant="secondaryStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={tw`shrink text-xs`}>
        {hobby.name}
      </Text>
    </View>
  );
}
