import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {useTheme} from '../../context/ThemeContext';

const MIN_DRAG_DISTANCE = 8;
const MIN_CLOSING_DISTANCE = 80;
const MIN_CLOSING_VELOCITY = 800;

interface DraggablePanelProps extends PropsWithChildren {
  isVisible: boolean;
  header: ReactNode;
  onClose: () => void;
}

/** The surface of a sheet. Dragging its handle or `header` down closes it. */
export function DraggablePanel({isVisible, header, onClose, children}: DraggablePanelProps) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({transform: [{translateY: offsetY.get()}]}));

  // The panel stays mounted if its sheet reopens during the closing animation.
  useEffect(() => {
    if (isVisible) {
      offsetY.set(0);
    }
  }, [isVisible, offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(MIN_DRAG_DISTANCE)
    .onUpdate(({translationY}) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({translationY, velocityY}, isCompleted) => {
      if (
        isCompleted &&
        (translationY > MIN_CLOSING_DISTANCE || velocityY > MIN_CLOSING_VELOCITY)
      ) {
        scheduleOnRN(onClose);
      } else {
        offsetY.set(withTiming(0));
      }
    });

  return (
    <Animated.View
      style={[
        tw`content-column shrink rounded-t-[20px] bg-card`,
        {paddingBottom: insets.bottom},
        dragStyle,
      ]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={tw`min-h-7`}>
          <View style={tw`my-2 h-1 w-10 self-center rounded-full bg-muted opacity-30`} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
