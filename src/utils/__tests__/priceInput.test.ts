import {parsePrice, validatePrice} from '../priceInput';

it.each([
  ['19.99', 'USD', 1999],
  ['12,75', 'EUR', 1275],
  ['12.5', 'EUR', 1250],
  ['.5', 'USD', 50],
  ['12.', 'USD', 1200],
  [' €12 ', 'EUR', 1200],
  ['12.000', 'CLP', 12000],
  ['1,250.50', 'USD', 125050],
  ['1.250,50', 'EUR', 125050],
  ['1 250,50', 'EUR', 125050],
  ['١٢٫٧٥', 'EUR', 1275],
  ['1,200', 'JPY', 1200],
  ['1.250', 'KWD', 1250],
])('parses "%s" in %s as %i minor units', (text, currency, expectedMinor) => {
  expect(parsePrice(text, currency)).toBe(expectedMinor);
});

it.each([
  ['', 'USD'],
  ['-5', 'USD'],
  ['4,500', 'EUR'],
  ['12 50', 'EUR'],
  ['12€50', 'EUR'],
  ['50¢', 'USD'],
  ['1e3', 'USD'],
  ['12.505', 'USD'],
  ['1,2,3', 'USD'],
  ['12.5', 'JPY'],
])('rejects "%s" in %s', (text, currency) => {
  expect(parsePrice(text, currency)).toBeNull();
});

it('gives an example in the currency for an invalid price', () => {
  expect(validatePrice('12.5', 'JPY', 1)).toBe('Enter a price like 1250.');
});

it('names the range for a price outside it', () => {
  expect(validatePrice('0', 'USD', 1)).toBe('Enter a price from $0.01 to $20,000,000.00.');
});
