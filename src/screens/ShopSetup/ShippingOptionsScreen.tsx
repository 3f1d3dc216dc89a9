import {useMutation, useQueryClient} from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {
  deleteShippingOption,
  type SellerShopResponse,
  type ShippingOptionResponse,
} from '../../api/generated';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {Button} from '../../components/ui/Button';
import {IconButton} from '../../components/ui/IconButton';
import {RowCard} from '../../components/ui/RowCard';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {setCachedOwnShop} from '../../hooks/useOwnShop';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {showDeletionConfirmation} from '../../stores/dialogStore';
import {describeShippingPrices} from '../../utils/shipping';
import {OwnShopLoader} from './OwnShopLoader';

export function ShippingOptionsScreen({navigation}: RootScreenProps<'ShippingOptions'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const title = t('shipping.title');

  return (
    <OwnShopLoader title={title}>
      {shop => (
        <Screen
          title={title}
          bottomBar={
            <Button
              icon={Plus}
              label={t('shipping.add')}
              onPress={() => navigation.navigate('ShippingOptionForm')}
            />
          }>
          <ScrollView contentContainerStyle={tw`pt-4`}>
            {shop.shippingOptions.map(option => (
              <ShippingOptionRow key={option.id} shop={shop} option={option} />
            ))}
            {shop.shippingOptions.length === 0 && (
              <EmptyState
                emoji="🚚"
                title={t('shipping.emptyTitle')}
                message={t('shipping.emptyMessage')}
              />
            )}
          </ScrollView>
        </Screen>
      )}
    </OwnShopLoader>
  );
}

function ShippingOptionRow({
  shop,
  option,
}: {
  shop: SellerShopResponse;
  option: ShippingOptionResponse;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const {id: optionId, name, zone} = option;
  const deleteMutation = useMutation({
    mutationFn: () => deleteShippingOption({path: {optionId}}),
    onSuccess: ({data}) => setCachedOwnShop(queryClient, data),
  });

  function confirmDeletion() {
    showDeletionConfirmation(
      t('shipping.deleteTitle', {name}),
      t(shop.shippingOptions.length > 1 ? 'shipping.deleteMessage' : 'shipping.emptyMessage'),
      deleteMutation.mutate,
    );
  }

  return (
    <RowCard style={tw`pe-1 ps-4`}>
      <Touchable
        onPress={() => navigation.navigate('ShippingOptionForm', {optionId})}
        style={tw`flex-1 gap-0.5`}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary" color="muted">
          {t(`shop.zones.${zone}`, {country: shop.countryName})}
        </Text>
        <Text variant="secondary">{describeShippingPrices(option, shop.currency)}</Text>
      </Touchable>
      <IconButton
        icon={Trash}
        variant="muted"
        label={t('shipping.delete', {name})}
        disabled={deleteMutation.isPending}
        onPress={confirmDeletion}
      />
    </RowCard>
  );
}
