/** Reads and changes every cached copy of one item. IDs are UUIDs, so an ID also determines the item's type. */
import {type QueryClient, type QueryKey, replaceEqualDeep} from '@tanstack/react-query';

import type * as operations from './generated/sdk.gen';
import {type Identifiable, isPaginatedData, type PaginatedData} from './pagination';

type ItemsUpdater = (items: Identifiable[]) => Identifiable[];

function hasId(data: unknown, id: string): boolean {
  return typeof data === 'object' && data !== null && 'id' in data && data.id === id;
}

function isItemList(data: unknown): data is {items: Identifiable[]} {
  return typeof data === 'object' && data !== null && 'items' in data;
}

function listItems(data: unknown): Identifiable[] {
  if (isPaginatedData(data)) {
    return data.pages.flatMap(listItems);
  }
  return isItemList(data) ? data.items : [];
}

function mapItems(data: unknown, updateItems: ItemsUpdater): unknown {
  if (isPaginatedData(data)) {
    return {...data, pages: data.pages.map(page => mapItems(page, updateItems))};
  }
  return isItemList(data) ? {...data, items: updateItems(data.items)} : data;
}

function updateListsContaining(
  queryClient: QueryClient,
  id: string,
  updateItems: ItemsUpdater,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (listItems(query.state.data).some(item => item.id === id)) {
      // Unlike setQueryData, this does not mark the rest of the list as fresh.
      query.setState({
        data: replaceEqualDeep(query.state.data, mapItems(query.state.data, updateItems)),
      });
    }
  }
}

export function findListedItem<Item extends Identifiable>(
  queryClient: QueryClient,
  id: string,
): Item | undefined {
  const queries = queryClient.getQueryCache().getAll();
  return queries
    .flatMap(query => listItems(query.state.data))
    .find((item): item is Item => item.id === id);
}

export function updateCachedItem<Item extends Identifiable>(
  queryClient: QueryClient,
  id: string,
  changes: Partial<Item>,
): void {
  updateListsContaining(queryClient, id, items =>
    items.map(item => (item.id === id ? {...item, ...changes} : item)),
  );
  queryClient.setQueriesData<Item>(
    {predicate: query => hasId(query.state.data, id)},
    item => item && {...item, ...changes},
  );
}

export function removeCachedItem(queryClient: QueryClient, id: string): void {
  updateListsContaining(queryClient, id, items => items.filter(item => item.id !== id));
  queryClient.resetQueries({predicate: query => hasId(query.state.data, id)});
}

/** Adds `item` to the start of one paginated list, if that list has been loaded. */
export function prependCachedItem<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
): void {
  queryClient.setQueryData<PaginatedData<Item>>(
    queryKey,
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? {...page, items: [item, ...page.items]} : page,
        ),
      },
  );
}

/** Refetches the queries that are showing, and marks the others as stale. */
export function reloadQueries(queryClient: QueryClient, queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    // Invalidation alone would wait for a first request that predates the change.
    queryClient.cancelQueries({queryKey}).then(() => queryClient.invalidateQueries({queryKey}));
  }
}

/** Returns a key that matches the queries of a generated operation, whatever their parameters. */
export function getOperationKey(operationId: keyof typeof operations): QueryKey {
  return [{_id: operationId}];
}

/**
 * Applies a socket event to loaded data. A response that predates the event would undo it, so the
 * idempotent `update` is applied again once a running or paused request has finished.
 */
export async function applyLiveUpdate<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): Promise<void> {
  const query = queryClient.getQueryCache().find<Data>({queryKey});
  const applyUpdate = () => query?.state.data && query.setState({data: update(query.state.data)});

  applyUpdate();
  if (query && query.state.fetchStatus !== 'idle') {
    await Promise.allSettled([query.promise]);
    applyUpdate();
  }
}
