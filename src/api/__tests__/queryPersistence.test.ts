import AsyncStorage from '@react-native-async-storage/async-storage';

import {clearSession, startSession} from '../../stores/sessionStore';
import {createQueryPersistOptions, MAX_CACHE_CHARACTERS} from '../queryPersistence';

const USER_ID = 'user';

function buildQuery(name: string, dataUpdatedAt: number, length = 10) {
  return {
    queryKey: [name],
    queryHash: name,
    state: {data: {text: 'x'.repeat(length)}, dataUpdatedAt},
  };
}

async function storeQueries(queries, beforeWrite = () => {}) {
  const {persister} = createQueryPersistOptions(USER_ID);
  await persister.restoreClient();
  persister.persistClient({clientState: {queries}});
  beforeWrite();
  await jest.runOnlyPendingTimersAsync();
}

async function listRestoredNames() {
  const client = await createQueryPersistOptions(USER_ID).persister.restoreClient();
  return client.clientState.queries.map(query => query.queryHash);
}

beforeEach(() => startSession({token: 'token', userId: USER_ID}));

it('drops the oldest queries beyond the size limit', async () => {
  await storeQueries(
    [1, 2, 3, 4].map(time => buildQuery(`query${time}`, time, MAX_CACHE_CHARACTERS / 4)),
  );

  expect(await listRestoredNames()).toEqual(['query4', 'query3', 'query2']);
});

it('keeps older queries when a newer one is too large', async () => {
  await storeQueries([buildQuery('small', 1), buildQuery('large', 2, MAX_CACHE_CHARACTERS)]);

  expect(await listRestoredNames()).toEqual(['small']);
});

it('renews the age of a response that a refetch left unchanged', async () => {
  const query = {...buildQuery('case', Date.now() - 61_000), meta: {maxPersistedAgeMs: 60_000}};
  await storeQueries([query]);

  await storeQueries([{...query, state: {...query.state, dataUpdatedAt: Date.now()}}]);

  expect(await listRestoredNames()).toEqual(['case']);
});

it('restores a query only within its maxPersistedAgeMs', async () => {
  const meta = {maxPersistedAgeMs: 60_000};
  await storeQueries([
    {...buildQuery('recent', Date.now()), meta},
    {...buildQuery('expired', Date.now() - 61_000), meta},
  ]);

  expect(await listRestoredNames()).toEqual(['recent']);
});

it('writes nothing after sign-out', async () => {
  await storeQueries([buildQuery('query', 1)], clearSession);

  expect(await listRestoredNames()).toEqual([]);
});

it('deletes the cache of an earlier release', async () => {
  await AsyncStorage.setItem(`queries:${USER_ID}`, '{}');

  await storeQueries([]);

  expect(await AsyncStorage.getItem(`queries:${USER_ID}`)).toBeNull();
});
