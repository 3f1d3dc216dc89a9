import {onlineManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';

import {apiMock, buildErrorBody, listRequestBodies} from '../../../__tests__/support/apiMock';
import {buildAccount, buildPage} from '../../../__tests__/support/builders';
import {buildWallet} from '../../../__tests__/support/commerceBuilders';
import {createFakeServices} from '../../../__tests__/support/fakeServices';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';

const PURCHASE = {packId: 'tokens_100', transactionId: '2000001'};
const BUY_LABEL = 'Buy 100 tokens for 1,79 €';

let unfinishedPurchases;
let storeBilling;

function renderWithBilling(path = 'wallet') {
  return renderApp(path, buildAccount(), {...createFakeServices(), storeBilling});
}

beforeEach(() => {
  unfinishedPurchases = [];
  storeBilling = {
    store: 'app_store',
    listPacks: async () => [{id: 'tokens_100', localizedPrice: '1,79 €'}],
    purchasePack: jest.fn(async () => {
      unfinishedPurchases = [PURCHASE];
      return 'purchased';
    }),
    listUnfinishedPurchases: async () => unfinishedPurchases,
    finishPurchase: jest.fn(async () => (unfinishedPurchases = [])),
  };
  apiMock.onGet('/tokens/wallet').reply(200, buildWallet(0));
  apiMock.onGet(/^\/tokens\/history/).reply(200, buildPage([]));
  apiMock.onPost('/tokens/receipts').reply(200, {tokenCount: 100});
});

it('finishes a purchase that the server has credited', async () => {
  await renderWithBilling();

  await pressButton(BUY_LABEL);

  await screen.findByText('100 tokens added');
  expect(storeBilling.finishPurchase).toHaveBeenCalledWith(PURCHASE);
});

it('sends an unfinished purchase at launch', async () => {
  unfinishedPurchases = [PURCHASE];

  await renderWithBilling('');

  await screen.findByText('100 tokens added');
  expect(listRequestBodies('/tokens/receipts')).toEqual([{store: 'app_store', ...PURCHASE}]);
});

it.each([
  ['store_unavailable', 'Your tokens are on their way'],
  ['purchase_pending', 'Waiting for your payment'],
  ['invalid_receipt', 'We couldn’t add a purchase'],
])('leaves the purchase unfinished after %s', async (code, expectedTitle) => {
  apiMock.onPost('/tokens/receipts').reply(409, buildErrorBody(code));
  await renderWithBilling();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(storeBilling.finishPurchase).not.toHaveBeenCalled();
});

it('sends no receipt for a cancelled purchase', async () => {
  storeBilling.purchasePack.mockResolvedValue('cancelled');
  await renderWithBilling();

  await pressButton(BUY_LABEL);

  await screen.findByRole('button', {name: BUY_LABEL, disabled: false});
  expect(listRequestBodies('/tokens/receipts')).toEqual([]);
});

it('shows no error for a cancelled purchase', async () => {
  storeBilling.purchasePack.mockResolvedValue('cancelled');
  await renderWithBilling();

  await pressButton(BUY_LABEL);

  await screen.findByRole('button', {name: BUY_LABEL, disabled: false});
  expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
});

it('credits a pending purchase once the store lists it', async () => {
  storeBilling.purchasePack.mockResolvedValue('pending');
  await renderWithBilling();
  await pressButton(BUY_LABEL);
  await screen.findByText('Waiting for your payment');

  unfinishedPurchases = [PURCHASE];

  expect(await screen.findByText('100 tokens added', {}, {timeout: 10_000})).toBeOnTheScreen();
});

it('explains a failed purchase', async () => {
  storeBilling.purchasePack.mockRejectedValue(new Error('Declined'));
  await renderWithBilling();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
});

it('explains a build without billing', async () => {
  await renderApp('wallet');

  expect(await screen.findByText('Not available in this version')).toBeOnTheScreen();
});

it('disables the packs while offline', async () => {
  await renderWithBilling();
  const button = await screen.findByRole('button', {name: BUY_LABEL});

  await act(async () => onlineManager.setOnline(false));

  expect(button).toBeDisabled();
});
