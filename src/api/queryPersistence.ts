/** The offline cache: each account's most recent queries, in async-storage. */
import hashString from '@emotion/hash';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {type DehydratedState, hashKey} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import {getSession} from '../stores/sessionStore';
import {
  getAccountQueryKey,
  getFeedInfiniteQueryKey,
  getHobbyCatalogQueryKey,
} from './generated/@tanstack/react-query.gen';
import * as apiSchemas from './generated/schemas.gen';
import {isPaginatedData, keepFirstPage} from './pagination';

// Android cannot read an async-storage value over 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 650_000;

function getStorageKey(userId: string): string {
  return `queries:${userId}`;
}

/** Keeps what the app needs to open offline, then the most recent other queries that fit. */
function serializeWithinLimit(client: PersistedClient): string {
  const launchHashes = [
    getAccountQueryKey(),
    getFeedInfiniteQueryKey(),
    getHobbyCatalogQueryKey(),
  ].map(hashKey);
  const getPriority = ({queryHash, state}: DehydratedState['queries'][number]) =>
    launchHashes.includes(queryHash) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  const sortedQueries = [...client.clientState.queries].sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
  let totalLength = 0;
  const queries = sortedQueries.filter(query => {
    totalLength += JSON.stringify(query).length;
    return totalLength <= MAX_CACHE_CHARACTERS;
  });
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

export function createQueryPersistOptions(
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      key: getStorageKey(userId),
      serialize: serializeWithinLimit,
      storage: {
        getItem: AsyncStorage.getItem,
        removeItem: AsyncStorage.removeItem,
        // Writes are throttled, so one can arrive after sign-out has deleted the cache.
        setItem: (key, value) =>
          getSession()?.userId === userId && AsyncStorage.setItem(key, value),
      },
    }),
    // Responses that were cached under different API schemas are discarded and fetched again.
    buster: hashString(JSON.stringify(apiSchemas)),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default omits a query whose last refetch failed, which is when its data is needed.
      shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.skipPersistence,
      serializeData: data => (isPaginatedData(data) ? keepFirstPage(data) : data),
    },
  };
}

export function deletePersistedQueries(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
