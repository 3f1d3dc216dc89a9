import {useMutation, useQuery} from '@tanstack/react-query';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {deleteDevice, deleteOtherDevices, type DeviceResponse} from '../../api/generated';
import {listDevicesOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {IconCircle} from '../../components/ui/IconCircle';
import {Pill} from '../../components/ui/Pill';
import {RowCard} from '../../components/ui/RowCard';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useIsOnline} from '../../hooks/useIsOnline';
import {showConfirmation} from '../../stores/dialogStore';
import {formatDateTime} from '../../utils/dates';

export function DevicesScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isNarrow = useIsNarrowScreen();
  const isOnline = useIsOnline();
  const devicesQuery = useQuery({...listDevicesOptions(), staleTime: 0});
  const hasOtherDevices = devicesQuery.data?.items.some(device => !device.isCurrent);
  const signOutMutation = useMutation({
    mutationFn: (deviceId?: string) =>
      deviceId ? deleteDevice({path: {deviceId}}) : deleteOtherDevices(),
    onSuccess: () => devicesQuery.refetch(),
  });

  /** Without `device`, signs out every other device. */
  function confirmSignOut(device?: DeviceResponse) {
    showConfirmation({
      title: device
        ? t('devices.signOutTitle', {name: device.name})
        : t('devices.signOutOthersTitle'),
      message: t('devices.signOutMessage'),
      actions: [
        {
          label: t('account.signOut'),
          isDestructive: true,
          onPress: () => signOutMutation.mutate(device?.id),
        },
      ],
    });
  }

  function renderDevice(device: DeviceResponse) {
    return (
      <RowCard key={device.id} role="group">
        {!isNarrow && (
          <IconCircle icon={MonitorSmartphone} tone={device.isCurrent ? 'success' : undefined} />
        )}
        <View style={tw`flex-1`}>
          <Text variant="bodyStrong">{device.name}</Text>
          <Text variant="secondary" color="muted">
            {t('devices.signedIn', {time: formatDateTime(device.createdAt)})}
          </Text>
        </View>
        {device.isCurrent ? (
          <Pill tone="success" label={t('devices.current')} />
        ) : (
          <Button
            isCompact
            variant="secondary"
            label={t('account.signOut')}
            isBusy={signOutMutation.isPending && signOutMutation.variables === device.id}
            disabled={!isOnline}
            onPress={() => confirmSignOut(device)}
          />
        )}
      </RowCard>
    );
  }

  return (
    <Screen
      title={t('devices.title')}
      bottomBar={
        hasOtherDevices && (
          <Button
            variant="destructive"
            label={t('devices.signOutOthers')}
            isBusy={signOutMutation.isPending && !signOutMutation.variables}
            disabled={!isOnline}
            onPress={confirmSignOut}
          />
        )
      }>
      <ScrollView contentContainerStyle={tw`py-3`}>
        <QueryView query={devicesQuery} skeleton={<RowListSkeleton rowCount={2} />}>
          {({items}) => (
            <>
              {items.map(renderDevice)}
              <Text variant="secondary" color="muted" style={tw`px-4`}>
                {t('devices.hint')}
              </Text>
            </>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}
