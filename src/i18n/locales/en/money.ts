export const money = {
  approximately: 'approx. {{price}}',
  free: 'Free',
  items: 'Items',
  shipping: 'Shipping',
  subtotal: 'Subtotal',
  total: 'Total',
  chargedIn: 'In {{currency}}, tax included',
  currency: 'Currency',
  currencyHint: 'Prices also show in this currency, at the day’s rate. You pay in the shop’s own.',
  noRateHint: 'We have no exchange rate for this currency, so prices show only in each shop’s own.',
  invalidPrice: 'Enter a price like {{example}}.',
  priceOutOfRange: 'Enter a price from {{min}} to {{max}}.',
} as const;
