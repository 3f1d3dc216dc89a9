import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {RowCard} from '../../components/ui/RowCard';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useSettingsStore} from '../../stores/settingsStore';

/** Asks once for the notification permission, where its purpose is obvious, instead of at launch. */
export function NotificationPrompt() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const hasAsked = useSettingsStore(state => state.hasAskedForNotifications);
  const {status, requestPermission} = useNotificationPermission();

  if (status !== 'requestable' || hasAsked) {
    return null;
  }
  return (
    <RowCard style={tw`mb-0 mt-3`}>
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong">{t('activity.promptTitle')}</Text>
        <Text variant="secondary" color="muted">
          {t('activity.promptMessage')}
        </Text>
      </View>
      <Button isCompact label={t('activity.promptAction')} onPress={requestPermission} />
    </RowCard>
  );
}
