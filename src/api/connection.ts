/** "Online" means that Bobbin's own server answers. TanStack Query's onlineManager holds the state. */
import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

import type {CheckLivenessData} from './generated';

const LIVENESS_PATH: CheckLivenessData['url'] = '/health/live';
const OFFLINE_CHECK_INTERVAL_MS = 3000;

export function monitorConnection(apiBaseUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: apiBaseUrl + LIVENESS_PATH,
    reachabilityTest: async response => response.ok,
    reachabilityShortTimeout: OFFLINE_CHECK_INTERVAL_MS,
    useNativeReachability: false,
  });

  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({isInternetReachable}) => {
      // The value is null while a check is running.
      if (typeof isInternetReachable === 'boolean') {
        setOnline(isInternetReachable);
      }
    }),
  );

  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export function recheckConnection(): void {
  NetInfo.refresh();
}
