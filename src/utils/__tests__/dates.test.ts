import {formatAge} from '../dates';

const NOW = new Date('2027-01-20T12:00');

it.each([
  ['2027-01-20T12:01', 'now'],
  ['2027-01-20T11:55', '5m'],
  ['2027-01-19T13:00', '23h'],
  ['2027-01-14T12:00', '6d'],
  ['2027-01-13T12:00', '13 Jan'],
  ['2026-12-24T12:00', '24 Dec 2026'],
])('formats the age of %s as %s', (timestamp, expected) => {
  expect(formatAge(timestamp, NOW)).toBe(expected);
});
