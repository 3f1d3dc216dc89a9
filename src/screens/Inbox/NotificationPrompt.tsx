import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {RowCard} from '../../components/ui/RowCard';
import {Text} from '../../components/ui/Text';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {recordNotificationRequest, useSettingsStore} from '../../stores/settingsStore';

/** Asks once for the notification permission, where its purpose is obvious, instead of at launch. */
export function NotificationPrompt() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const hasAsked = useSettingsStore(state => state.hasAskedForNotifications);
  const {permissions} = useServices();
  const {data: initialStatus} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: permissions.checkNotificationPermission,
    gcTime: 0,
    meta: {skipPersistence: true},
  });
  const requestMutation = useMutation({
    mutationFn: () => permissions.requestPermission('notifications'),
    onSuccess: recordNotificationRequest,
  });

  if (initialStatus !== 'requestable' || hasAsked) {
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
      <Button isCompact label={t('activity.promptAction')} onPress={requestMutation.mutate} />
    </RowCard>
  );
}
