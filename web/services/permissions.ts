import type {Permissions, PermissionStatus} from '../../src/services/types';
import {stopStream} from './CameraView';

const STATUS_BY_BROWSER_STATUS: Record<NotificationPermission, PermissionStatus> = {
  granted: 'granted',
  default: 'requestable',
  denied: 'blocked',
};

// Browsers on phones and tablets lack the `Notification` constructor.
const SUPPORTS_NOTIFICATIONS = 'Notification' in window && !matchMedia('(pointer: coarse)').matches;

export const permissions: Permissions = {
  checkNotificationPermission: async () =>
    SUPPORTS_NOTIFICATIONS ? STATUS_BY_BROWSER_STATUS[Notification.permission] : 'blocked',
  async requestPermission(name) {
    if (name === 'notifications') {
      return SUPPORTS_NOTIFICATIONS
        ? STATUS_BY_BROWSER_STATUS[await Notification.requestPermission()]
        : 'blocked';
    }
    try {
      stopStream(
        await navigator.mediaDevices.getUserMedia(
          name === 'camera' ? {video: true} : {audio: true},
        ),
      );
      return 'granted';
    } catch {
      return 'blocked';
    }
  },
};
