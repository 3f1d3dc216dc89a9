import {getThreadOptions} from '../../api/generated/@tanstack/react-query.gen';
import {useListedItemQuery} from '../../hooks/useListedItemQuery';

export function useThreadQuery(threadId: string) {
  return useListedItemQuery(threadId, getThreadOptions({path: {threadId}}));
}
