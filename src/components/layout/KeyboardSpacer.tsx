import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** As a screen's last child, it shrinks the list above it by the distance that the bottom bar rises. */
export function KeyboardSpacer() {
  const {bottom} = useSafeAreaInsets();
  // The height is negative while the keyboard shows.
  const {height} = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({height: Math.max(0, -height.value - bottom)}));

  return <Animated.View style={style} />;
}
