import {randomUUID} from 'node:crypto';

import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {apiMock, buildErrorBody, listRequestBodies} from '../../../__tests__/support/apiMock';
import {buildOrder, buildProductCard, buildShop} from '../../../__tests__/support/commerceBuilders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';

const SHOP = buildShop();
const ORDER = buildOrder();
const TRACKED_QUOTE = {id: randomUUID(), name: 'Tracked', shippingMinor: 900, totalMinor: 12900};
const EXPRESS_QUOTE = {id: randomUUID(), name: 'Express', shippingMinor: 2400, totalMinor: 14400};
const ADDRESS = {
  id: randomUUID(),
  countryCode: 'US',
  name: 'Alex Rivers',
  streetAddress: '18 Alder Street',
  cityArea: '',
  city: 'Portland',
  countryArea: 'OR',
  postalCode: '97204',
  label: '18 Alder Street',
};

let services;

function setShippingQuotes(shippingQuotes) {
  apiMock.onGet(/^\/checkout/).reply(200, {
    shop: SHOP,
    items: [{product: buildProductCard(), qty: 1, requestedQty: 1}],
    subtotalMinor: 12000,
    address: ADDRESS,
    shippingQuotes,
    unpaidOrderId: null,
    reservationHours: 24,
  });
}

beforeEach(async () => {
  setShippingQuotes([TRACKED_QUOTE, EXPRESS_QUOTE]);
  apiMock.onPost('/orders').reply(200, ORDER);
  apiMock.onGet(`/orders/${ORDER.id}`).reply(200, ORDER);
  services = await renderApp(`checkout/${SHOP.id}`);
  await screen.findByText('€129.00');
});

it('confirms the chosen shipping option with the total that it showed', async () => {
  await userEvent.press(screen.getByRole('radio', {name: /Express/}));

  await pressButton('Continue to payment');

  await screen.findByText('Waiting for payment');
  expect(listRequestBodies('/orders')).toMatchObject([
    {shippingOptionId: EXPRESS_QUOTE.id, totalMinor: 14400},
  ]);
});

it('opens the payment page of the new order', async () => {
  await pressButton('Continue to payment');

  await screen.findByText('Waiting for payment');
  expect(services.openPaymentPage).toHaveBeenCalledWith(ORDER.paymentUrl);
});

it('shows the new total after the server reports a change', async () => {
  apiMock.onPost('/orders').reply(409, buildErrorBody('checkout_changed'));
  setShippingQuotes([EXPRESS_QUOTE]);

  await pressButton('Continue to payment');

  expect(await screen.findByText(/Something in your order has just changed/)).toBeOnTheScreen();
  expect(screen.getByText('€144.00')).toBeOnTheScreen();
});

it('repeats the idempotency key when a failed order is submitted again', async () => {
  apiMock.onPost('/orders').reply(500, buildErrorBody('internal_error'));
  await pressButton('Continue to payment');
  await screen.findByText('You haven’t been charged');

  await pressButton('Continue to payment');

  await waitFor(() => expect(listRequestBodies('/orders')).toHaveLength(2));
  const [firstBody, secondBody] = listRequestBodies('/orders');
  expect(firstBody.idempotencyKey).toEqual(expect.any(String));
  expect(secondBody.idempotencyKey).toBe(firstBody.idempotencyKey);
});

it('keeps the tabs if the member leaves before the order is placed', async () => {
  let sendResponse;
  apiMock.onPost('/orders').reply(() => new Promise(resolve => (sendResponse = resolve)));
  await pressButton('Continue to payment');
  await pressButton('Back');

  await act(async () => sendResponse([200, ORDER]));

  expect(await screen.findByText(/Your order is reserved/)).toBeOnTheScreen();
  expect(screen.getByText('Marketplace')).toBeOnTheScreen();
});

it('disables payment while offline', async () => {
  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByRole('button', {name: 'Continue to payment'})).toBeDisabled();
});
