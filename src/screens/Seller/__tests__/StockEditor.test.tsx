import {screen, waitFor} from '@testing-library/react-native';

import {apiMock, buildErrorBody, listRequestBodies} from '../../../__tests__/support/apiMock';
import {buildPage} from '../../../__tests__/support/builders';
import {buildProductCard, buildShop} from '../../../__tests__/support/commerceBuilders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';

const PRODUCT = buildProductCard({stock: 3});
const STOCK_PATH = `/seller/products/${PRODUCT.id}/stock`;

function setServerStock(stock: number) {
  apiMock
    .onGet(/^\/seller\/products/)
    .reply(
      200,
      buildPage([{...PRODUCT, stock, isProcessed: true, isForSale: true, mediaStatuses: []}]),
    );
}

beforeEach(async () => {
  apiMock.onGet('/seller/shop').reply(200, {shop: buildShop()});
  apiMock.onPut(STOCK_PATH).reply(409, buildErrorBody('stock_changed'));
  setServerStock(3);
  await renderApp('seller');
  await pressButton(/^Increase/);
});

it('sends the new stock with the stock that the seller saw', async () => {
  await pressButton('Save');

  await waitFor(() =>
    expect(listRequestBodies(STOCK_PATH)).toEqual([{expectedStock: 3, stock: 4}]),
  );
});

it('shows the current stock after an order changed it during the edit', async () => {
  setServerStock(1);

  await pressButton('Save');

  await waitFor(() => expect(screen.getByLabelText('Stock of Moon jar')).toHaveDisplayValue('1'));
});
