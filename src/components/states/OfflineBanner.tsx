import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../../hooks/useIsOnline';
import {StatusBanner} from './StatusBanner';

export function OfflineBanner({message}: {message?: string}) {
  const {t} = useTranslation();
  return useIsOnline() ? null : (
    <StatusBanner icon={WifiOff} message={message ?? t('common.offlineBanner')} />
  );
}
