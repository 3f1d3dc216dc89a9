import {useQuery} from '@tanstack/react-query';

import {getHobbyCatalogOptions} from '../api/generated/@tanstack/react-query.gen';

/** The catalog changes only with a server release, so it is fetched once per launch. */
export function useHobbyCatalogQuery() {
  return useQuery({...getHobbyCatalogOptions(), staleTime: Infinity});
}
