import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';

import {showToast} from '../stores/toastStore';
import {getErrorCode, getErrorMessage, isAccessDenied, isRetryable} from './errors';
import {getAccountQueryKey} from './generated/@tanstack/react-query.gen';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {skipPersistence?: boolean; maxPersistedAgeMs?: number};
    /** A failed mutation shows a toast, unless its screen shows the error itself. */
    mutationMeta: {hasInlineError?: boolean};
  }
}

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  function reloadAccountIfSuspended(error: Error) {
    if (getErrorCode(error) === 'account_suspended') {
      queryClient.invalidateQueries({queryKey: getAccountQueryKey()});
    }
  }

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Garbage collection would also remove a query from the offline cache.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryable(error),
      },
      // Offline, a mutation fails at once instead of running later unexpectedly.
      mutations: {networkMode: 'always', gcTime: 0},
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        reloadAccountIfSuspended(error);
        if (isAccessDenied(error)) {
          query.setState({data: undefined});
        }
      },
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        reloadAccountIfSuspended(error);
        if (!mutation.meta?.hasInlineError) {
          showToast(getErrorMessage(error));
        }
      },
    }),
  });
  return queryClient;
}
