import {useQuery, useQueryClient} from '@tanstack/react-query';

import type {AccountResponse} from '../api/generated';
import {getAccountOptions} from '../api/generated/@tanstack/react-query.gen';

/** The signed-in member. The navigator loads it before it renders any signed-in screen. */
export function useAccount(): AccountResponse {
  const {data: account} = useQuery({...getAccountOptions(), refetchOnMount: false});
  if (account === undefined) {
    throw new Error('useAccount requires a loaded getAccount query');
  }
  return account;
}

export function useSetAccount(): (account: AccountResponse) => void {
  const queryClient = useQueryClient();
  return account => queryClient.setQueryData(getAccountOptions().queryKey, account);
}

/** The hobby that a new post, project, product or channel starts with: the member's, if they have only one. */
export function useDefaultHobbyId(): number | null {
  const [hobby, ...otherHobbies] = useAccount().hobbies;
  return hobby && otherHobbies.length === 0 ? hobby.id : null;
}
