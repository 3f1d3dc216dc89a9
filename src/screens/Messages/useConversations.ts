import {listConversationsInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {SEARCH_OPTIONS} from '../../hooks/useSearchQueries';

/** The member's conversations, filtered by title unless `text` is empty. */
export function useConversations(text: string) {
  return usePaginatedQuery({
    ...listConversationsInfiniteOptions({query: {text}}),
    ...(text !== '' && SEARCH_OPTIONS),
  });
}
