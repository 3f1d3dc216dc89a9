import type {Route} from '@playwright/test';

/** How each state answers the API's requests. */
export const ROUTE_HANDLER_BY_STATE: Record<string, (route: Route) => Promise<void>> = {
  loaded: route => route.continue(),
  loading: async () => {},
  empty: async route => {
    const response = await route.fetch();
    const json = await response.json().catch(() => null);
    await route.fulfill(
      json?.items || json?.groups
        ? {response, json: {...json, items: [], groups: [], nextCursor: null}}
        : {response},
    );
  },
  error: route => route.fulfill({status: 500}),
  offline: route => route.abort('internetdisconnected'),
  // Offline, after every screen has been loaded once.
  cached: route => route.continue(),
};

/** No screen opens without the account, and the app is online while the liveness route answers. */
export function isRequestAffected(path: string): boolean {
  return path !== '/me' && !/^\/(health|dev)\//.test(path);
}
