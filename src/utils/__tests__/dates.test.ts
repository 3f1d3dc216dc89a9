import * as languages from '../../i18n/languages';
import {formatAge, formatDateTime, formatDay, formatListTime} from '../dates';

const NOW = new Date('2027-01-20T12:00');

function setDeviceRegion(region: string) {
  jest.spyOn(languages, 'getDeviceRegion').mockReturnValue(region);
}

beforeEach(() => setDeviceRegion('GB'));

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

describe.each([
  ['2027-01-09T00:05', '0:05', 'Today'],
  ['2027-01-08T23:55', 'Fri', 'Yesterday'],
  ['2027-01-02T12:00', '2 Jan', 'Sat 2 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026', 'Thu 31 Dec 2026'],
])('%s, formatted at 2027-01-09T00:30', (localTime, expectedListTime, expectedDay) => {
  const timestamp = new Date(localTime).toISOString();
  const now = new Date('2027-01-09T00:30');

  it(`has the list time ${expectedListTime}`, () => {
    expect(formatListTime(timestamp, now)).toBe(expectedListTime);
  });

  it(`has the day ${expectedDay}`, () => {
    expect(formatDay(timestamp, now)).toBe(expectedDay);
  });
});

it('uses American patterns for English on a device in the United States', () => {
  setDeviceRegion('US');

  expect(formatDateTime('2020-12-24T18:05')).toBe('Thu Dec 24, 2020, 6:05 PM');
});
