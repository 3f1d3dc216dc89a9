import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
