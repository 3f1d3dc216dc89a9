import {formatConvertedMoney, formatMoney} from '../money';

function buildCurrency(code: string, microsPerEuro: number | null) {
  return {code, name: code, isChargeable: true, microsPerEuro};
}

const EUR = buildCurrency('EUR', 1_000_000);
const USD = buildCurrency('USD', 1_090_000);
const JPY = buildCurrency('JPY', 160_000_000);

it.each([
  [1999, 'USD', '$19.99'],
  [-5, 'USD', '-$0.05'],
  [1200, 'TOKEN', '1,200 tokens'],
  [5, 'USD', '$0.05'],
  [1999, 'JPY', '¥1,999'],
  [1999, 'KWD', 'KWD\u00a01.999'],
])('formats %i minor units of %s as %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency)).toBe(expectedText);
});

it('rounds a converted price to whole units', () => {
  expect(formatConvertedMoney(12000, EUR, USD)).toBe('$131');
});

it('keeps the decimals of a small converted price', () => {
  expect(formatConvertedMoney(250, EUR, USD)).toBe('$2.73');
});

it('converts between currencies with different exponents', () => {
  expect(formatConvertedMoney(16000, JPY, USD)).toBe('$109');
});

it('converts nothing without an exchange rate', () => {
  expect(formatConvertedMoney(100, buildCurrency('KWD', null), USD)).toBeNull();
});

it('converts nothing into the same currency', () => {
  expect(formatConvertedMoney(100, USD, USD)).toBeNull();
});
