import {LINK_PREFIX} from '../../src/config/links';
import type {LocalNotifications} from '../../src/services/types';

const notificationById = new Map<string, Notification>();

/** A click loads the notification's own address, so the app receives no launch URL or press event. */
export const localNotifications: LocalNotifications = {
  async showNotification({id, title, body, url}) {
    const notification = new Notification(title, {body, tag: id});
    notificationById.set(id, notification);
    notification.onclick = () => {
      window.focus();
      location.assign(url.replace(LINK_PREFIX, `${location.origin}/`));
    };
  },
  cancelNotification: async id => notificationById.get(id)?.close(),
  cancelAllNotifications: async () =>
    notificationById.forEach(notification => notification.close()),
  getLaunchUrl: async () => null,
  onPress: () => () => {},
};
