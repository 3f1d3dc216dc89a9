import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../context/ThemeContext';

/** Holds a screen's main action above the home indicator or the keyboard. */
export function BottomBar({children}: PropsWithChildren) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{opened: insets.bottom}}
      style={[tw`border-t border-border bg-surface`, {paddingBottom: insets.bottom}]}>
      <View style={tw`content-column px-4 py-3`}>{children}</View>
    </KeyboardStickyView>
  );
}
