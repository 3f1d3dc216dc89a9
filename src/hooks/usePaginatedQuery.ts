import {
  onlineManager,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import {t} from 'i18next';
import {useMemo} from 'react';

import {getErrorMessage} from '../api/errors';
import {
  type Identifiable,
  keepFirstPage,
  listDistinctItems,
  type Page,
  type PaginatedData,
} from '../api/pagination';
import {showToast} from '../stores/toastStore';

export interface PaginatedQuery<Item> {
  query: UseInfiniteQueryResult<PaginatedData<Item>, unknown>;
  items: Item[];
  /** Reloads the list from its first page. A failure shows a toast. */
  refresh: () => Promise<void>;
}

/** Runs the result of a generated `…InfiniteOptions` function whose operation returns a page. */
export function usePaginatedQuery<Item extends Identifiable, Failure, Key extends QueryKey, Param>(
  options: Omit<
    UseInfiniteQueryOptions<Page<Item>, Failure, PaginatedData<Item>, Key, Param>,
    'select'
  >,
): PaginatedQuery<Item> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...options,
    // The generated page parameter is either a cursor or an object of request overrides.
    initialPageParam: {} as Param,
    getNextPageParam: page => page.nextCursor as Param,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => listDistinctItems(pages ?? []), [pages]);

  async function refresh() {
    if (!onlineManager.isOnline()) {
      showToast(t('errors.network_error'));
      return;
    }
    queryClient.setQueryData<PaginatedData<Item>>(
      options.queryKey,
      data => data && keepFirstPage(data),
    );
    const {error} = await query.refetch();
    if (error) {
      showToast(getErrorMessage(error));
    }
  }

  return {query, items, refresh};
}
