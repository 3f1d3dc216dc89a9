import {useIsFocused} from '@react-navigation/native';

import {useIsAppActive} from './useIsAppActive';

/** The screen is on top, and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
