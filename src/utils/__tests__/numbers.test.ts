import {extractDigits, formatCompactCount} from '../numbers';

it.each([
  [999, '999'],
  [1000, '1K'],
  [1250, '1.2K'],
  [12_900, '12K'],
  [999_999, '999K'],
  [2_500_000, '2.5M'],
])('formats %d as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

it.each(['123 456', 'Code: 123-456', '١٢٣٤٥٦', '１２３４５６'])(
  'extracts the digits of %s',
  text => {
    expect(extractDigits(text)).toBe('123456');
  },
);
