import {focusManager, type QueryClient} from '@tanstack/react-query';

import type {NotificationCategory} from '../api/generated';
import {getAccountOptions} from '../api/generated/@tanstack/react-query.gen';
import type {Permissions} from '../services/types';

/** While the app is in use, for a muted category, or without the permission, only badges show what is new. */
export async function shouldShowNotification(
  queryClient: QueryClient,
  permissions: Permissions,
  category: NotificationCategory | null,
): Promise<boolean> {
  const account = queryClient.getQueryData(getAccountOptions().queryKey);
  const isMuted = category !== null && account?.mutedNotifications.includes(category);
  return (
    !isMuted &&
    !focusManager.isFocused() &&
    (await permissions.checkNotificationPermission()) === 'granted'
  );
}
