/** Changes every cached copy of one item. IDs are UUIDs, so an ID also determines the item's type. */
import type {QueryClient} from '@tanstack/react-query';

import {type Identifiable, isPaginatedData} from './pagination';

function hasId(data: unknown, id: string): boolean {
  return typeof data === 'object' && data !== null && 'id' in data && data.id === id;
}

function updateListsContaining(
  queryClient: QueryClient,
  id: string,
  updateItems: (items: Identifiable[]) => Identifiable[],
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const {data} = query.state;
    if (isPaginatedData(data) && data.pages.some(page => page.items.some(item => item.id === id))) {
      const pages = data.pages.map(page => ({...page, items: updateItems(page.items)}));
      // Unlike setQueryData, this does not mark the rest of the list as fresh.
      query.setState({data: {...data, pages}});
    }
  }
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
  queryClient.removeQueries({predicate: query => hasId(query.state.data, id)});
}
