import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

interface RefetchableQuery {
  isStale: boolean;
  refetch: (options: {cancelRefetch: boolean}) => unknown;
}

/** For a screen that stays mounted, such as a tab: refetches stale data when the member returns. */
export function useRefetchOnFocus(query: RefetchableQuery): void {
  const isFocused = useIsFocused();
  const refetchIfStale = useEffectEvent(
    () => query.isStale && query.refetch({cancelRefetch: false}),
  );

  useEffect(() => {
    if (isFocused) {
      refetchIfStale();
    }
  }, [isFocused]);
}
