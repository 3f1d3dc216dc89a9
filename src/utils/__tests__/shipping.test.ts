import {buildShop} from '../../__tests__/support/commerceBuilders';
import {summarizeShipping} from '../shipping';

it.each([
  [[], null],
  [[0], 'Shipping: Free'],
  [[450, 450], 'Shipping: €4.50'],
  [[0, 2400], 'Shipping: €0.00 to €24.00'],
  [[2400, 450, 900], 'Shipping: €4.50 to €24.00'],
])('summarizes the first-item prices %j as %p', (prices, expectedText) => {
  const shippingOptions = prices.map(firstItemMinor => ({firstItemMinor}));

  expect(summarizeShipping(buildShop({currency: 'EUR', shippingOptions}))).toBe(expectedText);
});
