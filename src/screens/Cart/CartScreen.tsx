import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {CartGroupResponse} from '../../api/generated';
import {getCartOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {AmountRow, TotalRow} from '../../components/product/AmountRows';
import {ShopHeading} from '../../components/product/ShopHeading';
import {QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {useTheme} from '../../context/ThemeContext';
import {useIsCartChanging} from '../../hooks/useCart';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useApproximatePrice} from '../../hooks/useRegionQueries';
import type {RootScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/money';
import {TOKEN_CURRENCY} from '../../utils/tokens';
import {UnlockSheet} from '../Library/UnlockSheet';
import {CartItemRow} from './CartItemRow';
import {EmptyCart} from './EmptyCart';

export function CartScreen({navigation}: RootScreenProps<'Cart'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const cartQuery = useQuery({...getCartOptions(), staleTime: 0});
  useRefetchOnFocus(cartQuery);
  const groups = cartQuery.data?.groups ?? [];
  const onlyGroup = groups.length === 1 ? groups[0] : undefined;
  const [unlockingShopId, setUnlockingShopId] = useState<string>();
  const unlockingGroup = groups.find(
    ({shop, currency}) => shop.id === unlockingShopId && currency === TOKEN_CURRENCY,
  );
  const unlockingProducts =
    unlockingGroup?.items.flatMap(({product, qty}) => (qty > 0 ? product : [])) ?? [];

  function startCheckout({shop, currency}: CartGroupResponse) {
    if (currency === TOKEN_CURRENCY) {
      setUnlockingShopId(shop.id);
    } else {
      navigation.navigate('Checkout', {shopId: shop.id});
    }
  }

  return (
    <Screen
      title={t('cart.title')}
      offlineMessage={t('cart.offline')}
      bottomBar={onlyGroup && <CheckoutButton group={onlyGroup} onPress={startCheckout} />}>
      <QueryView
        query={cartQuery}
        skeleton={
          <View style={tw`pt-4`}>
            <RowListSkeleton rowCount={3} />
          </View>
        }>
        {() =>
          groups.length === 0 ? (
            <EmptyCart />
          ) : (
            <ScrollView contentContainerStyle={tw`gap-3 p-4`}>
              {groups.map(group => (
                <Card key={group.shop.id + group.currency} style={tw`gap-3 p-4`}>
                  <ShopHeading shop={group.shop} />
                  {group.items.map(item => (
                    <CartItemRow key={item.product.id} item={item} />
                  ))}
                  {group.currency === TOKEN_CURRENCY ? (
                    group.subtotalMinor > 0 && (
                      <TotalRow totalMinor={group.subtotalMinor} currency={TOKEN_CURRENCY} />
                    )
                  ) : (
                    <Subtotal group={group} />
                  )}
                  {!onlyGroup && <CheckoutButton group={group} onPress={startCheckout} />}
                </Card>
              ))}
            </ScrollView>
          )
        }
      </QueryView>
      <UnlockSheet
        products={unlockingProducts}
        isVisible={unlockingProducts.length > 0}
        onClose={() => setUnlockingShopId(undefined)}
        onUnlocked={() => navigation.navigate('Library')}
      />
    </Screen>
  );
}

function Subtotal({group: {subtotalMinor, shop}}: {group: CartGroupResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const approximatePrice = useApproximatePrice(subtotalMinor, shop.currency);

  return subtotalMinor === 0 ? null : (
    <View style={tw`border-t border-border pt-3`}>
      <AmountRow
        variant="button"
        color="text"
        label={t('money.subtotal')}
        value={formatMoney(subtotalMinor, shop.currency)}
      />
      <AmountRow variant="secondary" label={t('cart.beforeShipping')} value={approximatePrice} />
    </View>
  );
}

function CheckoutButton({
  group,
  onPress,
}: {
  group: CartGroupResponse;
  onPress: (group: CartGroupResponse) => void;
}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isCartChanging = useIsCartChanging();

  return (
    <Button
      label={t('checkout.title')}
      disabled={!isOnline || isCartChanging || group.items.every(({qty}) => qty === 0)}
      onPress={() => onPress(group)}
    />
  );
}
