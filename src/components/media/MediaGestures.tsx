import Heart from 'lucide-react-native/icons/heart';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import {useTheme} from '../../context/ThemeContext';
import {Icon} from '../ui/Icon';

const HEART_VISIBLE_MS = 250;
const MAX_TAP_DISTANCE = 24;
const MAX_DOUBLE_TAP_DELAY_MS = 250;

interface MediaGesturesProps extends PropsWithChildren {
  onLike?: () => void;
  onOpen: () => void;
}

/** One tap opens the media, and two like its post. */
export function MediaGestures({onLike, onOpen, children}: MediaGesturesProps) {
  const {tw} = useTheme();
  const heartScale = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({transform: [{scale: heartScale.get()}]}));

  const singleTap = Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(onOpen);
  const doubleTap = Gesture.Tap()
    .enabled(onLike !== undefined)
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(() => {
      heartScale.set(withSequence(withSpring(1), withDelay(HEART_VISIBLE_MS, withTiming(0))));
      onLike?.();
    });

  return (
    <GestureDetector gesture={Gesture.Exclusive(doubleTap, singleTap)} touchAction="manipulation">
      <View collapsable={false} style={tw`justify-center`}>
        {children}
        <Animated.View style={[tw`pointer-events-none absolute self-center`, heartStyle]}>
          <Icon icon={Heart} size={96} color="onScrim" isFilled />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
