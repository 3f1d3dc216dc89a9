import {useMutation, useQueryClient} from '@tanstack/react-query';

import {pauseShop} from '../../api/generated';
import {setCachedOwnShop} from '../../hooks/useOwnShop';

export function usePauseShop() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isPaused: boolean) => pauseShop({body: {isPaused}}),
    onSuccess: ({data}) => setCachedOwnShop(queryClient, data),
  });
}
