import '../../i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager, notifyManager, onlineManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import {Platform, ReactNativeVersion} from 'react-native';

import {useChatDraftStore} from '../../stores/chatDraftStore';
import {useDialogStore} from '../../stores/dialogStore';
import {useDraftStore} from '../../stores/draftStore';
import {useRecentSearchStore} from '../../stores/recentSearchStore';
import {useRevocationStore} from '../../stores/revocationStore';
import {useSettingsStore} from '../../stores/settingsStore';
import {useThreadDraftStore} from '../../stores/threadDraftStore';
import {useToastStore} from '../../stores/toastStore';
import {apiMock} from './apiMock';

const STORES = [
  useChatDraftStore,
  useDialogStore,
  useDraftStore,
  useRecentSearchStore,
  useRevocationStore,
  useSettingsStore,
  useThreadDraftStore,
  useToastStore,
];

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./FakeModal').FakeModal,
}));
jest.mock('socket.io-client', () => ({io: require('./fakeSocket').createFakeSocket}));

// The preset reports version 1000.0.0, for which React Navigation uses the deprecated InteractionManager.
const {major, minor, patch} = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, {major, minor, patch});

jest.useFakeTimers();
configure({asyncUtilTimeout: 5000});
notifyManager.setNotifyFunction(notify => act(notify));

beforeEach(async () => {
  apiMock.reset();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  for (const store of STORES) {
    store.setState(store.getInitialState(), true);
  }
  await AsyncStorage.clear();
});
