import notifee, {type Event, EventType, type Notification} from '@notifee/react-native';
import {t} from 'i18next';
import {Platform} from 'react-native';

import type {LocalNotifications} from '../types';

const pressHandlers = new Set<(url: string) => void>();

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

async function handleEvent({type, detail}: Event): Promise<void> {
  const url = getUrl(detail.notification);
  if (type === EventType.PRESS && url) {
    pressHandlers.forEach(handlePress => handlePress(url));
  }
}

// notifee requires the background handler to be registered outside of React, as early as possible.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

export const localNotifications: LocalNotifications = {
  async showNotification({id, title, body, url}) {
    const channelId = await notifee.createChannel({id: 'activity', name: t('messages.inbox')});
    await notifee.displayNotification({
      id,
      title: escapeForPlatform(title),
      body: escapeForPlatform(body),
      data: {url},
      android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    });
  },
  cancelNotification: id => notifee.cancelDisplayedNotification(id),
  cancelAllNotifications: () => notifee.cancelDisplayedNotifications(),
  async getLaunchUrl() {
    return getUrl((await notifee.getInitialNotification())?.notification);
  },
  onPress(handler) {
    pressHandlers.add(handler);
    return () => pressHandlers.delete(handler);
  },
};

/** On Android, notifee renders the title and body as HTML. */
function escapeForPlatform(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
