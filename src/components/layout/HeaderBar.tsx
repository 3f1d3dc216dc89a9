import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {HEADER_HEIGHT, MAX_BAR_FONT_SCALE} from '../../theme/dimensions';
import {Text} from '../ui/Text';

export function HeaderBar({children}: PropsWithChildren) {
  const {tw} = useTheme();
  return (
    <View style={[tw`border-b border-border bg-surface`, {height: HEADER_HEIGHT}]}>
      <View style={tw`content-column flex-1 flex-row items-center px-1`}>{children}</View>
    </View>
  );
}

export function HeaderTitle({title}: {title: string}) {
  const {tw} = useTheme();
  return (
    <Text
      role="heading"
      variant="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={tw`shrink`}>
      {title}
    </Text>
  );
}
