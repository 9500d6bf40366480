import { setTimeZone } from '@/test/timeZone';

import { addDays, getDuration, getYear } from './calendarDates';

test.each([
  ['2020-02-19', '2020-03-23', { unit: 'days', count: 33 }],
  ['2007-10-09', '2009-03-09', { unit: 'months', count: 17 }],
  ['2007-10-09', '2009-03-08', { unit: 'months', count: 16 }],
  ['2009-03-09', '2013-03-28', { unit: 'years', count: 4 }],
  ['1932-06-01', '1954-09-22', { unit: 'years', count: 22.3 }],
])('the duration from %s to %s is %j', (startDate, endDate, expected) => {
  expect(getDuration(startDate, endDate)).toEqual(expected);
});

describe.each(['Pacific/Honolulu', 'America/New_York', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('the first and last day of a year belong to it', () => {
    expect([getYear('1929-01-01'), getYear('1929-12-31')]).toEqual([1929, 1929]);
  });

  test('adding days crosses 1970 and a change to daylight saving time', () => {
    expect(addDays('1969-12-31', 120)).toBe('1970-04-30');
  });
});
