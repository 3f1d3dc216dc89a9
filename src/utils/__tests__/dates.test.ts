import {formatAge, formatDay, formatListTime} from '../dates';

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

it.each([
  [new Date(2027, 0, 9, 0, 5), '0:05', 'Today'],
  [new Date(2027, 0, 8, 23, 55), 'Fri', 'Yesterday'],
  [new Date(2027, 0, 2, 12), '2 Jan', 'Sat 2 Jan'],
  [new Date(2026, 11, 31, 12), '31 Dec 2026', 'Thu 31 Dec 2026'],
])('formats %s by calendar day', (date, expectedListTime, expectedDay) => {
  const now = new Date(2027, 0, 9, 0, 30);

  expect(formatListTime(date.toISOString(), now)).toBe(expectedListTime);
  expect(formatDay(date.toISOString(), now)).toBe(expectedDay);
});
