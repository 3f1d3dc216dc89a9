import type {InfiniteData} from '@tanstack/react-query';

export interface Identifiable {
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PaginatedData<Item> = InfiniteData<Page<Item>>;

export function isPaginatedData(data: unknown): data is PaginatedData<Identifiable> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function keepFirstPage<Item>(data: PaginatedData<Item>): PaginatedData<Item> {
  return {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)};
}

/** An item whose rank changed between two requests can be on two pages; its first index is kept. */
export function listDistinctItems<Item extends Identifiable>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}
