import type {LocalNotifications} from '../../src/services/types';
import {convertToBrowserUrl} from './sharing';

/** A click loads the notification's own address, so the app receives no launch URL or press event. */
export const localNotifications: LocalNotifications = {
  async showNotification({id, title, body, url}) {
    const notification = new Notification(title, {body, tag: id});
    notification.onclick = () => {
      window.focus();
      location.assign(convertToBrowserUrl(url));
    };
  },
  getLaunchUrl: async () => null,
  onPress: () => () => {},
};
