import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {reloadQueries} from '../api/cacheUpdates';
import {reloadCart, reloadOrders, reloadOwnShop, reloadWallet} from '../api/commerceCache';
import {registerPushDevice} from '../api/generated';
import {getAccountQueryKey} from '../api/generated/@tanstack/react-query.gen';
import {zPushPayload} from '../api/generated/zod.gen';
import {connectSocket} from '../api/socket';
import {useServices} from '../context/ServicesContext';
import {createActivityHandlers, refreshActivity} from '../screens/Activity/activityEvents';
import {
  createMessagingHandlers,
  loadPushedMessage,
  refreshMessaging,
} from '../screens/Messages/messagingEvents';
import {getSession} from '../stores/sessionStore';

function usePushRegistration(): void {
  const {pushService} = useServices();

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
}

/** Applies socket events and push messages to the cache while the member is signed in. */
export function useRealtimeUpdates(): void {
  const queryClient = useQueryClient();
  const services = useServices();
  usePushRegistration();

  useEffect(() => {
    const reloadAccount = () => reloadQueries(queryClient, [getAccountQueryKey()]);
    const handlers = {
      ...createActivityHandlers(queryClient, services),
      ...createMessagingHandlers(queryClient, services),
      'account:updated': reloadAccount,
      'cart:updated': () => reloadCart(queryClient),
      'shop:updated': () => reloadOwnShop(queryClient),
      'wallet:updated': () => reloadWallet(queryClient),
    };

    function fetchMissedUpdates() {
      reloadAccount();
      refreshActivity(queryClient);
      refreshMessaging(queryClient);
      reloadCart(queryClient);
      reloadOrders(queryClient);
      reloadWallet(queryClient);
    }

    async function handlePush(payload: unknown) {
      const {activity, messageId} = zPushPayload.parse(payload);
      const message = messageId && (await loadPushedMessage(messageId));
      if (activity) {
        handlers['activity:new'](activity);
      } else if (message) {
        handlers['message:new'](message);
      }
    }

    const disconnectSocket = connectSocket(handlers, fetchMissedUpdates);
    const unsubscribeFromPush = services.pushService?.onMessage(handlePush);
    return () => {
      disconnectSocket();
      unsubscribeFromPush?.();
      if (getSession() === null) {
        services.localNotifications.cancelAllNotifications();
      }
    };
  }, [queryClient, services]);
}
