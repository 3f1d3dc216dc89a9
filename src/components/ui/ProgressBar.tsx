import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useTheme} from '../../context/ThemeContext';

export function ProgressBar({label, fraction}: {label: string; fraction: number}) {
  const {tw} = useTheme();
  const percentage = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({width: withTiming(`${percentage}%` as const)}));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={tw`h-1.5 overflow-hidden rounded-full bg-fill`}>
      <Animated.View style={[tw`h-full rounded-full bg-accent`, fillStyle]} />
    </View>
  );
}
