import { createContext, use } from 'react';

import type { Formatter } from '@/lib/format/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter was called outside LocaleProvider');
  return formatter;
}
