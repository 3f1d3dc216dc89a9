import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {HEADER_HEIGHT} from '../../theme/dimensions';

export function HeaderBar({children}: PropsWithChildren) {
  const {tw} = useTheme();
  return (
    <View style={[tw`border-b border-border bg-surface`, {height: HEADER_HEIGHT}]}>
      <View style={tw`content-column flex-1 flex-row items-center px-1`}>{children}</View>
    </View>
  );
}
