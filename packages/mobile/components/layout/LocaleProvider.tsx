import { useCalendars, useLocales } from 'expo-localization';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FormatterContext } from '@/hooks/useFormatter';
import { getI18n } from '@/i18n/getI18n';
import { getFormatter } from '@/lib/format/formatter';
import { resolveLocale } from '@/lib/format/languages';
import { useSettings } from '@/store/settings';

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const languageSetting = useSettings((settings) => settings.language);
  const locale = resolveLocale(languageSetting, useLocales());
  const formatter = getFormatter({ ...locale, uses24HourClock: useCalendars()[0].uses24hourClock });
  return (
    <I18nextProvider i18n={getI18n(locale.language)}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
