import {QueryClientProvider} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {type PropsWithChildren, useState} from 'react';

import {createQueryClient} from '../api/queryClient';
import {createQueryPersistOptions} from '../api/queryPersistence';

interface QueryProviderProps extends PropsWithChildren {
  /** Undefined while signed out. Pass it as `key` too, so that accounts never share a cache. */
  userId: string | undefined;
}

export function QueryProvider({userId, children}: QueryProviderProps) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => (userId ? createQueryPersistOptions(userId) : null));

  if (persistOptions === null) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // Restored data shows at once, and each screen refetches it when it mounts.
      onSuccess={() => queryClient.invalidateQueries({refetchType: 'none'})}>
      {children}
    </PersistQueryClientProvider>
  );
}
