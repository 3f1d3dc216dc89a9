import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {type AddressResponse, deleteAddress} from '../../api/generated';
import {listAddressesOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {IconCircle} from '../../components/ui/IconCircle';
import {MenuButton} from '../../components/ui/MenuButton';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {showDeletionConfirmation} from '../../stores/dialogStore';
import {reloadAddresses} from './addressCache';

/** With a `shopId`, the member chooses the address of that shop's checkout. */
export function AddressesScreen({navigation, route}: RootScreenProps<'Addresses'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const addressesQuery = useQuery(listAddressesOptions());

  return (
    <Screen
      title={t('addresses.title')}
      bottomBar={
        <Button
          icon={Plus}
          label={t('addresses.add')}
          onPress={() => navigation.navigate('AddressForm')}
        />
      }>
      <ScrollView contentContainerStyle={tw`pt-4`}>
        <QueryView query={addressesQuery} skeleton={<RowListSkeleton rowCount={2} />}>
          {({items}) =>
            items.length === 0 ? (
              <EmptyState
                emoji="📬"
                title={t('addresses.emptyTitle')}
                message={t('addresses.emptyMessage')}
              />
            ) : (
              items.map(address => (
                <AddressCard key={address.id} address={address} shopId={route.params?.shopId} />
              ))
            )
          }
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

function AddressCard({address, shopId}: {address: AddressResponse; shopId: string | undefined}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const addressId = address.id;
  const deleteMutation = useMutation({
    mutationFn: () => deleteAddress({path: {addressId}}),
    onSuccess: () => reloadAddresses(queryClient),
  });

  function confirmDeletion() {
    showDeletionConfirmation(
      t('addresses.deleteTitle'),
      t('addresses.deleteMessage'),
      deleteMutation.mutate,
    );
  }

  return (
    <Card style={tw`mx-4 mb-3 flex-row items-start p-1`}>
      <View style={tw`ps-2 pt-3`}>
        <IconCircle icon={MapPin} tone="accent" />
      </View>
      <View style={tw`flex-1 items-start gap-2 p-3`}>
        <Text>{address.label}</Text>
        {shopId !== undefined && (
          <Button
            isCompact
            variant="tinted"
            label={t('addresses.choose')}
            onPress={() => navigation.popTo('Checkout', {shopId, addressId})}
          />
        )}
      </View>
      <MenuButton
        label={t('addresses.options')}
        actions={[
          {
            icon: Pencil,
            label: t('addresses.edit'),
            onPress: () => navigation.navigate('AddressForm', {addressId}),
          },
          {
            icon: Trash,
            label: t('addresses.delete'),
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </Card>
  );
}
