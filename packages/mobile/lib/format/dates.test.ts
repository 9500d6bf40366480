import { createDateFormatter } from './dates';

const formatter = createDateFormatter({ language: 'de', tag: 'de-DE' });
const updatedAt = new Date(2026, 2, 4, 13, 45).getTime();

it('formats a time of today without its date', () => {
  expect(formatter.formatRecentTime(updatedAt, new Date(2026, 2, 4, 23, 0).getTime())).toBe(
    '13:45',
  );
});

it('formats a time of an earlier day with its date', () => {
  expect(formatter.formatRecentTime(updatedAt, new Date(2026, 2, 5, 0, 5).getTime())).toBe(
    '4. März, 13:45',
  );
});

it('formats an instant in the given time zone', () => {
  expect(formatter.formatInstant('2026-03-04T15:30:00Z', 'time', 'America/New_York')).toBe('10:30');
});

it.each([
  { tag: 'en-US', uses24HourClock: true, expected: /^13:45$/ },
  { tag: 'en-GB', uses24HourClock: false, expected: /^1:45\spm$/ },
])('follows uses24HourClock=$uses24HourClock in $tag', ({ expected, ...locale }) => {
  const { formatInstant } = createDateFormatter({ language: 'en', ...locale });

  expect(formatInstant(updatedAt, 'time')).toMatch(expected);
});
