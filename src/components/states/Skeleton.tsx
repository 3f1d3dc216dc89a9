import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {useTheme} from '../../context/ThemeContext';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.6;

/** Pulses its `SkeletonBlock` children and announces that content is loading. */
export function Skeleton({style, children}: Pick<ViewProps, 'style' | 'children'>) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({style}: Pick<ViewProps, 'style'>) {
  const {tw} = useTheme();
  return <View style={[tw`rounded-full bg-fill`, style]} />;
}
