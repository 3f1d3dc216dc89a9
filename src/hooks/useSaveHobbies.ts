import {useMutation, useQueryClient} from '@tanstack/react-query';

import {setHobbies} from '../api/generated';
import {
  getFeedInfiniteQueryKey,
  getProfileQueryKey,
  listSuggestedChannelsQueryKey,
  listSuggestedCreatorsQueryKey,
} from '../api/generated/@tanstack/react-query.gen';
import {useSetAccount} from './useAccount';

export function useSaveHobbies() {
  const queryClient = useQueryClient();
  const setAccount = useSetAccount();

  return useMutation({
    mutationFn: (hobbyIds: number[]) => setHobbies({body: {hobbyIds}}),
    onSuccess: ({data: account}) => {
      setAccount(account);
      queryClient.resetQueries({queryKey: getFeedInfiniteQueryKey(), exact: true});
      queryClient.invalidateQueries({queryKey: getProfileQueryKey({path: {userId: account.id}})});
      queryClient.invalidateQueries({queryKey: listSuggestedChannelsQueryKey()});
      queryClient.invalidateQueries({queryKey: listSuggestedCreatorsQueryKey()});
    },
  });
}
