import {focusManager} from '@tanstack/react-query';

import type {Permissions} from '../services/types';

/** While the app is in use, or without the permission, only its badges show what is new. */
export async function shouldShowNotification(permissions: Permissions): Promise<boolean> {
  return (
    !focusManager.isFocused() && (await permissions.checkNotificationPermission()) === 'granted'
  );
}
