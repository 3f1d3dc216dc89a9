import {useSocketStore} from '../api/socket';
import {useIsOnline} from './useIsOnline';

/** The socket notices a lost network only after its heartbeat, so the online state counts too. */
export function useIsSocketReady(): boolean {
  const isOnline = useIsOnline();
  return useSocketStore(state => state.status === 'connected') && isOnline;
}
