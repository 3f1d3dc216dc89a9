import type {QueryClient} from '@tanstack/react-query';

import {reloadQueries} from '../../api/cacheUpdates';
import {reloadOrders, reloadReviews} from '../../api/commerceCache';
import {
  getUnreadActivityCountQueryKey,
  listActivityQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import type {ServerEventHandlers} from '../../api/socket';
import {LINK_PREFIX} from '../../config/links';
import type {Services} from '../../services/types';
import {shouldShowNotification} from '../../utils/backgroundNotifications';
import {describeActivity, getActivityPath, getActivityTitle} from './activityItems';

export function refreshActivity(queryClient: QueryClient): void {
  reloadQueries(queryClient, [getUnreadActivityCountQueryKey(), listActivityQueryKey()]);
}

export function createActivityHandlers(queryClient: QueryClient, services: Services) {
  return {
    'activity:new': async item => {
      refreshActivity(queryClient);
      if (item.order) {
        reloadOrders(queryClient);
      } else if (item.productId) {
        reloadReviews(queryClient);
      }
      if (await shouldShowNotification(queryClient, services.permissions, item.category)) {
        // An item that arrives by both socket and push has one ID, so it shows once.
        await services.localNotifications.showNotification({
          id: item.id,
          title: `${getActivityTitle(item)} ${describeActivity(item)}`,
          body: item.excerpt,
          url: LINK_PREFIX + getActivityPath(item),
        });
      }
    },
  } satisfies Partial<ServerEventHandlers>;
}
