import {Platform} from 'react-native';
import {
  checkNotifications,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type {Permissions, PermissionStatus} from '../types';

const NATIVE_PERMISSIONS =
  Platform.OS === 'ios'
    ? {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE}
    : {camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO};

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const permissions: Permissions = {
  async checkNotificationPermission() {
    return STATUS_BY_NATIVE_STATUS[(await checkNotifications()).status];
  },
  async requestPermission(name) {
    const status =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(NATIVE_PERMISSIONS[name]);
    return STATUS_BY_NATIVE_STATUS[status];
  },
};
