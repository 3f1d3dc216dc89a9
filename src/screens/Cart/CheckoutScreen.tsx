import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import type {CheckoutResponse} from '../../api/generated';
import {Screen} from '../../components/layout/Screen';
import {AmountRow, TotalRow} from '../../components/product/AmountRows';
import {ShopHeading} from '../../components/product/ShopHeading';
import {getAvailableData, QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Notice} from '../../components/ui/Notice';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {formatMoney, formatPrice} from '../../utils/money';
import {CartLineItem} from './CartLineItem';
import {DeliveryAddressCard, ShippingChoices} from './CheckoutSections';
import {EmptyCart} from './EmptyCart';
import {useCheckout} from './useCheckout';

export function CheckoutScreen({navigation, route}: RootScreenProps<'Checkout'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const {shopId, addressId} = route.params;
  const {query, quote, chooseQuote, confirmation, orderMutation} = useCheckout({shopId, addressId});
  const hasItems = Boolean(getAvailableData(query)?.items.length);

  function renderSummary(checkout: CheckoutResponse) {
    const {currency} = checkout.shop;
    return (
      <>
        <DeliveryAddressCard checkout={checkout} />
        <Card style={tw`gap-3 p-4`}>
          <ShopHeading shop={checkout.shop} />
          {checkout.items.map(item => (
            <CartLineItem key={item.product.id} item={item} />
          ))}
        </Card>
        {checkout.subtotalMinor > 0 && (
          <ShippingChoices checkout={checkout} selectedId={quote?.id} onSelect={chooseQuote} />
        )}
        {checkout.subtotalMinor > 0 && quote && (
          <>
            <Card style={tw`gap-2.5 p-4`}>
              <AmountRow
                label={t('money.items')}
                value={formatMoney(checkout.subtotalMinor, currency)}
              />
              <AmountRow
                label={t('money.shipping')}
                value={formatPrice(quote.shippingMinor, currency)}
              />
              <TotalRow totalMinor={quote.totalMinor} currency={currency} />
            </Card>
            <Text variant="secondary" color="muted" style={tw`text-center`}>
              {t('checkout.reservation', {count: checkout.reservationHours})}
            </Text>
          </>
        )}
      </>
    );
  }

  function renderUnpaidNotice(orderId: string) {
    return (
      <Notice
        tone="warning"
        icon={Clock}
        title={t('checkout.unpaidTitle')}
        message={t('errors.unpaid_order_exists')}
        action={
          <Button
            isCompact
            label={t('checkout.viewOrder')}
            onPress={() => navigation.navigate('Order', {orderId})}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('checkout.title')}
      offlineMessage={t('cart.offline')}
      bottomBar={
        hasItems && (
          <View style={tw`gap-2`}>
            {orderMutation.error && (
              <Notice
                tone="danger"
                icon={CircleAlert}
                title={t('checkout.failedTitle')}
                message={getErrorMessage(orderMutation.error)}
              />
            )}
            <Button
              icon={Lock}
              label={t('checkout.submit')}
              isBusy={orderMutation.isPending}
              disabled={!isOnline || confirmation === null}
              onPress={() => confirmation && orderMutation.mutate(confirmation)}
            />
          </View>
        )
      }>
      <QueryView
        query={query}
        skeleton={
          <View style={tw`pt-4`}>
            <RowListSkeleton rowCount={4} />
          </View>
        }>
        {checkout => (
          <ScrollView contentContainerStyle={tw`gap-3 p-4`}>
            {checkout.unpaidOrderId && renderUnpaidNotice(checkout.unpaidOrderId)}
            {hasItems ? renderSummary(checkout) : <EmptyCart />}
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
