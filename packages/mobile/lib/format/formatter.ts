import { createDateFormatter, type DateFormatter } from './dates';
import type { AppLocale } from './languages';
import { createNumberFormatter, type NumberFormatter } from './numbers';

export type Formatter = AppLocale & NumberFormatter & DateFormatter;

const formattersByTag = new Map<string, Formatter>();

/** Returns the same object for the same locale, since creating Intl formats is slow. */
export function getFormatter(locale: AppLocale): Formatter {
  let formatter = formattersByTag.get(locale.tag);
  if (!formatter) {
    formatter = {
      ...locale,
      ...createNumberFormatter(locale),
      ...createDateFormatter(locale),
    };
    formattersByTag.set(locale.tag, formatter);
  }
  return formatter;
}
