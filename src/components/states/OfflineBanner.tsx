import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

export function OfflineBanner({message}: {message?: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return useIsOnline() ? null : (
    <View
      role="status"
      aria-live="polite"
      style={tw`flex-row items-center justify-center gap-2 bg-warningTint px-4 py-2`}>
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="secondaryStrong" color="warning" style={tw`shrink`}>
        {message ?? t('common.offlineBanner')}
      </Text>
    </View>
  );
}
