import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';

import {useTheme} from '../../context/ThemeContext';

/** A screen-wide row of `Tile` components that scrolls when they do not fit. */
export function TileStrip({children}: PropsWithChildren) {
  const {tw} = useTheme();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`grow-0`}
      contentContainerStyle={tw`grow gap-2 px-4`}>
      {children}
    </ScrollView>
  );
}
