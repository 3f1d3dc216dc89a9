import {focusManager, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {type ActivityItemResponse, registerPushDevice} from '../../api/generated';
import {
  getUnreadActivityCountQueryKey,
  listActivityQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import {zActivityItemResponse} from '../../api/generated/zod.gen';
import {connectSocket} from '../../api/socket';
import {LINK_PREFIX} from '../../config/links';
import {useServices} from '../../context/ServicesContext';
import type {Services} from '../../services/types';
import {describeActivity, getActivityPath} from './activityItems';

async function notifyInBackground(
  {permissions, localNotifications}: Services,
  item: ActivityItemResponse,
): Promise<void> {
  if (
    !focusManager.isFocused() &&
    (await permissions.checkNotificationPermission()) === 'granted'
  ) {
    // An item that arrives by both socket and push has one ID, so it shows once.
    await localNotifications.showNotification({
      id: item.id,
      title: `${item.actor.displayName} ${describeActivity(item)}`,
      body: item.excerpt,
      url: LINK_PREFIX + getActivityPath(item),
    });
  }
}

/** Keeps Activity and its badge current while the member is signed in. */
export function useActivityUpdates(): void {
  const queryClient = useQueryClient();
  const services = useServices();
  const {pushService} = services;

  // A query instead of an effect, so that registration waits for a connection and is retried.
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: async () => {
      const {data} = await registerPushDevice();
      await pushService?.register(data.pushToken);
      return data;
    },
    enabled: pushService !== null,
    staleTime: Infinity,
    meta: {skipPersistence: true},
  });

  useEffect(() => {
    function refreshActivity() {
      for (const queryKey of [getUnreadActivityCountQueryKey(), listActivityQueryKey()]) {
        // Invalidation alone would wait for a first request that predates the event.
        queryClient.cancelQueries({queryKey}).then(() => queryClient.invalidateQueries({queryKey}));
      }
    }

    function handleItem(payload: unknown) {
      refreshActivity();
      notifyInBackground(services, zActivityItemResponse.parse(payload));
    }

    const connection = new AbortController();
    // Connecting also refreshes, to fetch what arrived while the socket was closed.
    connectSocket(connection.signal).on('connect', refreshActivity).on('activity:new', handleItem);
    const unsubscribeFromPush = services.pushService?.onMessage(handleItem);
    return () => {
      connection.abort();
      unsubscribeFromPush?.();
    };
  }, [queryClient, services]);
}
