import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {t} from 'i18next';
import {useState} from 'react';

import {reloadCart} from '../../api/commerceCache';
import {isRetryable} from '../../api/errors';
import {
  type CheckoutResponse,
  createOrder,
  type CreateOrderRequest,
  type GetCheckoutData,
  type ShippingQuoteResponse,
} from '../../api/generated';
import {getCheckoutOptions} from '../../api/generated/@tanstack/react-query.gen';
import {useIdempotentBody} from '../../hooks/useIdempotentBody';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {showToast} from '../../stores/toastStore';
import {setCachedOrder} from '../Orders/orderCache';
import {useOpenPaymentPage} from '../Orders/useOpenPaymentPage';

type Confirmation = Omit<CreateOrderRequest, 'idempotencyKey'>;

/** Returns what the screen shows as a request, or null if that cannot be ordered. */
function buildConfirmation(
  {shop, address, items, subtotalMinor, unpaidOrderId}: CheckoutResponse,
  quote: ShippingQuoteResponse,
): Confirmation | null {
  if (!address || unpaidOrderId || subtotalMinor === 0) {
    return null;
  }
  return {
    shopId: shop.id,
    addressId: address.id,
    shippingOptionId: quote.id,
    totalMinor: quote.totalMinor,
    currency: shop.currency,
    items: items
      .filter(({qty}) => qty > 0)
      .map(({product, qty}) => ({productId: product.id, qty, unitMinor: product.priceMinor})),
  };
}

export function useCheckout(parameters: GetCheckoutData['query']) {
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const openPaymentPage = useOpenPaymentPage();
  const addIdempotencyKey = useIdempotentBody();
  const [chosenQuoteId, chooseQuote] = useState<string>();
  // A quote is never cached, so the member confirms only current prices.
  const query = useQuery({
    ...getCheckoutOptions({query: parameters}),
    gcTime: 0,
    meta: {skipPersistence: true},
  });
  const quotes = query.data?.shippingQuotes ?? [];
  const quote = quotes.find(({id}) => id === chosenQuoteId) ?? quotes[0];

  const orderMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: (confirmation: Confirmation) =>
      createOrder({body: addIdempotencyKey(confirmation)}),
    onSuccess: ({data: order}) => {
      setCachedOrder(queryClient, order);
      reloadCart(queryClient);
      // After the member has left, `replace` would remove whichever screen is on top.
      if (navigation.isFocused()) {
        navigation.replace('Order', {orderId: order.id});
        openPaymentPage(order);
      } else {
        showToast(t('checkout.placed'));
      }
    },
    onError: error => (isRetryable(error) ? undefined : query.refetch()),
  });

  const confirmation = query.data && quote ? buildConfirmation(query.data, quote) : null;
  return {query, quote, chooseQuote, confirmation, orderMutation};
}
