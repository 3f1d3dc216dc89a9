import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useAccount} from '../../hooks/useAccount';
import {useCopyText} from '../../hooks/useCopyText';
import {showConfirmation} from '../../stores/dialogStore';
import {ListRow} from '../ui/ListRow';

export function SupportRow() {
  const {t} = useTranslation();
  const {supportEmail} = useAccount();
  const copyText = useCopyText();

  function showContactOptions() {
    showConfirmation({
      title: t('settings.support'),
      message: t('settings.supportMessage', {email: supportEmail}),
      actions: [
        {
          label: t('settings.writeEmail'),
          // A phone may have no mail app.
          onPress: () =>
            Linking.openURL(`mailto:${supportEmail}`).catch(() => copyText(supportEmail)),
        },
      ],
    });
  }

  return <ListRow icon={LifeBuoy} label={t('settings.support')} onPress={showContactOptions} />;
}
