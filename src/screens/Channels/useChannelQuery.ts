import {getChannelOptions} from '../../api/generated/@tanstack/react-query.gen';
import {useListedItemQuery} from '../../hooks/useListedItemQuery';

export function useChannelQuery(channelId: string) {
  return useListedItemQuery(channelId, {...getChannelOptions({path: {channelId}}), staleTime: 0});
}
