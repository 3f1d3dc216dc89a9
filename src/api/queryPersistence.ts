/** The offline cache: each account's most recent queries, in one async-storage entry each. */

import hashString from '@emotion/hash';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {type DehydratedState, hashKey} from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import {getSession} from '../stores/sessionStore';
import {getErrorCode} from './errors';
import {
  getAccountQueryKey,
  getFeedInfiniteQueryKey,
  getHobbyCatalogQueryKey,
} from './generated/@tanstack/react-query.gen';
import * as apiSchemas from './generated/schemas.gen';
import {isPaginatedData, keepFirstPage} from './pagination';

type StoredQuery = DehydratedState['queries'][number];

// On Android, async-storage holds 6 MB, and 2 MB in one entry. A character takes up to 3 bytes.
export const MAX_CACHE_CHARACTERS = 1_500_000;
const MAX_QUERY_CHARACTERS = 400_000;
const WRITE_DELAY_MS = 500;

// Responses that were cached under different API schemas are discarded and fetched again.
const SCHEMA_HASH = hashString(JSON.stringify(apiSchemas));

function getKeyPrefix(userId: string): string {
  return `queries:${userId}`;
}

async function listStoredKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(getKeyPrefix(userId)));
}

/** Returns what the app needs to open offline, then the other queries from the most recent. */
function sortByPriority(queries: StoredQuery[]): StoredQuery[] {
  const launchHashes = [
    getAccountQueryKey(),
    getFeedInfiniteQueryKey(),
    getHobbyCatalogQueryKey(),
  ].map(hashKey);
  const getPriority = ({queryHash, state}: StoredQuery) =>
    launchHashes.includes(queryHash) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  return [...queries].sort((first, second) => getPriority(second) - getPriority(first));
}

// Most writes change one query, so the JSON of each response is kept for as long as the response is.
const jsonByResponse = new WeakMap<object, {dataUpdatedAt: number; json: string}>();

/** Keeps only the first page of a list. */
function serializeQuery(query: StoredQuery): string {
  const data = query.state.data as object;
  const state = {...query.state, data: isPaginatedData(data) ? keepFirstPage(data) : data};
  const previous = jsonByResponse.get(data);
  const json =
    previous?.dataUpdatedAt === state.dataUpdatedAt
      ? previous.json
      : JSON.stringify({...query, state});
  jsonByResponse.set(data, {dataUpdatedAt: state.dataUpdatedAt, json});
  return json;
}

/** Returns the JSON of the queries that fit, by query hash. */
function serializeWithinLimit(queries: StoredQuery[]): [string, string][] {
  const entries: [string, string][] = [];
  let remainingLength = MAX_CACHE_CHARACTERS;
  for (const query of sortByPriority(queries)) {
    const json = serializeQuery(query);
    if (json.length <= Math.min(remainingLength, MAX_QUERY_CHARACTERS)) {
      entries.push([query.queryHash, json]);
      remainingLength -= json.length;
    }
  }
  return entries;
}

function isExpired({state, meta}: Pick<StoredQuery, 'state' | 'meta'>): boolean {
  return Date.now() - state.dataUpdatedAt > (meta?.maxPersistedAgeMs ?? Infinity);
}

function createPersister(userId: string): Persister {
  const currentPrefix = `${getKeyPrefix(userId)}:${SCHEMA_HASH}:`;
  let storedJsonByKey = new Map<string, string | null>();
  let pendingClient: PersistedClient | null = null;

  async function writeChanges() {
    const queries = pendingClient?.clientState.queries ?? [];
    pendingClient = null;
    // The write is delayed, so sign-out may have deleted the cache since.
    if (getSession()?.userId !== userId) {
      return;
    }
    const jsonByKey = new Map(
      serializeWithinLimit(queries).map(([hash, json]) => [currentPrefix + hash, json]),
    );
    const removedKeys = [...storedJsonByKey.keys()].filter(key => !jsonByKey.has(key));
    const changedEntries = [...jsonByKey].filter(
      ([key, json]) => storedJsonByKey.get(key) !== json,
    );
    storedJsonByKey = jsonByKey;
    // A failed entry is attempted again by the next write.
    await Promise.allSettled([
      ...removedKeys.map(key => AsyncStorage.removeItem(key)),
      ...changedEntries.map(([key, json]) =>
        AsyncStorage.setItem(key, json).catch(() => jsonByKey.delete(key)),
      ),
    ]);
  }

  return {
    persistClient: client => {
      if (pendingClient === null) {
        setTimeout(writeChanges, WRITE_DELAY_MS);
      }
      pendingClient = client;
    },
    restoreClient: async () => {
      storedJsonByKey = new Map(await AsyncStorage.multiGet(await listStoredKeys(userId)));
      const queries = [...storedJsonByKey]
        .flatMap(([key, json]): StoredQuery[] =>
          json && key.startsWith(currentPrefix) ? [JSON.parse(json)] : [],
        )
        .filter(query => !isExpired(query));
      return {buster: '', timestamp: Date.now(), clientState: {mutations: [], queries}};
    },
    removeClient: () => deletePersistedQueries(userId),
  };
}

export function createQueryPersistOptions(
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createPersister(userId),
    dehydrateOptions: {
      // The default omits a query whose last refetch failed, which is when its data is needed.
      shouldDehydrateQuery: ({state, meta}) =>
        state.data !== undefined &&
        getErrorCode(state.error) !== 'not_found' &&
        !meta?.skipPersistence &&
        !isExpired({state, meta}),
    },
  };
}

export async function deletePersistedQueries(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listStoredKeys(userId));
}
