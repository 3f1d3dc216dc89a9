import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {createPersistOptions} from './persistence';

const MAX_RECENT_SEARCH_COUNT = 8;

const recentSearchesSchema = z.object({
  searchesByUserId: z.record(z.string(), z.array(z.string())),
});
type RecentSearches = z.infer<typeof recentSearchesSchema>;

export const useRecentSearchStore = create<RecentSearches>()(
  persist(
    (): RecentSearches => ({searchesByUserId: {}}),
    createPersistOptions('recentSearches', 1, recentSearchesSchema),
  ),
);

function updateSearches(userId: string, update: (searches: string[]) => string[]): void {
  useRecentSearchStore.setState(({searchesByUserId}) => ({
    searchesByUserId: {...searchesByUserId, [userId]: update(searchesByUserId[userId] ?? [])},
  }));
}

export function addRecentSearch(userId: string, text: string): void {
  updateSearches(userId, searches =>
    [...new Set([text, ...searches])].slice(0, MAX_RECENT_SEARCH_COUNT),
  );
}

export function clearRecentSearches(userId: string): void {
  updateSearches(userId, () => []);
}
