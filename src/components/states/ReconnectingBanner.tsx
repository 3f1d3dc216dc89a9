import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';

import {useSocketStore} from '../../api/socket';
import {useIsOnline} from '../../hooks/useIsOnline';
import {StatusBanner} from './StatusBanner';

/** Shows while only the socket is down. Otherwise the screen's offline banner does. */
export function ReconnectingBanner() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isReconnecting = useSocketStore(state => state.status === 'reconnecting');

  return isOnline && isReconnecting ? (
    <StatusBanner icon={RefreshCw} message={t('messages.reconnecting')} />
  ) : null;
}
