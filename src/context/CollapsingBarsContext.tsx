import {useFocusEffect} from '@react-navigation/native';
import {createContext, type PropsWithChildren, useCallback, useContext} from 'react';
import {
  clamp,
  type SharedValue,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {HEADER_HEIGHT} from '../theme/dimensions';

const CollapsingBarsContext = createContext<SharedValue<number> | null>(null);

export function CollapsingBarsProvider({children}: PropsWithChildren) {
  const collapseProgress = useSharedValue(0);
  return <CollapsingBarsContext value={collapseProgress}>{children}</CollapsingBarsContext>;
}

/** 0 while the tab header and the tab bar are fully visible, and 1 when they are off screen. */
export function useCollapseProgress(): SharedValue<number> {
  const collapseProgress = useContext(CollapsingBarsContext);
  if (collapseProgress === null) {
    throw new Error('useCollapseProgress requires a CollapsingBarsProvider');
  }
  return collapseProgress;
}

/** Returns an `onScroll` handler that moves the bars with the content, on the UI thread. */
export function useCollapseBarsOnScroll() {
  const collapseProgress = useCollapseProgress();
  const previousOffset = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useFocusEffect(useCallback(() => collapseProgress.set(0), [collapseProgress]));

  function snapBars() {
    'worklet';
    const canCollapse = previousOffset.get() > HEADER_HEIGHT;
    collapseProgress.set(withTiming(canCollapse ? Math.round(collapseProgress.get()) : 0));
  }

  return useAnimatedScrollHandler({
    onScroll: ({contentOffset, contentSize, layoutMeasurement}) => {
      if (isMotionReduced) {
        return;
      }
      // Clamping ignores the bounce at both ends of the list.
      const maxOffset = Math.max(0, contentSize.height - layoutMeasurement.height);
      const offset = clamp(contentOffset.y, 0, maxOffset);
      const progressDelta = (offset - previousOffset.get()) / HEADER_HEIGHT;
      const maxProgress = Math.min(1, offset / HEADER_HEIGHT);
      collapseProgress.set(clamp(collapseProgress.get() + progressDelta, 0, maxProgress));
      previousOffset.set(offset);
    },
    onEndDrag: snapBars,
    onMomentumEnd: snapBars,
  });
}
