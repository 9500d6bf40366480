import { createDateFormatter, type DateFormatter } from './dates';
import type { AppLocale } from './languages';
import { createNumberFormatter, type NumberFormatter } from './numbers';

export type Formatter = AppLocale & NumberFormatter & DateFormatter;

const formattersByLocale = new Map<string, Formatter>();

/** Returns the same object for the same locale, since creating Intl formats is slow. */
export function getFormatter(locale: AppLocale): Formatter {
  const cacheKey = `${locale.tag}/${locale.uses24HourClock}`;
  let formatter = formattersByLocale.get(cacheKey);
  if (!formatter) {
    formatter = {
      ...locale,
      ...createNumberFormatter(locale),
      ...createDateFormatter(locale),
    };
    formattersByLocale.set(cacheKey, formatter);
  }
  return formatter;
}
