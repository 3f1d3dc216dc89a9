import type {Permissions, PermissionStatus} from '../../src/services/types';
import {stopStream} from './CameraView';

const STATUS_BY_BROWSER_STATUS: Record<NotificationPermission, PermissionStatus> = {
  granted: 'granted',
  default: 'requestable',
  denied: 'blocked',
};

export const permissions: Permissions = {
  checkNotificationPermission: async () => STATUS_BY_BROWSER_STATUS[Notification.permission],
  async requestPermission(name) {
    if (name === 'notifications') {
      return STATUS_BY_BROWSER_STATUS[await Notification.requestPermission()];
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
