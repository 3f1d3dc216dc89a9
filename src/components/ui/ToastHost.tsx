import {useEffect} from 'react';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../context/ThemeContext';
import {hideToast, useToastStore} from '../../stores/toastStore';
import {Text} from './Text';

const TOAST_DURATION_MS = 4000;

/** Renders the message of `showToast` above the bottom bars and the keyboard. */
export function ToastHost() {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    const timeoutId = toast ? setTimeout(hideToast, TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <KeyboardStickyView
      style={[
        tw`pointer-events-none absolute inset-x-4 mb-22 items-center`,
        {bottom: insets.bottom},
      ]}>
      {toast && (
        <Animated.View entering={FadeInDown} style={tw`max-w-full rounded-xl bg-text px-4 py-3`}>
          <Text variant="bodyStrong" color="card" style={tw`text-center`}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}
