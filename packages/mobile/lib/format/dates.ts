import { isSameDay } from 'date-fns/isSameDay';

import type { AppLocale } from './languages';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekdayTime: { weekday: 'short', hour: 'numeric', minute: '2-digit' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayTime: {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
  month: { month: 'short' },
  monthYear: { year: 'numeric', month: 'short' },
  year: { year: 'numeric' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateTime: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** An ISO 8601 string, or milliseconds since the epoch. */
type DateValue = string | number;

export interface DateFormatter {
  /** Formats a point in time, in `timeZone` or else in the device's time zone. */
  formatInstant: (instant: DateValue, style: DateStyle, timeZone?: string) => string;
  /** Formats a date (`2009-03-09`, or 00:00 UTC of it) as the same day in every time zone. */
  formatCalendarDate: (date: DateValue, style?: DateStyle) => string;
  /** Formats the time of `instant`, with its date when that differs from the date of `now`. */
  formatRecentTime: (instant: DateValue, now: number) => string;
}

export function createDateFormatter({ tag, uses24HourClock = null }: AppLocale): DateFormatter {
  const intlFormats = new Map<string, Intl.DateTimeFormat>();

  function formatInstant(instant: DateValue, style: DateStyle, timeZone?: string): string {
    // A format keeps the time zone of its creation, and the device's zone changes on a trip.
    const cacheKey = `${style}/${timeZone ?? new Date().getTimezoneOffset()}`;
    let intlFormat = intlFormats.get(cacheKey);
    if (!intlFormat) {
      intlFormat = new Intl.DateTimeFormat(tag, {
        ...DATE_STYLES[style],
        ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
        ...(timeZone && { timeZone }),
      });
      intlFormats.set(cacheKey, intlFormat);
    }
    return intlFormat.format(new Date(instant));
  }

  return {
    formatInstant,
    formatCalendarDate: (date, style = 'date') => formatInstant(date, style, 'UTC'),
    formatRecentTime: (instant, now) =>
      formatInstant(instant, isSameDay(instant, now) ? 'time' : 'monthDayTime'),
  };
}
