import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';

import {
  listRelatedHobbiesOptions,
  searchChannelsOptions,
  searchHashtagsOptions,
  searchProductsOptions,
  searchUsersOptions,
} from '../api/generated/@tanstack/react-query.gen';

const DEBOUNCE_DELAY_MS = 250;

export const SEARCH_OPTIONS = {
  gcTime: 60_000,
  placeholderData: keepPreviousData,
};

export function useDebouncedSearchText(text: string): string {
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  return debouncedText;
}

export function useUserSearchQuery(text: string) {
  return useQuery({
    ...searchUsersOptions({query: {text}}),
    ...SEARCH_OPTIONS,
    enabled: text !== '',
  });
}

export function useHashtagSearchQuery(text: string) {
  return useQuery({
    ...searchHashtagsOptions({query: {text}}),
    ...SEARCH_OPTIONS,
    enabled: text !== '',
  });
}

export function useChannelSearchQuery(text: string) {
  return useQuery({
    ...searchChannelsOptions({query: {text}}),
    ...SEARCH_OPTIONS,
    enabled: text !== '',
  });
}

export function useProductSearchQuery(text: string) {
  return useQuery({
    ...searchProductsOptions({query: {text}}),
    ...SEARCH_OPTIONS,
    enabled: text !== '',
  });
}

export function useRelatedHobbiesQuery(text: string) {
  return useQuery({
    ...listRelatedHobbiesOptions({query: {text}}),
    ...SEARCH_OPTIONS,
    enabled: text !== '',
  });
}
