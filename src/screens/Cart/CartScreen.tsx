import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {CartGroupResponse} from '../../api/generated';
import {getCartOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {AmountRow} from '../../components/product/AmountRows';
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
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatMoney} from '../../utils/money';
import {CartItemRow} from './CartItemRow';
import {EmptyCart} from './EmptyCart';

export function CartScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const cartQuery = useQuery({...getCartOptions(), staleTime: 0});
  useRefetchOnFocus(cartQuery);
  const groups = cartQuery.data?.groups ?? [];
  const onlyGroup = groups.length === 1 ? groups[0] : undefined;

  return (
    <Screen
      title={t('cart.title')}
      offlineMessage={t('cart.offline')}
      bottomBar={onlyGroup && <CheckoutButton group={onlyGroup} />}>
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
                <Card key={group.shop.id} style={tw`gap-3 p-4`}>
                  <ShopHeading shop={group.shop} />
                  {group.items.map(item => (
                    <CartItemRow key={item.product.id} item={item} />
                  ))}
                  <Subtotal group={group} />
                  {!onlyGroup && <CheckoutButton group={group} />}
                </Card>
              ))}
            </ScrollView>
          )
        }
      </QueryView>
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

function CheckoutButton({group: {shop, subtotalMinor}}: {group: CartGroupResponse}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const isCartChanging = useIsCartChanging();

  return (
    <Button
      label={t('checkout.title')}
      disabled={!isOnline || isCartChanging || subtotalMinor === 0}
      onPress={() => navigation.navigate('Checkout', {shopId: shop.id})}
    />
  );
}
